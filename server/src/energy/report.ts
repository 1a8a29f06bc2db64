import type { EnergyQuery, EnergyReport } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { formatTimestamp } from "../format-timestamp.ts";
import { ApiError } from "../http/api-error.ts";
import type { StripRow } from "../strips/models.ts";
import { getUtcOffsetMinutes } from "../strips/time-zone.ts";
import { toChannel } from "./accumulator.ts";
import { getCalendarRange } from "./calendar-range.ts";
import { findSamples } from "./sample-store.ts";
import { sumSamples } from "./totals.ts";

function checkMetering(strip: StripRow, outletIndex: number | null): void {
  if (!strip.supportsMetering) throw new ApiError("not_supported", "the strip has no meter");
  if (outletIndex === null) return;
  if (outletIndex >= strip.outletCount) {
    throw new ApiError("invalid", `outlet: the strip has ${strip.outletCount} outlets`, { field: "outlet" });
  }
  if (!strip.metersOutlets) throw new ApiError("not_supported", "the strip's meter covers only the whole strip");
}

export async function readEnergyReport(
  { database, clock }: ServerContext,
  strip: StripRow,
  { range, outlet: outletIndex }: EnergyQuery,
): Promise<EnergyReport> {
  checkMetering(strip, outletIndex);
  const calendarRange = getCalendarRange(range, strip.timeZone, clock.now());
  const samples = await findSamples(database, strip.id, toChannel(outletIndex), calendarRange);

  const report: EnergyReport = { ...sumSamples(samples), periods: [], points: [] };
  calendarRange.periodStarts.forEach((start, index, periodStarts) => {
    const end = periodStarts[index + 1] ?? calendarRange.end;
    const periodStart = formatTimestamp(start);
    const totals = sumSamples(samples.filter((sample) => sample.periodStart >= start && sample.periodStart < end));
    report.periods.push({ periodStart, utcOffsetMinutes: getUtcOffsetMinutes(strip.timeZone, start) });
    if (totals.periodMinutes > 0) report.points.push({ stripId: strip.id, outletIndex, periodStart, ...totals });
  });
  return report;
}
