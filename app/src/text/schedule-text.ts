import { DAY_MS, isolateLeftToRight, quoteName, WEEKDAYS, type ScheduleInput, type Weekday } from "@qabas/contract";
import type { StripDetails } from "../state/live/strip-details";
import { formatTime } from "./format";
import { t } from "./i18n";

const NEARBY_DAYS = ["yesterday", "today", "tomorrow"] as const;

type OutletNames = readonly Pick<StripDetails["outlets"][number], "index" | "name">[];

/** «كل يوم», «من السبت إلى الخميس», or a list. `days` is sorted. */
export function describeDays(days: Weekday[]): string {
  if (days.length === WEEKDAYS.length) return t("schedules.everyDay");
  const toWeekday = (day: number): Weekday => (day % WEEKDAYS.length) as Weekday;
  const getName = (day: number): string => t(`schedules.weekdays.${toWeekday(day)}`);
  // A run of days may wrap around the end of the week.
  const [firstDay, ...otherRunStarts] = days.filter((day) => !days.includes(toWeekday(day + 6)));
  if (firstDay === undefined || otherRunStarts.length > 0 || days.length < 3) return days.map(getName).join(" و");
  return t("schedules.dayRange", { first: getName(firstDay), last: getName(firstDay + days.length - 1) });
}

export function listOutletNames(outlets: OutletNames): string {
  return outlets.map((outlet) => quoteName(outlet.name)).join(" و");
}

/** The action and its outlets: «إطفاء كل المنافذ». */
export function describeSwitching(
  { action, outletIndexes }: Pick<ScheduleInput, "action" | "outletIndexes">,
  outlets: OutletNames,
): string {
  const targets = outlets.filter((outlet) => outletIndexes.includes(outlet.index));
  const isEveryOutlet = targets.length > 1 && targets.length === outlets.length;
  return `${t(`common.action.${action}`)} ${isEveryOutlet ? t("schedules.allOutlets") : listOutletNames(targets)}`;
}

/** A schedule has no name, so this stands for it in a sentence. */
export function describeSchedule(schedule: ScheduleInput, outlets: OutletNames): string {
  return t("schedules.summary", {
    switching: describeSwitching(schedule, outlets),
    time: isolateLeftToRight(schedule.time),
    days: describeDays(schedule.days),
  });
}

/** «07:00», whatever the date. */
export function formatClockTime(time: string | number, utcOffsetMinutes: number): string {
  return formatTime(time, time, utcOffsetMinutes);
}

/** «غدًا 07:00», or with the date when it is further from `nowMs`. */
export function formatRunTime(time: string, nowMs: number, utcOffsetMinutes: number): string {
  const getDayIndex = (instant: number): number => Math.floor((instant + utcOffsetMinutes * 60_000) / DAY_MS);
  const nearbyDay = NEARBY_DAYS[getDayIndex(Date.parse(time)) - getDayIndex(nowMs) + 1];
  if (!nearbyDay) return formatTime(time, nowMs, utcOffsetMinutes);
  return t(`schedules.${nearbyDay}`, { time: formatClockTime(time, utcOffsetMinutes) });
}

/** Minutes and seconds, after the hours if there are any: `29:58`, `1:29:58`. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  const minutesAndSeconds = new Date(seconds * 1000).toISOString().slice(14, 19);
  const hours = Math.floor(seconds / 3600);
  return isolateLeftToRight(hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds);
}
