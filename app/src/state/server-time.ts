import { TIMINGS } from "@qabas/contract";
import { useEffect, useState } from "react";
import { useConnectionStore } from "./connection-store";

/** How long after a deadline the app waits for the server's own verdict before it asks. */
const DEADLINE_GRACE_MS = 500;
const DEFAULT_REFRESH_INTERVAL_MS = 15_000;

let clockOffsetMs = 0;

/** The server's clock, which decides ages and deadlines. The phone's own may be minutes off. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs;
}

export function getClockOffsetMs(): number {
  return clockOffsetMs;
}

export function setClockOffsetMs(offsetMs: number): void {
  clockOffsetMs = offsetMs;
}

/** Ignores the transit time, so the estimate lags the server and a deadline errs on the early side. */
export function setServerTime(serverTime: string): void {
  clockOffsetMs = Date.parse(serverTime) - Date.now();
}

/** Corrects an estimate that lags `pastTime`, a time that the server is known to have reached. */
export function advanceServerTime(pastTime: string): void {
  if (Date.parse(pastTime) > getServerTimeMs()) setServerTime(pastTime);
}

/** The deadline of a command or run that is requested now. */
export function createDeadline(): string {
  return new Date(getServerTimeMs() + TIMINGS.commandTimeoutMs).toISOString();
}

/** The delay after which a command or run with this `deadline` has certainly ended. */
export function getExpiryDelayMs(deadline: string): number {
  const remainingMs = Date.parse(deadline) - getServerTimeMs();
  return Math.min(Math.max(remainingMs, 0), TIMINGS.commandTimeoutMs) + DEADLINE_GRACE_MS;
}

/** The server's time, refreshed every `intervalMs`. */
export function useServerTimeMs(intervalMs = DEFAULT_REFRESH_INTERVAL_MS): number {
  const [timeMs, setTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const refreshTime = (): void => setTimeMs(getServerTimeMs());
    const timer = setInterval(refreshTime, intervalMs);
    // Timers stand still in the background. A return to the foreground reconnects, and must show true ages at once.
    const unsubscribe = useConnectionStore.subscribe((state, previous) => {
      if (state.phase !== previous.phase) refreshTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return timeMs;
}

/** Whether a command or run with this `deadline` has certainly ended. */
export function hasExpired(deadline: string): boolean {
  return getServerTimeMs() >= Date.parse(deadline) + DEADLINE_GRACE_MS;
}

/** Whether clocks at `utcOffsetMinutes` read differently from the phone's. */
export function differsFromPhoneZone(utcOffsetMinutes: number, nowMs: number): boolean {
  return utcOffsetMinutes !== -new Date(nowMs).getTimezoneOffset();
}
