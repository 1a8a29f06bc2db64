import type { Weekday } from "@qabas/contract";
import { expect, test } from "vitest";
import { describeDays, formatCountdown, formatRunTime } from "./schedule-text";

const removeIsolates = (text: string) => text.replace(/[\u2066-\u2069]/g, "");

test.each<[Weekday[], string]>([
  [[0, 1, 2, 3, 4, 5, 6], "كل يوم"],
  [[0, 1, 2, 3, 4], "من الأحد إلى الخميس"],
  [[0, 1, 2, 3, 4, 6], "من السبت إلى الخميس"],
  [[5, 6], "الجمعة والسبت"],
  [[0, 1, 3], "الأحد والاثنين والأربعاء"],
])("describes the days %j", (days, expected) => {
  expect(describeDays(days)).toBe(expected);
});

test.each([
  ["2027-01-08T20:00Z", "أمس 23:00"],
  ["2027-01-09T04:00Z", "اليوم 07:00"],
  ["2027-01-09T21:00Z", "غدًا 00:00"],
  ["2027-01-11T04:00Z", "11\u00a0يناير، 07:00"],
])("dates a run at %s by the strip's calendar", (time, expected) => {
  expect(removeIsolates(formatRunTime(time, Date.parse("2027-01-08T22:00Z"), 180))).toBe(expected);
});

test.each([
  [86_400_000, "24:00:00"],
  [1_798_400, "29:58"],
  [-5000, "00:00"],
])("counts down from %i ms as %s", (remainingMs, expected) => {
  expect(removeIsolates(formatCountdown(remainingMs))).toBe(expected);
});
