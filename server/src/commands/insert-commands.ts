import { LIMITS, type Action, type CommandSource } from "@qabas/contract";
import type { Sequelize } from "sequelize";
import { queryPrepared } from "../db/query.ts";

export interface CommandRequest {
  userId: string;
  id: string;
  serial: string;
  outletIndex: number | null;
  action: Action;
  source: CommandSource;
  /** The name of the mode, location or schedule that issued it. */
  sourceName?: string;
  /** Whether the owner confirmed turning this one protected outlet off. */
  isConfirmed?: boolean;
  createdAt: number;
  deadline: number;
}

export type Refusal = "not_found" | "invalid" | "strip_offline" | "outlet_protected" | "too_many_pending" | "id_taken";
export type InsertResult = { refusal: null; stripId: string; sequence: number } | { refusal: Refusal };

// The lock on the strips makes a strip's commands commit in sequence order, also across processes.
const INSERT_COMMANDS_SQL = `
  WITH request AS (
    SELECT * FROM ROWS FROM (json_to_recordset($1) AS (
      "userId" uuid, id text, serial text, "outletIndex" integer, action text, source text, "sourceName" text,
      "isConfirmed" boolean, "createdAt" float8, deadline float8
    )) WITH ORDINALITY
  ), strip AS (
    SELECT id, user_id, serial, outlet_count,
      (SELECT online FROM strip_states WHERE strip_id = strips.id),
      (SELECT count(*) FROM commands WHERE strip_id = strips.id AND status = 'pending') AS pending_count
    FROM strips WHERE serial = ANY (ARRAY(SELECT serial FROM request)) ORDER BY id FOR NO KEY UPDATE
  ), checked AS MATERIALIZED (
    SELECT request.*, strip.id AS strip_id, strip.pending_count, CASE
      WHEN strip.id IS NULL THEN 'not_found'
      WHEN "outletIndex" >= strip.outlet_count THEN 'invalid'
      WHEN NOT strip.online THEN 'strip_offline'
      WHEN action = 'off' AND ("isConfirmed" IS NOT TRUE OR "outletIndex" IS NULL) AND (
        SELECT bool_or(protected) FROM outlets
        WHERE strip_id = strip.id AND index BETWEEN coalesce("outletIndex", 0) AND coalesce("outletIndex", outlet_count)
      ) THEN 'outlet_protected'
    END AS refusal
    FROM request LEFT JOIN strip ON strip.serial = request.serial AND strip.user_id = request."userId"
  ), counted AS (
    SELECT *, pending_count + count(*) FILTER (WHERE refusal IS NULL) OVER (PARTITION BY strip_id ORDER BY ordinality)
      > ${LIMITS.pendingCommandsPerStrip} AS is_over_limit
    FROM checked
  ), inserted AS (
    INSERT INTO commands (user_id, id, strip_id, outlet_index, action, source, source_name, status, created_at, deadline)
    SELECT "userId", id, strip_id, "outletIndex", action, source, "sourceName", 'pending',
      to_timestamp("createdAt" / 1000), to_timestamp(deadline / 1000)
    FROM counted WHERE refusal IS NULL AND NOT is_over_limit ORDER BY ordinality
    ON CONFLICT DO NOTHING RETURNING user_id, id, sequence
  )
  SELECT strip_id AS "stripId", sequence::float8,
    coalesce(refusal, CASE WHEN is_over_limit THEN 'too_many_pending' WHEN sequence IS NULL THEN 'id_taken' END) AS refusal
  FROM counted LEFT JOIN inserted ON inserted.user_id = counted."userId" AND inserted.id = counted.id
  ORDER BY ordinality`;

/** Checks and stores a batch of commands in one statement. Returns one result per request, by index. */
export async function insertCommands(database: Sequelize, requests: CommandRequest[]): Promise<InsertResult[]> {
  const results = await queryPrepared<InsertResult>(database, "insert_commands", INSERT_COMMANDS_SQL, [
    JSON.stringify(requests),
  ]);
  // Requests that share an id within the batch all join the one inserted row, which belongs to the first.
  const claimedSequences = new Set<number>();
  return results.map((result) => {
    if (result.refusal) return result;
    if (claimedSequences.has(result.sequence)) return { refusal: "id_taken" };
    claimedSequences.add(result.sequence);
    return result;
  });
}
