import { afterAll, afterEach, describe, expect, test } from "vitest";
import { startTestServer, type PairStripOptions } from "../support/index.ts";
import { setUpScheduledStrip } from "../support/schedules.ts";
import { countBlockedStatements, lockTable } from "../support/table-lock.ts";

const server = await startTestServer({ environment: { CLUSTER: "true" } });
afterAll(() => server.close());
afterEach(async () => {
  server.closeClients();
  await server.query("DELETE FROM schedules");
});

const DUE_AT = "2027-01-10T07:00:00.000Z";
const setUpStrip = (options?: PairStripOptions) => setUpScheduledStrip(server, "2027-01-10T06:59Z", options);

async function restartServerAt(time: string) {
  await server.stop();
  await server.clock.setTime(time);
  await server.start();
}

describe("a schedule", () => {
  test("switches its outlets, records the result and plans the next run", async () => {
    const { strip, addSchedule, listSchedules } = await setUpStrip();
    await addSchedule({ outletIndexes: [0, 2] });
    await server.clock.setTime(DUE_AT);
    await expect
      .poll(listSchedules)
      .toMatchObject([{ lastResult: "ok", lastRunAt: DUE_AT, nextRunAt: "2027-01-11T07:00:00.000Z" }]);
    expect(strip.device.relays).toEqual([true, false, true, false]);
  });

  test("does not fire again that day when its strip moves to a zone further west", async () => {
    const { account, strip, addSchedule, listSchedules } = await setUpStrip();
    await addSchedule();
    await server.clock.setTime(DUE_AT);
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }]);
    await account.patch(`/api/strips/${strip.id}`, { timeZone: "Atlantic/Cape_Verde" });
    expect(await listSchedules()).toMatchObject([{ nextRunAt: "2027-01-11T08:00:00.000Z" }]);
  });

  test("does not fire once disabled or deleted", async () => {
    const { account, addSchedule, listSchedules, listCommands } = await setUpStrip();
    await account.patch(`/api/schedules/${(await addSchedule({ outletIndexes: [0] })).id}`, { enabled: false });
    await account.delete(`/api/schedules/${(await addSchedule({ outletIndexes: [1] })).id}`);
    await addSchedule({ outletIndexes: [2] });
    await server.clock.setTime(DUE_AT);
    await expect.poll(listSchedules).toContainEqual(expect.objectContaining({ lastResult: "ok" }));
    expect(listCommands()).toEqual(["2 on"]);
  });

  test.each([
    ["refused", { refuseCommands: true }],
    ["unconfirmed", { dropAcks: true }],
  ])("fails as %s with the fault %j", async (lastFiringResult, faults) => {
    const { strip, addSchedule, listSchedules, listCommands } = await setUpStrip();
    await addSchedule();
    strip.device.setFaults(faults);
    await server.clock.setTime(DUE_AT);
    await expect.poll(listCommands).toEqual(["0 on"]);
    if ("dropAcks" in faults) await server.clock.advance(10_000);
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "failed", lastFiringResult }]);
  });

  test("leaves a protected outlet on, which is not a failure", async () => {
    const { account, strip, stripPath, addSchedule, listSchedules } = await setUpStrip({ relays: [true, true] });
    await addSchedule({ action: "off", outletIndexes: [0, 1] });
    await account.patch(`${stripPath}/outlets/0`, { protected: true });
    await server.clock.setTime(DUE_AT);
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }]);
    expect(strip.device.relays).toEqual([true, false, false, false]);
  });
});

describe("a timer", () => {
  test("switches its outlet and ends", async () => {
    const { setTimer, listTimers, listCommands, advanceOnlineTo } = await setUpStrip();
    await advanceOnlineTo((await setTimer(1, { action: "on", minutes: 1440 })).runAt);
    await expect.poll(listTimers).toMatchObject([{ status: "done", result: "ok" }]);
    expect(listCommands()).toEqual(["1 on"]);
  });

  test("does not fire once cancelled or replaced", async () => {
    const { account, setTimer, listTimers, listCommands, advanceOnlineTo } = await setUpStrip();
    await account.delete(`/api/timers/${(await setTimer(0, { action: "on", minutes: 1 })).id}`);
    await setTimer(1, { action: "on", minutes: 1 });
    await advanceOnlineTo((await setTimer(1, { action: "off", minutes: 2 })).runAt);
    await expect.poll(listTimers).toMatchObject([{ result: "ok" }]);
    expect(listCommands()).toEqual(["1 off"]);
  });

  test("cannot be cancelled after it has fired", async () => {
    const { account, setTimer } = await setUpStrip();
    const timer = await setTimer(0, { action: "on", minutes: 1 });
    await server.clock.setTime(timer.runAt);
    expect(await account.delete(`/api/timers/${timer.id}`)).toMatchObject({
      status: 409,
      body: { error: { code: "expired" } },
    });
  });

  test("skips a protected outlet", async () => {
    const { account, stripPath, setTimer, listTimers, listCommands } = await setUpStrip({ relays: [true] });
    await account.patch(`${stripPath}/outlets/0`, { protected: true });
    await server.clock.setTime((await setTimer(0, { action: "off", minutes: 1 })).runAt);
    await expect.poll(listTimers).toMatchObject([{ result: "protected" }]);
    expect(listCommands()).toEqual([]);
  });

  test("alerts once when its strip is away, and sends nothing on the strip's return", async () => {
    const { account, strip, setTimer, listTimers, listCommands } = await setUpScheduledStrip(
      server,
      "2027-01-10T21:50Z",
    );
    const timer = await setTimer(0, { action: "off", minutes: 10 });
    strip.device.setFaults({ loseWifi: true });
    await server.clock.setTime(timer.runAt);
    await expect.poll(listTimers).toMatchObject([{ status: "done", result: "offline" }]);

    await server.clock.setTime("2027-01-10T22:20Z");
    strip.device.setFaults({ loseWifi: false });
    await server.advanceWithReports(60_000, [strip], 30_000);
    const { body } = await account.get<{ items: { ruleType: string }[] }>("/api/notifications");
    expect(body.items.filter((item) => item.ruleType === "schedule")).toHaveLength(1);
    expect(listCommands()).toEqual([]);
  });
});

describe("a clock change in Cairo", () => {
  const inCairo = { timeZone: "Africa/Cairo" };

  test("runs the skipped times at the jump, in order of time", async () => {
    const { addSchedule, listSchedules, listCommands, advanceOnlineTo } = await setUpScheduledStrip(
      server,
      "2027-04-29T12:00Z",
      inCairo,
    );
    await addSchedule({ time: "01:00", days: [5], outletIndexes: [3] });
    await addSchedule({ time: "00:30", days: [5], action: "off" });
    await addSchedule({ time: "00:10", days: [5] });
    await addSchedule({ time: "00:45", days: [5], outletIndexes: [1] });
    await advanceOnlineTo("2027-04-29T22:00Z");
    await expect.poll(listSchedules).toMatchObject(Array(4).fill({ lastRunAt: "2027-04-29T22:00:00.000Z" }));
    expect(listCommands()).toEqual(["0 on", "0 off", "1 on", "3 on"]);
  });

  test("runs a repeated time once, even across a restart", async () => {
    const { addSchedule, listSchedules, listCommands, advanceOnlineTo } = await setUpScheduledStrip(
      server,
      "2027-10-28T12:00Z",
      inCairo,
    );
    await addSchedule({ time: "23:30" });
    await advanceOnlineTo("2027-10-28T20:30Z");
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }]);
    await restartServerAt("2027-10-28T21:10Z");
    await advanceOnlineTo("2027-10-28T21:30Z");
    await advanceOnlineTo("2027-10-28T21:32Z");
    expect(await listSchedules()).toMatchObject([
      { lastRunAt: "2027-10-28T20:30:00.000Z", nextRunAt: "2027-10-29T21:30:00.000Z" },
    ]);
    expect(listCommands()).toEqual(["0 on"]);
  });
});

describe("after a server outage", () => {
  test("a firing inside its 5 minutes waits for the strip to reconnect", async () => {
    const { strip, addSchedule, setTimer, listSchedules, listTimers } = await setUpStrip();
    await addSchedule();
    await setTimer(1, { action: "on", minutes: 1 });
    strip.device.setFaults({ loseWifi: true });
    await restartServerAt("2027-01-10T07:03Z");
    await server.clock.advance(30_000);
    strip.device.setFaults({ loseWifi: false });
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }]);
    await expect.poll(listTimers).toMatchObject([{ result: "ok" }]);
  });

  test("a firing fails as offline when the strip has not reconnected in 2 minutes", async () => {
    const { strip, addSchedule, listSchedules } = await setUpStrip();
    await addSchedule();
    strip.device.cutPower();
    await restartServerAt(DUE_AT);
    await server.clock.advance(120_000);
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "failed", lastFiringResult: "offline" }]);
  });

  test("a firing more than 5 minutes late fails and is never sent", async () => {
    const { strip, addSchedule, listSchedules, listCommands } = await setUpStrip();
    await addSchedule();
    await restartServerAt("2027-01-10T07:05:01Z");
    await server.advanceWithReports(10_000, [strip], 2500);
    await expect
      .poll(listSchedules)
      .toMatchObject([{ lastResult: "failed", lastFiringResult: "late", lastRunAt: DUE_AT }]);
    expect(listCommands()).toEqual([]);
  });

  test("missed days are not caught up, but today's run still happens", async () => {
    const { addSchedule, listSchedules, listCommands } = await setUpStrip();
    await addSchedule();
    await restartServerAt("2027-01-13T07:01Z");
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok", lastRunAt: "2027-01-13T07:00:00.000Z" }]);
    expect(listCommands()).toEqual(["0 on"]);
  });

  test("a firing that was claimed but not started is started", async () => {
    const { account, strip, addSchedule, listSchedules, listCommands } = await setUpStrip();
    const schedule = await addSchedule({ time: "06:58" });
    await server.stop();
    await server.query(
      `INSERT INTO schedule_firings (id, user_id, strip_id, kind, subject_id, action, outlet_indexes, due_at)
       VALUES ('claimed:1', $1, $2, 'schedule', $3, 'on', '{0}', '2027-01-10T06:58Z')`,
      [account.user.id, strip.id, schedule.id],
    );
    await server.start();
    await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }]);
    expect(listCommands()).toEqual(["0 on"]);
  });

  test("a firing whose run was started is not started again", async () => {
    const { strip, addSchedule, listSchedules, listCommands } = await setUpStrip();
    await addSchedule();
    strip.device.setFaults({ loseAcks: true });
    await server.clock.setTime(DUE_AT);
    await expect.poll(listCommands).toEqual(["0 on"]);
    await restartServerAt("2027-01-10T07:01Z");
    await server.advanceWithReports(2000, [strip], 1000);
    await expect.poll(listSchedules).toMatchObject([{ lastFiringResult: "unconfirmed" }]);
    expect(listCommands()).toEqual(["0 on"]);
  });
});

test("two processes fire each schedule and timer once, in order", async () => {
  const { addSchedule, setTimer, listSchedules, listTimers, listCommands, strip } = await setUpStrip();
  const secondServer = await server.startSecondServer();
  await addSchedule({ time: "07:00" });
  await setTimer(1, { action: "on", minutes: 1 });
  await addSchedule({ time: "07:01", action: "off" });
  await server.advanceWithReports(30_000, [strip]);

  // Both processes read the due rows, then wait for this lock, so that their claims race.
  const unlockTable = await lockTable(server, "schedules");
  server.clock.jumpTo("2027-01-10T07:01Z");
  await expect.poll(() => countBlockedStatements(server, "UPDATE schedules SET next_run_at")).toBe(2);
  await unlockTable();

  await expect.poll(listSchedules).toMatchObject([{ lastResult: "ok" }, { lastResult: "ok" }]);
  await expect.poll(listTimers).toMatchObject([{ result: "ok" }]);
  await secondServer.stop();
  expect(listCommands()).toEqual(["0 on", "1 on", "0 off"]);
});
