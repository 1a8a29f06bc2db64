import { afterEach, expect, onTestFinished, test } from "vitest";
import { readOutletStates, sendCommand, switchOutlet, waitForOutcome } from "../support/commands.ts";
import { startDatabaseProxy } from "../support/database-proxy.ts";
import { bindAccount, connectPhone, pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { connectManualStrip, findManualStrip, pairManualStrip, postClaim } from "../support/manual-strip.ts";

const stripServer = await startSuiteServer({ environment: { CLUSTER: "true" } });
const phoneServer = await stripServer.startSecondServer();
afterEach(() => phoneServer.closeClients());

async function registerOnBoth() {
  const onStripServer = await registerAccount(stripServer);
  return { onStripServer, onPhoneServer: bindAccount(onStripServer, phoneServer) };
}

test("a command accepted by one process is confirmed through the other", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const strip = await pairStrip(onStripServer);
  const phone = await connectPhone(onPhoneServer);
  const command = await sendCommand(onPhoneServer, strip, 0, true);
  expect((await phone.waitForEvent("ack")).payload).toEqual({ cmdId: command.id, ok: true });
});

test("commands accepted in turn by both processes reach the strip in that order", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const strip = await pairStrip(onStripServer);
  const acceptedIds: string[] = [];
  for (let index = 0; index < 20; index += 1) {
    const isEven = index % 2 === 0;
    acceptedIds.push((await sendCommand(isEven ? onPhoneServer : onStripServer, strip, 0, isEven)).id);
  }
  await expect.poll(() => [...new Set(strip.device.commandLog.map((entry) => entry.cmdId))]).toEqual(acceptedIds);
});

test("a new reading reaches a phone on the other process", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const { device } = await pairStrip(onStripServer, { relays: [true] });
  const phone = await connectPhone(onPhoneServer);
  await expect.poll(() => (device.setLoad(0, 77), phone.getEvents("report").at(-1)?.details.watts)).toBe(77);
});

test("a strip claimed through the other process is switched without reconnecting", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const { pairing, device } = await findManualStrip(onStripServer);
  const strip = await requireSuccess(postClaim(onPhoneServer, pairing));
  const command = await sendCommand(onPhoneServer, strip, 0, true);
  await expect.poll(() => device.commands[0]?.cmdId).toBe(command.id);
});

test("a connection to the other process replaces the old one and takes over its pending command", async () => {
  const { onStripServer } = await registerOnBoth();
  const strip = await pairManualStrip(onStripServer);
  const command = await sendCommand(onStripServer, strip, 0, true);
  await expect.poll(() => strip.device.commands[0]?.cmdId).toBe(command.id);
  const moved = await connectManualStrip(strip.serial, { ...strip.gateway, url: phoneServer.gatewayUrl });
  await expect.poll(() => moved.commands[0]?.cmdId).toBe(command.id);
  await expect.poll(() => strip.device.client.connected).toBe(false);
});

test("a connection whose epoch has ended stores nothing, even if it missed the hint", async () => {
  const { onStripServer } = await registerOnBoth();
  const strip = await pairManualStrip(onStripServer);
  await strip.device.sendReport([true, false, false, false]);
  await expect.poll(() => readOutletStates(onStripServer, strip)).toContain("on");
  await stripServer.query("UPDATE strip_states SET epoch = epoch + 1 WHERE strip_id = $1", [strip.id]);

  void strip.device.sendReport([true, true, true, true]).catch(() => undefined);
  await expect.poll(() => strip.device.client.connected).toBe(false);
  expect(await readOutletStates(onStripServer, strip)).toEqual(["on", "off", "off", "off"]);
});

test("the other process ends a command whose holder has stopped", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const strip = await pairManualStrip(onStripServer);
  const command = await sendCommand(onStripServer, strip, 0, true);
  await stripServer.stop();
  await phoneServer.clock.advance(10_000);
  const outcome = await waitForOutcome(onPhoneServer, command);
  await stripServer.start();
  expect(outcome).toBe("timeout");
});

test("signing out on one process disconnects the phone on the other", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const phone = await connectPhone(onPhoneServer);
  await onStripServer.post("/api/auth/logout");
  expect((await onPhoneServer.get("/api/strips")).status).toBe(401);
  await expect.poll(() => phone.socket.connected).toBe(false);
});

test("deleting the account on one process disconnects its strip on the other", async () => {
  const { onStripServer, onPhoneServer } = await registerOnBoth();
  const strip = await pairStrip(onStripServer);
  await switchOutlet(onStripServer, strip, 0, true);
  await requireSuccess(onPhoneServer.delete("/api/account", { password: onPhoneServer.password }));
  await expect.poll(() => strip.device.isConnected).toBe(false);
});

test("a phone that loads its strips as soon as a database outage ends misses no later event", async () => {
  const proxy = await startDatabaseProxy(stripServer.databaseUrl);
  onTestFinished(() => proxy.close());
  const environment = { DATABASE_URL: proxy.url, LOG_LEVEL: "silent" };
  const proxiedServer = await stripServer.startSecondServer({ environment });
  onTestFinished(() => proxiedServer.stop());
  const account = await registerAccount(stripServer);
  const strip = await pairStrip(account);
  const phone = await connectPhone(bindAccount(account, proxiedServer));

  proxy.setMode("refuse");
  await expect.poll(() => phone.socket.emitWithAck("subscribe", {})).toHaveProperty("error.code", "unavailable");
  proxy.setMode("forward");
  await expect.poll(() => phone.socket.emitWithAck("subscribe", {})).toHaveProperty("strips");

  const command = await sendCommand(account, strip, 0, true);
  expect((await phone.waitForEvent("ack")).payload.cmdId).toBe(command.id);
});

test("a process without CLUSTER=true refuses to join, and says why", async () => {
  const start = stripServer.startSecondServer({ environment: { CLUSTER: "false" } });
  await expect(start).rejects.toThrow(/another Qabas process.*CLUSTER=true/);
});
