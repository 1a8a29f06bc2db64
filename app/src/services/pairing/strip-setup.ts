import type { GatewayLogin } from "@qabas/contract";
import { PairingError } from "./pairing-error";
import { pollUntil } from "./polling";
import { ignoreMissingResponse, type StripEndpoint } from "./strip-http";
import type { WifiDetails } from "./wifi-details";

const WIFI_JOIN_TIMEOUT_MS = 25_000;

/** An exact SSID, or how the SSID starts and the part of the serial that it contains. */
export type HotspotQuery = { name: string } | { prefix: string; serialPart: string };

export interface StripIdentity {
  serial: string;
  supportsTls: boolean;
}

/** The set-up calls of one strip family. */
export interface StripSetup {
  /** Must be among the addresses that plugins/with-strip-hotspots.js opens to plain HTTP. */
  hotspotUrl: string;
  /** Describes the default SSID of the strip's hotspot. An empty `serial` matches every strip of the family. */
  getHotspotQuery(serial: string): HotspotQuery;
  /** Changes nothing on the strip. */
  readIdentity(endpoint: StripEndpoint): Promise<StripIdentity>;
  sendDetails(endpoint: StripEndpoint, wifi: WifiDetails, gateway: GatewayLogin): Promise<void>;
}

/** Neither firmware reports a wrong password: the strip keeps answering and never obtains an address. */
export async function waitForWifiJoin(endpoint: StripEndpoint, readHasJoined: () => Promise<boolean>): Promise<void> {
  let isResponding = false;
  const hasJoined = await pollUntil(Date.now() + WIFI_JOIN_TIMEOUT_MS, endpoint.signal, async () => {
    const answer = await readHasJoined().catch(ignoreMissingResponse);
    isResponding = answer !== null;
    return answer || null;
  });
  if (!hasJoined) throw new PairingError(isResponding ? "wifiNotJoined" : "stripNotResponding");
}
