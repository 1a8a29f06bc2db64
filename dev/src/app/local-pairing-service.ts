import type { PairingService } from "@qabas/app/src/services/pairing-service";
import { createPairingService } from "@qabas/app/src/services/pairing/create-pairing-service";
import { findHotspotName, type HotspotConnector } from "@qabas/app/src/services/pairing/hotspot-connector";
import { PairingError } from "@qabas/app/src/services/pairing/pairing-error";

interface SimulatedHotspot {
  ssid: string;
  path: string;
}

/** Reaches a simulated strip's set-up HTTP through the workbench, in place of joining a Wi-Fi network. */
export function createWorkbenchHotspotConnector(apiUrl: string): HotspotConnector {
  return {
    async joinHotspot(target) {
      const response = await fetch(`${apiUrl}/workbench/api/hotspots`);
      const hotspots = (await response.json()) as SimulatedHotspot[];
      const name = await findHotspotName(target, async () => hotspots.map((hotspot) => hotspot.ssid));
      const path = hotspots.find((hotspot) => hotspot.ssid === name)?.path;
      if (path === undefined) throw new PairingError("hotspotNotJoined");
      return apiUrl + path;
    },
    leaveHotspot: () => Promise.resolve(),
  };
}

/** Runs the production set-up calls. The simulated strip decides whether it is found, times out or is claimed. */
export function createLocalPairingService(apiUrl: string): PairingService {
  return createPairingService(createWorkbenchHotspotConnector(apiUrl));
}
