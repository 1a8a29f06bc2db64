import type { CommandMessage } from "@qabas/contract";
import type { StripReport } from "../types.ts";
import type { StripChannel, Translation } from "./translator.ts";

interface PendingCommand {
  outletIndexes: number[];
  unconfirmedIndexes: Set<number>;
}

/** Builds acks for firmware that answers outlet by outlet. Answers accumulate across resends. */
export class CommandProgress {
  private readonly pendingCommands = new Map<string, PendingCommand>();
  /** The value that the strip last stated, by outlet index. */
  private readonly outletStates: boolean[] = [];

  constructor(private readonly channel: StripChannel) {}

  /** Starts tracking `command`, unless it is a resend, and returns the outlets that have not confirmed it. */
  trackCommand({ cmdId, outlet }: CommandMessage, outletCount: number): ReadonlySet<number> {
    let pending = this.pendingCommands.get(cmdId);
    if (!pending) {
      const outletIndexes = listOutletIndexes(outlet, outletCount);
      pending = { outletIndexes, unconfirmedIndexes: new Set(outletIndexes) };
      this.pendingCommands.set(cmdId, pending);
    }
    return pending.unconfirmedIndexes;
  }

  /** A command that ends unanswered may still have moved a relay, so the strip is asked for its state. */
  forgetCommand(cmdId: string): void {
    if (this.pendingCommands.delete(cmdId)) this.channel.schedulePoll(0);
  }

  awaitsOutlet(cmdId: string, index: number): boolean {
    return this.pendingCommands.get(cmdId)?.unconfirmedIndexes.has(index) ?? false;
  }

  recordStates(outlets: StripReport["outlets"]): void {
    for (const { index, on } of outlets) if (on !== undefined) this.outletStates[index] = on;
  }

  /**
   * Records that outlet `index` took the value `on` for `cmdId`; the last outlet yields the ack. An outlet that
   * confirmed earlier may have changed since, so the ack comes with the latest state of all the command's outlets.
   */
  confirmOutlet(cmdId: string, index: number, on: boolean): Translation {
    this.outletStates[index] = on;
    const pending = this.pendingCommands.get(cmdId);
    pending?.unconfirmedIndexes.delete(index);
    if (pending?.unconfirmedIndexes.size !== 0) {
      return { report: { outlets: [{ index, on }] }, answersCommand: pending !== undefined };
    }
    this.pendingCommands.delete(cmdId);
    const outlets = pending.outletIndexes.map((target) => ({ index: target, on: this.outletStates[target] }));
    return { ack: { cmdId, ok: true }, report: { outlets }, answersCommand: true };
  }

  /** A refusal by any one outlet fails the whole command. */
  refuseCommand(cmdId: string): Translation | null {
    return this.pendingCommands.delete(cmdId) ? { ack: { cmdId, ok: false }, answersCommand: true } : null;
  }
}

export function listOutletIndexes(outlet: number | null, outletCount: number): number[] {
  return outlet === null ? [...Array(outletCount).keys()] : [outlet];
}
