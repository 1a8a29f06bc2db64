import type { AckMessage } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import type { StripConnection, StripInfo, StripListener, StripReport } from "../gateway/types.ts";
import type { MessageHandler, StripMessage } from "./strip-message.ts";

export interface LinkOwner {
  /** Resolves to `null` if the login no longer exists. */
  openHandler(link: Link): Promise<MessageHandler | null>;
  removeLink(link: Link): void;
}

/** One strip connection. Holds its messages, in order, while their handler is loaded from the database. */
export class Link implements StripListener {
  handler: MessageHandler | null = null;
  isClosed = false;
  private heldMessages: StripMessage[] = [];
  private lastAttachment = Promise.resolve();

  constructor(
    private readonly context: Pick<ServerContext, "clock" | "logger">,
    private readonly owner: LinkOwner,
    readonly username: string,
    readonly connection: StripConnection,
  ) {}

  /** Replaces the handler with the one that the database now calls for. */
  attachHandler(): void {
    this.lastAttachment = this.lastAttachment
      .then(() => this.replaceHandler())
      .catch((error: unknown) => {
        this.context.logger.warn({ err: error }, "strip connection dropped: cannot load its state");
        this.connection.reset();
      });
  }

  onReady(): void {
    this.receiveMessage({ kind: "ready" });
  }

  onInfo(info: StripInfo): void {
    this.receiveMessage({ kind: "info", receivedAt: this.context.clock.now(), info });
  }

  onReport(report: StripReport): void {
    this.receiveMessage({ kind: "report", receivedAt: this.context.clock.now(), report });
  }

  onAck(ack: AckMessage): void {
    this.receiveMessage({ kind: "ack", receivedAt: this.context.clock.now(), ack });
  }

  onClose(): void {
    this.isClosed = true;
    this.handler?.detach();
    this.owner.removeLink(this);
  }

  private receiveMessage(message: StripMessage): void {
    if (this.handler) this.handler.handleMessage(message);
    else this.heldMessages.push(message);
  }

  private async replaceHandler(): Promise<void> {
    if (this.isClosed) return;
    if (this.handler) this.heldMessages = this.handler.detach();
    this.handler = null;
    this.handler = await this.owner.openHandler(this);
    if (!this.handler) return this.connection.reset();
    for (const message of this.heldMessages.splice(0)) this.handler.handleMessage(message);
    if (this.isClosed) this.handler.detach();
  }
}
