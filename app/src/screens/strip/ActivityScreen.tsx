import { isolateName, type ActivityItem } from "@qabas/contract";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import { useRouteParams } from "../../navigation/routes";
import { useActivity } from "../../state/activity-store";
import { useIsLive } from "../../state/connection-store";
import { differsFromPhoneZone, useServerTimeMs } from "../../state/server-time";
import { useStripDetails, type StripDetails } from "../../state/strips-store";
import { describeError } from "../../text/error-text";
import { formatDate, formatTime, joinDetails } from "../../text/format";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { listContentStyles } from "../../ui/metrics";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { SectionHeading } from "../../ui/SectionHeading";
import { Shimmer } from "../../ui/Shimmer";
import { TextButton } from "../../ui/TextButton";
import { spacing } from "../../ui/theme";
import { ActivityRow } from "./ActivityRow";
import { MissingStripScreen } from "./MissingStripScreen";

export function ActivityScreen(): ReactElement {
  const strip = useStripDetails(useRouteParams<"Activity">().stripId);
  return strip ? <ActivityList strip={strip} /> : <MissingStripScreen />;
}

function ActivityList({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  const { items, error, isLoading, hasMore, reload, loadMore } = useActivity(strip.id);
  const isLive = useIsLive();
  const nowMs = useServerTimeMs();
  // Schedules are set in the strip's zone, so a schedule for 07:00 is listed at 07:00.
  const { utcOffsetMinutes } = strip;
  const isInOtherZone = differsFromPhoneZone(utcOffsetMinutes, nowMs);

  function describeDay(item: ActivityItem): string {
    const date = formatDate(item.occurredAt, nowMs, utcOffsetMinutes);
    return date === formatDate(nowMs, nowMs, utcOffsetMinutes) ? t("activity.today") : date;
  }

  function renderItem({ item, index }: ListRenderItemInfo<ActivityItem>): ReactElement {
    const day = describeDay(item);
    const newerItem = items?.[index - 1];
    return (
      <View style={styles.item}>
        {(!newerItem || describeDay(newerItem) !== day) && <SectionHeading title={day} />}
        <ActivityRow item={item} strip={strip} time={formatTime(item.occurredAt, item.occurredAt, utcOffsetMinutes)} />
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState message={describeError(error)} onRetry={reload} />;
    if (!items) return <Shimmer count={6} height={88} />;
    return <EmptyState icon={RotateCcwClock} title={t("activity.emptyTitle")} message={t("activity.emptyMessage")} />;
  }

  const hasItems = items !== undefined && items.length > 0;
  return (
    <Screen
      title={t("activity.title")}
      subtitle={joinDetails(isolateName(strip.name), isInOtherZone && t("activity.stripTime"))}
      // Without a connection, the banner gives the reason.
      footer={isLive && hasItems && error !== null && <Notice kind="error" message={describeError(error)} />}
      isScrollable={false}
    >
      <FlatList
        data={items}
        renderItem={renderItem}
        contentContainerStyle={listContentStyles.readable}
        onEndReached={error ? undefined : loadMore}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          hasMore ? <TextButton label={t("activity.loadOlder")} isDisabled={isLoading} onPress={loadMore} /> : null
        }
        // The rows hold nothing focusable, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
