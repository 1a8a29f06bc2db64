import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@qabas/contract";

export const ALERT_TIMINGS = {
  pollIntervalMs: SECOND_MS,
  readingsIntervalMs: 5 * SECOND_MS,
  overConsumptionDurationMs: 5 * MINUTE_MS,
  overConsumptionCooldownMs: HOUR_MS,
  /** How long a push that the relay did not accept is retried. */
  relayRetryTimeoutMs: 15 * MINUTE_MS,
} as const;

/** How long after its event a push waits, so that other alerts with the same cause join it. */
export const PUSH_DELAYS = {
  /** Strips report up to 30 s apart, so the strips of one power cut go offline up to 30 s apart. */
  offlineMs: 45 * SECOND_MS,
  /** Strips rejoin Wi-Fi one by one when the power returns. */
  changedWhileAwayMs: 30 * SECOND_MS,
  /** Schedules that are due together end up to one command timeout apart. */
  scheduleMs: 15 * SECOND_MS,
  outletChangeMs: 3 * SECOND_MS,
  overConsumptionMs: 0,
} as const;
