import * as z from "zod";
import { LIMITS } from "../limits.ts";
import { idSchema, normalizeTypedInput } from "../typed-input.ts";
import type { Strip } from "./strip.ts";

export const ALERT_RULE_TYPES = ["offline", "schedule", "outletChange", "overConsumption"] as const;
export const alertRuleTypeSchema = z.enum(ALERT_RULE_TYPES);
export type AlertRuleType = z.infer<typeof alertRuleTypeSchema>;

export const alertRuleSchema = z.object({
  id: z.string(),
  userId: idSchema,
  /** `null` for the account's rule, which applies to every strip without its own rule of this type. */
  stripId: idSchema.nullable(),
  type: alertRuleTypeSchema,
  thresholdW: z.number().nullable(),
  enabled: z.boolean(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

// At most one decimal, so that "1.500" is refused instead of being read as 1.5.
const TYPED_WATTS = /^(\d+|\d{1,3}(,\d{3})+)(\.\d)?$/;

/** Returns `null` for empty text and NaN for text that is not a number. */
function parseTypedWatts(text: string): number | null {
  const normalized = normalizeTypedInput(text)
    .replace(/[\u060c\u066c]/g, ",")
    .replace("\u066b", ".");
  if (normalized === "") return null;
  return TYPED_WATTS.test(normalized) ? Number(normalized.replaceAll(",", "")) : NaN;
}

/** Watts, as a number or as typed text. */
export const alertThresholdSchema = z
  .union([z.number(), z.string(), z.null()])
  .transform((value) => (typeof value === "string" ? parseTypedWatts(value) : value))
  .refine((watts) => watts === null || (watts >= 1 && watts <= LIMITS.maximumWatts), {
    message: "invalid_threshold",
    params: { maximum: LIMITS.maximumWatts },
  });

const alertRuleInputSchema = z
  .object({ type: alertRuleTypeSchema, enabled: z.boolean(), thresholdW: alertThresholdSchema.default(null) })
  .refine((rule) => rule.type !== "overConsumption" || !rule.enabled || rule.thresholdW !== null, {
    path: ["thresholdW"],
    message: "required",
  })
  .overwrite((rule) => (rule.type === "overConsumption" ? rule : { ...rule, thresholdW: null }));

/** Every rule of the account or of one strip. An omitted type returns to the default, or to the account's rule. */
export const alertRulesInputSchema = z.object({
  rules: z
    .array(alertRuleInputSchema)
    .refine((rules) => new Set(rules.map((rule) => rule.type)).size === rules.length, "duplicate_rule"),
});
export type AlertRulesInput = z.infer<typeof alertRulesInputSchema>;

export function supportsAlertRule(strip: Pick<Strip, "supportsMetering">, type: AlertRuleType): boolean {
  return type !== "overConsumption" || strip.supportsMetering;
}
