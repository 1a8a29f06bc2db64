import { ERROR_STATUSES, runSchema, type Run } from "@qabas/contract";
import * as z from "zod";
import { create } from "zustand";
import type { FailureCode } from "../api/api-error";
import { mergeRun } from "./live/run-results";

const RUN_HISTORY_LENGTH = 20;

/** A run that this phone asked for, until the server is known to have stored it. */
export const runRequestSchema = runSchema
  .omit({ retryableUntil: true, done: true, applied: true, total: true, entries: true })
  .extend({
    /** The run whose unconfirmed entries this one sends again. */
    retriedRunId: z.string().nullable(),
    /**
     * `unanswered`: the server may or may not have started the run. `undelivered`: it had not by the deadline, so it
     * never will. An error code is the server's refusal.
     */
    status: z.enum(["sending", "unanswered", "undelivered", ...(Object.keys(ERROR_STATUSES) as FailureCode[])]),
  });
export type RunRequest = z.infer<typeof runRequestSchema>;

interface RunsState {
  /** Newest first. */
  runs: Run[];
  /** Newest first. */
  requests: RunRequest[];
  /** The runs and requests whose notice the owner has closed on Home. */
  dismissedIds: string[];
  /** The run or request in the result sheet. */
  openRunId: string | null;
}

export const useRunsStore = create<RunsState>(() => ({ runs: [], requests: [], dismissedIds: [], openRunId: null }));

export function isStoredRun(run: Run | RunRequest): run is Run {
  return "entries" in run;
}

export function storeRuns(received: Run[]): void {
  useRunsStore.setState((state) => ({
    runs: received.reduceRight(mergeRun, state.runs).slice(0, RUN_HISTORY_LENGTH),
    requests: state.requests.filter((request) => !received.some((run) => run.id === request.id)),
  }));
}

/** Whether the result can still change. */
export function isUndecided(run: Run | RunRequest): boolean {
  return isStoredRun(run) ? !run.done : run.status === "sending" || run.status === "unanswered";
}

export function setRequestStatus(runId: string, status: RunRequest["status"]): void {
  useRunsStore.setState(({ requests }) => ({
    requests: requests.map((request) =>
      request.id === runId && isUndecided(request) ? { ...request, status } : request,
    ),
  }));
}

export function openRunResult(runId: string): void {
  useRunsStore.setState({ openRunId: runId });
}

export function closeRunResult(): void {
  useRunsStore.setState({ openRunId: null });
}

export function dismissRunNotice(runId: string): void {
  useRunsStore.setState(({ dismissedIds }) => ({
    dismissedIds: [runId, ...dismissedIds].slice(0, 2 * RUN_HISTORY_LENGTH),
  }));
}

export function useOpenRun(): Run | RunRequest | undefined {
  return useRunsStore(({ runs, requests, openRunId }) => [...runs, ...requests].find(({ id }) => id === openRunId));
}
