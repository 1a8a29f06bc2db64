import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import { mergeReports } from "../gateway/merge-reports.ts";
import type { Link } from "../links/link.ts";
import type { MessageHandler, StripMessage } from "../links/strip-message.ts";
import { getLogin, type PairingModel, type PairingRow } from "./pairing-model.ts";

/** A strip that has connected with a pairing's login. Keeps what it states on the pairing, for the claim. */
export class PairingSession implements MessageHandler {
  private isReady = false;

  private readonly requestSave = createBatcher<void, void>(async (requests) => {
    await this.savePairing().catch((error: unknown) => {
      // The strip reconnects and states everything again.
      this.context.logger.warn({ err: error }, "pairing connection dropped: cannot store its state");
      this.link.connection.reset();
    });
    return requests;
  });

  constructor(
    private readonly context: ServerContext,
    private readonly Pairing: PairingModel,
    private readonly pairing: PairingRow,
    private readonly link: Link,
  ) {}

  get userId(): string {
    return this.pairing.userId;
  }

  hasExpired(): boolean {
    return this.pairing.expiresAt.getTime() <= this.context.clock.now();
  }

  handleMessage(message: StripMessage): void {
    const { pairing } = this;
    if (message.kind === "ack") return;
    if (message.kind === "ready") this.isReady = true;
    else pairing.lastSeenAt = new Date(message.receivedAt);

    if (message.kind === "report") pairing.report = mergeReports(pairing.report, message.report);
    if (message.kind === "info") {
      pairing.info = message.info;
      pairing.serial = message.info.serial;
      this.link.connection.finishSetup();
    }
    void this.requestSave();
  }

  detach(): StripMessage[] {
    const { info, report, lastSeenAt } = this.pairing;
    const messages: StripMessage[] = [];
    if (lastSeenAt && info) messages.push({ kind: "info", receivedAt: lastSeenAt.getTime(), info });
    if (lastSeenAt) messages.push({ kind: "report", receivedAt: lastSeenAt.getTime(), report });
    if (this.isReady) messages.push({ kind: "ready" });
    return messages;
  }

  private async savePairing(): Promise<void> {
    const { id, serial, info, report, lastSeenAt } = this.pairing;
    const where = { id, stripId: null };
    const [rowCount] = await this.Pairing.update({ serial, info, report, lastSeenAt }, { where });
    // No row: the pairing was claimed or deleted, and the hint that says so has not arrived.
    const hasMoved = rowCount === 0 || (await this.moveLoginToOwnStrip());
    if (hasMoved && this.link.handler === this) this.link.attachHandler();
  }

  /** Pairing one's own serial again replaces the strip's login and keeps everything else. */
  private async moveLoginToOwnStrip(): Promise<boolean> {
    const { database, models, live } = this.context;
    const { id, userId, serial } = this.pairing;
    const strip = serial && (await models.Strip.findOne({ where: { userId, serial } }));
    if (!strip) return false;
    await database.transaction(async (transaction) => {
      await strip.update(getLogin(this.pairing), { transaction });
      await this.Pairing.update({ stripId: strip.id }, { where: { id }, transaction });
    });
    live.notifyChange(userId, { resource: "strips", id: strip.id });
    return true;
  }
}
