import { LIMITS, type CommandMessage } from "@qabas/contract";
import type { Logger } from "pino";
import type { Clock } from "../clock.ts";
import { mergeReports } from "./merge-reports.ts";
import type { MqttSocket } from "./mqtt-socket.ts";
import type { StripChannel, Translation, Translator } from "./protocols/translator.ts";
import { TRANSLATORS } from "./protocols/translators.ts";
import { createFullBucket } from "../token-bucket.ts";
import { matchesTopic } from "./topic-filter.ts";
import type { GatewayHandlers, StripConnection, StripListener, StripLogin, StripReport } from "./types.ts";

export const MAINTENANCE_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 25_000;
/** An unidentified strip is asked again after this fraction of its time connected, so that retries slow down. */
const IDENTIFY_BACKOFF_RATIO = 0.1;

interface ConnectionContext {
  clock: Clock;
  logger: Logger;
  handlers: GatewayHandlers;
}

/** Joins an authenticated socket, its protocol's translator and the server's listener. */
export class GatewayConnection implements StripConnection, StripChannel {
  private readonly translator: Translator;
  private readonly messageBucket = createFullBucket(LIMITS.stripMessagesPerSecond, LIMITS.rateBurst);
  private listener: StripListener | null = null;
  private subscribedAt: number | null = null;
  private isReady = false;
  private nextPollAt = Infinity;
  /** Reports that came before identification or over the rate limit. They are merged, so the latest state survives. */
  private deferredReport: StripReport | null = null;

  constructor(
    private readonly context: ConnectionContext,
    readonly login: StripLogin,
    private readonly socket: MqttSocket,
  ) {
    this.translator = new TRANSLATORS[login.protocol](this, context.clock);
    try {
      this.listener = context.handlers.acceptConnection(login, this);
    } catch (error) {
      this.logListenerError(error);
      socket.reset();
    }
  }

  sendCommand(command: CommandMessage): void {
    if (this.isReady) this.translator.sendCommand(command);
  }

  forgetCommand(cmdId: string): void {
    this.translator.forgetCommand(cmdId);
  }

  finishSetup(): void {
    this.translator.finishSetup?.();
  }

  getLastReceivedAt(): number {
    return this.socket.lastReceivedAt;
  }

  reset(): void {
    this.socket.reset();
  }

  publish(topic: string, payload: string): boolean {
    return this.socket.publish(topic, payload);
  }

  schedulePoll(delayMs: number): void {
    this.nextPollAt = Math.min(this.nextPollAt, this.context.clock.now() + delayMs);
  }

  handleSubscribe(filters: string[]): void {
    if (this.subscribedAt !== null) return;
    if (!filters.some((filter) => matchesTopic(filter, this.translator.commandTopic))) return;
    this.subscribedAt = this.context.clock.now();
    this.pollStrip(this.subscribedAt);
    this.announceReady();
  }

  handleMessage(topic: string, payload: string): void {
    if (this.socket.isClosed) return;
    const translation = this.translator.translateMessage(topic, payload);
    if (!translation) return;
    if (this.translator.isIdentified && (translation.answersCommand || this.messageBucket.tryRemoveTokens(1))) {
      this.deliverTranslation(translation);
    } else if (translation.report) {
      this.deferredReport = mergeReports(this.deferredReport ?? { outlets: [] }, translation.report);
    }
  }

  handleClose(): void {
    this.callListener((listener) => {
      this.listener = null;
      listener.onClose();
    });
  }

  /** Runs every `MAINTENANCE_INTERVAL_MS`, from one timer for all connections. */
  runMaintenance(): void {
    this.socket.resetIfStalled();
    if (this.deferredReport && this.translator.isIdentified) this.deliverTranslation({});
    if (this.subscribedAt !== null && this.translator.poll && this.context.clock.now() >= this.nextPollAt) {
      this.pollStrip(this.subscribedAt);
    }
  }

  private pollStrip(subscribedAt: number): void {
    const now = this.context.clock.now();
    const retryDelayMs = this.translator.isIdentified ? Infinity : (now - subscribedAt) * IDENTIFY_BACKOFF_RATIO;
    this.nextPollAt = now + Math.min(retryDelayMs, POLL_INTERVAL_MS);
    this.translator.poll?.();
  }

  private deliverTranslation({ info, ack, report }: Translation): void {
    const { deferredReport } = this;
    this.deferredReport = null;
    if (info) {
      this.nextPollAt = this.context.clock.now() + POLL_INTERVAL_MS;
      this.callListener((listener) => listener.onInfo(info));
    }
    if (deferredReport) this.callListener((listener) => listener.onReport(deferredReport));
    if (ack) this.callListener((listener) => listener.onAck(ack));
    if (report) this.callListener((listener) => listener.onReport(report));
    this.announceReady();
  }

  /** Commands wait for identification, so that another device that was given this login is never switched. */
  private announceReady(): void {
    if (this.isReady || this.subscribedAt === null || !this.translator.isIdentified) return;
    this.isReady = true;
    this.callListener((listener) => listener.onReady());
  }

  /** An exception that reached Aedes would be uncaught, and end the process. */
  private callListener(call: (listener: StripListener) => void): void {
    try {
      if (this.listener) call(this.listener);
    } catch (error) {
      this.logListenerError(error);
    }
  }

  private logListenerError(error: unknown): void {
    this.context.logger.error({ err: error, serial: this.login.serial }, "strip listener failed");
  }
}
