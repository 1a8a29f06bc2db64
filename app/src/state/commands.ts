import type { CommandOutcome, ErrorCode, Strip } from "@qabas/contract";
import { getErrorCode, hasErrorCode } from "../api/api-error";
import { commandsApi } from "../api/commands";
import { stripsApi } from "../api/strips";
import { createCallerId } from "./caller-id";
import { reconnect, refreshStrips } from "./connection";
import { isLive } from "./connection-store";
import { applyStrip, endCommand, startCommand } from "./live/live-strip";
import { createDeadline, getExpiryDelayMs } from "./server-time";
import { updateLiveStrip, useStripsStore } from "./strips-store";

/** How long the owner waits for the answer about an overdue command before being told that it is unknown. */
const OUTCOME_READ_TIMEOUT_MS = 2000;

/**
 * `undelivered`: the server had not stored the command by its deadline. `unknown`: the server cannot be asked, and a
 * second result follows once it can. An error code is the server's answer to the request.
 */
export type SwitchResult = CommandOutcome | "undelivered" | "unknown" | ErrorCode;

interface SwitchRequest {
  strip: Pick<Strip, "id" | "serial">;
  outletIndex: number;
  on: boolean;
  /** The owner has confirmed turning a protected outlet off. */
  isConfirmed: boolean;
  onResult: (result: SwitchResult) => void;
}

interface OwnCommand {
  stripId: string;
  stage: "pending" | "reading" | "reportedUnknown";
  onResult: SwitchRequest["onResult"];
}

/** The commands sent from this phone whose final result the owner has not been told. */
const ownCommands = new Map<string, OwnCommand>();

/** Tells the sender the final result, once, if the command came from this phone. */
export function reportResult(cmdId: string, result: SwitchResult): void {
  const command = ownCommands.get(cmdId);
  ownCommands.delete(cmdId);
  command?.onResult(result);
}

function reportUnknown(cmdId: string): void {
  const command = ownCommands.get(cmdId);
  if (command?.stage !== "reading") return;
  command.stage = "reportedUnknown";
  command.onResult("unknown");
  // Neither an event nor an answer arrived, so the shown states cannot be trusted until the next snapshot.
  if (isLive()) reconnect();
}

async function fetchResult(cmdId: string): Promise<SwitchResult> {
  try {
    const { status } = await commandsApi.get(cmdId);
    return status === "pending" ? "timeout" : status;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return "undelivered";
    throw error;
  }
}

async function readOutcome(cmdId: string, stripId: string): Promise<void> {
  const timer = setTimeout(() => reportUnknown(cmdId), OUTCOME_READ_TIMEOUT_MS);
  try {
    const result = await fetchResult(cmdId);
    // Read after the outcome, so that the state includes its effect.
    const strip = await stripsApi.get(stripId);
    updateLiveStrip(stripId, (live) => applyStrip(live, strip));
    reportResult(cmdId, result);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) reportResult(cmdId, "not_found");
    else reportUnknown(cmdId);
  } finally {
    clearTimeout(timer);
  }
}

export function readUnknownOutcomes(): void {
  for (const [cmdId, command] of ownCommands) {
    if (command.stage === "reportedUnknown") void readOutcome(cmdId, command.stripId);
  }
}

function endWithoutEvent(stripId: string, cmdId: string): void {
  updateLiveStrip(stripId, (live) => endCommand(live, cmdId));
  const command = ownCommands.get(cmdId);
  if (command?.stage !== "pending") return;
  command.stage = "reading";
  void readOutcome(cmdId, stripId);
}

function expireCommand(stripId: string, cmdId: string): void {
  endWithoutEvent(stripId, cmdId);
  // This snapshot catches up on the missing event, or fails and so replaces a dead socket.
  refreshStrips(stripId);
}

/** Handles a command that was pending before a reconnect, and that the new snapshot does not list. */
export async function endUnlistedCommand(stripId: string, cmdId: string): Promise<void> {
  if (ownCommands.has(cmdId)) {
    // This phone's request may still be on its way to the server.
    const command = await commandsApi.get(cmdId).catch(() => null);
    if (!command || command.status === "pending") return;
  }
  endWithoutEvent(stripId, cmdId);
}

/** Gives every pending command, whoever sent it, a timer that ends its spinner if no outcome arrives. */
export function startCommandExpiry(): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  const unsubscribe = useStripsStore.subscribe(({ liveById }, previous) => {
    for (const [stripId, { pendingCommands }] of liveById) {
      const previousCommands = previous.liveById.get(stripId)?.pendingCommands ?? [];
      if (pendingCommands === previousCommands) continue;
      for (const { cmdId } of previousCommands.filter((command) => !pendingCommands.includes(command))) {
        clearTimeout(timers.get(cmdId));
        timers.delete(cmdId);
      }
      for (const { cmdId, deadline } of pendingCommands.filter((command) => !timers.has(command.cmdId))) {
        timers.set(
          cmdId,
          setTimeout(() => expireCommand(stripId, cmdId), getExpiryDelayMs(deadline)),
        );
      }
    }
  });

  return () => {
    unsubscribe();
    for (const timer of timers.values()) clearTimeout(timer);
    ownCommands.clear();
  };
}

/** Shows the spinner and sends the command, once. It is never queued or repeated from the phone. */
export function sendCommand({ strip, outletIndex, on, isConfirmed, onResult }: SwitchRequest): void {
  const cmdId = createCallerId();
  const deadline = createDeadline();
  const request = commandsApi.create({ cmdId, serial: strip.serial, outlet: outletIndex, on }, deadline, isConfirmed);
  ownCommands.set(cmdId, { stripId: strip.id, stage: "pending", onResult });
  updateLiveStrip(strip.id, (live) => startCommand(live, { cmdId, outlet: outletIndex, on, deadline }));

  request.catch((error: unknown) => {
    const code = getErrorCode(error);
    // Without an answer the command may still have been accepted: its event or its timer decides.
    if (code === "network" || !ownCommands.has(cmdId)) return;
    updateLiveStrip(strip.id, (live) => endCommand(live, cmdId));
    reportResult(cmdId, code);
    // A refusal suggests that the phone's copy of the strip, or its offset to server time, is out of date.
    refreshStrips(strip.id);
  });
}
