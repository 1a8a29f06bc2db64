import { setImmediate } from "node:timers/promises";
import type { TimeZoneOption } from "@qabas/contract";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { LRUCache } from "lru-cache";
import { ApiError } from "../http/api-error.ts";

dayjs.extend(utc);
dayjs.extend(timezone);

// Every current zone changes its offset on a quarter hour of UTC, so one look-up serves the whole quarter.
const QUARTER_HOUR_MS = 15 * 60 * 1000;
const ZONES_PER_TURN = 20;
const offsetCache = new LRUCache<string, number>({ max: 50_000 });

export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  const quarterStart = epochMs - (epochMs % QUARTER_HOUR_MS);
  const key = `${timeZone} ${quarterStart}`;
  let offset = offsetCache.get(key);
  if (offset === undefined) {
    offset = dayjs(quarterStart).tz(timeZone).utcOffset();
    offsetCache.set(key, offset);
  }
  return offset;
}

/** Returns the IANA name with its letter case corrected, or throws `invalid`. */
export function parseTimeZone(name: string): string {
  try {
    const canonicalName = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
    // ICU maps some current names to older ones (Asia/Kolkata to Asia/Calcutta); the caller's choice is kept.
    return canonicalName.toLowerCase() === name.toLowerCase() ? canonicalName : name;
  } catch {
    throw new ApiError("invalid", "timeZone: not an IANA time zone name", { field: "timeZone" });
  }
}

function formatArabicName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat("ar", { timeZone, timeZoneName: "shortGeneric" }).formatToParts();
  return parts.find((part) => part.type === "timeZoneName")?.value ?? timeZone;
}

const arabicNameCache = new LRUCache<string, string>({ max: 1000, memoMethod: formatArabicName });

/** Every zone. Filling the caches takes about a millisecond a zone, so it yields to the command path in between. */
export async function listTimeZones(now: number): Promise<TimeZoneOption[]> {
  const options: TimeZoneOption[] = [];
  for (const name of Intl.supportedValuesOf("timeZone")) {
    options.push({ name, arabicName: arabicNameCache.memo(name), utcOffsetMinutes: getUtcOffsetMinutes(name, now) });
    if (options.length % ZONES_PER_TURN === 0) await setImmediate();
  }
  return options;
}
