import type { Notification } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { markNotificationRead } from "../../state/notifications-store";
import { useStripDetails } from "../../state/strips-store";
import { formatTime } from "../../text/format";
import { Badge } from "../../ui/Badge";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { ruleIcons } from "./rule-icons";

interface NotificationRowProps {
  notification: Notification;
  nowMs: number;
}

export function NotificationRow({ notification, nowMs }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stripId, ruleType, severity, title, body, createdAt, read } = notification;
  const strip = useStripDetails(stripId ?? "");

  function openStrip(): void {
    markNotificationRead(notification);
    if (strip) navigation.navigate("StripDetail", { stripId: strip.id }, { pop: true });
    else showToast({ message: t("strip.missing.toast") });
  }

  return (
    <ListRow
      testID="notification"
      title={title}
      icon={ruleIcons[ruleType]}
      iconColor={severity === "warning" ? colors.error : colors.link}
      onPress={openStrip}
    >
      <Text color={read ? colors.textSecondary : colors.text}>{body}</Text>
      <View style={styles.footer}>
        <Text variant="caption" color={colors.textSecondary}>
          {formatTime(createdAt, nowMs)}
        </Text>
        {!read && <Badge label={t("alerts.unread")} tone="on" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // As high as the badge, so that a row keeps its height once it is read.
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 22, marginTop: spacing.xs },
});
