import { HOUR_MS } from "@qabas/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { EnergyAccumulator, type Reading, type SampleDelta } from "./accumulator.ts";

function createReading(seconds: number, ...watts: (number | null)[]): Reading {
  return { readAt: seconds * 1000, watts };
}

function integrate([firstReading, ...otherReadings]: Reading[], checkpoint?: Reading) {
  const accumulator = new EnergyAccumulator(firstReading!);
  for (const reading of otherReadings) accumulator.addReading(reading);
  return accumulator.getDeltasAfter(checkpoint);
}

function sumField(deltas: SampleDelta[], field: "energyWh" | "coveredMs") {
  return deltas.reduce((sum, delta) => sum + delta[field], 0);
}

describe("EnergyAccumulator", () => {
  test("holds each reading until the next", () => {
    expect(integrate([createReading(0, 3600), createReading(10, 0), createReading(30, 50)])).toEqual([
      { channel: 0, periodStart: 0, energyWh: 10, coveredMs: 30_000, peakW: 3600 },
    ]);
  });

  test("splits an interval at the hour", () => {
    expect(integrate([createReading(3590, 3600), createReading(3620, 0)])).toEqual([
      { channel: 0, periodStart: 0, energyWh: 10, coveredMs: 10_000, peakW: 3600 },
      { channel: 0, periodStart: HOUR_MS, energyWh: 20, coveredMs: 20_000, peakW: 3600 },
    ]);
  });

  test.each([
    [120, 120],
    [121, 0],
  ])("counts a gap of %i s at 3600 W as %i Wh", (gapSeconds, expectedWh) => {
    expect(sumField(integrate([createReading(0, 3600), createReading(gapSeconds, 3600)]), "energyWh")).toBe(expectedWh);
  });

  test("counts the last reading toward the peak", () => {
    expect(integrate([createReading(0, 10), createReading(5, 4000)])).toMatchObject([{ peakW: 4000 }]);
  });

  test("leaves out a channel without a reading, but not one that reads 0 W", () => {
    const deltas = integrate([createReading(0, 60, null, 0), createReading(60, 60, null, 0)]);
    expect(deltas.map((delta) => [delta.channel, delta.energyWh])).toEqual([
      [0, 1],
      [2, 0],
    ]);
  });

  test("counts no instant twice when the clock steps back", () => {
    const deltas = integrate([0, 20, 10, 30].map((seconds) => createReading(seconds, 100)));
    expect(sumField(deltas, "coveredMs")).toBe(30_000);
  });

  test("adds nothing when its readings are already stored", () => {
    const readings = [createReading(0, 100), createReading(30, 100)];
    expect(sumField(integrate(readings, readings[1]), "energyWh")).toBe(0);
  });

  test("counts only the time after a checkpoint that another process stored meanwhile", () => {
    const deltas = integrate([createReading(0, 3600), createReading(30, 3600)], createReading(20, 3600));
    expect(sumField(deltas, "energyWh")).toBe(10);
  });

  test("gives the plain sum of held readings wherever a flush divides them", () => {
    const step = fc.record({
      gapSeconds: fc.integer({ min: 0, max: 200 }),
      watts: fc.integer({ min: 0, max: 10_000 }),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 2, maxLength: 60, size: "max" }), fc.nat(), (steps, splitSeed) => {
        let seconds = 3000;
        const readings = steps.map(({ gapSeconds, watts }) => createReading((seconds += gapSeconds), watts));
        const expectedJoules = steps
          .slice(1)
          .reduce((sum, { gapSeconds }, index) => sum + (gapSeconds > 120 ? 0 : gapSeconds * steps[index]!.watts), 0);
        const splitIndex = 1 + (splitSeed % (readings.length - 1));
        const deltas = [
          ...integrate(readings.slice(0, splitIndex)),
          ...integrate(readings.slice(splitIndex), readings[splitIndex - 1]),
        ];
        expect(sumField(deltas, "energyWh")).toBeCloseTo(expectedJoules / 3600, 6);
      }),
      { seed: 13, numRuns: 300 },
    );
  });
});
