import { HOUR_MS, type OutletIcon, type Strip } from "@qabas/contract";
import { queryDatabase } from "../database.ts";

const HISTORY_HOURS = 31 * 24;
const FRIDAY = 5;

/** A fully covered hour. */
export interface HourlySample {
  /** `null` is the whole strip. */
  outletIndex: number | null;
  periodStart: Date;
  energyWh: number;
  peakW: number;
}

/** The share of an hour for which each kind of device draws its load. */
const DUTY_CYCLES: Record<OutletIcon, (localHour: number, isWorkday: boolean) => number> = {
  router: () => 1,
  fridge: (localHour) => (localHour >= 11 && localHour < 19 ? 0.75 : 0.45),
  computer: (localHour, isWorkday) => (isWorkday && localHour >= 8 && localHour < 17 ? 0.9 : 0.04),
  tv: (localHour, isWorkday) => (localHour >= (isWorkday ? 18 : 13) ? 0.85 : 0.02),
  lamp: (localHour) => (localHour >= 17 || localHour === 6 ? 0.95 : 0),
  other: (localHour, isWorkday) => (localHour >= 7 && localHour < 22 ? (isWorkday ? 0.5 : 0.25) : 0.05),
};

/** A repeatable value in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

function createHourSamples(strip: Strip, loadsWatts: number[], hourIndex: number): HourlySample[] {
  const periodStart = new Date(hourIndex * HOUR_MS);
  const localTime = new Date(periodStart.getTime() + strip.utcOffsetMinutes * 60_000);
  const outletSamples = strip.outlets.map(({ index, icon }) => {
    const dutyCycle = DUTY_CYCLES[icon](localTime.getUTCHours(), localTime.getUTCDay() !== FRIDAY);
    const noise = 0.6 * getNoise(localTime.getUTCDate() * 8 + index) + 0.4 * getNoise(hourIndex * 8 + index);
    const watts = (loadsWatts[index] ?? 0) * (icon === "router" ? 0.97 + 0.06 * noise : 0.65 + 0.5 * noise);
    const energyWh = watts * dutyCycle;
    return { outletIndex: index, periodStart, energyWh, peakW: dutyCycle > 0.1 ? watts : energyWh };
  });
  const sumField = (field: "energyWh" | "peakW"): number => outletSamples.reduce((sum, row) => sum + row[field], 0);
  const stripSample = { outletIndex: null, periodStart, energyWh: sumField("energyWh"), peakW: sumField("peakW") };
  return strip.metersOutlets ? [stripSample, ...outletSamples] : [stripSample];
}

/** Hours that already have a sample keep it. */
export async function insertEnergySamples(
  databaseUrl: string,
  stripId: string,
  samples: HourlySample[],
): Promise<void> {
  await queryDatabase(
    databaseUrl,
    `INSERT INTO energy_samples (strip_id, channel, period_start, energy_wh, peak_w, covered_ms)
     SELECT $1, coalesce("outletIndex" + 1, 0), "periodStart", "energyWh", "peakW", ${HOUR_MS}
     FROM json_to_recordset($2) AS sample ("outletIndex" integer, "periodStart" timestamptz, "energyWh" float8, "peakW" float8)
     ON CONFLICT DO NOTHING`,
    [stripId, JSON.stringify(samples)],
  );
}

/** Fills the 31 days before the running hour. Each outlet's icon picks its daily pattern. */
export async function seedEnergyHistory(databaseUrl: string, strip: Strip, loadsWatts: number[]): Promise<void> {
  if (!strip.supportsMetering) return;
  const runningHourIndex = Math.floor(Date.now() / HOUR_MS);
  const samples = Array.from({ length: HISTORY_HOURS }, (_, age) =>
    createHourSamples(strip, loadsWatts, runningHourIndex - 1 - age),
  );
  await insertEnergySamples(databaseUrl, strip.id, samples.flat());
}
