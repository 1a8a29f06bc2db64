export type PairingFailureReason =
  | "cancelled"
  | "locationDenied"
  | "locationOff"
  | "wifiOff"
  | "hotspotNotJoined"
  | "severalHotspots"
  | "stripNotResponding"
  | "wrongStrip"
  | "unsupportedDevice"
  | "stripLocked"
  | "settingsRefused"
  | "tlsUnsupported"
  | "wifiNotJoined"
  | "serialClaimed"
  | "notFound"
  | "serverUnreachable"
  | "expired";

/** Carries no `cause`: a failed set-up request holds the Wi-Fi password. */
export class PairingError extends Error {
  readonly reason: PairingFailureReason;
  /** The SSIDs to choose from, for `severalHotspots`. */
  readonly hotspotNames: string[];

  constructor(reason: PairingFailureReason, hotspotNames: string[] = []) {
    super(`Pairing failed: ${reason}`);
    this.name = "PairingError";
    this.reason = reason;
    this.hotspotNames = hotspotNames;
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new PairingError("cancelled");
}
