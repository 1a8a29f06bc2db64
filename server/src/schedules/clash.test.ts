import type { ScheduleInput } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { isClash } from "./clash.ts";

const morningOn: ScheduleInput = { outletIndexes: [0, 1], action: "on", time: "07:00", days: [0, 1], enabled: true };
const morningOff: ScheduleInput = { outletIndexes: [1, 2], action: "off", time: "07:00", days: [1, 2], enabled: true };

describe("isClash", () => {
  test("finds opposite actions that share one outlet and one weekday", () => {
    expect(isClash(morningOn, morningOff)).toBe(true);
  });

  test.each<Partial<ScheduleInput>>([
    { action: "on" },
    { time: "07:01" },
    { days: [2] },
    { outletIndexes: [2] },
    { enabled: false },
  ])("finds none when one schedule has %j", (difference) => {
    const other = { ...morningOff, ...difference };
    expect([isClash(morningOn, other), isClash(other, morningOn)]).toEqual([false, false]);
  });
});
