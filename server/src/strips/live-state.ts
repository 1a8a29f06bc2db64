import { TIMINGS, toAction, type OutletState, type StripState } from "@qabas/contract";
import { formatTimestamp } from "../format-timestamp.ts";
import type { StripInfo, StripReport } from "../gateway/types.ts";
import type { StripStateRow } from "./models.ts";

export interface LiveOutlet {
  state: OutletState;
  /** Survives an outage, so that a change made meanwhile is noticed. */
  lastKnownState: OutletState;
  watts: number | null;
}

/** What a strip has reported about itself. */
export interface StoredLiveState {
  lastSeenAt: number;
  watts: number | null;
  outlets: LiveOutlet[];
}

export interface LiveState extends StoredLiveState {
  /** When each meter last gave a valid reading: by outlet index, or at index 0 for a meter on the whole strip. */
  meterReadTimes: number[];
}

type Metering = Pick<StripInfo, "supportsMetering" | "metersOutlets">;

export function restoreLiveState(stored: StoredLiveState): LiveState {
  return { ...stored, meterReadTimes: stored.outlets.map(() => stored.lastSeenAt) };
}

export function createLiveState(outletCount: number, lastSeenAt: number): LiveState {
  const outlet: LiveOutlet = { state: "unknown", lastKnownState: "unknown", watts: null };
  return restoreLiveState({ lastSeenAt, watts: null, outlets: Array.from({ length: outletCount }, () => outlet) });
}

export function isOfflineAt({ lastSeenAt }: StoredLiveState, time: number): boolean {
  return time - lastSeenAt > TIMINGS.offlineAfterMs;
}

/** Records a message. After an outage, nothing reported before it counts as known. */
export function markSeen(state: LiveState, receivedAt: number): LiveState {
  // Runs for every message, and V8 builds a literal faster than a spread that overrides a field.
  const { watts, outlets, meterReadTimes } = state;
  const lastSeenAt = Math.max(state.lastSeenAt, receivedAt);
  if (!isOfflineAt(state, receivedAt)) return { lastSeenAt, watts, outlets, meterReadTimes };
  const unknownOutlets = outlets.map((outlet): LiveOutlet => ({ ...outlet, state: "unknown", watts: null }));
  return { lastSeenAt, watts: null, outlets: unknownOutlets, meterReadTimes };
}

function sumWatts(outlets: LiveOutlet[]): number | null {
  if (outlets.every((outlet) => outlet.watts === null)) return null;
  return Math.round(outlets.reduce((total, outlet) => total + (outlet.watts ?? 0), 0) * 1000) / 1000;
}

/** A reading holds until the next, but a meter that keeps giving no valid one must not go on counting energy. */
function updateMeter(
  state: LiveState,
  meterIndex: number,
  reading: number | undefined,
  previous: number | null,
): number | null {
  if (reading !== undefined) state.meterReadTimes[meterIndex] = state.lastSeenAt;
  const isCurrent = state.lastSeenAt - (state.meterReadTimes[meterIndex] ?? 0) <= TIMINGS.offlineAfterMs;
  return isCurrent ? (reading ?? previous) : null;
}

/** Merges a full or partial report. An outlet reported off without a reading draws 0 W. */
export function applyReport(state: LiveState, report: StripReport, metering: Metering): LiveState {
  const outlets = [...state.outlets];
  const next = { lastSeenAt: state.lastSeenAt, watts: state.watts, outlets, meterReadTimes: [...state.meterReadTimes] };

  for (const { index, on, watts } of report.outlets) {
    const outlet = outlets[index];
    if (!outlet) continue;
    const reading = watts ?? (on === false ? 0 : undefined);
    outlets[index] = {
      state: on === undefined ? outlet.state : toAction(on),
      lastKnownState: on === undefined ? outlet.lastKnownState : toAction(on),
      watts: metering.metersOutlets ? updateMeter(next, index, reading, outlet.watts) : null,
    };
  }

  const hasStripMeter = metering.supportsMetering && !metering.metersOutlets;
  const stripReading = report.totalWatts ?? (outlets.every((outlet) => outlet.state === "off") ? 0 : undefined);
  next.watts = hasStripMeter ? updateMeter(next, 0, stripReading, state.watts) : sumWatts(outlets);
  return next;
}

/** What phones are told. An offline strip's outlets are unknown, whatever it last stated. */
export function toStripState(row: Omit<StripStateRow, "epoch">): StripState {
  return {
    stripId: row.stripId,
    revision: Number(row.revision),
    online: row.online,
    lastSeenAt: formatTimestamp(row.lastSeenAt.getTime()),
    watts: row.online ? row.watts : null,
    outlets: row.outlets.map(({ state, watts }) => (row.online ? { state, watts } : { state: "unknown", watts: null })),
  };
}
