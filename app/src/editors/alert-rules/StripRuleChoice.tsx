import { formatWatts, type AlertRule } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ruleIcons } from "../../screens/alerts/rule-icons";
import { joinDetails } from "../../text/format";
import { Card } from "../../ui/Card";
import { FontScaleLimit } from "../../ui/font-scale";
import { ListRow } from "../../ui/ListRow";
import { SegmentedChoice, type Choice } from "../../ui/SegmentedChoice";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";

/** Keeps the three options on one line on a small phone. */
const MAXIMUM_CHOICE_FONT_SCALE = 1.5;

interface StripRuleChoiceProps {
  accountRule: AlertRule;
  /** `null` follows `accountRule`. */
  value: boolean | null;
  onChange: (value: boolean | null) => void;
}

export function StripRuleChoice({ accountRule, value, onChange }: StripRuleChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { type, enabled, thresholdW } = accountRule;
  const label = t(`alerts.rules.${type}.label`);
  const state = joinDetails(
    t(enabled ? "alerts.rules.enabled" : "alerts.rules.disabled"),
    enabled && thresholdW !== null && formatWatts(thresholdW),
  );
  const options: Choice<boolean | null>[] = [
    { value: null, label: t("alerts.rules.inherited") },
    { value: true, label: t("alerts.rules.enabled") },
    { value: false, label: t("alerts.rules.disabled") },
  ];
  return (
    <Card style={styles.card}>
      <ListRow title={label} subtitle={t(`alerts.rules.${type}.hint`)} icon={ruleIcons[type]}>
        <Text variant="caption">{t("alerts.rules.accountRule", { state })}</Text>
      </ListRow>
      <View style={styles.choice}>
        <FontScaleLimit maximum={MAXIMUM_CHOICE_FONT_SCALE}>
          <SegmentedChoice label={label} options={options} value={value} onChange={onChange} />
        </FontScaleLimit>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  choice: { padding: spacing.md, paddingTop: 0 },
});
