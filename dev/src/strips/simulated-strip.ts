import { randomBytes, randomInt } from "node:crypto";
import { targetsOutlet, type GatewayLogin, type StripProtocol } from "@qabas/contract";
import { NO_FAULTS, type Faults } from "./faults.ts";
import { canJoinWifi } from "./firmware.ts";
import type {
  CommandReply,
  Firmware,
  FirmwareHost,
  MqttSession,
  ReceivedCommand,
  WifiCredentials,
} from "./firmware.ts";
import { StripHardware, type PowerOnState, type RelayLogEntry } from "./hardware.ts";
import { MqttLink, type MessageInterceptor } from "./mqtt-link.ts";
import { createQabasFirmware } from "./qabas-firmware.ts";
import { createShellyFirmware } from "./shelly/firmware.ts";
import { createTasmotaFirmware } from "./tasmota/firmware.ts";

const FIRMWARE_FACTORIES: Record<StripProtocol, (host: FirmwareHost) => Firmware> = {
  qabas: createQabasFirmware,
  tasmota: createTasmotaFirmware,
  shelly: createShellyFirmware,
};

const DEFAULT_LOADS = [12.4, 60, 95.5, 150, 9, 40, 18, 220];

export interface SimulatedStripOptions {
  protocol?: StripProtocol;
  /** For Tasmota and Shelly, a MAC address in capitals with no separators. Random by default. */
  serial?: string;
  outletCount?: number;
  supportsMetering?: boolean;
  /** False makes a Tasmota strip an ESP8285, whose firmware has no TLS. */
  supportsTls?: boolean;
  /** The initial relay states. Outlets past the end of the list are off. */
  relays?: boolean[];
  /** The watts that each outlet draws while it is on. */
  loads?: number[];
  reportIntervalMs?: number;
  reconnectIntervalMs?: number;
  /** The certificate authority to trust for an `mqtts:` gateway. */
  ca?: string | Buffer;
  /** The source of the times in the logs and reports. */
  now?: () => number;
}

export interface CommandLogEntry extends ReceivedCommand {
  time: number;
  isApplied: boolean;
}

function createSerial(protocol: StripProtocol): string {
  if (protocol === "qabas") return `KS8-${randomInt(10_000_000, 100_000_000)}`;
  // 02 marks a locally administered MAC address, which no manufactured device has.
  return `02${randomBytes(5).toString("hex").toUpperCase()}`;
}

/** A power strip that speaks real MQTT, with faults that can be scripted in the same way for every firmware. */
export class SimulatedStrip implements FirmwareHost {
  readonly protocol: StripProtocol;
  readonly serial: string;
  readonly supportsMetering: boolean;
  readonly supportsTls: boolean;
  readonly now: () => number;
  readonly hardware: StripHardware;
  readonly link: MqttLink;
  firmware: Firmware;
  /** Every switching command that arrived, repeats included. */
  readonly commandLog: CommandLogEntry[] = [];
  readonly faults: Faults = { ...NO_FAULTS };
  wifi: WifiCredentials | null = null;
  login: GatewayLogin | null = null;
  isHotspotOpen = true;
  private interceptor: MessageInterceptor | null = null;
  private bootState: { session: MqttSession; login: GatewayLogin; reportTimer: NodeJS.Timeout } | null = null;

  constructor(private readonly options: SimulatedStripOptions = {}) {
    this.protocol = options.protocol ?? "qabas";
    this.serial = options.serial ?? createSerial(this.protocol);
    this.supportsMetering = options.supportsMetering ?? true;
    this.supportsTls = options.supportsTls ?? true;
    this.now = options.now ?? Date.now;
    const defaultLoads = DEFAULT_LOADS.slice(0, options.outletCount ?? 4);
    this.hardware = new StripHardware(
      defaultLoads.map((_watts, outletIndex) => options.relays?.[outletIndex] ?? false),
      defaultLoads.map((watts, outletIndex) => options.loads?.[outletIndex] ?? watts),
      this.now,
    );
    this.link = new MqttLink((message) => {
      const lagMs = message.direction === "toStrip" ? this.faults.lagMs : 0;
      return (this.interceptor?.(message) ?? [0]).map((delayMs) => delayMs + lagMs);
    });
    this.firmware = FIRMWARE_FACTORIES[this.protocol](this);
  }

  get relays(): boolean[] {
    return [...this.hardware.relays];
  }

  get relayLog(): RelayLogEntry[] {
    return this.hardware.relayLog;
  }

  get isConnected(): boolean {
    return this.link.isConnected;
  }

  get isReporting(): boolean {
    return !this.faults.stopReports;
  }

  /** Skips the set-up calls: stores `login` as if the strip were already on Wi-Fi, and connects. */
  connect(login: GatewayLogin): this {
    this.wifi = { ssid: "simulated-wifi", password: "simulated-password" };
    this.login = login;
    this.isHotspotOpen = false;
    this.reboot();
    return this;
  }

  /** Forgets the Wi-Fi details and the login, and returns to set-up mode. */
  eraseSettings(): void {
    this.close();
    this.wifi = null;
    this.login = null;
    this.isHotspotOpen = true;
    this.firmware = FIRMWARE_FACTORIES[this.protocol](this);
  }

  reboot(): void {
    this.close();
    if (!this.hardware.isPowered || !this.login || !canJoinWifi(this.wifi)) return;
    const session = this.firmware.createSession(this.login);
    const { reportIntervalMs = 30_000 } = this.options;
    const reportTimer = setInterval(session.sendPeriodicReport ?? session.sendReport, reportIntervalMs);
    this.bootState = { session, login: this.login, reportTimer };
    this.openLink();
  }

  /** Disconnects and stops every timer. The relays keep their state. */
  close(): void {
    clearInterval(this.bootState?.reportTimer);
    this.bootState = null;
    this.link.close();
  }

  executeCommand(command: ReceivedCommand): CommandReply {
    const { dropAcks, loseAcks, refuseCommands } = this.faults;
    const isAccepted = !refuseCommands && (command.outlet === null || this.hardware.hasOutlet(command.outlet));
    const isApplied = isAccepted && !dropAcks;
    this.commandLog.push({ time: this.now(), ...command, isApplied });
    for (const outletIndex of this.hardware.relays.keys()) {
      if (isApplied && targetsOutlet(command.outlet, outletIndex)) {
        this.hardware.setRelay(outletIndex, command.on, "command", command.cmdId);
      }
    }
    if (dropAcks || loseAcks) return "none";
    return isAccepted ? "ok" : "refused";
  }

  /** Toggles the relay, as a press of the outlet's own button does. */
  pressButton(outletIndex: number): void {
    if (!this.hardware.isPowered) return;
    this.hardware.setRelay(outletIndex, !this.hardware.relays[outletIndex], "button");
    this.bootState?.session.onButtonPress(outletIndex);
  }

  /** Changes what the outlet draws while it is on, and reports the new reading. */
  setLoad(outletIndex: number, watts: number): void {
    this.hardware.loads[outletIndex] = watts;
    this.sendReport();
  }

  sendReport(): void {
    this.bootState?.session.sendReport();
  }

  /** Faults that are not named keep their value. */
  setFaults(faults: Partial<Faults>): void {
    const hadLostWifi = this.faults.loseWifi;
    Object.assign(this.faults, faults);
    if (this.faults.loseWifi) this.link.close();
    else if (hadLostWifi) this.openLink();
  }

  /** `null` removes the interceptor. */
  interceptMessages(interceptor: MessageInterceptor | null): void {
    this.interceptor = interceptor;
  }

  /** Breaks the connection, losing the messages in transit. The strip reconnects after `reconnectIntervalMs`. */
  dropLink(): void {
    this.link.drop();
  }

  cutPower(): void {
    this.close();
    this.hardware.cutPower();
  }

  /** Without `powerOnState`, each outlet follows the firmware's setting. */
  restorePower(powerOnState?: PowerOnState): void {
    if (this.hardware.isPowered) return;
    this.hardware.restorePower(powerOnState);
    this.reboot();
  }

  private openLink(): void {
    if (!this.bootState || this.faults.loseWifi) return;
    const { session, login } = this.bootState;
    const { ca, reconnectIntervalMs: reconnectPeriod = 200 } = this.options;
    const { url, username, password } = login;
    this.link.open(url, { ...session.clientOptions, username, password, ca, reconnectPeriod }, session);
  }
}
