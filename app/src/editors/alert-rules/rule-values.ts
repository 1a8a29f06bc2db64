import {
  ALERT_RULE_TYPES,
  alertRulesInputSchema,
  alertThresholdSchema,
  type AlertRule,
  type AlertRuleType,
} from "@qabas/contract";
import * as z from "zod";

/** Whether each rule is enabled, or `null` where a strip follows the account; and the threshold as typed. */
type RuleValues = Record<AlertRuleType, boolean | null> & { thresholdW: string };

function findRule(rules: AlertRule[], stripId: string | null, type: AlertRuleType): AlertRule | undefined {
  return rules.find((rule) => rule.stripId === stripId && rule.type === type);
}

export function getRuleValues(rules: AlertRule[], stripId: string | null): RuleValues {
  const getEnabled = (type: AlertRuleType): boolean | null => findRule(rules, stripId, type)?.enabled ?? null;
  const getThreshold = (scope: string | null): number | null =>
    findRule(rules, scope, "overConsumption")?.thresholdW ?? null;
  return {
    offline: getEnabled("offline"),
    schedule: getEnabled("schedule"),
    outletChange: getEnabled("outletChange"),
    overConsumption: getEnabled("overConsumption"),
    thresholdW: String(getThreshold(stripId) ?? getThreshold(null) ?? ""),
  };
}

/** Converts the form's values to the contract's input, and reports its issues on the threshold field. */
export const ruleValuesSchema = z.custom<RuleValues>().transform((values, context) => {
  // The field is hidden while its rule is off, so what it holds then must not block the save.
  const thresholdW = values.overConsumption
    ? values.thresholdW
    : alertThresholdSchema.safeParse(values.thresholdW).data;
  const rules = ALERT_RULE_TYPES.filter((type) => values[type] !== null).map((type) => ({
    type,
    enabled: values[type],
    thresholdW: type === "overConsumption" ? thresholdW : null,
  }));
  const result = alertRulesInputSchema.safeParse({ rules });
  for (const issue of result.error?.issues ?? []) context.addIssue({ ...issue, path: ["thresholdW"] });
  return result.data ?? z.NEVER;
});
