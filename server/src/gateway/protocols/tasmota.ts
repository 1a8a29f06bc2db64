import { LIMITS, type CommandMessage } from "@qabas/contract";
import type { Clock } from "../../clock.ts";
import type { StripInfo } from "../types.ts";
import { CommandProgress, listOutletIndexes } from "./command-progress.ts";
import { parseObject, readInfo, readMacSerial, readObject, readWatts, type JsonObject } from "./payload.ts";
import type { StripChannel, Translation, Translator } from "./translator.ts";
import { WriteLog } from "./write-log.ts";

const STATUS_PAGES = { firmware: "2", network: "5", sensors: "10", state: "11" };
/** `WifiConfig 4` retries a failed join without opening the hotspot. */
const WIFI_CONFIG_RETRY = "4";
const METER_SETTLING_MS = 3000;
// A device with one relay omits the number.
const POWER_KEY = /^POWER([1-9]\d?)?$/;
const STATE_TEXTS = new Map(Object.entries({ ON: true, "1": true, OFF: false, "0": false }));

interface RelayState {
  index: number;
  on: boolean;
}

function readRelayStates(message: JsonObject): RelayState[] {
  return Object.entries(message).flatMap(([key, value]) => {
    const match = POWER_KEY.exec(key);
    const index = Number(match?.[1] ?? 1) - 1;
    const on = match && typeof value === "string" ? STATE_TEXTS.get(value.toUpperCase()) : undefined;
    return on !== undefined && index < LIMITS.outletsPerStrip ? [{ index, on }] : [];
  });
}

/** The channels of a meter may be mains phases rather than outlets, so only their sum is used. */
function readTotalWatts(power: unknown): number | undefined {
  const channels: unknown[] = Array.isArray(power) && power.length > 0 ? power : [power];
  return readWatts(channels.reduce((sum: number, watts) => sum + (readWatts(watts) ?? NaN), 0));
}

/** Tasmota: text commands, replies without ids, and one meter for the whole strip. */
export class TasmotaTranslator implements Translator {
  readonly commandTopic: string;
  private readonly writeLog: WriteLog;
  private readonly progress: CommandProgress;
  private readonly identity: Partial<StripInfo> = {};
  private info: StripInfo | undefined;
  private isHotspotClosePending = false;
  /** What the latest JSON reply stated. The firmware repeats it in plain text, which is not a second reply. */
  private expectedDuplicate: RelayState | undefined;

  constructor(
    private readonly channel: StripChannel,
    clock: Clock,
  ) {
    this.commandTopic = `cmnd/${channel.login.topic}/POWER1`;
    this.writeLog = new WriteLog(clock);
    this.progress = new CommandProgress(channel);
  }

  get isIdentified(): boolean {
    return this.info !== undefined;
  }

  translateMessage(topic: string, payload: string): Translation | null {
    const [, deviceTopic, name = ""] = /^(?:stat|tele)\/([^/]+)\/([^/]+)$/.exec(topic) ?? [];
    if (deviceTopic !== this.channel.login.topic) return null;
    if (!payload.startsWith("{")) return this.translatePlainReply(readRelayStates({ [name]: payload })[0]);
    const message = parseObject(payload) ?? {};

    if (name === "STATE") return this.translateStatus({ StatusSTS: message });
    // Other sensors publish here on their own, so a message without `ENERGY` does not mean that there is no meter.
    if (name === "SENSOR" && message.ENERGY) return this.translateStatus({ StatusSNS: message });
    if (name.startsWith("STATUS")) return this.translateStatus(message);
    // Under `SetOption4 1` a reply's topic is named after its command.
    if (!/^(RESULT|POWER\d*|WIFICONFIG)$/.test(name)) return null;
    if ("WifiConfig" in message) this.isHotspotClosePending = false;
    if (message.Command === "Error") return this.translateError(message.Input);
    const [state, ...otherStates] = readRelayStates(message);
    // A reply states one relay. The `State` command answers on the same topic, with all of them.
    if (otherStates.length > 0 || "Uptime" in message) return this.translateStatus({ StatusSTS: message });
    this.expectedDuplicate = state;
    return state ? this.translateReply(state) : null;
  }

  sendCommand(command: CommandMessage): void {
    const { cmdId, outlet, on } = command;
    if (!this.info || !this.sendRequest(`POWER${outlet === null ? 0 : outlet + 1}`, on ? "ON" : "OFF")) return;
    this.progress.trackCommand(command, this.info.outletCount);
    for (const index of listOutletIndexes(outlet, this.info.outletCount)) this.writeLog.recordWrite(cmdId, index, on);
  }

  forgetCommand(cmdId: string): void {
    this.progress.forgetCommand(cmdId);
  }

  poll(): void {
    if (this.identity.serial === undefined) this.sendRequest("STATUS", STATUS_PAGES.network);
    if (this.identity.firmware === undefined) this.sendRequest("STATUS", STATUS_PAGES.firmware);
    this.sendRequest("STATUS", STATUS_PAGES.state);
    if (this.identity.supportsMetering !== false) this.sendRequest("STATUS", STATUS_PAGES.sensors);
    if (this.info && this.isHotspotClosePending) this.sendRequest("WifiConfig", WIFI_CONFIG_RETRY);
  }

  finishSetup(): void {
    this.isHotspotClosePending = true;
    this.channel.schedulePoll(0);
  }

  private sendRequest(name: string, payload: string): boolean {
    return this.channel.publish(`cmnd/${this.channel.login.topic}/${name}`, payload);
  }

  /** A status page or telemetry may predate a command that is on its way, so it never confirms one. */
  private translateStatus(pages: JsonObject): Translation | null {
    const [network, firmware, state, sensors] = [
      pages.StatusNET,
      pages.StatusFWR,
      pages.StatusSTS,
      pages.StatusSNS,
    ].map(readObject);
    const power = readObject(sensors?.ENERGY)?.Power;
    let info: StripInfo | undefined;
    if (!this.info) {
      if (network) this.identity.serial = readMacSerial(network.Mac);
      if (firmware) this.identity.firmware = typeof firmware.Version === "string" ? firmware.Version : "";
      if (state) this.identity.outletCount = Object.keys(state).filter((key) => POWER_KEY.test(key)).length;
      if (sensors) this.identity.supportsMetering = power !== undefined;
      info = this.info = readInfo(this.identity, this.channel.login, "strip");
    }
    const report = { outlets: readRelayStates(state ?? {}), totalWatts: readTotalWatts(power) };
    this.progress.recordStates(report.outlets);
    if (report.outlets.length > 0 || report.totalWatts !== undefined) return { info, report };
    return info ? { info } : null;
  }

  private translatePlainReply(state: RelayState | undefined): Translation | null {
    if (!state) return null;
    const isDuplicate = this.expectedDuplicate?.index === state.index && this.expectedDuplicate.on === state.on;
    this.expectedDuplicate = undefined;
    return isDuplicate ? null : this.translateReply(state);
  }

  /** A button press looks exactly like a reply. Each reply confirms at most one command. */
  private translateReply(state: RelayState): Translation {
    if (this.info?.supportsMetering) this.channel.schedulePoll(METER_SETTLING_MS);
    const cmdId = this.matchCommand(state);
    if (cmdId !== undefined) return this.progress.confirmOutlet(cmdId, state.index, state.on);
    this.progress.recordStates([state]);
    return { report: { outlets: [state] } };
  }

  /** Only firmware 14.3 and later says, in `Input`, which command it refused. */
  private translateError(input: unknown): Translation | null {
    const match = typeof input === "string" ? /^POWER(\d)? (ON|OFF)$/.exec(input) : null;
    if (!match || !this.info) return null;
    const [, relayNumber = "1", value] = match;
    const outlet = relayNumber === "0" ? null : Number(relayNumber) - 1;
    const [cmdId] = listOutletIndexes(outlet, this.info.outletCount).map((index) =>
      this.matchCommand({ index, on: value === "ON" }),
    );
    return cmdId === undefined ? null : this.progress.refuseCommand(cmdId);
  }

  private matchCommand({ index, on }: RelayState): string | undefined {
    return this.writeLog.matchReply(index, on).find((cmdId) => this.progress.awaitsOutlet(cmdId, index));
  }
}
