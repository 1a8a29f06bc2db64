import type { GatewayLogin } from "@qabas/contract";
import * as z from "zod";
import { parseGatewayAddress } from "./gateway-address";
import { PairingError } from "./pairing-error";
import { ignoreMissingResponse, parseStripResponse, sendStripRequest, type StripEndpoint } from "./strip-http";
import { waitForWifiJoin, type StripSetup } from "./strip-setup";
import type { WifiDetails } from "./wifi-details";

const deviceInfoSchema = z.object({ mac: z.string(), gen: z.int().min(2), auth_en: z.boolean() });
const rpcResponseSchema = z.object({ result: z.unknown().optional(), error: z.unknown().optional() });
const componentsSchema = z.record(z.string(), z.unknown());
const wifiStatusSchema = z.object({ status: z.string(), ssid: z.string().nullish() });

async function callMethod(endpoint: StripEndpoint, method: string, params?: object): Promise<unknown> {
  const body = await sendStripRequest(endpoint, { method: "POST", url: "/rpc", data: { id: 1, method, params } });
  const { result, error } = parseStripResponse(rpcResponseSchema, body);
  if (error) throw new PairingError("settingsRefused");
  return result;
}

async function enableStateRestore(endpoint: StripEndpoint): Promise<void> {
  const components = parseStripResponse(componentsSchema, await callMethod(endpoint, "Shelly.GetStatus"));
  const switchIds = Object.keys(components).flatMap((key) => /^switch:(\d+)$/.exec(key)?.[1] ?? []);
  if (switchIds.length === 0) throw new PairingError("unsupportedDevice");
  for (const switchId of switchIds) {
    await callMethod(endpoint, "Switch.SetConfig", { id: Number(switchId), config: { initial_state: "restore_last" } });
  }
}

async function joinWifi(endpoint: StripEndpoint, { ssid, password }: WifiDetails): Promise<void> {
  const config = { sta: { ssid, pass: password, enable: true } };
  await callMethod(endpoint, "WiFi.SetConfig", { config }).catch(ignoreMissingResponse);
  await waitForWifiJoin(endpoint, async () => {
    const wifiStatus = parseStripResponse(wifiStatusSchema, await callMethod(endpoint, "WiFi.GetStatus"));
    // For a moment, the status can still describe the previous network.
    return wifiStatus.status === "got ip" && wifiStatus.ssid === ssid;
  });
}

function createMqttConfig(gateway: GatewayLogin): object {
  const { host, port, usesTls } = parseGatewayAddress(gateway);
  return {
    enable: true,
    server: `${host}:${port}`,
    user: gateway.username,
    pass: gateway.password,
    topic_prefix: gateway.topic,
    // "ca.pem" verifies the gateway against the firmware's built-in roots.
    ssl_ca: usesTls ? "ca.pem" : null,
    enable_rpc: true,
    rpc_ntf: true,
    status_ntf: false,
    enable_control: false,
  };
}

export const shellySetup: StripSetup = {
  hotspotUrl: "http://192.168.33.1",
  getHotspotQuery: (serial) => ({ prefix: "Shelly", serialPart: serial }),

  async readIdentity(endpoint) {
    const deviceInfo = parseStripResponse(deviceInfoSchema, await sendStripRequest(endpoint, { url: "/shelly" }));
    if (deviceInfo.auth_en) throw new PairingError("stripLocked");
    return { serial: deviceInfo.mac.toUpperCase(), supportsTls: true };
  },

  async sendDetails(endpoint, wifi, gateway) {
    await enableStateRestore(endpoint);
    // Wi-Fi comes first, so that a wrong password leaves a paired strip its working gateway login.
    await joinWifi(endpoint, wifi);
    await callMethod(endpoint, "MQTT.SetConfig", { config: createMqttConfig(gateway) });
    await callMethod(endpoint, "Shelly.Reboot").catch(ignoreMissingResponse);
  },
};
