import { LIMITS, type Action, type ActivityItem, type Page } from "@qabas/contract";
import type { Sequelize } from "sequelize";
import * as z from "zod";
import { COMMAND_COLUMNS, toCommand, type StoredCommand } from "../commands/stored-command.ts";
import { queryRows } from "../db/query.ts";

/** Commands and events draw from one sequence, so this orders them together. */
interface Position {
  occurredAt: number;
  sequence: number;
}

type EventRow = { occurredAt: Date; sequence: number } & (
  | { kind: "changedAtStrip" | "changedWhileAway"; outletIndex: number; state: Action }
  | { kind: "wentOffline" | "cameOnline"; outletIndex: null }
);

const FIRST_PAGE: Position = { occurredAt: Date.UTC(9999, 0), sequence: 0 };

export const activityQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,14}_\d{1,15}$/)
    .transform((cursor): Position => {
      const [occurredAt, sequence] = cursor.split("_");
      return { occurredAt: Number(occurredAt), sequence: Number(sequence) };
    })
    .default(FIRST_PAGE),
});

const READ_COMMANDS_SQL = `
  SELECT ${COMMAND_COLUMNS}, source_name AS "sourceName" FROM commands
  WHERE strip_id = $1 AND (created_at, sequence) < ($2, $3) ORDER BY created_at DESC, commands.sequence DESC LIMIT $4`;

const READ_EVENTS_SQL = `
  SELECT sequence::float8, occurred_at AS "occurredAt", kind, outlet_index AS "outletIndex", state FROM strip_events
  WHERE strip_id = $1 AND (occurred_at, sequence) < ($2, $3)
  ORDER BY occurred_at DESC, strip_events.sequence DESC LIMIT $4`;

function toCommandItem(row: StoredCommand & { sourceName: string | null }): ActivityItem {
  const command = toCommand(row);
  const { sourceName } = row;
  return { id: String(row.sequence), occurredAt: command.createdAt, kind: "command", command, sourceName };
}

function toEventItem(row: EventRow): ActivityItem {
  const base = { id: String(row.sequence), occurredAt: row.occurredAt.toISOString() };
  if (row.outletIndex === null) return { ...base, kind: row.kind };
  return { ...base, kind: row.kind, outletIndex: row.outletIndex, state: row.state };
}

/** The page of a strip's commands, changes and outages that comes before `cursor`. */
export async function readActivity(
  database: Sequelize,
  stripId: string,
  cursor: Position,
): Promise<Page<ActivityItem>> {
  const parameters = [stripId, new Date(cursor.occurredAt), cursor.sequence, LIMITS.pageSize + 1];
  const [commandRows, eventRows] = await Promise.all([
    queryRows<StoredCommand & { sourceName: string | null }>(database, READ_COMMANDS_SQL, parameters),
    queryRows<EventRow>(database, READ_EVENTS_SQL, parameters),
  ]);
  const merged = [...commandRows.map(toCommandItem), ...eventRows.map(toEventItem)].sort(
    (a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt) || Number(b.id) - Number(a.id),
  );
  const items = merged.slice(0, LIMITS.pageSize);
  const lastItem = merged.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${Date.parse(lastItem.occurredAt)}_${lastItem.id}` : null };
}
