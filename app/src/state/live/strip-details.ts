import type { Outlet, Strip, StripState } from "@qabas/contract";
import { findPendingCommand, type LiveStrip } from "./live-strip";

export type OutletDetails = Omit<Outlet, "state" | "watts" | "pendingCommandId">;

/** The fields of a strip that only an edit changes. */
export interface StripDetails extends Omit<Strip, keyof StripState | "pendingCommands"> {
  outlets: OutletDetails[];
}

/** The strip as screens draw it. */
export function mergeStrip(details: StripDetails | undefined, live: LiveStrip | undefined): Strip | undefined {
  if (!details || !live?.reported) return undefined;
  const { revision, online, lastSeenAt, watts } = live.reported;
  const outlets = details.outlets.map((outlet): Outlet => ({
    ...outlet,
    ...(live.shownOutlets[outlet.index] ?? { state: "unknown", watts: null }),
    pendingCommandId: findPendingCommand(live.pendingCommands, outlet.index)?.cmdId ?? null,
  }));
  return { ...details, revision, online, lastSeenAt, watts, outlets, pendingCommands: live.pendingCommands };
}
