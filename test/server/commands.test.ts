import { commandSchema } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { postCommand, protectOutlet, readStrip, sendCommand, switchOutlet } from "../support/commands.ts";
import { pairStrip, registerAccount, type PairStripOptions } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();

async function setUp(options?: PairStripOptions) {
  const account = await registerAccount(server);
  return { account, strip: await pairStrip(account, options) };
}

test("an accepted command is pending, under the caller's id, for 10 seconds", async () => {
  const { account, strip } = await setUp();
  const { status, body } = await postCommand(account, strip, 1, true, { cmdId: "c_91" });
  expect(status).toBe(202);
  expect(commandSchema.strict().parse(body)).toMatchObject({
    id: "c_91",
    stripId: strip.id,
    outletIndex: 1,
    action: "on",
    source: "manual",
    status: "pending",
    ackedAt: null,
  });
  expect(Date.parse(body.deadline) - Date.parse(body.createdAt)).toBe(10_000);
});

test("a pending command shows on its outlet", async () => {
  const { account, strip } = await setUp();
  strip.device.setFaults({ dropAcks: true });
  const { id } = await sendCommand(account, strip, 2, true);
  const { outlets } = await readStrip(account, strip);
  expect(outlets.map((outlet) => outlet.pendingCommandId)).toEqual([null, null, id, null]);
});

describe("command ids", () => {
  test("the same id and body returns the stored command and switches nothing, even when expired", async () => {
    const { account, strip } = await setUp();
    await switchOutlet(account, strip, 0, true, { cmdId: "same" });
    strip.device.pressButton(0);
    const repeat = await sendCommand(account, strip, 0, true, { cmdId: "same", deadline: 0 });
    await switchOutlet(account, strip, 1, true);
    expect([repeat.status, strip.device.relays[0]]).toEqual(["acked", false]);
  });

  test("of concurrent requests with one id and different bodies, one is accepted", async () => {
    const { account, strip } = await setUp();
    const requests = [0, 1, 2, 3].map((outlet) => postCommand(account, strip, outlet, true, { cmdId: "same" }));
    const results = (await Promise.all(requests)).map((response) => response.body.error?.code ?? "accepted");
    expect(results.sort()).toEqual(["accepted", "id_taken", "id_taken", "id_taken"]);
  });

  test("a repeat delivers a command that was stored but never sent", async () => {
    const { account, strip } = await setUp();
    await switchOutlet(account, strip, 1, true);
    await server.query(
      `INSERT INTO commands (user_id, id, strip_id, outlet_index, action, source, status, created_at, deadline)
       VALUES ($1, 'unsent', $2, 0, 'on', 'manual', 'pending', $3, $4)`,
      [account.user.id, strip.id, new Date(server.clock.now()), new Date(server.clock.now() + 10_000)],
    );
    expect(await switchOutlet(account, strip, 0, true, { cmdId: "unsent" })).toBe("acked");
  });

  test("two accounts may use the same id", async () => {
    for (const { account, strip } of [await setUp(), await setUp()]) {
      expect(await switchOutlet(account, strip, 0, true, { cmdId: "same" })).toBe("acked");
    }
  });
});

describe("Command-Deadline", () => {
  test("shortens the lifetime", async () => {
    const { account, strip } = await setUp();
    const deadline = server.clock.now() + 8000;
    expect(Date.parse((await sendCommand(account, strip, 0, true, { deadline })).deadline)).toBe(deadline);
  });

  test("cannot extend the lifetime", async () => {
    const { account, strip } = await setUp();
    const command = await sendCommand(account, strip, 0, true, { deadline: server.clock.now() + 60_000 });
    expect(Date.parse(command.deadline) - Date.parse(command.createdAt)).toBe(10_000);
  });

  test("with under a second left is expired", async () => {
    const { account, strip } = await setUp();
    const response = await postCommand(account, strip, 0, true, { deadline: server.clock.now() + 900 });
    expect(getRefusal(response)).toBe("409 expired");
  });

  test("that is not a time is invalid", async () => {
    const { account, strip } = await setUp();
    const body = { cmdId: "c", serial: strip.serial, outlet: 0, on: true };
    const response = await account.post("/api/commands", body, { "Command-Deadline": "5" });
    expect(getRefusal(response)).toBe("400 invalid Command-Deadline");
  });
});

test.each([
  { outlet: 0, on: false, confirm: false, expected: "409 outlet_protected" },
  { outlet: null, on: false, confirm: true, expected: "409 outlet_protected" },
  { outlet: 0, on: false, confirm: true, expected: null },
  { outlet: 0, on: true, confirm: false, expected: null },
  { outlet: 1, on: false, confirm: false, expected: null },
])("with outlet 0 protected, outlet $outlet on=$on confirm=$confirm has refusal $expected", async (command) => {
  const { account, strip } = await setUp();
  await protectOutlet(account, strip, 0);
  const response = await postCommand(account, strip, command.outlet, command.on, { confirm: command.confirm });
  expect(getRefusal(response)).toBe(command.expected);
});

test.each([
  ["outlet", { outlet: 4 }],
  ["outlet", { outlet: 1.5 }],
  ["outlet", { outlet: undefined }],
  ["on", { on: "false" }],
  ["cmdId", { cmdId: "a b" }],
  ["serial", { serial: "KS8/#" }],
])("a bad %s is invalid: %o", async (field, fields) => {
  const { account, strip } = await setUp();
  const body = { cmdId: "c", serial: strip.serial, outlet: 0, on: true, ...fields };
  expect(getRefusal(await account.post("/api/commands", body))).toBe(`400 invalid ${field}`);
});

test("an offline strip refuses commands", async () => {
  const { account, strip } = await setUp();
  strip.device.cutPower();
  await server.clock.advance(121_000);
  expect(getRefusal(await postCommand(account, strip, 0, true))).toBe("409 strip_offline");
});

test("a strip holds at most 64 pending commands", async () => {
  const { account, strip } = await setUp();
  strip.device.setFaults({ dropAcks: true });
  const responses = await Promise.all(Array.from({ length: 66 }, () => postCommand(account, strip, 0, true)));
  expect(responses.map(getRefusal).filter(Boolean)).toEqual(["429 too_many_pending", "429 too_many_pending"]);
});
