import { Platform } from "react-native";
import type { PairingService } from "../pairing-service";
import { createAndroidHotspotConnector } from "./android-hotspot-connector";
import { createPairingService } from "./create-pairing-service";
import { createIosHotspotConnector } from "./ios-hotspot-connector";

export function createHotspotPairingService(): PairingService {
  return createPairingService(Platform.OS === "ios" ? createIosHotspotConnector() : createAndroidHotspotConnector());
}
