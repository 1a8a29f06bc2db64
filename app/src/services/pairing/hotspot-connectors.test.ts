import { beforeEach, describe, expect, test, vi } from "vitest";
import { createAndroidHotspotConnector } from "./android-hotspot-connector";
import { createIosHotspotConnector } from "./ios-hotspot-connector";

// The results and error codes follow react-native-wifi-reborn's native sources.
const { wifiManager, requestMultiple } = vi.hoisted(() => ({
  requestMultiple: vi.fn(async () => ({ fine: "granted", coarse: "granted" })),
  wifiManager: {
    isEnabled: vi.fn(async () => true),
    reScanAndLoadWifiList: vi.fn(async (): Promise<unknown> => []),
    loadWifiList: vi.fn(async () => [{ SSID: "tasmota-0A0B0C-1234", level: -40 }]),
    connectToProtectedWifiSSID: vi.fn(async () => {}),
    forceWifiUsageWithOptions: vi.fn(async () => {}),
    isRemoveWifiNetwork: vi.fn(async () => true),
    connectToSSID: vi.fn(async () => {}),
    connectToSSIDPrefix: vi.fn(async () => {}),
    disconnectFromSSID: vi.fn(async () => {}),
  },
}));
vi.mock("react-native-wifi-reborn", () => ({ default: wifiManager }));
vi.mock("react-native", () => ({
  PermissionsAndroid: {
    PERMISSIONS: { ACCESS_FINE_LOCATION: "fine", ACCESS_COARSE_LOCATION: "coarse" },
    requestMultiple,
  },
}));
beforeEach(() => void vi.resetAllMocks());

const QABAS_TARGET = { protocol: "qabas", serial: "KS8-00412" } as const;

describe("Android", () => {
  test("binds the app to the hotspot that it joined", async () => {
    await createAndroidHotspotConnector().joinHotspot(QABAS_TARGET);
    expect(wifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith(
      expect.objectContaining({ ssid: "Qabas-KS8-00412" }),
    );
    expect(wifiManager.forceWifiUsageWithOptions).toHaveBeenCalledExactlyOnceWith(true, { noInternet: true });
  });

  test("unbinds and removes the network after a join that failed halfway", async () => {
    wifiManager.connectToProtectedWifiSSID.mockRejectedValue({ code: "android10ImmediatelyDroppedConnection" });
    const connector = createAndroidHotspotConnector();
    await expect(connector.joinHotspot(QABAS_TARGET)).rejects.toMatchObject({ reason: "hotspotNotJoined" });
    await connector.leaveHotspot();
    expect(wifiManager.forceWifiUsageWithOptions).toHaveBeenCalledExactlyOnceWith(false, expect.anything());
    expect(wifiManager.isRemoveWifiNetwork).toHaveBeenCalledWith("Qabas-KS8-00412");
  });

  test("uses the last scan's results when a new scan is throttled", async () => {
    wifiManager.reScanAndLoadWifiList.mockResolvedValue("throttled");
    await createAndroidHotspotConnector().joinHotspot({ protocol: "tasmota" });
    expect(wifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith(
      expect.objectContaining({ ssid: "tasmota-0A0B0C-1234" }),
    );
  });

  test("lists several matching hotspots, strongest first", async () => {
    const networks = [
      { SSID: "ShellyPro4PM-A", level: -80 },
      { SSID: "Home", level: -30 },
      { SSID: "ShellyPStripG4-B", level: -45 },
    ];
    wifiManager.reScanAndLoadWifiList.mockResolvedValue(networks);
    await expect(createAndroidHotspotConnector().joinHotspot({ protocol: "shelly" })).rejects.toMatchObject({
      hotspotNames: ["ShellyPStripG4-B", "ShellyPro4PM-A"],
    });
  });

  test.each([
    ["locationDenied", () => requestMultiple.mockResolvedValue({ fine: "denied", coarse: "granted" })],
    ["wifiOff", () => wifiManager.isEnabled.mockResolvedValue(false)],
    ["locationOff", () => wifiManager.connectToProtectedWifiSSID.mockRejectedValue({ code: "locationServicesOff" })],
  ])("names the failure %s", async (reason, arrangeFailure) => {
    arrangeFailure();
    await expect(createAndroidHotspotConnector().joinHotspot(QABAS_TARGET)).rejects.toMatchObject({ reason });
  });
});

describe("iOS", () => {
  test("removes the prefix configuration that it joined by", async () => {
    const connector = createIosHotspotConnector();
    await connector.joinHotspot({ protocol: "shelly" });
    await connector.leaveHotspot();
    expect(wifiManager.connectToSSIDPrefix).toHaveBeenCalledWith("Shelly");
    expect(wifiManager.disconnectFromSSID).toHaveBeenCalledWith("Shelly");
  });

  test("continues when the phone is already on the hotspot", async () => {
    wifiManager.connectToSSIDPrefix.mockRejectedValue({ code: "unableToConnect" });
    await expect(createIosHotspotConnector().joinHotspot({ protocol: "shelly" })).resolves.toMatch(/^http:/);
  });

  test("reports a refused join", async () => {
    wifiManager.connectToSSID.mockRejectedValue({ code: "userDenied" });
    await expect(createIosHotspotConnector().joinHotspot(QABAS_TARGET)).rejects.toMatchObject({
      reason: "hotspotNotJoined",
    });
  });
});
