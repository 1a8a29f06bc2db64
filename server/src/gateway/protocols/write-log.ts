import { TIMINGS } from "@qabas/contract";
import type { Clock } from "../../clock.ts";

interface Write {
  cmdId: string;
  on: boolean;
  expiresAt: number;
}

/**
 * Matches replies that carry no id to the writes that caused them, outlet by outlet. A strip answers every write once
 * and in order, resends included. So a write stays in the log after its command has ended: otherwise its late reply
 * would confirm a later command that the strip has not reached.
 */
export class WriteLog {
  /** Unanswered writes, oldest first, by outlet index. */
  private readonly writesByOutlet: Write[][] = [];

  constructor(private readonly clock: Clock) {}

  recordWrite(cmdId: string, index: number, on: boolean): void {
    this.getWrites(index).push({ cmdId, on, expiresAt: this.clock.now() + TIMINGS.commandTimeoutMs });
  }

  /**
   * Consumes the oldest write of `on` to outlet `index`, and the earlier ones, whose replies can no longer come.
   * Returns the commands that the reply may confirm, oldest first: those written before the next opposite value.
   */
  matchReply(index: number, on: boolean): string[] {
    const writes = this.getWrites(index);
    const matchIndex = writes.findIndex((write) => write.on === on);
    if (matchIndex === -1) return [];
    const oppositeIndex = writes.findIndex((write, position) => position > matchIndex && write.on !== on);
    const candidates = writes.slice(matchIndex, oppositeIndex === -1 ? undefined : oppositeIndex);
    writes.splice(0, matchIndex + 1);
    return candidates.map(({ cmdId }) => cmdId);
  }

  private getWrites(index: number): Write[] {
    const now = this.clock.now();
    const writes = this.writesByOutlet[index]?.filter(({ expiresAt }) => expiresAt > now) ?? [];
    this.writesByOutlet[index] = writes;
    return writes;
  }
}
