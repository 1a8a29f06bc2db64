import { randomInt } from "node:crypto";
import type { CommandMessage, GatewayLogin, Pairing, Strip } from "@qabas/contract";
import { requireSuccess, type ApiClient } from "@qabas/dev/api-client.ts";
import { waitUntil } from "@qabas/dev/wait-until.ts";
import mqtt, { type IClientOptions } from "mqtt";
import { onTestFinished } from "vitest";

export function createSerial() {
  return `KS8-${randomInt(10_000_000, 100_000_000)}`;
}

/** A stock MQTT client that answers nothing by itself, for tests that decide every message and its order. */
export async function connectManualStrip(serial: string, gateway: GatewayLogin, options: IClientOptions = {}) {
  const { url, username, password, topic } = gateway;
  const client = await mqtt.connectAsync(url, { username, password, reconnectPeriod: 0, ...options }, false);
  onTestFinished(() => void client.end(true));
  const commands: CommandMessage[] = [];
  client.on("error", () => undefined);
  client.on("message", (_topic, payload) => commands.push(JSON.parse(payload.toString())));
  await client.subscribeAsync(`${topic}/command`);

  // At QoS 1 the promise resolves once the gateway has handled the message.
  const publish = (name: string, body: object) =>
    client.publishAsync(`${topic}/${name}`, JSON.stringify(body), { qos: 1 });

  // The 202 can precede the command's delivery, and the server ignores an ack for a command that it has not loaded yet.
  const waitForCommand = (cmdId: string) =>
    waitUntil(`the strip has received command ${cmdId}`, () => commands.some((command) => command.cmdId === cmdId));

  return {
    client,
    commands,
    publish,
    waitForCommand,
    sendInfo: (fields: object = {}) =>
      publish("info", { serial, outletCount: 4, supportsMetering: true, firmware: "1.0.0", ...fields }),
    sendReport: (relays: boolean[]) =>
      publish("report", {
        serial,
        ts: "1970-01-01T00:00:00Z",
        online: true,
        outlets: relays.map((on, i) => ({ i, on, w: on ? 10 : 0 })),
      }),
    async sendAck(cmdId: string) {
      await waitForCommand(cmdId);
      await publish("ack", { cmdId, ok: true });
    },
  };
}

export function createPairing(api: ApiClient, serial: string) {
  return requireSuccess(api.post<Pairing>("/api/pairings", { serial }));
}

export async function readPairingStatus(api: ApiClient, { id }: Pairing) {
  return (await requireSuccess(api.get(`/api/pairings/${id}`))).status;
}

export function postClaim(api: ApiClient, pairing: Pairing, fields: object = {}) {
  const claim = { pairingId: pairing.id, name: "المكتب", locationId: null, timeZone: "Africa/Cairo", ...fields };
  return api.post("/api/strips", claim);
}

/** Connects a strip with a new pairing's login, and resolves once the pairing is `found`. */
export async function findManualStrip(api: ApiClient, relays = [false, false, false, false], serial = createSerial()) {
  const pairing = await createPairing(api, serial);
  const device = await connectManualStrip(serial, pairing.gateway);
  await device.sendReport(relays);
  await device.sendInfo();
  await waitUntil("the pairing is found", async () => (await readPairingStatus(api, pairing)) === "found");
  return { serial, pairing, device };
}

export async function pairManualStrip(api: ApiClient, relays?: boolean[]) {
  const { pairing, device } = await findManualStrip(api, relays);
  const strip = await requireSuccess<Strip>(postClaim(api, pairing));
  return { ...strip, device, gateway: pairing.gateway };
}
