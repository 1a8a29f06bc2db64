import { MINUTE_MS, type Action, type FiringResult, type RunEntryResult } from "@qabas/contract";

/** A firing that is later than this is never sent. */
export const MAXIMUM_LATENESS_MS = 5 * MINUTE_MS;

/** How long after a server or database outage a firing waits for its strip to be heard from. */
const RECONNECT_GRACE_MS = 2 * MINUTE_MS;

/** One occurrence of a schedule or timer: a row of `schedule_firings`. */
export interface Firing {
  id: string;
  userId: string;
  stripId: string;
  kind: "schedule" | "timer";
  subjectId: string;
  name: string;
  action: Action;
  outletIndexes: number[];
  dueAt: Date;
}

/** Names the account and the list that a claim or a result changed. */
export type FiringChange = Pick<Firing, "userId" | "kind">;

/** The SQL condition for a row that is due and does not wait for its strip. The query must join `strip_states`. */
export function buildReadyCondition(dueColumn: string): string {
  return `${dueColumn} <= $1 AND (${dueColumn} < $2 OR strip_states.last_seen_at >= $3)`;
}

/** The values of `$1` to `$3` in `buildReadyCondition`. */
export type ReadyParameters = [now: Date, lateBefore: Date, seenSince: Date];

export function getReadyParameters(now: number, outageEndedAt: number): ReadyParameters {
  const isReconnecting = now < outageEndedAt + RECONNECT_GRACE_MS;
  return [new Date(now), new Date(now - MAXIMUM_LATENESS_MS), new Date(isReconnecting ? outageEndedAt : 0)];
}

/** The result of a firing, from the entry results of its finished run. */
export function getFiringResult(entryResults: RunEntryResult[]): FiringResult {
  if (entryResults.includes("offline")) return "offline";
  if (entryResults.includes("timeout")) return "unconfirmed";
  if (entryResults.includes("failed")) return "refused";
  return entryResults.includes("acked") ? "ok" : "protected";
}
