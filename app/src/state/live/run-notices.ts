import { HOUR_MS, type Run } from "@qabas/contract";
import { isStoredRun, type RunRequest } from "../runs-store";
import { isFailedEntry } from "./run-results";

/** Long enough to outlast a weekend. */
const FAILURE_NOTICE_LIFETIME_MS = 72 * HOUR_MS;
const SUCCESS_NOTICE_LIFETIME_MS = 12 * HOUR_MS;

/** Whether some outlet did not, or may not have, switched. */
export function needsAttention(run: Run | RunRequest): boolean {
  return isStoredRun(run) ? run.entries.some(isFailedEntry) : run.status !== "sending";
}

/**
 * The results that Home shows, newest first: each subject's latest run if it needs attention, so that closing a
 * second shop does not hide a failure in the first. Without any, the latest run.
 */
export function selectRunNotices(
  runs: (Run | RunRequest)[],
  dismissedIds: string[],
  nowMs: number,
): (Run | RunRequest)[] {
  const sorted = [...runs].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const isShown = (run: Run | RunRequest, lifetimeMs: number): boolean =>
    !dismissedIds.includes(run.id) && nowMs - Date.parse(run.createdAt) < lifetimeMs;

  const failures = sorted
    .filter((run) => sorted.find(({ subjectId }) => subjectId === run.subjectId) === run)
    .filter((run) => needsAttention(run) && isShown(run, FAILURE_NOTICE_LIFETIME_MS));
  return failures.length > 0 ? failures : sorted.slice(0, 1).filter((run) => isShown(run, SUCCESS_NOTICE_LIFETIME_MS));
}
