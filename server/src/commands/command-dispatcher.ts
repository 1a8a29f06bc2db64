import { targetsOutlet, type AckMessage, type Action, type CommandOutcome } from "@qabas/contract";
import type { Clock } from "../clock.ts";
import type { StripConnection } from "../gateway/types.ts";
import { transitionCommand, type CommandEvent, type CommandPhase } from "./command-lifecycle.ts";
import { toCommandMessage, type StoredCommand } from "./stored-command.ts";

export interface EndedCommand {
  command: StoredCommand;
  outcome: CommandOutcome;
  /** The outlets whose state the ack decides: those that no later command has been confirmed for. */
  confirmedOutletIndexes: number[];
}

interface TrackedCommand {
  command: StoredCommand;
  phase: CommandPhase;
}

interface OutletOrder {
  index: number;
  latestSequence: number;
  latestAckedSequence: number;
}

/** Runs the lifecycle of one connection's commands, and keeps them in order per outlet. */
export class CommandDispatcher {
  private readonly commandsById = new Map<string, TrackedCommand>();
  private readonly outlets: OutletOrder[];
  canSend = false;

  constructor(
    private readonly strip: { serial: string; outletCount: number },
    private readonly connection: StripConnection,
    private readonly clock: Pick<Clock, "now">,
    private readonly onEnded: (ended: EndedCommand) => void,
  ) {
    this.outlets = Array.from({ length: strip.outletCount }, (_, index) => ({
      index,
      latestSequence: 0,
      latestAckedSequence: 0,
    }));
  }

  get hasPendingCommands(): boolean {
    return this.commandsById.size > 0;
  }

  /** Adds a command, pending or ended. A repeat is ignored, and so is one that a later command has overtaken. */
  addCommand(command: StoredCommand): void {
    const outlets = this.getTargetedOutlets(command);
    if (outlets.some((outlet) => outlet.latestSequence >= command.sequence)) return;
    for (const outlet of outlets) outlet.latestSequence = command.sequence;

    for (const earlier of this.commandsById.values()) {
      const overlaps = outlets.some((outlet) => targetsOutlet(earlier.command.outletIndex, outlet.index));
      if (overlaps) this.applyEvent(earlier, { kind: "supersede" });
    }
    if (command.status === "acked") this.confirmOutlets(command);
    if (command.status !== "pending") return;
    this.commandsById.set(command.id, { command, phase: { kind: "queued" } });
    this.advanceCommands();
  }

  startSending(): void {
    this.canSend = true;
    this.advanceCommands();
  }

  /** Sends what is due and ends what is overdue, oldest first. */
  advanceCommands(): void {
    const lastReceivedAt = this.connection.getLastReceivedAt();
    for (const tracked of this.commandsById.values()) {
      this.applyEvent(tracked, { kind: "tick", now: this.clock.now(), canSend: this.canSend, lastReceivedAt });
    }
  }

  handleAck({ cmdId, ok }: AckMessage, receivedAt: number): void {
    const tracked = this.commandsById.get(cmdId);
    if (tracked) this.applyEvent(tracked, { kind: "ack", now: receivedAt, ok });
  }

  /** The latest pending command that asks for `action` on the outlet. A report may arrive before its ack. */
  findPendingCommand(outletIndex: number, action: Action): StoredCommand | undefined {
    return [...this.commandsById.values()].findLast(
      ({ command }) => command.action === action && targetsOutlet(command.outletIndex, outletIndex),
    )?.command;
  }

  private applyEvent(tracked: TrackedCommand, event: CommandEvent): void {
    const { command } = tracked;
    const { phase, effect } = transitionCommand(tracked.phase, command, event);
    tracked.phase = phase;
    if (phase.kind === "ended") {
      this.commandsById.delete(command.id);
      this.connection.forgetCommand(command.id);
      const confirmedOutletIndexes = phase.outcome === "acked" ? this.confirmOutlets(command) : [];
      this.onEnded({ command, outcome: phase.outcome, confirmedOutletIndexes });
    }
    if (effect === "send") this.connection.sendCommand(toCommandMessage(command, this.strip.serial));
    if (effect === "resetConnection") this.connection.reset();
  }

  private confirmOutlets(command: StoredCommand): number[] {
    const outlets = this.getTargetedOutlets(command).filter((outlet) => outlet.latestAckedSequence < command.sequence);
    for (const outlet of outlets) outlet.latestAckedSequence = command.sequence;
    return outlets.map((outlet) => outlet.index);
  }

  private getTargetedOutlets(command: StoredCommand): OutletOrder[] {
    return this.outlets.filter((outlet) => targetsOutlet(command.outletIndex, outlet.index));
  }
}
