import type { EnergyRange } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { getCalendarRange } from "./calendar-range.ts";

describe("getCalendarRange", () => {
  test.each<[EnergyRange, string, string, string, string, number]>([
    ["day", "Asia/Riyadh", "2027-01-08T21:00Z", "2027-01-08T21:00Z", "2027-01-09T21:00Z", 24],
    ["day", "Africa/Cairo", "2027-04-30T10:00Z", "2027-04-29T22:00Z", "2027-04-30T21:00Z", 23],
    ["day", "Africa/Cairo", "2027-10-28T21:30Z", "2027-10-27T21:00Z", "2027-10-28T22:00Z", 25],
    ["week", "Asia/Riyadh", "2027-01-09T20:59Z", "2027-01-02T21:00Z", "2027-01-09T21:00Z", 7],
    ["week", "Asia/Riyadh", "2027-01-09T21:00Z", "2027-01-09T21:00Z", "2027-01-16T21:00Z", 7],
    ["month", "Africa/Cairo", "2027-04-15T00:00Z", "2027-03-31T22:00Z", "2027-04-30T21:00Z", 30],
    ["month", "America/Los_Angeles", "2028-03-01T07:00Z", "2028-02-01T08:00Z", "2028-03-01T08:00Z", 29],
  ])("the %s in %s at %s runs from %s to %s in %i periods", (range, timeZone, now, start, end, periodCount) => {
    const calendarRange = getCalendarRange(range, timeZone, Date.parse(now));
    expect(calendarRange).toMatchObject({ start: Date.parse(start), end: Date.parse(end) });
    expect(calendarRange.periodStarts).toHaveLength(periodCount);
  });

  test("starts the hours of a half-hour zone at 00:30", () => {
    const { periodStarts } = getCalendarRange("day", "Asia/Kolkata", Date.parse("2027-01-08T10:00Z"));
    expect([periodStarts[0], periodStarts.length]).toEqual([Date.parse("2027-01-07T19:00Z"), 24]);
  });
});
