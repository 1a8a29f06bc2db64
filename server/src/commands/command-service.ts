import { LIMITS, TIMINGS } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import { ApiError } from "../http/api-error.ts";
import { expireOverdueCommands, findCommand } from "./command-queries.ts";
import { hasExpired } from "./command-deadline.ts";
import { insertCommands, type CommandRequest, type InsertResult, type Refusal } from "./insert-commands.ts";
import { toCommandMessage, type StoredCommand } from "./stored-command.ts";

// The first commands of a large run are sent and confirmed while the rest are being stored.
const INSERT_BATCH_SIZE = 64;

const REFUSAL_MESSAGES: Record<Refusal | "expired", string> = {
  not_found: "strip not found",
  invalid: "outlet: the strip has no outlet with this index",
  strip_offline: "the strip is offline",
  outlet_protected: "a protected outlet is turned off only by its own command, with confirm=true",
  too_many_pending: `the strip already has ${LIMITS.pendingCommandsPerStrip} pending commands`,
  id_taken: "the id was already used with a different body",
  expired: `Command-Deadline is less than ${TIMINGS.commandMinimumLifetimeMs} ms away`,
};

export function createRefusalError(refusal: Refusal | "expired"): ApiError {
  return new ApiError(refusal, REFUSAL_MESSAGES[refusal], refusal === "invalid" ? { field: "outlet" } : {});
}

/** The only way to switch an outlet. Taps, modes, schedules and timers all come through here. */
export class CommandService {
  private readonly insertCommand: (request: CommandRequest) => Promise<InsertResult>;

  constructor(
    private readonly context: ServerContext,
    private readonly deliverCommand: (command: StoredCommand) => void,
  ) {
    this.insertCommand = createBatcher((requests) => insertCommands(context.commandDatabase, requests), {
      maximumBatchSize: INSERT_BATCH_SIZE,
    });
  }

  /** Stores the command and then sends it. A repeated request returns the stored command. */
  async submitCommand(request: CommandRequest): Promise<StoredCommand> {
    if (hasExpired(request)) return this.findRepeatOrRefuse(request, "expired");
    const result = await this.insertCommand(request);
    if (result.refusal) return this.findRepeatOrRefuse(request, result.refusal);

    const { command } = result;
    this.deliverCommand(command);
    // The strip's socket is corked until the next tick. Phones come after that, so that no relay waits for them.
    await new Promise((resolve) => process.nextTick(resolve));
    this.context.live.sendCommand(toCommandMessage(command, request.serial), command);
    return command;
  }

  /** Ends overdue commands that no connection is ending: their strip is disconnected, or their process died. */
  async expireCommands(): Promise<void> {
    const { commandDatabase, clock, live } = this.context;
    for (const { id, stripId } of await expireOverdueCommands(commandDatabase, clock.now()))
      live.sendTimeout(id, stripId);
  }

  private async findRepeatOrRefuse(request: CommandRequest, refusal: Refusal | "expired"): Promise<StoredCommand> {
    const stored = await findCommand(this.context.database, request.userId, request.id);
    if (!stored) throw createRefusalError(refusal);
    const isRepeat =
      stored.serial === request.serial &&
      stored.outletIndex === request.outletIndex &&
      stored.action === request.action;
    if (!isRepeat) throw createRefusalError("id_taken");
    // The first request may have failed after its insert committed. The holder reads the command's current status.
    if (stored.status === "pending") this.context.hints.broadcast("stripsChanged", [stored.stripId]);
    return stored;
  }
}
