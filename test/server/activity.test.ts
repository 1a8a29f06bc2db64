import { DAY_MS, type ActivityItem, type Page } from "@qabas/contract";
import { expect, test } from "vitest";
import { sendCommand, startRun, switchOutlet, waitForRun } from "../support/commands.ts";
import { connectPhone, pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();

async function setUp() {
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { relays: [true] });
  const path = `/api/strips/${strip.id}/activity`;
  const readPage = (query = "") => requireSuccess(account.get<Page<ActivityItem>>(path + query));
  return { account, strip, path, readPage, readItems: async () => (await readPage()).items };
}

test("a command is listed once, with its outcome and the time of its ack", async () => {
  const { account, strip, readItems } = await setUp();
  await switchOutlet(account, strip, 1, true);
  expect(await readItems()).toMatchObject([
    { kind: "command", command: { outletIndex: 1, source: "manual", status: "acked", ackedAt: expect.any(String) } },
  ]);
});

test("a mode's command names the mode", async () => {
  const { account, strip, readItems } = await setUp();
  const entries = [{ stripId: strip.id, outletIndex: 0, state: "off" }];
  const mode = await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  await waitForRun(account, await startRun(account, `/api/modes/${mode.id}/run`));
  expect(await readItems()).toMatchObject([{ sourceName: "النوم", command: { source: "mode" } }]);
});

test("a button press is listed as a change at the strip", async () => {
  const { strip, readItems } = await setUp();
  strip.device.pressButton(0);
  await expect.poll(readItems).toMatchObject([{ kind: "changedAtStrip", outletIndex: 0, state: "off" }]);
});

test("a report that arrives before its ack is not taken for a button press", async () => {
  const { account, strip, readItems } = await setUp();
  const phone = await connectPhone(account);
  strip.device.interceptMessages(({ topic }) => (topic.endsWith("/ack") ? [] : [0]));
  await sendCommand(account, strip, 1, true);
  await phone.waitForEvent("report", (report) => report.outlets[1]?.on === true);
  expect(await readItems()).toMatchObject([{ kind: "command" }]);
});

test("a power cut is listed as an outage and a change made meanwhile", async () => {
  const { strip, readItems } = await setUp();
  strip.device.cutPower();
  await server.clock.advance(180_000);
  strip.device.restorePower("off");
  await expect
    .poll(readItems)
    .toMatchObject([{ kind: "changedWhileAway", outletIndex: 0 }, { kind: "cameOnline" }, { kind: "wentOffline" }]);
});

test("pages hold every item once, while new items arrive", async () => {
  const { account, strip, readPage } = await setUp();
  const commands = await Promise.all(Array.from({ length: 40 }, () => sendCommand(account, strip, 1, true)));
  const firstPage = await readPage();
  await sendCommand(account, strip, 2, true);
  const secondPage = await readPage(`?cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...secondPage.items].map((item) => item.kind === "command" && item.command.id);
  expect(listedIds.sort()).toEqual(commands.map((command) => command.id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

test("a malformed cursor is invalid", async () => {
  const { account, path } = await setUp();
  expect(getRefusal(await account.get(`${path}?cursor=abc`))).toBe("400 invalid cursor");
});

test("activity is kept for 90 days", async () => {
  const { account, strip, readItems } = await setUp();
  await switchOutlet(account, strip, 1, true);
  strip.device.cutPower();
  await server.clock.advance(89 * DAY_MS);
  expect(await readItems()).toHaveLength(2);
  await server.clock.advance(2 * DAY_MS);
  expect(await readItems()).toEqual([]);
});
