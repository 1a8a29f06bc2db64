import { DAY_MS, type ScheduleInput, type Weekday } from "@qabas/contract";
import { findFirstInstant } from "../strips/local-time.ts";

export type Recurrence = Pick<ScheduleInput, "time" | "days">;

/** The first occurrence strictly after the instant `after`. Each local date has at most one. `days` is not empty. */
export function findNextRun({ time, days }: Recurrence, timeZone: string, after: number): number {
  const timeOfDayMs = Date.parse(`1970-01-01T${time}Z`);
  // The local date is never more than a day behind the UTC date.
  for (let localDate = after - (after % DAY_MS) - DAY_MS; ; localDate += DAY_MS) {
    if (!days.includes(new Date(localDate).getUTCDay() as Weekday)) continue;
    const instant = findFirstInstant(timeZone, localDate + timeOfDayMs);
    if (instant > after) return instant;
  }
}
