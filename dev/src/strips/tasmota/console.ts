import { targetsOutlet } from "@qabas/contract";
import type { FirmwareHost } from "../firmware.ts";
import { findSettingName, isNetworkSetting, parseSettingValue, toLogin } from "./settings.ts";
import type { SettingName, TasmotaSettings } from "./settings.ts";
import type { TasmotaStatus } from "./status.ts";

export interface ConsoleReply {
  prefix: "stat" | "tele";
  subtopic: string;
  content: string | object;
}

/** Tasmota's command interpreter, which MQTT and HTTP share. */
export class TasmotaConsole {
  private isRebootPending = false;

  constructor(
    private readonly host: FirmwareHost,
    private readonly settings: TasmotaSettings,
    private readonly status: TasmotaStatus,
  ) {}

  /** Runs one command or one backlog, and then the reboot that it may have asked for. */
  executeLine(line: string): ConsoleReply[] {
    const replies = this.executeCommand(line);
    if (this.isRebootPending) this.reboot();
    return replies;
  }

  /** The same pair follows a command, a button press and a boot. */
  createPowerReplies(outletIndex: number): ConsoleReply[] {
    const key = this.status.getPowerKey(outletIndex);
    const text = this.status.getStateText(outletIndex);
    const result = this.createResult(key, { [key]: text });
    return this.settings.SetOption90 === "1" ? [result] : [result, { prefix: "stat", subtopic: key, content: text }];
  }

  createTelemetry(): ConsoleReply[] {
    if (!this.host.isReporting) return [];
    const state: ConsoleReply = { prefix: "tele", subtopic: "STATE", content: this.status.createState() };
    if (!this.host.supportsMetering) return [state];
    return [state, { prefix: "tele", subtopic: "SENSOR", content: this.status.createSensors() }];
  }

  private executeCommand(line: string): ConsoleReply[] {
    const [firstWord = "", ...words] = line.trim().split(" ");
    const command = firstWord.toUpperCase();
    const payload = words.join(" ").trim();
    const settingName = findSettingName(command);
    if (settingName) return this.executeSetting(settingName, payload);
    if (/^POWER\d*$/.test(command)) return this.executePower(Number(command.slice(5) || 1), payload);
    if (command === "STATUS") return this.executeStatus(payload);
    if (/^BACKLOG0?$/.test(command)) return payload.split(";").flatMap((part) => this.executeCommand(part));
    return [this.createResult("COMMAND", { Command: "Unknown", Input: `${command} ${payload}`.trim() })];
  }

  /** `relayNumber` counts from 1, and 0 addresses every relay. */
  private executePower(relayNumber: number, payload: string): ConsoleReply[] {
    const { hardware } = this.host;
    const outlet = relayNumber === 0 ? null : relayNumber - 1;
    const on = /^(ON|1)$/i.test(payload);
    // Any other payload is a query.
    const isSwitch = on || /^(OFF|0)$/i.test(payload);
    const reply = isSwitch ? this.host.executeCommand({ cmdId: null, outlet, on }) : "ok";
    if (reply === "none") return [];
    if (reply === "refused" || !hardware.hasOutlet(outlet ?? 0)) {
      const input = `POWER${relayNumber} ${payload}`.trim();
      return [this.createResult("POWER", { Command: "Error", Input: input })];
    }
    const outletIndexes = [...hardware.relays.keys()].filter((outletIndex) => targetsOutlet(outlet, outletIndex));
    return outletIndexes.flatMap((outletIndex) => this.createPowerReplies(outletIndex));
  }

  private executeStatus(requestedPage: string): ConsoleReply[] {
    if (!this.host.isReporting) return [];
    return Object.entries(this.status.createPages())
      .filter(([page]) => requestedPage === "0" || requestedPage === page)
      .map(([page, content]) => ({ prefix: "stat", subtopic: `STATUS${page}`, content }));
  }

  private executeSetting(name: SettingName, payload: string): ConsoleReply[] {
    const { settings } = this;
    if (payload !== "" && payload !== "?") {
      settings[name] = parseSettingValue(name, payload);
      this.isRebootPending ||= isNetworkSetting(name);
      const restoresState = settings.PowerOnState === "3" && settings.SetOption0 === "1";
      this.host.hardware.powerOnStates.fill(restoresState ? "lastState" : "off");
    }
    const result = this.createResult(name.toUpperCase(), { [name]: /Password/.test(name) ? "****" : settings[name] });
    return name === "TelePeriod" ? [result, ...this.createTelemetry()] : [result];
  }

  private createResult(command: string, content: object): ConsoleReply {
    return { prefix: "stat", subtopic: this.settings.SetOption4 === "1" ? command : "RESULT", content };
  }

  private reboot(): void {
    const { host, settings } = this;
    this.isRebootPending = false;
    host.wifi = settings.SSId1 ? { ssid: settings.SSId1, password: settings.Password1 } : null;
    host.login = toLogin(settings, host.supportsTls);
    // With any network stored, even under a wrong password, the hotspot does not come back.
    host.isHotspotOpen = host.wifi === null;
    host.reboot();
  }
}
