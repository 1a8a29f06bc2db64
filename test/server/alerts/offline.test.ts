import { MINUTE_MS } from "@qabas/contract";
import { queryDatabase, replaceDatabaseName } from "@qabas/dev/database.ts";
import { describe, expect, test } from "vitest";
import { setUpAlertAccount } from "../../support/alerts.ts";
import { connectPhone, pairStrip, TestClock, waitUntil, type PairedStrip } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

// Silent, because the database outage makes every job log an error.
const server = await startSuiteServer({ environment: { CLUSTER: "true", LOG_LEVEL: "silent" } });

async function setUpStrip() {
  const alertAccount = await setUpAlertAccount(server);
  return { ...alertAccount, strip: await pairStrip(alertAccount.account, { name: "المخزن" }) };
}

async function restorePower(strip: PairedStrip) {
  strip.device.restorePower();
  await waitUntil("the strip has reconnected", () => strip.device.isConnected);
  await server.advanceWithReports(1, [strip]);
}

async function setDatabaseAvailable(isAvailable: boolean) {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const maintenanceUrl = replaceDatabaseName(server.databaseUrl, "postgres");
  await queryDatabase(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
  if (isAvailable) return;
  await queryDatabase(maintenanceUrl, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", [
    name,
  ]);
}

describe("the offline alert", () => {
  test("adds one row and sends one push, over the socket and to the relay", async () => {
    const { account, strip, listAlerts, listPushes } = await setUpStrip();
    const phone = await connectPhone(account);
    strip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    await server.clock.advance(60 * MINUTE_MS);
    const body = "انقطع اتصال المشترك «المخزن». تحقّق من الكهرباء والإنترنت.";
    expect(await listAlerts()).toMatchObject([{ ruleType: "offline", stripId: strip.id, read: false, body }]);
    expect(listPushes()).toEqual([(await phone.waitForEvent("push")).payload]);
  });

  test("fires again for the next outage", async () => {
    const { strip, listAlerts } = await setUpStrip();
    strip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    await restorePower(strip);
    strip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    expect(await listAlerts()).toHaveLength(2);
  });

  test("ignores twenty dropouts of 30 s", async () => {
    const { strip, listAlerts } = await setUpStrip();
    for (let dropoutCount = 0; dropoutCount < 20; dropoutCount++) {
      strip.device.cutPower();
      await server.clock.advance(30_000);
      await restorePower(strip);
    }
    expect(await listAlerts()).toEqual([]);
  });

  test("gives forty rows and one push for forty strips that go offline over 30 s", async () => {
    const { account, listAlerts, listPushes } = await setUpAlertAccount(server);
    const groups: PairedStrip[][] = [];
    while (groups.length < 4) groups.push(await Promise.all(Array.from({ length: 10 }, () => pairStrip(account))));
    for (const group of groups) {
      await server.advanceWithReports(10_000, group);
      for (const strip of group) strip.device.cutPower();
    }
    await server.advanceWithReports(4 * MINUTE_MS, [], 10_000);
    const alerts = await listAlerts();
    expect(alerts).toHaveLength(40);
    expect(Date.parse(alerts[0]!.createdAt) - Date.parse(alerts[39]!.createdAt)).toBeGreaterThanOrEqual(20_000);
    expect(listPushes()).toMatchObject([{ title: "انقطع اتصال 40 مشتركًا", stripId: null }]);
  });

  test.each([true, false])("follows a strip's own rule (enabled: %s) over the account's", async (enabled) => {
    const { account, strip, saveRules, listAlerts } = await setUpStrip();
    const otherStrip = await pairStrip(account);
    await saveRules([{ type: "offline", enabled: !enabled }]);
    await saveRules([{ type: "offline", enabled }], strip.id);
    server.closeClients();
    await server.clock.advance(3 * MINUTE_MS);
    expect(await listAlerts()).toMatchObject([{ stripId: enabled ? strip.id : otherStrip.id }]);
  });

  test("does not report an outage from before its rule was enabled", async () => {
    const { strip, saveRules, listAlerts } = await setUpStrip();
    await saveRules([{ type: "offline", enabled: false }]);
    strip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    await saveRules([{ type: "offline", enabled: true }]);
    await server.clock.advance(3 * MINUTE_MS);
    expect(await listAlerts()).toEqual([]);
  });

  test("is neither repeated nor left unpushed by a restart", async () => {
    const { strip, listAlerts, listPushes } = await setUpStrip();
    strip.device.cutPower();
    await server.clock.advance(121_000);
    expect(await listAlerts()).toHaveLength(1);
    await server.restart();
    await server.clock.advance(3 * MINUTE_MS);
    expect(await listAlerts()).toHaveLength(1);
    expect(listPushes()).toHaveLength(1);
  });

  test("is raised once by two servers that poll together", async () => {
    const { account, strip, listAlerts, listPushes } = await setUpStrip();
    const secondClock = new TestClock();
    await secondClock.setTime(server.clock.now());
    const secondServer = await server.startSecondServer({ clock: secondClock });
    const phones = [await connectPhone(account), await connectPhone({ ...account, server: secondServer })];
    strip.device.cutPower();
    await Promise.all([server.clock, secondClock].map((clock) => clock.advance(3 * MINUTE_MS)));
    const events = await Promise.all(phones.map((phone) => phone.waitForEvent("push")));
    await Promise.all([server.clock, secondClock].map((clock) => clock.advance(MINUTE_MS)));
    await secondServer.stop();
    expect(await listAlerts()).toHaveLength(1);
    for (const { payload } of events) expect(listPushes()).toEqual([payload]);
  });

  test.each([
    { part: "server", stop: () => server.stop(), start: () => server.start() },
    { part: "database", stop: () => setDatabaseAvailable(false), start: () => setDatabaseAvailable(true) },
  ])("gives strips 120 s to return after the $part was down", async ({ stop, start }) => {
    const { account, strip: returningStrip, listAlerts } = await setUpStrip();
    const silentStrip = await pairStrip(account);
    returningStrip.device.cutPower();
    silentStrip.device.cutPower();
    await stop();
    await server.clock.advance(10 * MINUTE_MS);
    await start();
    await server.clock.advance(0);
    await server.clock.advance(MINUTE_MS);
    expect(await listAlerts()).toEqual([]);

    await restorePower(returningStrip);
    await server.advanceWithReports(2 * MINUTE_MS, [returningStrip]);
    expect(await listAlerts()).toMatchObject([{ stripId: silentStrip.id }]);
  });
});
