import type { PairingTarget } from "../pairing-service";
import { PairingError } from "./pairing-error";
import type { HotspotQuery } from "./strip-setup";
import { STRIP_SETUPS } from "./strip-setups";

/** Puts the app's requests on a strip's set-up network. */
export interface HotspotConnector {
  /** Resolves to the base URL of the strip's set-up HTTP server. */
  joinHotspot(target: PairingTarget): Promise<string>;
  /** Called after every `joinHotspot`, a rejected one included. Never rejects. */
  leaveHotspot(): Promise<void>;
}

export function getHotspotQuery({ protocol, serial = "", hotspotName }: PairingTarget): HotspotQuery {
  return hotspotName ? { name: hotspotName } : STRIP_SETUPS[protocol].getHotspotQuery(serial);
}

/** Calls `scanNetworkNames` only when the exact SSID is unknown. */
export async function findHotspotName(
  target: PairingTarget,
  scanNetworkNames: () => Promise<string[]>,
): Promise<string> {
  const query = getHotspotQuery(target);
  if ("name" in query) return query.name;
  const networkNames = await scanNetworkNames();
  const matches = networkNames.filter((name) => name.startsWith(query.prefix) && name.includes(query.serialPart));
  // A guess could send the Wi-Fi password to a neighbour's device.
  if (matches.length > 1) throw new PairingError("severalHotspots", matches);
  if (!matches[0]) throw new PairingError("hotspotNotJoined");
  return matches[0];
}
