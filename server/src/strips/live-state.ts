import { TIMINGS, toAction, type OutletState, type StripState } from "@qabas/contract";
import type { StripInfo, StripReport } from "../gateway/types.ts";
import type { StripStateRow } from "./models.ts";

export interface LiveOutlet {
  state: OutletState;
  /** Survives an outage, so that a change made meanwhile is noticed. */
  lastKnownState: OutletState;
  watts: number | null;
}

/** What a strip has stated about itself. */
export interface LiveState {
  lastSeenAt: number;
  watts: number | null;
  outlets: LiveOutlet[];
}

type Metering = Pick<StripInfo, "supportsMetering" | "metersOutlets">;

export function createLiveState(outletCount: number, lastSeenAt: number): LiveState {
  const outlet: LiveOutlet = { state: "unknown", lastKnownState: "unknown", watts: null };
  return { lastSeenAt, watts: null, outlets: Array.from({ length: outletCount }, () => outlet) };
}

/** Records a message. After an outage, nothing stated before it counts as known. */
export function markSeen(state: LiveState, receivedAt: number): LiveState {
  const lastSeenAt = Math.max(state.lastSeenAt, receivedAt);
  if (receivedAt - state.lastSeenAt <= TIMINGS.offlineAfterMs) return { ...state, lastSeenAt };
  const outlets = state.outlets.map((outlet): LiveOutlet => ({ ...outlet, state: "unknown", watts: null }));
  return { lastSeenAt, watts: null, outlets };
}

function sumWatts(outlets: LiveOutlet[]): number | null {
  if (outlets.every((outlet) => outlet.watts === null)) return null;
  return Math.round(outlets.reduce((total, outlet) => total + (outlet.watts ?? 0), 0) * 1000) / 1000;
}

/** Merges a full or partial report. An outlet stated off without a reading draws 0 W. */
export function applyReport(state: LiveState, report: StripReport, metering: Metering): LiveState {
  const outlets = [...state.outlets];
  for (const { index, on, watts } of report.outlets) {
    const outlet = outlets[index];
    if (!outlet) continue;
    outlets[index] = {
      state: on === undefined ? outlet.state : toAction(on),
      lastKnownState: on === undefined ? outlet.lastKnownState : toAction(on),
      watts: metering.metersOutlets ? (watts ?? (on === false ? 0 : outlet.watts)) : null,
    };
  }
  if (!metering.supportsMetering) return { ...state, outlets, watts: null };
  if (metering.metersOutlets) return { ...state, outlets, watts: sumWatts(outlets) };
  const isAllOff = outlets.every((outlet) => outlet.state === "off");
  return { ...state, outlets, watts: report.totalWatts ?? (isAllOff ? 0 : state.watts) };
}

/** What phones are told. An offline strip's outlets are unknown, whatever it last stated. */
export function toStripState(row: Omit<StripStateRow, "epoch">): StripState {
  return {
    stripId: row.stripId,
    revision: Number(row.revision),
    online: row.online,
    lastSeenAt: row.lastSeenAt.toISOString(),
    watts: row.online ? row.watts : null,
    outlets: row.outlets.map(({ state, watts }) => (row.online ? { state, watts } : { state: "unknown", watts: null })),
  };
}
