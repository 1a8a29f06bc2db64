import { DAY_MS, HOUR_MS, type EnergyRange } from "@qabas/contract";
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { findFirstInstant, toLocalTime } from "../strips/local-time.ts";

dayjs.extend(utc);

export interface CalendarRange {
  start: number;
  end: number;
  /** Where each sample of the day, or each day of the week or month, starts. */
  periodStarts: number[];
}

function listSteps(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, index) => start + index * step);
}

/** The whole day, week (from Sunday) or month that holds `now` in the zone. */
export function getCalendarRange(range: EnergyRange, timeZone: string, now: number): CalendarRange {
  const firstDate = dayjs.utc(toLocalTime(timeZone, now)).startOf(range);
  const localStart = firstDate.valueOf();
  const localEnd = firstDate.add(1, range).valueOf();
  const start = findFirstInstant(timeZone, localStart);
  const end = findFirstInstant(timeZone, localEnd);
  const periodStarts =
    range === "day"
      ? // Samples start on UTC hours, which is not midnight in a zone such as Asia/Tehran.
        listSteps(Math.ceil(start / HOUR_MS) * HOUR_MS, end, HOUR_MS)
      : listSteps(localStart, localEnd, DAY_MS).map((localDate) => findFirstInstant(timeZone, localDate));
  return { start, end, periodStarts };
}
