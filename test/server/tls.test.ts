import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createCertificate } from "../support/certificate.ts";
import { sendCommand } from "../support/commands.ts";
import { connectPhone, pairStrip, registerAccount, startTestServer } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const directory = await mkdtemp(join(tmpdir(), "qabas-tls-"));
const environment = { TLS_CERT_FILE: join(directory, "cert.pem"), TLS_KEY_FILE: join(directory, "key.pem") };
const { cert, key } = await createCertificate();
await Promise.all([writeFile(environment.TLS_CERT_FILE, cert), writeFile(environment.TLS_KEY_FILE, key)]);
const server = await startSuiteServer({ environment });
afterAll(() => rm(directory, { recursive: true }));

test("a command goes from the phone to the strip and back, all over TLS", async () => {
  const account = await registerAccount(server);
  const strip = await pairStrip(account);
  const phone = await connectPhone(account);
  await sendCommand(account, strip, 0, true);
  expect((await phone.waitForEvent("ack")).payload.ok).toBe(true);
  expect([server.url, strip.device.login!.url].map((url) => new URL(url).protocol)).toEqual(["https:", "mqtts:"]);
  expect(strip.encrypted).toBe(true);
});

test("a strip without TLS pairs through an open plain port, and is marked unencrypted", async () => {
  const strip = await pairStrip(await registerAccount(server), { protocol: "tasmota", supportsTls: false });
  expect(strip.encrypted).toBe(false);
});

test("a strip without TLS is refused when the operator has named no plain address", async () => {
  const tlsOnlyServer = await startTestServer({ environment: { ...environment, GATEWAY_URL: "mqtts://127.0.0.1" } });
  onTestFinished(() => tlsOnlyServer.close());
  const account = await registerAccount(tlsOnlyServer);
  expect(getRefusal(await account.post("/api/pairings", { protocol: "tasmota", tls: false }))).toBe("409 tls_required");
});
