import { callerIdSchema, LIMITS, outletIndexSchema, type CommandMessage } from "@qabas/contract";
import * as z from "zod";
import { parseObject, readInfo, readWatts } from "./payload.ts";
import type { StripChannel, Translation, Translator } from "./translator.ts";

const statedSerialSchema = z.string().toUpperCase();
// `ts` and `online` are not read: the server's clock decides both.
const reportSchema = z.compile(
  z.object({
    serial: statedSerialSchema,
    outlets: z.array(z.object({ i: outletIndexSchema, on: z.boolean(), w: z.unknown().optional() })),
  }),
);
const ackSchema = z.compile(
  z.object({ cmdId: callerIdSchema, ok: z.boolean(), serial: statedSerialSchema.optional() }),
);

export class QabasTranslator implements Translator {
  // The login was issued for one serial, and every command names it.
  readonly isIdentified = true;
  readonly commandTopic: string;
  private readonly pendingCommandIds = new Set<string>();

  constructor(private readonly channel: StripChannel) {
    this.commandTopic = `${channel.login.topic}/command`;
  }

  translateMessage(topic: string, payload: string): Translation | null {
    const { login } = this.channel;
    if (!topic.startsWith(login.topic)) return null;
    switch (topic.slice(login.topic.length)) {
      case "/ack":
        return this.translateAck(payload);
      case "/report":
        return this.translateReport(payload);
      case "/info":
        return this.translateInfo(payload);
      default:
        return null;
    }
  }

  sendCommand({ cmdId, serial, outlet, on }: CommandMessage): void {
    this.pendingCommandIds.add(cmdId);
    this.channel.publish(this.commandTopic, JSON.stringify({ cmdId, serial, outlet, on }));
  }

  forgetCommand(cmdId: string): void {
    this.pendingCommandIds.delete(cmdId);
  }

  private translateAck(payload: string): Translation | null {
    const ack = ackSchema.safeParse(parseObject(payload)).data;
    if (!ack || (ack.serial !== undefined && ack.serial !== this.channel.login.serial)) return null;
    return { ack: { cmdId: ack.cmdId, ok: ack.ok }, answersCommand: this.pendingCommandIds.has(ack.cmdId) };
  }

  private translateReport(payload: string): Translation | null {
    const message = parseObject(payload);
    // zod checks an array's length after its items, and thousands of bad items would take it milliseconds.
    if (!Array.isArray(message?.outlets) || message.outlets.length > LIMITS.outletsPerStrip) return null;
    const report = reportSchema.safeParse(message).data;
    if (report?.serial !== this.channel.login.serial) return null;
    return { report: { outlets: report.outlets.map(({ i, on, w }) => ({ index: i, on, watts: readWatts(w) })) } };
  }

  private translateInfo(payload: string): Translation | null {
    const info = readInfo(parseObject(payload), this.channel.login, "outlet");
    return info ? { info } : null;
  }
}
