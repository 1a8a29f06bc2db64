import type { GatewayLogin } from "@qabas/contract";
import * as z from "zod";
import { parseGatewayAddress } from "./gateway-address";
import { ignoreMissingResponse, parseStripResponse, sendStripRequest, type StripEndpoint } from "./strip-http";
import { waitForWifiJoin, type StripIdentity, type StripSetup } from "./strip-setup";
import type { WifiDetails } from "./wifi-details";

export const TASMOTA_FULL_TOPIC = "%prefix%/%topic%/";

/** USE_MQTT_TLS in the first feature mask, which follows the language id in `StatusMEM.Features`. */
const MQTT_TLS_FEATURE_BIT = 0x40;

/** None of these reboots the strip or moves a relay. */
const BEHAVIOUR_COMMANDS = [
  // Replies in the shape that the gateway reads.
  "SetOption4 0",
  "SetOption26 1",
  "StateText1 OFF",
  "StateText2 ON",
  "TelePeriod 30",
  "WattRes 1",
  // The default of 200 ms is too short for a distant gateway.
  "MqttWifiTimeout 2000",
  // Save the relay states, and restore them after a power cut.
  "SetOption0 1",
  "PowerOnState 3",
];

const networkStatusSchema = z.object({ StatusNET: z.object({ Mac: z.string(), IPAddress: z.string() }) });
const fullStatusSchema = networkStatusSchema.extend({ StatusMEM: z.object({ Features: z.array(z.string()) }) });

function sendCommand(endpoint: StripEndpoint, command: string): Promise<unknown> {
  return sendStripRequest(endpoint, { url: `/cm?cmnd=${encodeURIComponent(command)}` });
}

/** A backlog has no escaping, so it must never hold text that a user typed. */
function createBacklog(commands: string[]): string {
  return `Backlog0 ${commands.join(";")}`;
}

/** Each of these can trigger a reboot, so they must be sent in one backlog. */
function listGatewayCommands(gateway: GatewayLogin): string[] {
  const { host, port, usesTls } = parseGatewayAddress(gateway);
  return [
    `MqttHost ${host}`,
    `MqttPort ${port}`,
    `MqttUser ${gateway.username}`,
    `MqttPassword ${gateway.password}`,
    `Topic ${gateway.topic}`,
    `FullTopic ${TASMOTA_FULL_TOPIC}`,
    `SetOption103 ${usesTls ? 1 : 0}`,
  ];
}

/** The whole set-up of a strip that is already on Wi-Fi, as one line for its console. */
export function createTasmotaConsoleCommand(gateway: GatewayLogin): string {
  return createBacklog([...BEHAVIOUR_COMMANDS, ...listGatewayCommands(gateway)]);
}

async function readIdentity(endpoint: StripEndpoint): Promise<StripIdentity> {
  const { StatusNET, StatusMEM } = parseStripResponse(fullStatusSchema, await sendCommand(endpoint, "Status 0"));
  const featureMask = Number.parseInt(StatusMEM.Features[1] ?? "0", 16);
  return {
    serial: StatusNET.Mac.replaceAll(":", "").toUpperCase(),
    supportsTls: (featureMask & MQTT_TLS_FEATURE_BIT) !== 0,
  };
}

/** Unlike the SSId and Password commands, /wi takes any text literally and saves it only if the join succeeds. */
async function joinWifi(endpoint: StripEndpoint, { ssid, password }: WifiDetails): Promise<void> {
  const url = `/wi?s1=${encodeURIComponent(ssid)}&p1=${encodeURIComponent(password)}&save=`;
  await sendStripRequest(endpoint, { url }).catch(ignoreMissingResponse);
  await waitForWifiJoin(endpoint, async () => {
    const { StatusNET } = parseStripResponse(networkStatusSchema, await sendCommand(endpoint, "Status 5"));
    // Without an address, it reads "0.0.0.0" or "(IP unset)".
    return /^[1-9]/.test(StatusNET.IPAddress);
  });
}

export const tasmotaSetup: StripSetup = {
  hotspotUrl: "http://192.168.4.1",
  getHotspotQuery: (serial) => ({ prefix: "tasmota", serialPart: serial.slice(-6) }),
  readIdentity,

  async sendDetails(endpoint, wifi, gateway) {
    const { serial } = await readIdentity(endpoint);
    await sendCommand(endpoint, createBacklog(BEHAVIOUR_COMMANDS));
    await joinWifi(endpoint, wifi);
    // The hotspot is named after the host name, which would otherwise follow the new topic and not be found again.
    const commands = [`Hostname tasmota-${serial.slice(-6)}`, ...listGatewayCommands(gateway)];
    await sendCommand(endpoint, createBacklog(commands)).catch(ignoreMissingResponse);
  },
};
