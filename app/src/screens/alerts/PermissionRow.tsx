import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import type { PushPermission } from "../../services/push-service";
import { requestPushPermission } from "../../state/push";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

const APPEARANCES = {
  granted: { icon: BellRing, iconColor: colors.success, hintKey: "grantedHint" },
  undetermined: { icon: BellOff, iconColor: colors.accent, hintKey: "undeterminedHint" },
  denied: { icon: BellOff, iconColor: colors.error, hintKey: "historyHint" },
  unsupported: { icon: BellOff, iconColor: colors.textSecondary, hintKey: "historyHint" },
} as const;

/** The notification permission, and the way to grant it. */
export function PermissionRow({ permission }: { permission: PushPermission }): ReactElement {
  const { t } = useTranslation();
  const { hintKey, ...appearance } = APPEARANCES[permission];
  const isBrowser = Platform.OS === "web";
  return (
    <ListRow title={t(`alerts.permission.${permission}`)} subtitle={t(`alerts.permission.${hintKey}`)} {...appearance}>
      {permission === "undetermined" && (
        <View style={styles.action}>
          <Button label={t("alerts.permission.enable")} tone="success" onPress={requestPushPermission} />
        </View>
      )}
      {permission === "denied" && (
        <View style={styles.action}>
          <Text>{t(isBrowser ? "alerts.permission.browserSteps" : "alerts.permission.phoneSteps")}</Text>
          {!isBrowser && (
            <Button label={t("alerts.permission.openSettings")} tone="primary" onPress={() => Linking.openSettings()} />
          )}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ action: { gap: spacing.sm, marginTop: spacing.sm } });
