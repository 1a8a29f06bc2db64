import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineIcon } from "./LineIcon";
import { useAlertAnnouncement } from "./use-alert-announcement";
import type { IconComponent } from "./icons";
import { Text } from "./Text";
import { colors, radii, spacing } from "./theme";

const KINDS = {
  info: { icon: Info, color: colors.link },
  success: { icon: CircleCheck, color: colors.success },
  warning: { icon: TriangleAlert, color: colors.accent },
  error: { icon: CircleAlert, color: colors.error },
};

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: IconComponent;
}

/** An inline message. Screen readers announce an error when it appears. */
export function Notice({ message, kind = "info", icon }: NoticeProps): ReactElement {
  const { color } = KINDS[kind];
  const isError = kind === "error";
  useAlertAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? "alert" : undefined} style={[styles.notice, isError && { borderColor: color }]}>
      <LineIcon icon={icon ?? KINDS[kind].icon} color={color} size={20} variant="body" />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  message: { flex: 1 },
});
