import { describe, expect, test } from "vitest";
import { alertRulesInputSchema, alertThresholdSchema } from "./alert-rule.ts";

describe("alertThresholdSchema", () => {
  test.each([1500, "1500", "١٥٠٠", "۱۵۰۰", " \u200f1500 ", "1,500", "١٬٥٠٠", "1500.0", "١٥٠٠٫٠"])(
    "reads %j as 1500",
    (input) => {
      expect(alertThresholdSchema.parse(input)).toBe(1500);
    },
  );

  test.each([0, -5, 10_001, "1.500", "1,5", "1e3", "0x10", "كثير"])("refuses %j", (input) => {
    expect(alertThresholdSchema.safeParse(input).error?.issues).toMatchObject([{ message: "invalid_threshold" }]);
  });
});

describe("alertRulesInputSchema", () => {
  test("requires a threshold only while the consumption rule is enabled", () => {
    const parseRule = (enabled: boolean) =>
      alertRulesInputSchema.safeParse({ rules: [{ type: "overConsumption", enabled, thresholdW: " " }] });
    expect(parseRule(true).error?.issues).toMatchObject([{ message: "required" }]);
    expect(parseRule(false).data?.rules).toMatchObject([{ thresholdW: null }]);
  });

  test("refuses two rules of one type", () => {
    const rules = [true, false].map((enabled) => ({ type: "offline", enabled }));
    expect(alertRulesInputSchema.safeParse({ rules }).success).toBe(false);
  });
});
