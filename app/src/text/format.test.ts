import { MINUTE_MS, formatWatts } from "@qabas/contract";
import { expect, test } from "vitest";
import { formatAge, formatDuration, formatKilowattHours, formatTime } from "./format";

test.each([
  [0, "0.0"],
  [12.44, "12.4"],
  [1500, "1500.0"],
])("%d W shows as %s", (watts, expected) => {
  expect(formatWatts(watts)).toBe(`\u2066${expected}\u00a0W\u2069`);
});

test.each([
  [0, "0.00"],
  [1005, "1.01"],
  [2400, "2.40"],
])("%d Wh shows as %s kWh", (energyWh, expected) => {
  expect(formatKilowattHours(energyWh)).toBe(`\u2066${expected}\u00a0kWh\u2069`);
});

test.each([
  [-5, "قبل لحظات"],
  [0.9, "قبل لحظات"],
  [1, "قبل دقيقة"],
  [2, "قبل دقيقتين"],
  [10, "قبل 10 دقائق"],
  [11, "قبل 11 دقيقة"],
  [60, "قبل ساعة"],
  [48 * 60, "قبل يومين"],
  [11 * 24 * 60, "قبل 11 يومًا"],
  [100 * 24 * 60, "قبل 100 يوم"],
])("an age of %d minutes reads %s", (minutes, expected) => {
  expect(formatAge(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [0, "أقل من دقيقة"],
  [45, "45 دقيقة"],
  [125, "ساعتين و5 دقائق"],
  [1440, "24 ساعة"],
])("a duration of %d minutes reads %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ["2027-01-08T08:05:00Z", 180, "\u206611:05\u2069"],
  ["2027-01-07T22:00:00Z", 180, "\u206601:00\u2069"],
  ["2027-01-07T22:00:00Z", 0, "7\u00a0يناير، \u206622:00\u2069"],
  ["2027-01-01T02:00:00Z", -210, "31\u00a0ديسمبر 2026، \u206622:30\u2069"],
])("on 8 January, %s at offset %d carries its date only if that is another day", (time, utcOffsetMinutes, expected) => {
  expect(formatTime(time, "2027-01-08T09:00:00Z", utcOffsetMinutes)).toBe(expected);
});
