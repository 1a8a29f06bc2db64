import WifiManager from "react-native-wifi-reborn";
import { getHotspotQuery, type HotspotConnector } from "./hotspot-connector";
import { PairingError } from "./pairing-error";
import { STRIP_SETUPS } from "./strip-setups";

/** iOS routes a local address over Wi-Fi without a binding. It cannot scan, so it joins by SSID prefix. */
export function createIosHotspotConnector(): HotspotConnector {
  let configurationName = "";
  return {
    async joinHotspot(target) {
      const query = getHotspotQuery(target);
      configurationName = "name" in query ? query.name : query.prefix;
      try {
        if ("name" in query) await WifiManager.connectToSSID(query.name);
        else await WifiManager.connectToSSIDPrefix(query.prefix);
      } catch (error) {
        // The library also rejects when the phone is already on the hotspot, so the strip's first response decides.
        if ((error as { code?: string }).code === "userDenied") throw new PairingError("hotspotNotJoined");
      }
      return STRIP_SETUPS[target.protocol].hotspotUrl;
    },

    leaveHotspot: () => WifiManager.disconnectFromSSID(configurationName),
  };
}
