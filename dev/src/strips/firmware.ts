import type { GatewayLogin } from "@qabas/contract";
import type { Router } from "express";
import type { IClientOptions } from "mqtt";
import type { StripHardware } from "./hardware.ts";
import type { LinkListener, MqttLink } from "./mqtt-link.ts";

/** A simulated strip joins any Wi-Fi network, unless it is given this password. */
export const WRONG_WIFI_PASSWORD = "wrong-password";

/** The address that a strip reports once it is on Wi-Fi, from the range reserved for documentation. */
export const STATION_ADDRESS = "192.0.2.10";

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export function canJoinWifi(wifi: WifiCredentials | null): boolean {
  return wifi !== null && wifi.ssid !== "" && wifi.password !== WRONG_WIFI_PASSWORD;
}

export interface ReceivedCommand {
  /** `null` where the protocol does not carry the command's id. */
  cmdId: string | null;
  /** `null` addresses every outlet. */
  outlet: number | null;
  on: boolean;
}

/** What the firmware must answer, after the faults have been applied. */
export type CommandReply = "ok" | "refused" | "none";

/** The strip, as its firmware sees it. */
export interface FirmwareHost {
  readonly serial: string;
  readonly supportsMetering: boolean;
  readonly supportsTls: boolean;
  readonly hardware: StripHardware;
  readonly link: MqttLink;
  readonly isReporting: boolean;
  /** Changes to `wifi` and `login` take effect at the next `reboot`. */
  wifi: WifiCredentials | null;
  login: GatewayLogin | null;
  isHotspotOpen: boolean;
  now(): number;
  executeCommand(command: ReceivedCommand): CommandReply;
  reboot(): void;
}

/** A firmware's MQTT behaviour under one login, from one boot to the next. */
export interface MqttSession extends LinkListener {
  readonly clientOptions: Pick<IClientOptions, "clientId" | "keepalive" | "will">;
  onButtonPress(outletIndex: number): void;
  /** Sends every relay's state and every reading. */
  sendReport(): void;
  /** For a firmware whose unprompted report holds less than `sendReport`. */
  sendPeriodicReport?(): void;
}

export interface Firmware {
  getHotspotSsid(): string;
  createSession(login: GatewayLogin): MqttSession;
  /** The HTTP interface that the strip serves on its hotspot. It expects a parsed JSON body. */
  createSetupRouter(): Router;
}
