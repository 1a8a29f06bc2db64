import type { Sequelize } from "sequelize";
import { queryRows } from "../db/query.ts";
import { splitIntoBatches } from "../split-into-batches.ts";
import { buildReadyCondition, type FiringChange, type ReadyParameters } from "./firing.ts";
import { findNextRun, type Recurrence } from "./next-run.ts";

// A claim is one statement: a conditional update that only one process wins, and the insert of the firing.
// It locks strips first, as a strip's deletion does, and skips those being deleted, so the two cannot deadlock.

const SELECT_DUE_SCHEDULES = `
  SELECT schedules.id, time, days, next_run_at AS "dueAt", time_zone AS "timeZone"
  FROM schedules JOIN strip_states USING (strip_id) JOIN strips ON strips.id = strip_id
  WHERE ${buildReadyCondition("next_run_at")}`;

const CLAIM_SCHEDULES = `
  WITH due AS MATERIALIZED (
    SELECT input.*, strips.user_id
    FROM json_to_recordset($1) AS input (id uuid, "firingId" text, "dueAt" timestamptz, "nextRunAt" timestamptz)
    JOIN schedules USING (id) JOIN strips ON strips.id = strip_id
    FOR KEY SHARE OF strips SKIP LOCKED
  ), locked AS MATERIALIZED (
    SELECT due.* FROM due JOIN schedules USING (id) WHERE next_run_at = "dueAt" ORDER BY id FOR UPDATE OF schedules
  ), claimed AS (
    UPDATE schedules SET next_run_at = "nextRunAt" FROM locked WHERE schedules.id = locked.id
    RETURNING "firingId", user_id, strip_id, schedules.id, time, action, outlet_indexes, "dueAt"
  )
  INSERT INTO schedule_firings (id, user_id, strip_id, subject_id, name, action, outlet_indexes, due_at, kind)
  SELECT *, 'schedule' FROM claimed
  ON CONFLICT DO NOTHING
  RETURNING user_id AS "userId", kind`;

const CLAIM_TIMERS = `
  WITH due AS MATERIALIZED (
    SELECT timers.id, strips.user_id
    FROM timers JOIN strip_states USING (strip_id) JOIN strips ON strips.id = strip_id
    WHERE status = 'active' AND ${buildReadyCondition("run_at")}
    FOR KEY SHARE OF strips SKIP LOCKED
  ), locked AS MATERIALIZED (
    SELECT due.* FROM due JOIN timers USING (id) WHERE status = 'active' ORDER BY id FOR UPDATE OF timers
  ), claimed AS (
    UPDATE timers SET status = 'done' FROM locked WHERE timers.id = locked.id
    RETURNING 'timer:' || timers.id, user_id, strip_id, timers.id, action, ARRAY[outlet_index], run_at
  )
  INSERT INTO schedule_firings (id, user_id, strip_id, subject_id, action, outlet_indexes, due_at, kind)
  SELECT *, 'timer' FROM claimed
  RETURNING user_id AS "userId", kind`;

interface DueSchedule extends Recurrence {
  id: string;
  dueAt: Date;
  timeZone: string;
}

/** Turns each due schedule into a firing and moves it to its next run. */
export async function claimSchedules(database: Sequelize, parameters: ReadyParameters): Promise<FiringChange[]> {
  const [now, lateBefore] = parameters;
  const dueSchedules = await queryRows<DueSchedule>(database, SELECT_DUE_SCHEDULES, parameters);
  const changes: FiringChange[] = [];
  let isAnyDueAgain = false;

  for (const batch of splitIntoBatches(dueSchedules)) {
    const claims = batch.map(({ id, dueAt, timeZone, ...recurrence }) => {
      // All occurrences that a long outage made late count as one failure.
      const nextRunAt = findNextRun(recurrence, timeZone, Math.max(dueAt.getTime(), lateBefore.getTime() - 1));
      // Ids from callers cannot hold ":", so no request can take this run id.
      return { id, firingId: `${id}:${dueAt.getTime()}`, dueAt, nextRunAt: new Date(nextRunAt) };
    });
    const claimed = await queryRows<FiringChange>(database, CLAIM_SCHEDULES, [JSON.stringify(claims)]);
    changes.push(...claimed);
    isAnyDueAgain ||= claimed.length > 0 && claims.some((claim) => claim.nextRunAt <= now);
  }

  // An occurrence that follows a late one may be due already, and must start in order with the other firings.
  return isAnyDueAgain ? changes.concat(await claimSchedules(database, parameters)) : changes;
}

/** Turns each due timer into a firing and marks it done. */
export function claimTimers(database: Sequelize, parameters: ReadyParameters): Promise<FiringChange[]> {
  return queryRows<FiringChange>(database, CLAIM_TIMERS, parameters);
}
