import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { ConsumptionStreak } from "../models.ts";
import { extendStreak, isStreakComplete, mergeSpans, type ReadingSpan } from "./consumption-streak.ts";

const THRESHOLD_W = 100;

function createReading(seconds: number, watts = 150): ReadingSpan {
  const time = seconds * 1000;
  return { userId: "user", stripId: "strip", firstAt: time, lastAt: time, minimumWatts: watts, lastWatts: watts };
}

function buildStreak(spans: ReadingSpan[]) {
  return spans.reduce<ConsumptionStreak | undefined>(
    (streak, span) => extendStreak(streak, span, THRESHOLD_W) ?? undefined,
    undefined,
  );
}

describe("a consumption streak", () => {
  test.each([
    { seconds: [0, 120, 240, 299], isComplete: false },
    { seconds: [0, 120, 240, 300], isComplete: true },
    { seconds: [0, 121, 240, 300], isComplete: false },
  ])("of readings at $seconds s is complete: $isComplete", ({ seconds, isComplete }) => {
    expect(isStreakComplete(buildStreak(seconds.map((second) => createReading(second)))!)).toBe(isComplete);
  });

  test("starts again when the threshold changes", () => {
    const streak = extendStreak(buildStreak([createReading(0)]), createReading(60, 500), 200);
    expect(streak?.startedAt.getTime()).toBe(60_000);
  });

  test("never starts earlier because readings were merged in the buffer", () => {
    const step = fc.record({ gapSeconds: fc.integer({ min: 1, max: 140 }), watts: fc.integer({ min: 95, max: 130 }) });
    const property = fc.property(fc.array(fc.array(step, { minLength: 1 })), (batches) => {
      let seconds = 0;
      const readings = batches.map((batch) =>
        batch.map(({ gapSeconds, watts }) => createReading((seconds += gapSeconds), watts)),
      );
      const exactStart = buildStreak(readings.flat())?.startedAt.getTime() ?? Infinity;
      const bufferedStart =
        buildStreak(readings.map((batch) => batch.reduce(mergeSpans)))?.startedAt.getTime() ?? Infinity;
      expect(bufferedStart).toBeGreaterThanOrEqual(exactStart);
    });
    fc.assert(property, { seed: 1 });
  });
});
