import { MINUTE_MS } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { setUpAlertAccount } from "../../support/alerts.ts";
import { connectPhone, pairStrip, requireSuccess, waitUntil } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";
import { DAILY_SCHEDULE } from "../../support/schedules.ts";

const server = await startSuiteServer();

const setTimeOfDay = (hour: number, minute: number) =>
  server.clock.setTime(new Date(server.clock.now()).setUTCHours(hour, minute, 0, 0));

/** At 21:50 on a new day, a strip with every outlet on and the first one protected. */
async function setUpStrip() {
  await server.clock.advance(24 * 60 * MINUTE_MS);
  await setTimeOfDay(21, 50);
  const alertAccount = await setUpAlertAccount(server);
  const { account } = alertAccount;
  const strip = await pairStrip(account, { name: "المحل", timeZone: "UTC", relays: [true, true, true, true] });
  const stripPath = `/api/strips/${strip.id}`;
  await requireSuccess(account.patch(`${stripPath}/outlets/0`, { name: "الثلاجة", protected: true }));
  const addOffSchedule = (outletIndexes: number[]) =>
    requireSuccess(
      account.post(`${stripPath}/schedules`, { ...DAILY_SCHEDULE, action: "off", time: "21:51", outletIndexes }),
    );
  return { ...alertAccount, strip, stripPath, addOffSchedule };
}

function waitForFiringsToEnd() {
  return waitUntil("every firing has been consumed", async () => {
    await server.clock.advance(0);
    return (await server.query("SELECT 1 FROM schedule_firings")).length === 0;
  });
}

describe("the outlet change alert", () => {
  test("names an outlet that was switched at the strip", async () => {
    const { strip, saveRules, waitForAlerts } = await setUpStrip();
    await saveRules([{ type: "outletChange", enabled: true }]);
    strip.device.pressButton(1);
    const body = "تم إطفاء المنفذ «منفذ 2» في المشترك «المحل» من المشترك نفسه.";
    expect(await waitForAlerts(1)).toMatchObject([{ ruleType: "outletChange", severity: "info", body }]);
  });

  test("is silent by default, for a protected outlet too", async () => {
    const { account, strip, listAlerts } = await setUpStrip();
    const phone = await connectPhone(account);
    strip.device.pressButton(0);
    await phone.waitForEvent("report", (report) => report.outlets[0]?.on === false);
    await server.clock.advance(0);
    expect(await listAlerts()).toEqual([]);
  });

  test("stores a change that was still buffered at shutdown", async () => {
    const { account, strip, saveRules, listAlerts } = await setUpStrip();
    await saveRules([{ type: "outletChange", enabled: true }]);
    const phone = await connectPhone(account);
    await account.post("/api/commands", { cmdId: "c_1", serial: strip.serial, outlet: 2, on: false });
    await phone.waitForEvent("ack");
    await server.restart();
    expect(await listAlerts()).toMatchObject([{ body: "تم إطفاء المنفذ «منفذ 3» في المشترك «المحل» من التطبيق." }]);
  });
});

describe("a protected outlet that comes back off after a power cut", () => {
  const body = "عاد اتصال المشترك «المحل»، لكنّ المنفذ «الثلاجة» مطفأ. لن يُعاد تشغيله تلقائيًا.";

  test("raises one alert that names it, and nothing is switched", async () => {
    const { strip, waitForAlerts, listAlerts, listPushes } = await setUpStrip();
    strip.device.cutPower();
    strip.device.restorePower("off");
    await waitForAlerts(1);
    await server.advanceWithReports(2 * MINUTE_MS, [strip]);
    expect(await listAlerts()).toMatchObject([{ severity: "warning", title: "منفذ محمي مطفأ", body }]);
    expect(listPushes()).toHaveLength(1);
    expect(strip.device.commandLog).toEqual([]);
  });

  test("is not named again by the outlet change rule", async () => {
    const { strip, saveRules, waitForAlerts } = await setUpStrip();
    await saveRules([{ type: "outletChange", enabled: true }]);
    strip.device.cutPower();
    strip.device.restorePower("off");
    expect(await waitForAlerts(2)).toMatchObject([
      { body: "تم إطفاء المنافذ «منفذ 2» و«منفذ 3» و«منفذ 4» في المشترك «المحل» أثناء انقطاع الاتصال." },
      { body },
    ]);
  });
});

describe("the schedule alert", () => {
  test("reports a run, without its skipped protected outlet", async () => {
    const { addOffSchedule, waitForAlerts } = await setUpStrip();
    await addOffSchedule([0, 1, 2]);
    await setTimeOfDay(21, 51);
    const body = "تم إطفاء المنفذين «منفذ 2» و«منفذ 3» في المشترك «المحل».";
    expect(await waitForAlerts(1)).toMatchObject([{ ruleType: "schedule", title: "تم تنفيذ جدول الساعة 21:51", body }]);
  });

  test("names only the outlet that was not confirmed", async () => {
    const { account, strip, addOffSchedule, waitForAlerts } = await setUpStrip();
    const phone = await connectPhone(account);
    await addOffSchedule([1, 2]);
    strip.device.interceptMessages(({ payload }) => (payload.includes('"outlet":2') ? [] : [0]));
    await setTimeOfDay(21, 51);
    await phone.waitForEvent("ack");
    await server.clock.advance(15_000);
    const body = "لم يؤكد المشترك «المحل» إطفاء المنفذ «منفذ 3». لن تُعاد المحاولة.";
    expect(await waitForAlerts(1)).toMatchObject([{ severity: "warning", body }]);
  });

  test("is not raised when every outlet was protected", async () => {
    const { addOffSchedule, listAlerts } = await setUpStrip();
    await addOffSchedule([0]);
    await setTimeOfDay(21, 51);
    await waitForFiringsToEnd();
    expect(await listAlerts()).toEqual([]);
  });

  test("is not raised while its rule is off", async () => {
    const { strip, addOffSchedule, saveRules, listAlerts } = await setUpStrip();
    await saveRules([{ type: "schedule", enabled: false }]);
    await addOffSchedule([1]);
    await setTimeOfDay(21, 51);
    await waitForFiringsToEnd();
    expect(strip.device.relays[1]).toBe(false);
    expect(await listAlerts()).toEqual([]);
  });

  test("fails a timer once if its strip is away, and sends nothing when the strip returns", async () => {
    const { account, strip, stripPath, listAlerts } = await setUpStrip();
    await requireSuccess(account.put(`${stripPath}/outlets/1/timer`, { action: "off", minutes: 10 }));
    strip.device.cutPower();
    await server.clock.advance(10 * MINUTE_MS);
    await waitForFiringsToEnd();
    await setTimeOfDay(22, 20);
    strip.device.restorePower("lastState");
    await waitUntil("the strip has reconnected", () => strip.device.isConnected);
    await server.advanceWithReports(MINUTE_MS, [strip]);

    const body = "تعذّر إطفاء المنفذ «منفذ 2» لأن المشترك «المحل» كان غير متصل. لن تُعاد المحاولة.";
    const scheduleAlerts = (await listAlerts()).filter((alert) => alert.ruleType === "schedule");
    expect(scheduleAlerts).toMatchObject([{ title: "تعذّر تنفيذ المؤقّت", body }]);
    expect(strip.device.commandLog).toEqual([]);
  });

  test("reports a schedule that the server was down for", async () => {
    const { addOffSchedule, waitForAlerts } = await setUpStrip();
    await addOffSchedule([0, 1]);
    await server.stop();
    await server.clock.advance(30 * MINUTE_MS);
    await server.start();
    const body = "فات موعد إطفاء المنفذ «منفذ 2» في المشترك «المحل» أثناء توقف الخادم. لن تُعاد المحاولة.";
    expect(await waitForAlerts(1)).toMatchObject([{ body }]);
  });
});
