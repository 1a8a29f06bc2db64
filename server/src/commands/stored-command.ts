import type { Command, CommandMessage } from "@qabas/contract";
import { formatTimestamp } from "../format-timestamp.ts";

/** A row of `commands`, with times in epoch milliseconds. */
export interface StoredCommand extends Omit<Command, "createdAt" | "deadline" | "ackedAt"> {
  /** Rises in the order in which one strip's commands were accepted, across processes. */
  sequence: number;
  createdAt: number;
  deadline: number;
  ackedAt: number | null;
}

function selectEpochMs(column: string): string {
  return `round(date_part('epoch', commands.${column}) * 1000)`;
}

/** The select list that reads a `StoredCommand` from the table `commands`. */
export const COMMAND_COLUMNS = `
  commands.id, commands.sequence::float8, commands.strip_id AS "stripId", commands.outlet_index AS "outletIndex",
  commands.action, commands.source, commands.status, ${selectEpochMs("created_at")} AS "createdAt",
  ${selectEpochMs("deadline")} AS deadline, ${selectEpochMs("acked_at")} AS "ackedAt"`;

export function toCommand(command: StoredCommand): Command {
  return {
    id: command.id,
    stripId: command.stripId,
    outletIndex: command.outletIndex,
    action: command.action,
    source: command.source,
    status: command.status,
    createdAt: formatTimestamp(command.createdAt),
    deadline: formatTimestamp(command.deadline),
    ackedAt: command.ackedAt === null ? null : formatTimestamp(command.ackedAt),
  };
}

export function toCommandMessage(command: StoredCommand, serial: string): CommandMessage {
  return { cmdId: command.id, serial, outlet: command.outletIndex, on: command.action === "on" };
}
