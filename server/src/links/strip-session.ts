import type { CommandSource } from "@qabas/contract";
import { CommandDispatcher, type EndedCommand } from "../commands/command-dispatcher.ts";
import type { ServerContext } from "../context.ts";
import type { OutletChangedEvent } from "../events.ts";
import type { StripConnection, StripInfo, StripReport } from "../gateway/types.ts";
import { applyReport, isOfflineAt, markSeen, restoreLiveState, type LiveState } from "../strips/live-state.ts";
import type { AcquiredStrip, HeldStrip } from "./link-queries.ts";
import type { StateWriter } from "./state-writer.ts";
import type { MessageHandler, StripMessage } from "./strip-message.ts";

/** A claimed strip on one connection: turns its messages into state, command outcomes and events. */
export class StripSession implements MessageHandler {
  readonly dispatcher: CommandDispatcher;
  strip: HeldStrip;
  state: LiveState;
  backlogReadCount = 0;
  /** Outlets not reported since the strip reconnected or came back online. A change in one is `changedWhileAway`. */
  private unreportedOutletIndexes: number[];

  constructor(
    private readonly context: ServerContext,
    private readonly writer: StateWriter,
    { strip, state }: AcquiredStrip,
    readonly connection: StripConnection,
    private readonly onDetach: (session: StripSession) => void,
  ) {
    this.strip = strip;
    this.state = restoreLiveState(state);
    this.unreportedOutletIndexes = [...state.outlets.keys()];
    this.dispatcher = new CommandDispatcher(strip, connection, context.clock, (ended) => this.endCommand(ended));
  }

  get userId(): string {
    return this.strip.userId;
  }

  handleMessage(message: StripMessage): void {
    if (message.kind === "ready") return this.dispatcher.startSending();

    const wasOffline = isOfflineAt(this.state, message.receivedAt);
    if (wasOffline) this.unreportedOutletIndexes = [...this.state.outlets.keys()];
    this.state = markSeen(this.state, message.receivedAt);
    const update = this.writer.queueUpdate(this);

    switch (message.kind) {
      case "info":
        return this.updateInfo(message.info);
      case "ack":
        return this.dispatcher.handleAck(message.ack, message.receivedAt);
      case "report":
        update.hasReport = true;
        this.updateOutlets(message.report, null);
        return this.emitReading();
    }
  }

  detach(): StripMessage[] {
    this.onDetach(this);
    return this.dispatcher.canSend ? [{ kind: "ready" }] : [];
  }

  private endCommand({ command, outcome, confirmedOutletIndexes }: EndedCommand): void {
    const previousWatts = this.state.watts;
    const on = command.action === "on";
    this.updateOutlets({ outlets: confirmedOutletIndexes.map((index) => ({ index, on })) }, command.source);
    if (this.state.watts !== previousWatts) this.emitReading();

    const ackedAt = outcome === "acked" ? this.state.lastSeenAt : null;
    this.writer.queueUpdate(this).outcomes.push({ id: command.id, status: outcome, ackedAt });
    this.writer.flushSoon();
  }

  /** Applies what a report or the ack of a command from `ackedSource` stated, and names the cause of each change. */
  private updateOutlets(report: StripReport, ackedSource: CommandSource | null): void {
    const previousOutlets = this.state.outlets;
    this.state = applyReport(this.state, report, this.strip);

    this.state.outlets.forEach(({ state }, outletIndex) => {
      const previous = previousOutlets[outletIndex];
      if (!previous || state === "unknown" || state === previous.state) return;
      const update = this.writer.queueUpdate(this);
      update.hasStateChange = true;
      this.writer.flushSoon();
      if (previous.lastKnownState === "unknown" || previous.lastKnownState === state) return;

      const cause: OutletChangedEvent["cause"] =
        ackedSource ??
        this.dispatcher.findPendingCommand(outletIndex, state)?.source ??
        (this.unreportedOutletIndexes.includes(outletIndex) ? "changedWhileAway" : "changedAtStrip");
      const { userId, id: stripId } = this.strip;
      update.outletChanges.push({ userId, stripId, occurredAt: this.state.lastSeenAt, outletIndex, state, cause });
    });

    this.unreportedOutletIndexes = this.unreportedOutletIndexes.filter(
      (index) => !report.outlets.some((outlet) => outlet.index === index && outlet.on !== undefined),
    );
  }

  private emitReading(): void {
    if (!this.strip.supportsMetering) return;
    this.context.events.emit("reading", {
      userId: this.strip.userId,
      stripId: this.strip.id,
      occurredAt: this.state.lastSeenAt,
      totalWatts: this.state.watts,
      outletWatts: this.state.outlets.map((outlet) => outlet.watts),
    });
  }

  /** Follows a firmware update. The outlet count stays as claimed, since names and schedules depend on it. */
  private updateInfo({ firmware, supportsMetering, metersOutlets }: StripInfo): void {
    const { strip } = this;
    const hasSameMetering = supportsMetering === strip.supportsMetering && metersOutlets === strip.metersOutlets;
    if (firmware === strip.firmware && hasSameMetering) return;
    const { models, live, logger } = this.context;
    const changes = { firmware, supportsMetering, metersOutlets };
    this.strip = { ...strip, ...changes };
    models.Strip.update(changes, { where: { id: strip.id } }).then(
      () => live.notifyChange(strip.userId, { resource: "strips", id: strip.id }),
      (error: unknown) => logger.warn({ err: error, stripId: strip.id }, "strip info not stored until it reconnects"),
    );
  }
}
