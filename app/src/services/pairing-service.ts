import type { Pairing, StripProtocol } from "@qabas/contract";
import type { WifiDetails } from "./pairing/wifi-details";

export interface PairingTarget {
  protocol: StripProtocol;
  /** Unknown for a new Tasmota or Shelly strip. When set, any other strip is refused. */
  serial?: string;
  /** The exact SSID to join, in place of a search for the family's default name. */
  hotspotName?: string;
}

export type SetupStage = "joiningHotspot" | "sendingDetails";

export interface SetupOptions {
  signal: AbortSignal;
  onStage: (stage: SetupStage) => void;
}

export interface PendingPairing {
  pairingId: string;
  /** The phone's time, in epoch milliseconds, at which the strip counts as not found. */
  deadline: number;
}

export interface FoundStrip {
  pairingId: string;
  /** Set when the strip is already in the account, so that there is nothing to claim. */
  stripId?: string;
}

/** Every method rejects with a `PairingError` or with the server's `ApiError`. */
export interface PairingService {
  /** Sends the Wi-Fi details and a new gateway login over the strip's hotspot. `null` where none can be joined. */
  setUpStrip: ((target: PairingTarget, wifi: WifiDetails, options: SetupOptions) => Promise<PendingPairing>) | null;
  /** Issues a gateway login that the owner enters on the strip. */
  createManualPairing(target: PairingTarget, supportsTls: boolean): Promise<Pairing>;
  waitForStrip(pairing: PendingPairing, signal: AbortSignal): Promise<FoundStrip>;
}
