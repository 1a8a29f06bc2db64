import { LIMITS, type Action, type CommandSource } from "@qabas/contract";
import type { Sequelize } from "sequelize";
import { queryJsonRows } from "../db/query.ts";
import type { StoredCommand } from "./stored-command.ts";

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
export type InsertResult = { refusal: null; command: StoredCommand } | { refusal: Refusal };
type InsertRow = { refusal: null; stripId: string; sequence: number } | { refusal: Refusal };

// The lock on a strip makes its commands commit in sequence order, also across processes.
// Strips are locked in serial order, so that two batches cannot deadlock.
const INSERT_COMMANDS_SQL = `
  WITH request AS MATERIALIZED (
    SELECT * FROM ROWS FROM (json_to_recordset($1) AS (
      "userId" uuid, id text, serial text, "outletIndex" integer, action text, source text, "sourceName" text,
      "isConfirmed" boolean, "createdAt" float8, deadline float8
    )) WITH ORDINALITY ORDER BY serial COLLATE "C"
  ), checked AS MATERIALIZED (
    SELECT request.*, strip.id AS strip_id, CASE
      WHEN strip.id IS NULL THEN 'not_found'
      WHEN "outletIndex" >= outlet_count THEN 'invalid'
      WHEN NOT (SELECT online FROM strip_states WHERE strip_id = strip.id) THEN 'strip_offline'
      WHEN action = 'off' AND ("isConfirmed" IS NOT TRUE OR "outletIndex" IS NULL) AND (
        SELECT bool_or(protected) FROM outlets
        WHERE strip_id = strip.id AND index BETWEEN coalesce("outletIndex", 0) AND coalesce("outletIndex", outlet_count)
      ) THEN 'outlet_protected'
      WHEN (SELECT count(*) FROM commands WHERE strip_id = strip.id AND status = 'pending')
        + row_number() OVER (PARTITION BY strip.id ORDER BY ordinality) > ${LIMITS.pendingCommandsPerStrip}
      THEN 'too_many_pending'
    END AS refusal, nextval('commands_sequence_seq') AS sequence
    FROM request LEFT JOIN LATERAL (
      SELECT id, outlet_count FROM strips WHERE serial = request.serial AND user_id = "userId" FOR NO KEY UPDATE
    ) AS strip ON true
    ORDER BY ordinality
  ), inserted AS (
    INSERT INTO commands (
      user_id, id, sequence, strip_id, outlet_index, action, source, source_name, status, created_at, deadline
    )
    SELECT "userId", id, sequence, strip_id, "outletIndex", action, source, "sourceName", 'pending',
      to_timestamp("createdAt" / 1000), to_timestamp(deadline / 1000)
    FROM checked WHERE refusal IS NULL
    ON CONFLICT DO NOTHING RETURNING sequence
  )
  SELECT json_agg(result) FROM (
    SELECT strip_id AS "stripId", sequence,
      CASE WHEN sequence NOT IN (SELECT sequence FROM inserted) THEN coalesce(refusal, 'id_taken') END AS refusal
    FROM checked ORDER BY ordinality
  ) AS result`;

function toInsertResult(request: CommandRequest, row: InsertRow): InsertResult {
  if (row.refusal) return row;
  const command: StoredCommand = {
    id: request.id,
    sequence: row.sequence,
    stripId: row.stripId,
    outletIndex: request.outletIndex,
    action: request.action,
    source: request.source,
    status: "pending",
    createdAt: request.createdAt,
    deadline: request.deadline,
    ackedAt: null,
  };
  return { refusal: null, command };
}

/** Checks and stores a batch of commands in one statement. Returns one result per request, by index. */
export async function insertCommands(database: Sequelize, requests: CommandRequest[]): Promise<InsertResult[]> {
  const rows = await queryJsonRows<InsertRow>(database, "insert_commands", INSERT_COMMANDS_SQL, [
    JSON.stringify(requests),
  ]);
  return requests.map((request, index) => toInsertResult(request, rows[index] as InsertRow));
}
