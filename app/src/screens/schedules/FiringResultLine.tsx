import { isFailedFiring, type FiringResult } from "@qabas/contract";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../text/format";
import { LineIcon } from "../../ui/LineIcon";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

export function FiringResultLine({ result, time }: { result: FiringResult; time: string }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = isFailedFiring(result);
  const color = hasFailed ? colors.error : colors.textSecondary;
  const icon = hasFailed ? CircleAlert : result === "ok" ? Check : Shield;
  return (
    <View style={styles.line}>
      <LineIcon icon={icon} color={result === "ok" ? colors.success : color} size={14} variant="caption" />
      <Text variant="caption" color={color} style={styles.text}>
        {joinDetails(time, t(`schedules.results.${result}`))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.xs },
  text: { flex: 1 },
});
