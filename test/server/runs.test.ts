import { runSchema, type Run } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { createDeadlineHeader, protectOutlet, startRun, switchOutlet, waitForRun } from "../support/commands.ts";
import { pairStrip, registerAccount, requireSuccess, type PairedStrip } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();
const ALL_ON = [true, true, true, true];

const getResults = (run: Run) => run.entries.map((entry) => entry.result);
const getAddressedOutlets = ({ device }: PairedStrip) => [...new Set(device.commandLog.map((entry) => entry.outlet))];

/** Two strips in one location, and a mode that turns off two outlets of the first and one of the second. */
async function setUp() {
  const account = await registerAccount(server);
  const location = await requireSuccess(account.post("/api/locations", { name: "المحل" }));
  const first = await pairStrip(account, { relays: ALL_ON, locationId: location.id });
  const second = await pairStrip(account, { relays: ALL_ON, locationId: location.id });
  const entries = [
    { stripId: first.id, outletIndex: 0, state: "off" },
    { stripId: first.id, outletIndex: 1, state: "off" },
    { stripId: second.id, outletIndex: 0, state: "off" },
  ];
  const mode = await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  const completeRun = async (path: string) => waitForRun(account, await startRun(account, path));
  return { account, location, first, second, mode, modePath: `/api/modes/${mode.id}/run`, completeRun };
}

describe("a mode", () => {
  test("counts an offline strip's outlet in the total, and sends it nothing", async () => {
    const { first, second, modePath, completeRun } = await setUp();
    await server.advanceWithReports(180_000, [first]);
    const run = runSchema.strict().parse(await completeRun(modePath));
    expect([run.applied, run.total, getResults(run)]).toEqual([2, 3, ["acked", "acked", "offline"]]);
    expect(second.device.commandLog).toEqual([]);
  });

  test("is not held up by a silent strip", async () => {
    const { account, first, modePath } = await setUp();
    first.device.setFaults({ dropAcks: true });
    const run = await startRun(account, modePath);
    const readResults = async () => getResults((await account.get(`/api/runs/${run.id}`)).body);
    await expect.poll(readResults).toEqual(["pending", "pending", "acked"]);
    await server.clock.advance(10_000);
    await expect.poll(readResults).toEqual(["timeout", "timeout", "acked"]);
  });

  test("skips a protected outlet's off and leaves it out of the total", async () => {
    const { account, first, modePath, completeRun } = await setUp();
    await protectOutlet(account, first, 0);
    const run = await completeRun(modePath);
    expect([run.applied, run.total, getResults(run)]).toEqual([2, 2, ["protected", "acked", "acked"]]);
    expect(first.device.relays).toEqual([true, false, true, true]);
  });
});

describe("All off", () => {
  test("is one command for each strip of the location, and none for other strips", async () => {
    const { account, location, first, second, completeRun } = await setUp();
    const elsewhere = await pairStrip(account, { relays: ALL_ON });
    expect(await completeRun(`/api/locations/${location.id}/all-off`)).toMatchObject({ applied: 8, total: 8 });
    expect([first, second, elsewhere].map(getAddressedOutlets)).toEqual([[null], [null], []]);
  });

  test("is one command for each unprotected outlet where one is protected", async () => {
    const { account, first, completeRun } = await setUp();
    await protectOutlet(account, first, 0);
    const run = await completeRun(`/api/strips/${first.id}/all-off`);
    expect(getResults(run)).toEqual(["protected", "acked", "acked", "acked"]);
    expect(getAddressedOutlets(first)).toEqual([1, 2, 3]);
  });
});

test("a retry sends only what was not applied, and reports the whole", async () => {
  const { first, second, modePath, completeRun } = await setUp();
  second.device.setFaults({ refuseCommands: true });
  const run = await completeRun(modePath);
  expect(getResults(run)).toEqual(["acked", "acked", "failed"]);

  second.device.setFaults({ refuseCommands: false });
  first.device.pressButton(0);
  expect(await completeRun(`/api/runs/${run.id}/retry`)).toMatchObject({ applied: 3, total: 3 });
  expect([first.device.relays[0], second.device.relays[0]]).toEqual([true, false]);
});

test("retries end 10 minutes after the first run, whose acks may no longer be true", async () => {
  const { account, first, second, modePath, completeRun } = await setUp();
  second.device.setFaults({ refuseCommands: true });
  const run = await completeRun(modePath);
  await server.advanceWithReports(360_000, [first, second], 90_000);
  const retry = await completeRun(`/api/runs/${run.id}/retry`);
  await server.clock.advance(300_000);
  expect(getRefusal(await account.post(`/api/runs/${retry.id}/retry`, { runId: "late" }))).toBe("409 expired");
});

test("results are listed newest first, after a restart too", async () => {
  const { account, first, modePath, completeRun } = await setUp();
  const older = await completeRun(modePath);
  const newer = await completeRun(`/api/strips/${first.id}/all-off`);
  await server.restart();
  expect((await account.get("/api/runs")).body).toEqual([newer, older]);
});

describe("run ids", () => {
  test("a repeat returns the stored run and switches nothing, even after the mode was deleted", async () => {
    const { account, first, mode, modePath, completeRun } = await setUp();
    const run = await completeRun(modePath);
    first.device.pressButton(0);
    await account.delete(`/api/modes/${mode.id}`);
    expect((await account.post(modePath, { runId: run.id })).body).toEqual(run);
    await switchOutlet(account, first, 3, false);
    expect(first.device.relays[0]).toBe(true);
  });

  test("concurrent repeats store one set of commands", async () => {
    const { account, modePath } = await setUp();
    await Promise.all([1, 2, 3].map(() => requireSuccess(account.post(modePath, { runId: "same" }))));
    expect(await server.query("SELECT FROM commands WHERE user_id = $1", [account.user.id])).toHaveLength(3);
  });

  test("the same id for another subject is refused", async () => {
    const { account, first, modePath } = await setUp();
    const { id: runId } = await startRun(account, modePath);
    expect(getRefusal(await account.post(`/api/strips/${first.id}/all-off`, { runId }))).toBe("409 id_taken");
  });
});

test("a run that was held up past its deadline is refused and not stored", async () => {
  const { account, modePath } = await setUp();
  const response = await account.post(modePath, { runId: "late" }, createDeadlineHeader(server.clock.now()));
  expect(getRefusal(response)).toBe("409 expired");
  expect((await account.get("/api/runs/late")).status).toBe(404);
});
