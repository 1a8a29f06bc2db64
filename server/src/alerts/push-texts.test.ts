import { describe, expect, test } from "vitest";
import { describePush, type PushedAlert } from "./push-texts.ts";

const OUTAGE: PushedAlert = {
  ruleType: "offline",
  severity: "warning",
  title: "عنوان",
  body: "نص",
  stripId: "first",
  name: "TV 2",
  locationName: null,
};

describe("describePush", () => {
  test.each([
    [2, "انقطع اتصال مشتركَين"],
    [3, "انقطع اتصال 3 مشتركات"],
    [11, "انقطع اتصال 11 مشتركًا"],
    [100, "انقطع اتصال 100 مشترك"],
  ])("uses the Arabic plural for %i strips", (count, title) => {
    expect(describePush([OUTAGE, ...Array<PushedAlert>(count - 1).fill(OUTAGE)]).title).toBe(title);
  });

  test("isolates names, and removes direction controls from them", () => {
    const { body } = describePush([OUTAGE, { ...OUTAGE, name: "a\u2069\u202eb", locationName: "Shop 1" }]);
    expect(body).toContain("«\u2068TV 2\u2069» و«\u2068ab\u2069» (\u2068Shop 1\u2069)");
  });

  test("puts a failure ahead of any number of successes", () => {
    const success: PushedAlert = { ...OUTAGE, ruleType: "schedule", severity: "info", body: "نجاح" };
    const failure: PushedAlert = { ...success, severity: "warning", body: "فشل" };
    expect(describePush([success, success, success, failure])).toEqual({
      title: "4 تنبيهات جديدة",
      body: "فشل\nنجاح\nنجاح",
      stripId: "first",
    });
  });
});
