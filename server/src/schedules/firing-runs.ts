import { TIMINGS, type FiringResult } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { queryRows } from "../db/query.ts";
import type { RunService } from "../runs/run-service.ts";
import { splitIntoBatches } from "../split-into-batches.ts";
import {
  buildReadyCondition,
  getFiringResult,
  MAXIMUM_LATENESS_MS,
  type Firing,
  type FiringChange,
  type ReadyParameters,
} from "./firing.ts";

// A firing waits for its strip's earlier ones to end, since another process may still be claiming or starting them.
// `name` is a schedule's time, which orders the firings that a clock change moved to one instant.
const SELECT_STARTABLE_FIRINGS = `
  WITH due AS (
    SELECT strip_id, due_at, name, firings AS firing FROM schedule_firings AS firings WHERE result IS NULL
    UNION ALL SELECT strip_id, next_run_at, time, NULL FROM schedules WHERE next_run_at <= $1
    UNION ALL SELECT strip_id, run_at, '', NULL FROM timers WHERE status = 'active' AND run_at <= $1
  ), firings AS (
    SELECT (firing).*, rank() OVER (PARTITION BY strip_id ORDER BY due_at, name) FROM due
  )
  SELECT id, user_id AS "userId", strip_id AS "stripId", kind, subject_id AS "subjectId", name, action,
    outlet_indexes AS "outletIndexes", due_at AS "dueAt"
  FROM firings JOIN strip_states USING (strip_id)
  WHERE rank = 1 AND ${buildReadyCondition("due_at")}
    AND (SELECT true FROM runs WHERE runs.user_id = firings.user_id AND runs.id = firings.id) IS NULL`;

const SELECT_UNFINISHED_FIRINGS = `
  SELECT id, user_id AS "userId", due_at AS "dueAt" FROM schedule_firings WHERE result IS NULL`;

// $1 maps ids to results. A join to it could take quadratic time, since the planner knows this table as empty.
const STORE_RESULTS = `
  WITH finished AS (
    UPDATE schedule_firings SET result = $1::jsonb ->> id
    WHERE id = ANY (ARRAY(
      SELECT firings.id FROM schedule_firings AS firings JOIN strips ON strips.id = strip_id
      WHERE result IS NULL AND $1::jsonb ? firings.id
      FOR KEY SHARE OF strips SKIP LOCKED FOR UPDATE OF firings SKIP LOCKED
    ))
    RETURNING *
  ), updated_schedules AS (
    UPDATE schedules SET last_run_at = due_at, last_firing_result = result
    FROM (SELECT DISTINCT ON (subject_id) * FROM finished ORDER BY subject_id, due_at DESC) AS latest
    WHERE schedules.id = subject_id AND (last_run_at IS NULL OR last_run_at < due_at)
  ), updated_timers AS (
    UPDATE timers SET result = finished.result FROM finished WHERE timers.id = subject_id
  )
  SELECT user_id AS "userId", kind FROM finished`;

/** Starts the runs of claimed firings, whichever process claimed them. A repeated run id switches nothing. */
export async function startFirings(
  { database, clock }: ServerContext,
  runs: RunService,
  parameters: ReadyParameters,
): Promise<void> {
  const firings = await queryRows<Firing>(database, SELECT_STARTABLE_FIRINGS, parameters);
  // Each batch gets its own 10 s deadline, and a tap waits behind one batch at most.
  for (const batch of splitIntoBatches(firings)) {
    const timelyFirings = batch.filter((firing) => clock.now() - firing.dueAt.getTime() <= MAXIMUM_LATENESS_MS);
    await Promise.all(
      timelyFirings.map(({ id, userId, stripId, kind, subjectId, name, action, outletIndexes }) => {
        const entries = outletIndexes.map((outletIndex) => ({ stripId, outletIndex, state: action }));
        return runs.startRun({ userId, id, kind, subjectId, name, entries });
      }),
    );
  }
}

type UnfinishedFiring = Pick<Firing, "id" | "userId" | "dueAt">;

async function findResult(runs: RunService, firing: UnfinishedFiring, now: number): Promise<FiringResult | null> {
  const run = await runs.findRun(firing.userId, firing.id);
  if (run) return run.done ? getFiringResult(run.entries.map((entry) => entry.result)) : null;
  // A run started at the last moment may not be stored yet; after its deadline it can send nothing.
  return now - firing.dueAt.getTime() > MAXIMUM_LATENESS_MS + TIMINGS.commandTimeoutMs ? "late" : null;
}

/** Stores the result of each firing that has one, on the firing and on its schedule or timer. */
export async function finishFirings({ database, clock }: ServerContext, runs: RunService): Promise<FiringChange[]> {
  const now = clock.now();
  const firings = await queryRows<UnfinishedFiring>(database, SELECT_UNFINISHED_FIRINGS, []);
  const results: (readonly [string, FiringResult | null])[] = [];
  for (const batch of splitIntoBatches(firings)) {
    const reads = batch.map(async (firing) => [firing.id, await findResult(runs, firing, now)] as const);
    results.push(...(await Promise.all(reads)));
  }
  const knownResults = results.filter(([, result]) => result !== null);
  if (knownResults.length === 0) return [];
  return queryRows<FiringChange>(database, STORE_RESULTS, [JSON.stringify(Object.fromEntries(knownResults))]);
}
