import type { Run, RunEntry } from "@qabas/contract";
import type { Sequelize } from "sequelize";
import { queryPrepared, queryRows } from "../db/query.ts";
import type { RunTarget } from "./plan-run.ts";

export interface RunKey {
  userId: string;
  id: string;
}

/** A stored entry whose result is `pending` takes its result from its command when it is read. */
export interface RunRow extends RunKey, Pick<Run, "kind" | "subjectId" | "name" | "entries"> {
  retriedRunId: string | null;
  createdAt: Date;
  deadline: Date;
  retryableUntil: Date;
}

const RECENT_RUN_COUNT = 20;

// A pending entry with no command row: the process died between storing the run and storing its commands.
const RUN_COLUMNS = `
  runs.user_id AS "userId", runs.id, kind, subject_id AS "subjectId", retried_run_id AS "retriedRunId", name,
  created_at AS "createdAt", deadline, retryable_until AS "retryableUntil", (
    SELECT coalesce(json_agg(json_build_object(
      'stripId', "stripId", 'outletIndex', "outletIndex", 'state', state, 'cmdId', "cmdId",
      'result', coalesce(
        nullif(result, 'pending'),
        (SELECT status FROM commands WHERE user_id = runs.user_id AND id = "cmdId"),
        CASE WHEN runs.deadline <= $1 THEN 'timeout' ELSE 'pending' END
      )
    ) ORDER BY ordinality), '[]')
    FROM ROWS FROM (json_to_recordset(runs.entries) AS (
      "stripId" uuid, "outletIndex" integer, state text, result text, "cmdId" text
    )) WITH ORDINALITY
    WHERE "stripId" = ANY (ARRAY(SELECT id FROM strips WHERE user_id = runs.user_id))
  ) AS entries`;

function formatKey({ userId, id }: RunKey): string {
  return `${userId} ${id}`;
}

export async function readRunTargets(database: Sequelize, stripIds: string[]): Promise<Map<string, RunTarget>> {
  const sql = `
    SELECT id, serial, outlet_count AS "outletCount", (SELECT online FROM strip_states WHERE strip_id = strips.id),
      ARRAY(SELECT index FROM outlets WHERE strip_id = strips.id AND protected) AS "protectedOutletIndexes"
    FROM strips WHERE id = ANY ($1)`;
  const targets = await queryPrepared<RunTarget>(database, "read_run_targets", sql, [[...new Set(stripIds)]]);
  return new Map(targets.map((target) => [target.id, target]));
}

/** Returns, by index, whether each run was stored. A run whose id is taken is not. */
export async function insertRuns(database: Sequelize, runs: RunRow[]): Promise<boolean[]> {
  const sql = `
    INSERT INTO runs (user_id, id, kind, subject_id, retried_run_id, name, created_at, deadline, retryable_until, entries)
    SELECT "userId", id, kind, "subjectId", "retriedRunId", name, "createdAt", deadline, "retryableUntil", entries
    FROM ROWS FROM (json_to_recordset($1) AS (
      "userId" uuid, id text, kind text, "subjectId" uuid, "retriedRunId" text, name text,
      "createdAt" timestamptz, deadline timestamptz, "retryableUntil" timestamptz, entries json
    )) WITH ORDINALITY
    WHERE (SELECT true FROM users WHERE users.id = "userId" FOR KEY SHARE SKIP LOCKED)
    ORDER BY "userId", id, ordinality
    ON CONFLICT DO NOTHING RETURNING user_id AS "userId", id`;
  const inserted = await queryPrepared<RunKey>(database, "insert_runs", sql, [JSON.stringify(runs)]);
  const unclaimedKeys = new Set(inserted.map(formatKey));
  return runs.map((run) => unclaimedKeys.delete(formatKey(run)));
}

export async function updateRunEntries(database: Sequelize, key: RunKey, entries: RunEntry[]): Promise<void> {
  const sql = "UPDATE runs SET entries = $3 WHERE user_id = $1 AND id = $2";
  await queryRows(database, sql, [key.userId, key.id, JSON.stringify(entries)]);
}

/** One run per key, by index. */
export async function readRuns(database: Sequelize, keys: RunKey[], now: number): Promise<(RunRow | undefined)[]> {
  const sql = `
    SELECT ${RUN_COLUMNS} FROM unnest($2::uuid[], $3::text[]) AS requested (user_id, id), LATERAL (
      SELECT * FROM runs WHERE user_id = requested.user_id AND id = requested.id LIMIT 1
    ) AS runs`;
  const parameters = [new Date(now), keys.map((key) => key.userId), keys.map((key) => key.id)];
  const rows = await queryPrepared<RunRow>(database, "read_runs", sql, parameters);
  const rowsByKey = new Map(rows.map((row) => [formatKey(row), row]));
  return keys.map((key) => rowsByKey.get(formatKey(key)));
}

/** The latest runs that the owner started, newest first. */
export function readRecentRuns(database: Sequelize, userId: string, now: number): Promise<RunRow[]> {
  const sql = `
    SELECT ${RUN_COLUMNS} FROM runs WHERE user_id = $2 AND kind IN ('mode', 'stripAllOff', 'locationAllOff')
    ORDER BY created_at DESC LIMIT ${RECENT_RUN_COUNT}`;
  return queryRows(database, sql, [new Date(now), userId]);
}
