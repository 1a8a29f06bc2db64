import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { markAllNotificationsRead, useNotifications, useUnreadCount } from "../../state/notifications-store";
import { useServerTimeMs } from "../../state/server-time";
import { describeError } from "../../text/error-text";
import { EmptyState } from "../../ui/EmptyState";
import { LoadPlaceholder } from "../../ui/LoadPlaceholder";
import { IconKey } from "../../ui/IconKey";
import { listContentStyles } from "../../ui/metrics";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { TextButton } from "../../ui/TextButton";
import { NotificationRow } from "./NotificationRow";

const PLACEHOLDER_HEIGHT = 120;

interface NotificationHistoryProps {
  /** Without it, the history of the whole account. */
  stripId?: string;
  subtitle?: string;
  /** Scrolls with the list, above its first row. */
  listHeader?: ReactElement;
}

export function NotificationHistory({ stripId, subtitle, listHeader }: NotificationHistoryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useServerTimeMs();
  const { items, error, isLoading, hasMore, reload, loadMore } = useNotifications({ stripId });
  const unreadCount = useUnreadCount({ stripId });
  const newest = items?.[0];
  const rulesAction = {
    label: t("alerts.rules.title"),
    icon: SlidersHorizontal,
    onPress: (): void => navigation.navigate("AlertRules", { stripId }),
  };

  function renderPlaceholder(): ReactElement {
    if (items) {
      const message = t(stripId ? "alerts.empty.strip" : "alerts.empty.account");
      return (
        <EmptyState
          icon={Bell}
          title={t("alerts.empty.title")}
          message={message}
          action={{ ...rulesAction, tone: "primary" }}
        />
      );
    }
    return <LoadPlaceholder error={error} onRetry={reload} height={PLACEHOLDER_HEIGHT} />;
  }

  function renderFooter(): ReactElement | null {
    if (!newest) return null;
    if (!error)
      return hasMore ? <TextButton label={t("activity.loadOlder")} isDisabled={isLoading} onPress={loadMore} /> : null;
    return (
      <>
        <Notice kind="error" message={describeError(error)} />
        <TextButton label={t("common.retry")} onPress={reload} />
      </>
    );
  }

  const actions = (
    <>
      {newest && unreadCount > 0 && (
        <IconKey
          label={t("alerts.markAllRead")}
          icon={CheckCheck}
          tone="off"
          onPress={() => markAllNotificationsRead({ stripId }, newest)}
        />
      )}
      <IconKey {...rulesAction} />
    </>
  );
  return (
    <Screen title={t("alerts.title")} subtitle={subtitle} actions={actions} isScrollable={false}>
      <FlatList
        data={items}
        extraData={nowMs}
        renderItem={({ item }) => <NotificationRow notification={item} nowMs={nowMs} />}
        onEndReached={error ? undefined : loadMore}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={listContentStyles.readable}
      />
    </Screen>
  );
}
