import type { Sequelize } from "sequelize";
import { queryPrepared, queryRows } from "../db/query.ts";
import { COMMAND_COLUMNS, type StoredCommand } from "./stored-command.ts";

export async function findCommand(
  database: Sequelize,
  userId: string,
  id: string,
): Promise<(StoredCommand & { serial: string }) | undefined> {
  const sql = `
    SELECT ${COMMAND_COLUMNS}, strips.serial FROM commands JOIN strips ON strips.id = commands.strip_id
    WHERE commands.user_id = $1 AND commands.id = $2`;
  const [command] = await queryRows<StoredCommand & { serial: string }>(database, sql, [userId, id]);
  return command;
}

/** Oldest first. */
export function readPendingCommands(database: Sequelize, stripIds: string[]): Promise<StoredCommand[]> {
  const sql = `
    SELECT ${COMMAND_COLUMNS} FROM commands WHERE strip_id = ANY ($1) AND status = 'pending' ORDER BY commands.sequence`;
  return queryRows(database, sql, [stripIds]);
}

export async function readStripIdsWithPendingCommands(database: Sequelize): Promise<string[]> {
  const sql = "SELECT DISTINCT strip_id AS id FROM commands WHERE status = 'pending'";
  return (await queryRows<{ id: string }>(database, sql, [])).map((row) => row.id);
}

export interface CommandBacklog {
  /** `null` if the strip has been deleted. */
  epoch: number | null;
  /** The oldest pending command and every later one, in order. Ended ones show which others they superseded. */
  commands: StoredCommand[];
}

// Sequence order and created_at order differ only by request latency and clock skew, far less than the minute allowed.
const READ_BACKLOGS_SQL = `
  SELECT (SELECT epoch FROM strip_states WHERE strip_id = requested.id), (
    SELECT coalesce(json_agg(command ORDER BY command.sequence), '[]') FROM (
      SELECT ${COMMAND_COLUMNS} FROM commands
      WHERE strip_id = requested.id AND created_at > oldest.created_at - interval '1 minute'
        AND sequence >= oldest.sequence
    ) AS command
  ) AS commands
  FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position), LATERAL (
    SELECT min(sequence) AS sequence, min(created_at) AS created_at FROM commands
    WHERE strip_id = requested.id AND status = 'pending'
  ) AS oldest
  ORDER BY position`;

/** One backlog per strip id, by index. */
export function readCommandBacklogs(database: Sequelize, stripIds: string[]): Promise<CommandBacklog[]> {
  return queryPrepared(database, "read_backlogs", READ_BACKLOGS_SQL, [stripIds]);
}

/** Ends the overdue commands as `timeout` and returns them. A locked one is being ended by its connection. */
export function expireOverdueCommands(database: Sequelize, now: number): Promise<{ id: string; stripId: string }[]> {
  const sql = `
    UPDATE commands SET status = 'timeout' WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM commands WHERE status = 'pending' AND deadline <= $1 FOR NO KEY UPDATE SKIP LOCKED
    )) RETURNING id, strip_id AS "stripId"`;
  return queryRows(database, sql, [new Date(now)]);
}
