import type { EventEmitter } from "node:events";
import type { Action, CommandSource } from "@qabas/contract";

interface StripEvent {
  userId: string;
  stripId: string;
  /** Server time in epoch milliseconds. */
  occurredAt: number;
}

/** The strip's current power, emitted for every report from a metering strip and when an ack turns an outlet off. */
export interface ReadingEvent extends StripEvent {
  totalWatts: number | null;
  /** Indexed by outlet index; `null` where there is no reading. */
  outletWatts: (number | null)[];
}

export interface OutletChangedEvent extends StripEvent {
  outletIndex: number;
  state: Action;
  /** The source of the command that asked for it, or how a change that no command asked for was found. */
  cause: CommandSource | "changedAtStrip" | "changedWhileAway";
}

interface DomainEvents {
  reading: [ReadingEvent];
  outletChanged: [OutletChangedEvent];
  accountDeleted: [{ userId: string }];
}

/**
 * Events are local to the process that holds the strip's connection. Listeners run on the command path:
 * they record the event in memory, never throw, and leave database work to a job.
 */
export type EventBus = EventEmitter<DomainEvents>;
