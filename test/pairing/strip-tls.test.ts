import { afterAll, afterEach, expect, onTestFinished, test } from "vitest";
import { findFreePort, startTestServer } from "../support/index.ts";
import { createPairingPhone } from "./pairing-phone.ts";

// Nothing listens on the TLS address: these tests check which address a strip is given.
const tlsUrl = `mqtts://127.0.0.1:${await findFreePort()}`;
const plainPort = await findFreePort();
const plainUrl = `mqtt://127.0.0.1:${plainPort}`;
const server = await startTestServer({
  environment: { GATEWAY_URL: tlsUrl, GATEWAY_PLAIN_URL: plainUrl, MQTT_PORT: String(plainPort) },
});
afterEach(() => server.closeClients());
afterAll(() => server.close());

test.each(["tasmota", "shelly"] as const)("a %s strip with TLS is never given the plain address", async (protocol) => {
  const phone = await createPairingPhone(server);
  const device = server.addStrip({ protocol });
  device.setFaults({ loseWifi: true });
  await phone.setUpStrip({ protocol });
  expect(device.login?.url).toBe(tlsUrl);
});

test("a strip without TLS pairs through the plain port, and is marked as unencrypted", async () => {
  const phone = await createPairingPhone(server);
  server.addStrip({ protocol: "tasmota", supportsTls: false });
  const { pairingId } = await phone.waitForStrip(await phone.setUpStrip({ protocol: "tasmota" }));
  const claim = await phone.account.post("/api/strips", { pairingId, name: "المكتب", timeZone: "UTC" });
  expect(claim.body).toMatchObject({ protocol: "tasmota", encrypted: false });
});

test("a strip without TLS is refused, with nothing sent, when the server has no plain port", async () => {
  const tlsOnlyServer = await startTestServer({ environment: { GATEWAY_URL: tlsUrl } });
  onTestFinished(() => tlsOnlyServer.close());
  const phone = await createPairingPhone(tlsOnlyServer);
  const device = tlsOnlyServer.addStrip({ protocol: "tasmota", supportsTls: false });
  await expect(phone.setUpStrip({ protocol: "tasmota" })).rejects.toMatchObject({ reason: "tlsUnsupported" });
  expect([device.wifi, device.login]).toEqual([null, null]);
});
