import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import { isDatabaseOutage } from "../db/database.ts";
import { toStripState } from "../strips/live-state.ts";
import { storeUpdates, type StateUpdate, type StoredUpdate } from "./store-updates.ts";

// Readings that change no outlet wait for this interval, so that many share one commit. It also retries failures.
const FLUSH_INTERVAL_MS = 100;
// Bounds the memory that one strip takes during a database outage. Its latest state is always kept.
const MAXIMUM_REQUEUED_CHANGES = 100;

type StateSource = Pick<StateUpdate, "strip" | "state">;

/** What has happened on a connection since its state was last stored. */
interface QueuedUpdate extends Pick<StateUpdate, "outcomes" | "outletChanges"> {
  hasReport: boolean;
  hasStateChange: boolean;
}

/** Stores strip states and outcomes, then notifies phones and listeners. Queues them during a database outage. */
export class StateWriter {
  private queuedUpdates = new Map<StateSource, QueuedUpdate>();
  private isFlushRequested = false;

  /** Resolves once everything queued before the call is stored and announced. */
  readonly flush: () => Promise<void> = createBatcher<void, void>(async (requests) => {
    await this.storeQueuedUpdates();
    return requests;
  });

  constructor(private readonly context: ServerContext) {
    context.jobs.scheduleJob("store strip states", FLUSH_INTERVAL_MS, this.flush);
  }

  /** Queues the source's state for the next write, and returns the record to add outcomes and changes to. */
  queueUpdate(source: StateSource): QueuedUpdate {
    let update = this.queuedUpdates.get(source);
    if (!update) {
      update = { outcomes: [], outletChanges: [], hasReport: false, hasStateChange: false };
      this.queuedUpdates.set(source, update);
    }
    return update;
  }

  /** Starts the next write without waiting for the interval. */
  flushSoon(): void {
    if (this.isFlushRequested) return;
    this.isFlushRequested = true;
    // The job retries a failed write, and logs an outage once.
    this.flush().catch((error: unknown) => {
      if (!isDatabaseOutage(error)) this.context.logger.error({ err: error }, "strip state flush failed");
    });
  }

  private async storeQueuedUpdates(): Promise<void> {
    this.isFlushRequested = false;
    const batch = this.queuedUpdates;
    if (batch.size === 0) return;
    this.queuedUpdates = new Map();
    const updates = [...batch].map(([{ strip, state }, queued]) => ({ strip, state, ...queued }));

    const rows = await storeUpdates(this.context.commandDatabase, updates).catch((error: unknown) => {
      for (const [source, queued] of batch) this.requeueUpdate(source, queued);
      throw error;
    });

    const rowsByPosition = new Map(rows.map((row) => [row.position, row]));
    const staleStripIds: string[] = [];
    updates.forEach((update, position) => {
      const row = rowsByPosition.get(position);
      if (row) this.announceUpdate(update, row);
      else staleStripIds.push(update.strip.id);
    });
    // Each has a newer connection or was deleted, which its holder finds out on this hint.
    if (staleStripIds.length > 0) this.context.hints.broadcast("stripsChanged", staleStripIds);
  }

  private requeueUpdate(source: StateSource, failed: QueuedUpdate): void {
    const update = this.queueUpdate(source);
    update.outcomes = [...failed.outcomes, ...update.outcomes];
    update.outletChanges = [...failed.outletChanges, ...update.outletChanges].slice(-MAXIMUM_REQUEUED_CHANGES);
    update.hasReport ||= failed.hasReport;
    update.hasStateChange ||= failed.hasStateChange;
  }

  private announceUpdate(update: StateUpdate & QueuedUpdate, row: StoredUpdate): void {
    const { live, events } = this.context;
    const { strip } = update;
    const state = toStripState({
      stripId: strip.id,
      revision: row.revision,
      online: row.online,
      lastSeenAt: new Date(update.state.lastSeenAt),
      watts: update.state.watts,
      outlets: update.state.outlets,
    });

    let isStateUnannounced = update.hasStateChange || row.online !== row.wasOnline;
    for (const { id, status } of update.outcomes) {
      if (!row.endedCommandIds.includes(id)) continue;
      if (status === "timeout") {
        live.sendTimeout(id, strip.id);
      } else {
        live.sendAck({ cmdId: id, ok: status === "acked" }, state);
        isStateUnannounced = false;
      }
    }
    // Routine readings are most of the traffic, and are dropped when no phone would receive them.
    if (isStateUnannounced || (update.hasReport && live.isWatching(strip.userId))) live.sendReport(strip.serial, state);
    for (const change of update.outletChanges) events.emit("outletChanged", change);
  }
}
