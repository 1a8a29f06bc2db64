import { describe, expect, test } from "vitest";
import { sumSamples } from "./totals.ts";

describe("sumSamples", () => {
  test("weights the average by minutes", () => {
    const totals = sumSamples([
      { periodStart: 0, energyWh: 100, coveredMs: 3_600_000, peakW: 150 },
      { periodStart: 3_600_000, energyWh: 250, coveredMs: 900_000, peakW: 1200 },
    ]);
    expect(totals).toEqual({ periodMinutes: 75, energyWh: 350, avgW: 280, peakW: 1200 });
  });

  test("rounds the minutes up, but averages over the exact time", () => {
    const totals = sumSamples([{ periodStart: 0, energyWh: 1, coveredMs: 10_000, peakW: 360 }]);
    expect(totals).toMatchObject({ periodMinutes: 1, avgW: 360 });
  });

  test("takes only the peak from a reading that covered no time", () => {
    const totals = sumSamples([{ periodStart: 0, energyWh: 0, coveredMs: 0, peakW: 40 }]);
    expect(totals).toEqual({ periodMinutes: 0, energyWh: 0, avgW: 0, peakW: 40 });
  });
});
