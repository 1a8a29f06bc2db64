import { DAY_MS, MINUTE_MS, WEEKDAYS } from "@qabas/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findNextRun, type Recurrence } from "./next-run.ts";

const STEP_MS = 15 * MINUTE_MS;

function findNextRunText(recurrence: Recurrence, timeZone: string, after: string) {
  return new Date(findNextRun(recurrence, timeZone, Date.parse(after))).toISOString().replace(":00.000", "");
}

/** Reads the zone's clock every quarter hour, and stops when its highest reading so far first passes an occurrence. */
function findNextRunByBruteForce({ time, days }: Recurrence, timeZone: string, after: number) {
  const format = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
  const readClock = (instant: number) => Date.parse(`${format.format(instant).replace(" ", "T")}Z`);
  const start = after - (after % STEP_MS) - 16 * STEP_MS;
  let highestReading = readClock(start);
  for (let instant = start; ; instant += STEP_MS) {
    const reading = readClock(instant);
    for (; highestReading < reading; highestReading += STEP_MS) {
      const passed = new Date(highestReading + STEP_MS);
      const isOccurrence =
        passed.toISOString().slice(11, 16) === time && days.some((day) => day === passed.getUTCDay());
      if (isOccurrence && instant > after) return instant;
    }
  }
}

const CLOCK_CHANGES = [
  ["Africa/Cairo", "2027-04-29T22:00Z"],
  ["Africa/Cairo", "2027-10-28T21:00Z"],
  ["Asia/Beirut", "2025-03-29T22:00Z"],
  ["Africa/Casablanca", "2025-02-23T02:00Z"],
  ["Asia/Tehran", "2021-09-21T19:30Z"],
  ["America/Los_Angeles", "2025-11-02T09:00Z"],
  ["America/Nuuk", "2025-03-30T01:00Z"],
  ["Australia/Lord_Howe", "2025-10-04T15:30Z"],
  ["Pacific/Chatham", "2025-04-05T14:00Z"],
  ["Antarctica/Troll", "2025-10-26T01:00Z"],
  ["Pacific/Apia", "2011-12-30T10:00Z"],
] as const;

describe("findNextRun", () => {
  const daily = (time: string): Recurrence => ({ time, days: [...WEEKDAYS] });

  test("picks today's occurrence until the instant it is due", () => {
    expect(findNextRunText(daily("07:00"), "Asia/Riyadh", "2027-01-10T03:59:59.999Z")).toBe("2027-01-10T04:00Z");
    expect(findNextRunText(daily("07:00"), "Asia/Riyadh", "2027-01-10T04:00Z")).toBe("2027-01-11T04:00Z");
  });

  test("reads the weekday in the zone, not in UTC", () => {
    expect(findNextRunText({ time: "01:00", days: [0] }, "Asia/Dubai", "2027-01-08T12:00Z")).toBe("2027-01-09T21:00Z");
  });

  test("runs a skipped time at the jump", () => {
    const fridays: Recurrence = { time: "00:30", days: [5] };
    expect(findNextRunText(fridays, "Africa/Cairo", "2027-04-29T12:00Z")).toBe("2027-04-29T22:00Z");
    expect(findNextRunText(fridays, "Africa/Cairo", "2027-04-29T22:00Z")).toBe("2027-05-06T21:30Z");
  });

  test("runs a repeated time only on its first pass", () => {
    expect(findNextRunText(daily("23:30"), "Africa/Cairo", "2027-10-28T12:00Z")).toBe("2027-10-28T20:30Z");
    expect(findNextRunText(daily("23:30"), "Africa/Cairo", "2027-10-28T21:10Z")).toBe("2027-10-29T21:30Z");
  });

  test("agrees with a brute-force search around clock changes", () => {
    // Most clock changes fall between 22:00 and 04:00.
    const quarterHour = fc.oneof(fc.integer({ min: 0, max: 95 }), fc.integer({ min: 88, max: 112 }));
    const recurrence = fc.record({
      time: quarterHour.map((index) => new Date(index * STEP_MS).toISOString().slice(11, 16)),
      days: fc.oneof(fc.constant([...WEEKDAYS]), fc.subarray([...WEEKDAYS], { minLength: 1 })),
    });
    const distanceMs = fc.oneof(
      fc.integer({ min: -2 * DAY_MS, max: DAY_MS }),
      fc.integer({ min: -12, max: 12 }).map((stepCount) => stepCount * STEP_MS),
    );
    fc.assert(
      fc.property(fc.constantFrom(...CLOCK_CHANGES), recurrence, distanceMs, ([timeZone, change], rule, distance) => {
        const after = Date.parse(change) + distance;
        const input = { time: rule.time, days: [...rule.days] };
        expect(findNextRun(input, timeZone, after)).toBe(findNextRunByBruteForce(input, timeZone, after));
      }),
      { seed: 20270430, numRuns: 600 },
    );
  });
});
