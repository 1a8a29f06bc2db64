import { randomInt } from "node:crypto";
import { LIMITS, type CommandMessage } from "@qabas/contract";
import type { StripInfo, StripReport } from "../types.ts";
import { CommandProgress } from "./command-progress.ts";
import { parseObject, readInfo, readMacSerial, readObject, readWatts, type JsonObject } from "./payload.ts";
import type { StripChannel, Translation, Translator } from "./translator.ts";

/** Request ids, as offsets from the connection's base id. Commands take the offsets from `firstCommand` on. */
const REQUEST_OFFSETS = { deviceInfo: 0, status: 1, closeHotspot: 2, firstCommand: 3 };
const SWITCH_KEY = /^switch:(\d\d?)$/;

interface SwitchStatus {
  index: number;
  fields: JsonObject;
}

/** The index comes from the key, since a notification may lack the inner `id`. Add-on relays count from 100. */
function listSwitches(status: JsonObject): SwitchStatus[] {
  return Object.entries(status).flatMap(([key, value]) => {
    const digits = SWITCH_KEY.exec(key)?.[1];
    const fields = readObject(value);
    return digits && fields ? [{ index: Number(digits), fields }] : [];
  });
}

/** Shelly Gen2 and later: JSON-RPC over MQTT, with a meter per outlet. */
export class ShellyTranslator implements Translator {
  readonly commandTopic: string;
  // A Shelly resends unacknowledged replies after a reconnect, so ids must not repeat between connections.
  private readonly baseRequestId = randomInt(1, 2 ** 30);
  private nextCommandOffset = REQUEST_OFFSETS.firstCommand;
  /** By `cmdId`. The request for outlet `index` has the offset `firstOffset + index`, on every resend. */
  private readonly requests = new Map<string, { firstOffset: number; on: boolean }>();
  private readonly progress: CommandProgress;
  private readonly identity: Partial<StripInfo> = {};
  private info: StripInfo | undefined;
  private isHotspotClosePending = false;

  constructor(private readonly channel: StripChannel) {
    this.commandTopic = `${channel.login.topic}/rpc`;
    this.progress = new CommandProgress(channel);
  }

  get isIdentified(): boolean {
    return this.info !== undefined;
  }

  // `<topic>/status/switch:<n>` is not read: just after a change, several models publish the old value there.
  translateMessage(topic: string, payload: string): Translation | null {
    const prefix = this.channel.login.topic;
    if (topic === `${prefix}/gw/rpc`) return this.translateReply(parseObject(payload) ?? {});
    if (topic === `${prefix}/events/rpc`) return this.translateNotification(parseObject(payload) ?? {});
    return null;
  }

  sendCommand(command: CommandMessage): void {
    if (!this.info) return;
    const { cmdId, on } = command;
    let request = this.requests.get(cmdId);
    if (!request) {
      request = { firstOffset: this.nextCommandOffset, on };
      this.nextCommandOffset += LIMITS.outletsPerStrip;
      this.requests.set(cmdId, request);
    }
    for (const index of this.progress.trackCommand(command, this.info.outletCount)) {
      this.sendRequest(request.firstOffset + index, "Switch.Set", { id: index, on });
    }
  }

  forgetCommand(cmdId: string): void {
    this.requests.delete(cmdId);
    this.progress.forgetCommand(cmdId);
  }

  poll(): void {
    if (!this.info) this.sendRequest(REQUEST_OFFSETS.deviceInfo, "Shelly.GetDeviceInfo");
    this.sendRequest(REQUEST_OFFSETS.status, "Shelly.GetStatus");
    if (this.info && this.isHotspotClosePending) {
      this.sendRequest(REQUEST_OFFSETS.closeHotspot, "WiFi.SetConfig", { config: { ap: { enable: false } } });
    }
  }

  finishSetup(): void {
    this.isHotspotClosePending = true;
    this.channel.schedulePoll(0);
  }

  /** The reply comes on `<src>/rpc`, which this `src` keeps inside the strip's own topics. */
  private sendRequest(offset: number, method: string, params?: JsonObject): void {
    const request = { id: this.baseRequestId + offset, src: `${this.channel.login.topic}/gw`, method, params };
    this.channel.publish(this.commandTopic, JSON.stringify(request));
  }

  private translateReply(reply: JsonObject): Translation | null {
    if (typeof reply.id !== "number") return null;
    const offset = reply.id - this.baseRequestId;
    if (offset >= REQUEST_OFFSETS.firstCommand) return this.translateSwitchReply(offset, reply);
    const result = readObject(reply.result);
    if (!result || reply.error) return null;

    switch (offset) {
      case REQUEST_OFFSETS.deviceInfo: {
        const firmware = typeof result.ver === "string" ? result.ver : "";
        return { info: this.identifyStrip({ serial: readMacSerial(result.mac), firmware }) };
      }
      case REQUEST_OFFSETS.status: {
        const switches = listSwitches(result);
        const supportsMetering = switches.some(({ fields }) => "apower" in fields);
        const info = this.identifyStrip({ outletCount: switches.length, supportsMetering });
        return { info, report: this.readReport(switches) };
      }
      case REQUEST_OFFSETS.closeHotspot:
        this.isHotspotClosePending = false;
        return null;
      default:
        return null;
    }
  }

  private translateSwitchReply(offset: number, reply: JsonObject): Translation | null {
    for (const [cmdId, { firstOffset, on }] of this.requests) {
      const index = offset - firstOffset;
      if (!this.progress.awaitsOutlet(cmdId, index)) continue;
      if (reply.error) return this.progress.refuseCommand(cmdId);
      // `result.was_on` is the state before the command, so it is not read.
      return readObject(reply.result) ? this.progress.confirmOutlet(cmdId, index, on) : null;
    }
    return null;
  }

  private translateNotification({ method, params }: JsonObject): Translation | null {
    if (method !== "NotifyStatus" && method !== "NotifyFullStatus") return null;
    const report = this.readReport(listSwitches(readObject(params) ?? {}));
    return report ? { report } : null;
  }

  private readReport(switches: SwitchStatus[]): StripReport | undefined {
    const outlets = switches
      .map(({ index, fields: { output, apower } }) => ({
        index,
        on: typeof output === "boolean" ? output : undefined,
        watts: readWatts(apower),
      }))
      .filter(({ index, on, watts }) => index < LIMITS.outletsPerStrip && (on !== undefined || watts !== undefined));
    this.progress.recordStates(outlets);
    return outlets.length > 0 ? { outlets } : undefined;
  }

  /** Returns the info once, when `fields` completes it. */
  private identifyStrip(fields: Partial<StripInfo>): StripInfo | undefined {
    if (this.info) return undefined;
    this.info = readInfo(Object.assign(this.identity, fields), this.channel.login, "outlet");
    return this.info;
  }
}
