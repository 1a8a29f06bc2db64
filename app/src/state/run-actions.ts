import { TIMINGS, type Run } from "@qabas/contract";
import { getErrorCode, isTransientFailure } from "../api/api-error";
import { runsApi } from "../api/runs";
import { createCallerId } from "./caller-id";
import { refreshStrips } from "./connection";
import { receiveRuns } from "./run-sync";
import { isStoredRun, setRequestStatus, useRunsStore, type RunRequest } from "./runs-store";
import { createDeadline, getServerTimeMs } from "./server-time";

type RunTarget = Pick<RunRequest, "kind" | "subjectId" | "name" | "retriedRunId">;

export interface RunSubject {
  id: string;
  name: string;
}

function postRun({ id, kind, subjectId, retriedRunId, deadline }: RunRequest): Promise<Run> {
  if (retriedRunId !== null) return runsApi.startRetry(retriedRunId, id, deadline);
  if (kind === "stripAllOff") return runsApi.startStripAllOff(subjectId, id, deadline);
  if (kind === "locationAllOff") return runsApi.startLocationAllOff(subjectId, id, deadline);
  return runsApi.startMode(subjectId, id, deadline);
}

/** Sends the request once and opens the result sheet, which shows every failure. */
function startRun({ kind, subjectId, name, retriedRunId }: RunTarget): void {
  const request: RunRequest = {
    id: createCallerId(),
    kind,
    subjectId,
    name,
    retriedRunId,
    createdAt: new Date(getServerTimeMs()).toISOString(),
    deadline: createDeadline(),
    status: "sending",
  };
  useRunsStore.setState(({ requests }) => ({
    requests: [request, ...requests.filter((earlier) => earlier.subjectId !== subjectId)],
    openRunId: request.id,
  }));
  postRun(request).then(
    (run) => receiveRuns([run]),
    (error: unknown) => {
      const code = getErrorCode(error);
      setRequestStatus(request.id, isTransientFailure(error) ? "unanswered" : code);
      // The offset to server time may be the cause, and a snapshot corrects it.
      if (code === "expired") refreshStrips();
    },
  );
}

export function runMode(mode: RunSubject): void {
  startRun({ kind: "mode", subjectId: mode.id, name: mode.name, retriedRunId: null });
}

export function runStripAllOff(strip: RunSubject): void {
  startRun({ kind: "stripAllOff", subjectId: strip.id, name: strip.name, retriedRunId: null });
}

export function runLocationAllOff(location: RunSubject): void {
  startRun({ kind: "locationAllOff", subjectId: location.id, name: location.name, retriedRunId: null });
}

/** A retry carries earlier acknowledgements over, so the server refuses it once they are stale. */
export function canRetryRun(run: Run | RunRequest, nowMs: number): boolean {
  const retriedRun = isStoredRun(run) ? run : useRunsStore.getState().runs.find(({ id }) => id === run.retriedRunId);
  if (retriedRun) return nowMs < Date.parse(retriedRun.retryableUntil);
  return nowMs < Date.parse(run.createdAt) + TIMINGS.runRetryWindowMs;
}

/** Sends the unconfirmed entries of a run again, or repeats a request that started none, under a new id. */
export function retryRun(run: Run | RunRequest): void {
  startRun(isStoredRun(run) ? { ...run, retriedRunId: run.id } : run);
}
