import { createWorkbenchHotspotConnector } from "@qabas/dev/app/local-pairing-service.ts";
import { vi } from "vitest";
import { setCredentials } from "../../app/src/api/client.ts";
import type { PairingTarget, PendingPairing } from "../../app/src/services/pairing-service.ts";
import { createPairingService } from "../../app/src/services/pairing/create-pairing-service.ts";
import { setServices, type AppServices } from "../../app/src/services/services.ts";
import { registerAccount, type TestServer } from "../support/index.ts";

export const HOME_WIFI = { ssid: "بيت العائلة", password: "s3cret; {pass}" };

/** The app's pairing service, signed in to a new account, with the workbench in place of the phone's Wi-Fi. */
export async function createPairingPhone(server: TestServer) {
  const account = await registerAccount(server);
  setServices({ apiUrl: server.url } as AppServices);
  setCredentials({ token: account.token, onRejected: vi.fn() });
  const { joinHotspot, leaveHotspot } = createWorkbenchHotspotConnector(server.url);
  const connector = { joinHotspot: vi.fn(joinHotspot), leaveHotspot: vi.fn(leaveHotspot) };
  const service = createPairingService(connector);
  return {
    account,
    connector,
    setUpStrip: (target: PairingTarget, wifi = HOME_WIFI, signal = new AbortController().signal) =>
      service.setUpStrip!(target, wifi, { signal, onStage: vi.fn() }),
    waitForStrip: (pending: PendingPairing, signal = new AbortController().signal) =>
      service.waitForStrip(pending, signal),
  };
}
