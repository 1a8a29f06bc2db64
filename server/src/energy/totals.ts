import { HOUR_MS, MINUTE_MS, type EnergyTotals } from "@qabas/contract";
import type { StoredSample } from "./sample-store.ts";

/** Drops the floating-point noise that thousands of additions leave. */
function roundMeasurement(value: number): number {
  return Number(value.toFixed(6));
}

/** Energy is the sum, the average is each sample's `avgW` weighted by its minutes, and the peak is the maximum. */
export function sumSamples(samples: StoredSample[]): EnergyTotals {
  let energyWh = 0;
  let peakW = 0;
  let periodMinutes = 0;
  let wattMinutes = 0;
  for (const sample of samples) {
    peakW = Math.max(peakW, sample.peakW);
    if (sample.coveredMs === 0) continue;
    const sampleMinutes = Math.ceil(sample.coveredMs / MINUTE_MS);
    const sampleAvgW = (sample.energyWh * HOUR_MS) / sample.coveredMs;
    energyWh += sample.energyWh;
    periodMinutes += sampleMinutes;
    wattMinutes += sampleAvgW * sampleMinutes;
  }
  const avgW = periodMinutes === 0 ? 0 : wattMinutes / periodMinutes;
  return { periodMinutes, energyWh: roundMeasurement(energyWh), avgW: roundMeasurement(avgW), peakW };
}
