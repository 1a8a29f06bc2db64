import { MINUTE_MS } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { setUpAlertAccount } from "../../support/alerts.ts";
import { bindAccount, pairStrip, waitUntil, type PairStripOptions } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

const server = await startSuiteServer({ environment: { CLUSTER: "true" } });

const RULE = { type: "overConsumption", enabled: true, thresholdW: 1500 };
const LOADED_STRIP: PairStripOptions = { name: "المطبخ", relays: [true, true], loads: [1000, 620] };

/** A strip that has just reported 1620 W under a 1500 W rule. */
async function setUpLoadedStrip() {
  const alertAccount = await setUpAlertAccount(server);
  await alertAccount.saveRules([RULE]);
  const strip = await pairStrip(alertAccount.account, LOADED_STRIP);
  const reportFor = (minutes: number) => server.advanceWithReports(minutes * MINUTE_MS, [strip], 100_000);
  await server.advanceWithReports(1, [strip]);

  async function restartServer() {
    strip.device.cutPower();
    await server.restart();
    strip.device.restorePower("lastState");
    await waitUntil("the strip has reconnected", () => strip.device.isConnected);
  }
  return { ...alertAccount, strip, reportFor, restartServer };
}

describe("the over-consumption alert", () => {
  test("fires after 5 minutes above the threshold, counted across a restart", async () => {
    const { reportFor, restartServer, listAlerts, listPushes } = await setUpLoadedStrip();
    await reportFor(4);
    expect(await listAlerts()).toEqual([]);
    await restartServer();
    await reportFor(1);
    const body = "تجاوز استهلاك المشترك «المطبخ» حدّ 1500.0\u00a0W لمدة 5 دقائق متواصلة. آخر قراءة: 1620.0\u00a0W.";
    expect(await listAlerts()).toMatchObject([{ ruleType: "overConsumption", body }]);
    expect(listPushes()).toHaveLength(1);
  });

  test("counts again after one reading at the threshold", async () => {
    const { strip, reportFor, listAlerts } = await setUpLoadedStrip();
    await reportFor(4);
    strip.device.setLoad(1, 500);
    await server.advanceWithReports(1000, [strip]);
    strip.device.setLoad(1, 620);
    await reportFor(4);
    expect(await listAlerts()).toEqual([]);
  });

  test("fires at most once an hour, across a restart and a save of the rule", async () => {
    const { reportFor, restartServer, saveRules, listAlerts } = await setUpLoadedStrip();
    await reportFor(5);
    await restartServer();
    await saveRules([RULE, { type: "offline", enabled: false }]);
    await server.clock.advance(50 * MINUTE_MS);
    await reportFor(8);
    expect(await listAlerts()).toHaveLength(1);
    await reportFor(2);
    expect(await listAlerts()).toHaveLength(2);
  });

  test("shares a rule's hour between two servers, and gives a strip's own rule its own", async () => {
    const { account, strip, reportFor, saveRules, listAlerts } = await setUpLoadedStrip();
    await reportFor(5);
    const secondAccount = bindAccount(account, await server.startSecondServer());
    const sharingStrip = await pairStrip(secondAccount, LOADED_STRIP);
    const overridingStrip = await pairStrip(secondAccount, LOADED_STRIP);
    await saveRules([RULE], overridingStrip.id);
    await server.advanceWithReports(7 * MINUTE_MS, [strip, sharingStrip, overridingStrip]);
    expect(await listAlerts()).toMatchObject([{ stripId: overridingStrip.id }, { stripId: strip.id }]);
  });
});
