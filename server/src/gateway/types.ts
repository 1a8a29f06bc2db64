import type { AckMessage, CommandMessage, InfoMessage, StripProtocol } from "@qabas/contract";

export interface StripLogin {
  username: string;
  protocol: StripProtocol;
  topic: string;
  /** `null` until a Tasmota or Shelly strip that is being paired has stated its MAC address. */
  serial: string | null;
  /** Whether the login was issued with a TLS address. */
  encrypted: boolean;
}

/** `firmware` is at most 64 printable characters. */
export interface StripInfo extends InfoMessage {
  metersOutlets: boolean;
}

/** What one message stated. An absent outlet or field keeps its previous value. Watts are from 0 to 10,000. */
export interface StripReport {
  outlets: { index: number; on?: boolean; watts?: number }[];
  /** Only from a meter that covers the whole strip. */
  totalWatts?: number;
}

/** One MQTT connection, in terms that are the same for every protocol. */
export interface StripConnection {
  /** Writes the command now. A resend uses the same `cmdId`. The gateway itself never queues or resends. */
  sendCommand(command: CommandMessage): void;
  /** Releases what the protocol keeps to match a reply to `cmdId`. */
  forgetCommand(cmdId: string): void;
  /** Closes the set-up hotspot, where the firmware leaves it open. */
  finishSetup(): void;
  /** Server time at which any byte last arrived, pings included. */
  getLastReceivedAt(): number;
  /** Aborts with a TCP reset, so that the kernel discards unsent bytes. */
  reset(): void;
}

/** Called synchronously, in the order of the connection's packets, and never after `onClose`. */
export interface StripListener {
  /** The strip has subscribed, so that it receives commands from now on. */
  onReady(): void;
  onInfo(info: StripInfo): void;
  onReport(report: StripReport): void;
  onAck(ack: AckMessage): void;
  onClose(): void;
}

export interface GatewayHandlers {
  /** Resolves to `null` for a wrong login, and rejects when the database is unavailable. */
  authenticate(username: string, password: string): Promise<StripLogin | null>;
  /** Any earlier connection with this login in this process has already had `onClose`. */
  acceptConnection(login: StripLogin, connection: StripConnection): StripListener;
}
