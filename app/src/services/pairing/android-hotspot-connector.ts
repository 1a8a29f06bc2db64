import { PermissionsAndroid } from "react-native";
import WifiManager from "react-native-wifi-reborn";
import { findHotspotName, type HotspotConnector } from "./hotspot-connector";
import { PairingError, type PairingFailureReason } from "./pairing-error";
import { STRIP_SETUPS } from "./strip-setups";

/** Includes the time that the owner takes to answer the system's dialog. */
const JOIN_TIMEOUT_SECONDS = 45;

const REASONS_BY_NATIVE_CODE: Partial<Record<string, PairingFailureReason>> = {
  locationPermissionMissing: "locationDenied",
  locationServicesOff: "locationOff",
  couldNotEnableWifi: "wifiOff",
};

function throwPairingError(error: { code?: string }): never {
  throw new PairingError(REASONS_BY_NATIVE_CODE[error.code ?? ""] ?? "hotspotNotJoined");
}

async function requestLocationPermission(): Promise<void> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // From Android 12, a request for the fine location alone is ignored.
  const results = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (results[ACCESS_FINE_LOCATION] !== "granted") throw new PairingError("locationDenied");
}

async function scanNetworkNames(): Promise<string[]> {
  const scanResult = await WifiManager.reScanAndLoadWifiList();
  // Android allows four scans in two minutes. Past that, the library resolves to a message in place of a list.
  const networks = Array.isArray(scanResult) ? scanResult : await WifiManager.loadWifiList();
  return [...new Set(networks.sort((first, second) => second.level - first.level).map((network) => network.SSID))];
}

export function createAndroidHotspotConnector(): HotspotConnector {
  let requestedName: string | null = null;
  return {
    async joinHotspot(target) {
      await requestLocationPermission();
      if (!(await WifiManager.isEnabled())) throw new PairingError("wifiOff");
      requestedName = await findHotspotName(target, () => scanNetworkNames().catch(throwPairingError));
      const options = { ssid: requestedName, password: null, timeout: JOIN_TIMEOUT_SECONDS };
      await WifiManager.connectToProtectedWifiSSID(options).catch(throwPairingError);
      // Without the binding, Android routes requests over mobile data, since the hotspot has no internet.
      await WifiManager.forceWifiUsageWithOptions(true, { noInternet: true }).catch(throwPairingError);
      return STRIP_SETUPS[target.protocol].hotspotUrl;
    },

    async leaveHotspot() {
      if (requestedName === null) return;
      await Promise.allSettled([
        WifiManager.forceWifiUsageWithOptions(false, { noInternet: false }),
        // Despite its name, this removes the network and disconnects from it.
        WifiManager.isRemoveWifiNetwork(requestedName),
      ]);
      requestedName = null;
    },
  };
}
