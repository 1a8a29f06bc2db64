import { TIMINGS } from "@qabas/contract";
import type { ConsumptionStreak } from "../models.ts";
import { ALERT_TIMINGS } from "../timings.ts";

/** Consecutive readings of one strip, with no outage between them. Times are epoch milliseconds. */
export interface ReadingSpan {
  userId: string;
  stripId: string;
  firstAt: number;
  lastAt: number;
  minimumWatts: number;
  lastWatts: number;
}

function hasOutageBetween(earlierAt: number, laterAt: number): boolean {
  return laterAt - earlierAt > TIMINGS.offlineAfterMs;
}

export function mergeSpans(earlier: ReadingSpan, later: ReadingSpan): ReadingSpan {
  if (hasOutageBetween(earlier.lastAt, later.firstAt)) return later;
  return { ...later, firstAt: earlier.firstAt, minimumWatts: Math.min(earlier.minimumWatts, later.minimumWatts) };
}

/** The streak after `span`, or `null` if the span's last reading is not above `thresholdW`. */
export function extendStreak(
  streak: ConsumptionStreak | undefined,
  span: ReadingSpan,
  thresholdW: number,
): ConsumptionStreak | null {
  if (span.lastWatts <= thresholdW) return null;
  const next = { stripId: span.stripId, thresholdW, lastReadingAt: new Date(span.lastAt) };
  if (span.minimumWatts <= thresholdW) return { ...next, startedAt: next.lastReadingAt };
  const isContinued =
    streak?.thresholdW === thresholdW && !hasOutageBetween(streak.lastReadingAt.getTime(), span.firstAt);
  return { ...next, startedAt: isContinued ? streak.startedAt : new Date(span.firstAt) };
}

export function isStreakComplete({ startedAt, lastReadingAt }: ConsumptionStreak): boolean {
  return lastReadingAt.getTime() - startedAt.getTime() >= ALERT_TIMINGS.overConsumptionDurationMs;
}
