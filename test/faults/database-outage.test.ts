import { afterAll, afterEach, describe, expect, test } from "vitest";
import { postCommand, readOutletStates, sendCommand, switchOutlet, waitForOutcome } from "../support/commands.ts";
import { startDatabaseProxy } from "../support/database-proxy.ts";
import {
  connectPhone,
  createApiClient,
  createTestDatabase,
  pairStrip,
  registerAccount,
  startTestServer,
  waitUntil,
} from "../support/index.ts";
import { pairManualStrip } from "../support/manual-strip.ts";
import { TestPhone } from "../support/phone.ts";

describe.each(["false", "true"])("with CLUSTER=%s", async (CLUSTER) => {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer({ environment: { DATABASE_URL: proxy.url, CLUSTER, LOG_LEVEL: "silent" } });
  const readHealth = async () => (await createApiClient(server).get("/health")).status;

  async function restoreDatabase() {
    proxy.setMode("forward");
    // The first run notices the lost connection, if no earlier one has.
    await server.clock.advance(0);
    await waitUntil("the server is healthy", async () => (await readHealth()) === 200);
  }

  afterEach(async () => {
    server.closeClients();
    await restoreDatabase();
  });

  afterAll(async () => {
    await server.close();
    proxy.close();
    await database.drop();
  });

  test("the health check fails while the database is unavailable", async () => {
    proxy.setMode("refuse");
    await expect.poll(readHealth).toBe(503);
  });

  test("a phone is prompted to read its strips again, and learns that the server is unavailable", async () => {
    const phone = await connectPhone(await registerAccount(server));
    proxy.setMode("refuse");
    await phone.waitForEvent("changed", (change) => change.resource === "strips");
    expect(await phone.socket.emitWithAck("subscribe", {})).toMatchObject({ error: { code: "unavailable" } });
  });

  test.each(["refuse", "discard"] as const)("in mode %s, a command gets 503 and is never sent", async (mode) => {
    const account = await registerAccount(server);
    const strip = await pairStrip(account);
    proxy.setMode(mode);
    const response = await postCommand(account, strip, 0, true);
    expect([response.status, response.body.error.code]).toEqual([503, "unavailable"]);

    await restoreDatabase();
    expect(await switchOutlet(account, strip, 1, true)).toBe("acked");
    expect(strip.device.relays).toEqual([false, true, false, false]);
  });

  test("an ack that arrives during the outage is announced only once it is stored", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    const phone = await connectPhone(account);
    const command = await sendCommand(account, strip, 0, true);
    await strip.device.waitForCommand(command.id);

    proxy.setMode("refuse");
    await strip.device.sendAck(command.id);
    await server.clock.advance(20_000);
    expect(phone.getEvents("ack")).toEqual([]);

    await restoreDatabase();
    expect((await phone.waitForEvent("ack")).payload).toEqual({ cmdId: command.id, ok: true });
    expect(await waitForOutcome(account, command)).toBe("acked");
  });

  test("an ack is announced when an earlier write of it committed without an answer", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    const phone = await connectPhone(account);
    const command = await sendCommand(account, strip, 0, true);
    await strip.device.waitForCommand(command.id);
    await server.query("UPDATE commands SET status = 'acked' WHERE id = $1", [command.id]);
    await strip.device.sendAck(command.id);
    expect((await phone.waitForEvent("ack")).payload.cmdId).toBe(command.id);
  });

  test("a socket.io client that connects during the outage reconnects by itself", async () => {
    const account = await registerAccount(server);
    proxy.setMode("refuse");
    await waitUntil("the outage is noticed", async () => (await readHealth()) === 503);
    const phone = new TestPhone(account, {});
    await new Promise((resolve) => phone.socket.io.once("reconnect_attempt", resolve));
    await restoreDatabase();
    await expect.poll(() => phone.snapshots).toHaveLength(1);
  });

  test("a button press during the outage is stored when the database returns", async () => {
    const account = await registerAccount(server);
    const strip = await pairStrip(account);
    proxy.setMode("refuse");
    strip.device.pressButton(3);
    await waitUntil("the outage is noticed", async () => (await readHealth()) === 503);
    await restoreDatabase();
    await expect.poll(() => readOutletStates(account, strip)).toEqual(["off", "off", "off", "on"]);
  });
});
