import { summarizeRun, type CommandOutcome, type Run, type RunEntry } from "@qabas/contract";

/** Fills in the pending entries whose commands have ended. Returns `run` itself when there are none. */
export function applyOutcomes(run: Run, outcomes: ReadonlyMap<string, CommandOutcome>): Run {
  if (run.done) return run;
  const entries = run.entries.map((entry) => {
    const outcome = entry.result === "pending" && entry.cmdId !== null ? outcomes.get(entry.cmdId) : undefined;
    return outcome ? { ...entry, result: outcome } : entry;
  });
  const hasChanged = entries.some((entry, index) => entry !== run.entries[index]);
  return hasChanged ? { ...run, ...summarizeRun(entries), entries } : run;
}

function keepDecidedEntries(received: Run, known: Run): Run {
  const entries = received.entries.map((entry, index) => (entry.result === "pending" && known.entries[index]) || entry);
  return { ...received, ...summarizeRun(entries), entries };
}

/** Adds `run` to a list that is newest first. A stale copy never makes a decided entry pending again. */
export function mergeRun(runs: Run[], run: Run): Run[] {
  const known = runs.find(({ id }) => id === run.id);
  if (known) return runs.map((current) => (current === known ? keepDecidedEntries(run, known) : current));
  return [run, ...runs].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export function isFailedEntry({ result }: RunEntry): boolean {
  return result === "failed" || result === "timeout" || result === "offline";
}
