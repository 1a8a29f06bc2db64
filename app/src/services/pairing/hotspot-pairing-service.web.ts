import type { PairingService } from "../pairing-service";
import { createPairingService } from "./create-pairing-service";

/** A browser cannot join a hotspot, so the owner enters the gateway settings on the strip. */
export function createHotspotPairingService(): PairingService {
  return createPairingService(null);
}
