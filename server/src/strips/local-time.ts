import { DAY_MS, MINUTE_MS } from "@qabas/contract";
import { LRUCache } from "lru-cache";
import { getUtcOffsetMinutes } from "./time-zone.ts";

// A local time is a wall-clock reading, encoded as the epoch milliseconds of the same reading in UTC.

export function toLocalTime(timeZone: string, instant: number): number {
  return instant + getUtcOffsetMinutes(timeZone, instant) * MINUTE_MS;
}

function computeFirstInstant(timeZone: string, localTime: number): number {
  const offsets = [localTime - DAY_MS, localTime + DAY_MS].map((instant) => getUtcOffsetMinutes(timeZone, instant));
  let instant = localTime - Math.max(...offsets) * MINUTE_MS;
  // Iterates only within a day of a clock change, and at most once per minute of that change.
  while (toLocalTime(timeZone, instant) < localTime) instant += MINUTE_MS;
  return instant;
}

// Schedules that are due together mostly share a zone and a time.
const firstInstants = new LRUCache<string, number, { timeZone: string; localTime: number }>({
  max: 10_000,
  memoMethod: (_key, _staleValue, { context }) => computeFirstInstant(context.timeZone, context.localTime),
});

/**
 * The first instant at which the zone's clocks read `localTime`, a whole minute, or later:
 * the jump for a time that a clock change skips, and the first pass for one that it repeats.
 */
export function findFirstInstant(timeZone: string, localTime: number): number {
  return firstInstants.memo(`${timeZone} ${localTime}`, { context: { timeZone, localTime } });
}
