import type { StripProtocol } from "@qabas/contract";
import type { PushDelivery } from "@qabas/server";
import type { CaughtMail } from "../accounts/mail-catcher.ts";
import type { Faults } from "../strips/faults.ts";
import type { CommandLogEntry } from "../strips/simulated-strip.ts";

export const PAIRING_OUTCOMES = ["succeed", "timeout", "claimed"] as const;
export type PairingOutcome = (typeof PAIRING_OUTCOMES)[number];

export const STRIP_ACTIONS = ["cutPower", "restoreLastState", "restoreAllOff", "dropLink", "toggleHotspot"] as const;
export type StripAction = (typeof STRIP_ACTIONS)[number];

/** What the owner of a paired strip has called it. */
export interface StripLabels {
  serial: string;
  name: string;
  locationName: string | null;
  ownerEmail: string;
  outletNames: string[];
}

export interface WorkbenchStrip {
  serial: string;
  protocol: StripProtocol;
  /** `null` while no account holds the serial. */
  labels: StripLabels | null;
  isPowered: boolean;
  isConnected: boolean;
  /** `null` while the hotspot is closed. */
  hotspotSsid: string | null;
  outlets: { on: boolean; loadWatts: number }[];
  faults: Faults;
  lastCommand: CommandLogEntry | null;
}

/** Everything that the workbench page shows. Mails and pushes are newest first. */
export interface WorkbenchState {
  strips: WorkbenchStrip[];
  pairingOutcome: PairingOutcome;
  mails: CaughtMail[];
  pushes: PushDelivery[];
}
