import { SCHEDULES_PER_STRIP } from "@qabas/contract";
import { afterAll, describe, expect, test } from "vitest";
import { connectPhone, registerAccount, startTestServer } from "../support/index.ts";
import { DAILY_SCHEDULE, setUpScheduledStrip } from "../support/schedules.ts";

const server = await startTestServer();
afterAll(() => server.close());

// A Sunday.
const setUpStrip = () => setUpScheduledStrip(server, "2027-01-10T00:00Z", { timeZone: "Asia/Riyadh" });

describe("saving a schedule", () => {
  test("answers with the next run in the strip's time zone", async () => {
    const { account, strip, stripPath } = await setUpStrip();
    expect(await account.post(`${stripPath}/schedules`, DAILY_SCHEDULE)).toMatchObject({
      status: 201,
      body: {
        ...DAILY_SCHEDULE,
        stripId: strip.id,
        nextRunAt: "2027-01-10T04:00:00.000Z",
        lastRunAt: null,
        lastResult: null,
      },
    });
  });

  test("stores typed input as clean input", async () => {
    const { addSchedule } = await setUpStrip();
    const schedule = await addSchedule({ time: " ٧:۰۵\u200f", days: [4, 0, 4], outletIndexes: [2, 1, 1] });
    expect(schedule).toMatchObject({ time: "07:05", days: [0, 4], outletIndexes: [1, 2] });
  });

  test("names the field of bad input", async () => {
    const { account, stripPath } = await setUpStrip();
    const badValues = {
      outletIndexes: [[], [4]],
      days: [[], [7]],
      time: ["24:00", "07:60", "7", ":"],
      action: ["toggle"],
    };
    for (const [field, values] of Object.entries(badValues)) {
      for (const value of values) {
        const { body } = await account.post(`${stripPath}/schedules`, { ...DAILY_SCHEDULE, [field]: value });
        expect(body.error).toMatchObject({ code: "invalid", field: expect.stringContaining(field) });
      }
    }
  });

  test("refuses a clash and names the other schedule", async () => {
    const { account, stripPath, addSchedule } = await setUpStrip();
    const existing = await addSchedule({ days: [0, 1, 2, 3, 4] });
    expect(await account.post(`${stripPath}/schedules`, { ...DAILY_SCHEDULE, action: "off", days: [0] })).toMatchObject(
      {
        status: 409,
        body: {
          error: { code: "schedule_clash", conflictId: existing.id, message: expect.stringContaining("on at 07:00") },
        },
      },
    );
  });

  test("checks for a clash when a schedule is enabled", async () => {
    const { account, addSchedule } = await setUpStrip();
    const existing = await addSchedule();
    const disabled = await addSchedule({ action: "off", enabled: false });
    const { body } = await account.patch(`/api/schedules/${disabled.id}`, { enabled: true });
    expect(body.error).toMatchObject({ code: "schedule_clash", conflictId: existing.id });
  });

  test("lets a schedule change its own action", async () => {
    const { account, addSchedule, listSchedules } = await setUpStrip();
    const schedule = await addSchedule();
    await account.patch(`/api/schedules/${schedule.id}`, { action: "off" });
    expect(await listSchedules()).toEqual([{ ...schedule, action: "off" }]);
  });

  test("stores only one action from concurrent clashing saves", async () => {
    const { addSchedule, listSchedules } = await setUpStrip();
    await Promise.allSettled(
      Array.from({ length: 12 }, (_, index) => addSchedule({ action: index % 2 ? "on" : "off" })),
    );
    const actions = (await listSchedules()).map((schedule) => schedule.action);
    expect(actions).toEqual(Array(6).fill(actions[0]));
  });

  test("refuses a schedule past the limit of a strip", async () => {
    const { addSchedule } = await setUpStrip();
    for (let count = 0; count < SCHEDULES_PER_STRIP; count++) await addSchedule();
    await expect(addSchedule()).rejects.toThrow("limit_reached");
  });

  test("tells the account's phones", async () => {
    const { account, strip, addSchedule } = await setUpStrip();
    const phone = await connectPhone(account);
    await addSchedule();
    await expect.poll(() => phone.getPayloads("changed")).toContainEqual({ resource: "schedules", id: strip.id });
  });
});

describe("the next run", () => {
  test.each([
    [{ time: "09:30" }, "2027-01-10T06:30:00.000Z"],
    [{ days: [2] }, "2027-01-12T04:00:00.000Z"],
    [{ enabled: false }, null],
  ])("follows the edit %j", async (patch, nextRunAt) => {
    const { account, addSchedule, listSchedules } = await setUpStrip();
    await account.patch(`/api/schedules/${(await addSchedule()).id}`, patch);
    expect(await listSchedules()).toMatchObject([{ nextRunAt }]);
  });

  test("follows the strip to a new time zone", async () => {
    const { account, stripPath, addSchedule, listSchedules } = await setUpStrip();
    await addSchedule();
    await account.patch(stripPath, { timeZone: "Africa/Cairo" });
    expect(await listSchedules()).toMatchObject([
      { nextRunAt: "2027-01-10T05:00:00.000Z", nextRunUtcOffsetMinutes: 120 },
    ]);
  });
});

describe("setting a timer", () => {
  test("accepts whole minutes from 1 to 1440 only", async () => {
    const { account, stripPath } = await setUpStrip();
    const responses = await Promise.all(
      [0, 1, 1.5, 1440, 1441].map((minutes) => account.put(`${stripPath}/outlets/0/timer`, { action: "off", minutes })),
    );
    expect(responses.map((response) => response.status)).toEqual([400, 200, 400, 200, 400]);
  });

  test("refuses an outlet that the strip lacks", async () => {
    const { setTimer } = await setUpStrip();
    await expect(setTimer(4, { action: "off", minutes: 5 })).rejects.toThrow("not_found");
  });

  test("leaves one active timer after concurrent saves", async () => {
    const { setTimer, listTimers } = await setUpStrip();
    await Promise.all([5, 6, 7, 8].map((minutes) => setTimer(1, { action: "off", minutes })));
    expect(await listTimers()).toMatchObject([{ outletIndex: 1, status: "active" }]);
  });
});

test("hides schedules and timers from another account", async () => {
  const { stripPath, addSchedule, setTimer, listSchedules, listTimers } = await setUpStrip();
  const schedule = await addSchedule();
  const timer = await setTimer(0, { action: "off", minutes: 5 });
  const stranger = await registerAccount(server);
  const responses = await Promise.all([
    stranger.get(`${stripPath}/schedules`),
    stranger.post(`${stripPath}/schedules`, DAILY_SCHEDULE),
    stranger.patch(`/api/schedules/${schedule.id}`, { enabled: false }),
    stranger.delete(`/api/schedules/${schedule.id}`),
    stranger.get(`${stripPath}/timers`),
    stranger.put(`${stripPath}/outlets/0/timer`, { action: "on", minutes: 1 }),
    stranger.delete(`/api/timers/${timer.id}`),
  ]);
  expect(responses.map((response) => response.status)).toEqual(Array(7).fill(404));
  expect([await listSchedules(), await listTimers()]).toEqual([[schedule], [timer]]);
});

test("deletes a strip's schedules and timers with it", async () => {
  const { account, strip, stripPath, addSchedule, setTimer } = await setUpStrip();
  await addSchedule();
  await setTimer(0, { action: "off", minutes: 5 });
  await account.delete(stripPath);
  const sql = "SELECT id FROM schedules WHERE strip_id = $1 UNION SELECT id FROM timers WHERE strip_id = $1";
  expect(await server.query(sql, [strip.id])).toEqual([]);
});
