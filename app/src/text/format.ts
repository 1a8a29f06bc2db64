import { DAY_MS, HOUR_MS, MINUTE_MS, isolateLeftToRight } from "@qabas/contract";
import dayjs, { type Dayjs } from "dayjs";
import arabicLocale from "dayjs/locale/ar";
import utc from "dayjs/plugin/utc";
import { t } from "./i18n";

dayjs.extend(utc);

/** An ISO 8601 string, or milliseconds since the epoch. */
type Instant = string | number;

export function formatKilowattHours(energyWh: number): string {
  // Rounded before the division: 1.005 has no exact binary form, and would round down.
  return isolateLeftToRight(`${(Math.round(energyWh / 10) / 100).toFixed(2)}\u00a0kWh`);
}

/** Joins the parts of a subtitle with dots, and skips the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join("\u00a0· ");
}

/** How long ago, in its largest whole unit: «قبل 5 دقائق». */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return t("common.age.moments");
  return t("common.age.ago", { duration: formatLargestUnit(ageMs) });
}

function formatLargestUnit(durationMs: number): string {
  if (durationMs < HOUR_MS) return t("common.duration.minutes", { count: Math.floor(durationMs / MINUTE_MS) });
  if (durationMs < DAY_MS) return t("common.duration.hours", { count: Math.floor(durationMs / HOUR_MS) });
  return t("common.duration.days", { count: Math.floor(durationMs / DAY_MS) });
}

/** Hours and minutes, worded to follow a preposition: «ساعتين و5 دقائق». */
export function formatDuration(totalMinutes: number): string {
  const hours = t("common.duration.hours", { count: Math.floor(totalMinutes / 60) });
  const minutes = t("common.duration.minutes", { count: totalMinutes % 60 });
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : t("common.duration.pair", { first: hours, second: minutes });
}

// dayjs's time zone plugin does not work on Hermes, so the server supplies offsets.
function toWallClock(time: Instant, utcOffsetMinutes: number | undefined): Dayjs {
  const wallClock = utcOffsetMinutes === undefined ? dayjs(time) : dayjs.utc(time).add(utcOffsetMinutes, "minute");
  return wallClock.locale(arabicLocale);
}

/** «8 يناير», with the year if it is not that of `now`. Without `utcOffsetMinutes`, in the phone's zone. */
export function formatDate(time: Instant, now: Instant, utcOffsetMinutes?: number): string {
  const wallClock = toWallClock(time, utcOffsetMinutes);
  return wallClock.format(
    wallClock.isSame(toWallClock(now, utcOffsetMinutes), "year") ? "D\u00a0MMMM" : "D\u00a0MMMM YYYY",
  );
}

/** «14:05», with the date if it is not that of `now`. Without `utcOffsetMinutes`, in the phone's zone. */
export function formatTime(time: Instant, now: Instant, utcOffsetMinutes?: number): string {
  const wallClock = toWallClock(time, utcOffsetMinutes);
  const clockTime = isolateLeftToRight(wallClock.format("HH:mm"));
  const isToday = wallClock.isSame(toWallClock(now, utcOffsetMinutes), "day");
  return isToday ? clockTime : `${formatDate(time, now, utcOffsetMinutes)}، ${clockTime}`;
}
