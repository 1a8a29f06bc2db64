import { LIMITS, type CommandOutcome, type Run } from "@qabas/contract";
import throttle from "lodash.throttle";
import { hasErrorCode } from "../api/api-error";
import { runsApi } from "../api/runs";
import { isLive } from "./connection-store";
import { applyOutcomes } from "./live/run-results";
import { createResourceStore, type Resource } from "./resource-store";
import { isUndecided, setRequestStatus, storeRuns, useRunsStore } from "./runs-store";
import { hasExpired } from "./server-time";

const OUTCOME_COUNT = 5 * LIMITS.entriesPerMode;
const REDRAW_INTERVAL_MS = 100;
const POLL_INTERVAL_MS = 1000;

// Kept by command id whether or not a run is known for them, since an ack can outrun the run's HTTP answer.
const recentOutcomes = new Map<string, CommandOutcome>();

export function receiveRuns(runs: Run[]): void {
  const ownerRuns = runs.filter((run) => run.kind !== "schedule" && run.kind !== "timer");
  storeRuns(ownerRuns.map((run) => applyOutcomes(run, recentOutcomes)));
}

// The runs themselves are merged into the runs store. This holds the state of the request, and repeats it.
const historyStore = createResourceStore<true>({
  async load() {
    receiveRuns(await runsApi.list());
    return true;
  },
  permanentKeys: [undefined],
});

export function useRunHistory(): Resource<Run[]> {
  const history = historyStore.useResource();
  const runs = useRunsStore((state) => state.runs);
  return { ...history, data: history.data || runs.length > 0 ? runs : undefined };
}

/** Reads one run, or the whole history. A failure is made good by the next poll or reconnect. */
export async function refreshRuns(runId?: string): Promise<void> {
  if (runId === undefined) return historyStore.reload();
  try {
    receiveRuns([await runsApi.get(runId)]);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) setRequestStatus(runId, "undelivered");
    else void historyStore.reload();
  }
}

// A mode's 1,000 acks arrive as separate events, and must not each redraw its result.
const applyRecentOutcomes = throttle(() => {
  useRunsStore.setState(({ runs }) => ({ runs: runs.map((run) => applyOutcomes(run, recentOutcomes)) }));
}, REDRAW_INTERVAL_MS);

export function recordRunOutcome(cmdId: string, outcome: CommandOutcome): void {
  recentOutcomes.set(cmdId, outcome);
  const [oldestId] = recentOutcomes.keys();
  if (oldestId !== undefined && recentOutcomes.size > OUTCOME_COUNT) recentOutcomes.delete(oldestId);
  if (useRunsStore.getState().runs.some((run) => !run.done)) applyRecentOutcomes();
}

/** Asks the server about every run that is past its deadline with no final result, until the result is known. */
export function startRunPolling(): () => void {
  let isReading = false;

  async function readOverdueRuns(): Promise<void> {
    const { runs, requests } = useRunsStore.getState();
    for (const request of requests) {
      if (request.status === "sending" && hasExpired(request.deadline)) setRequestStatus(request.id, "unanswered");
    }
    if (isReading || !isLive()) return;
    const overdueRuns = [...runs, ...requests].filter((run) => isUndecided(run) && hasExpired(run.deadline));
    isReading = true;
    await Promise.all(overdueRuns.map((run) => refreshRuns(run.id)));
    isReading = false;
  }

  const timer = setInterval(() => void readOverdueRuns(), POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    applyRecentOutcomes.cancel();
    recentOutcomes.clear();
  };
}
