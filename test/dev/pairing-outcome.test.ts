import { afterAll, afterEach, expect, test } from "vitest";
import { createApiClient, registerAccount, requireSuccess, startTestServer } from "../support/index.ts";

const server = await startTestServer();
afterEach(() => server.closeClients());
afterAll(() => server.close());

function setOutcome(outcome: string) {
  return requireSuccess(createApiClient(server).put("/workbench/api/pairing-outcome", { outcome }));
}

test("an unpaired strip's serial is refused only while the outcome is claimed", async () => {
  const account = await registerAccount(server);
  const { serial } = server.addStrip();

  await setOutcome("claimed");
  expect((await account.post("/api/pairings", { serial })).body.error.code).toBe("serial_claimed");

  await setOutcome("succeed");
  expect((await account.post("/api/pairings", { serial })).status).toBe(201);
});

test("a strip that timed out is back in set-up mode once the outcome is succeed", async () => {
  const account = await registerAccount(server);
  const device = server.addStrip();
  const { gateway } = await requireSuccess(account.post("/api/pairings", { serial: device.serial }));
  const wifi = { ssid: "home", password: "secret" };

  await setOutcome("timeout");
  await requireSuccess(account.post(`/workbench/hotspots/${device.serial}/setup`, { wifi, gateway }));
  expect(device).toMatchObject({ login: gateway, faults: { loseWifi: true } });

  await setOutcome("succeed");
  expect(device).toMatchObject({ login: null, isHotspotOpen: true, faults: { loseWifi: false } });
  expect(device.link.connectionCount).toBe(0);
});
