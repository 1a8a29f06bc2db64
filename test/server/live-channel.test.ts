import { expect, test } from "vitest";
import { sendCommand, switchOutlet } from "../support/commands.ts";
import { connectPhone, pairStrip, registerAccount, type PairStripOptions } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

const server = await startSuiteServer();

async function setUp(options?: PairStripOptions) {
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { outletCount: 2, loads: [12.4, 60], ...options });
  return { account, strip, phone: await connectPhone(account, { serials: [strip.serial] }) };
}

test("a report has the documented shape", async () => {
  const { strip, phone } = await setUp();
  strip.device.pressButton(0);
  const { payload } = await phone.waitForEvent("report", (report) => report.outlets[0]?.on === true);
  expect(payload).toStrictEqual({
    serial: strip.serial,
    ts: expect.any(String),
    online: true,
    outlets: [
      { i: 0, on: true, w: 12.4 },
      { i: 1, on: false, w: 0 },
    ],
  });
});

test("a report is stamped with server time, whatever the strip's clock says", async () => {
  const { strip, phone } = await setUp({ now: () => 0 });
  const pressedAt = server.clock.now();
  strip.device.pressButton(0);
  const { payload } = await phone.waitForEvent("report", (report) => report.outlets[0]?.on === true);
  expect(Date.parse(payload.ts)).toBeGreaterThanOrEqual(pressedAt);
});

test("a report from a strip without metering has no watts", async () => {
  const { strip, phone } = await setUp({ supportsMetering: false });
  strip.device.pressButton(0);
  const { payload, details } = await phone.waitForEvent("report", (report) => report.outlets[0]?.on === true);
  expect([payload.outlets[0], details.watts]).toStrictEqual([{ i: 0, on: true }, null]);
});

test("a phone sees a command and then its ack, whoever issued it", async () => {
  const { account, strip, phone } = await setUp();
  await sendCommand(account, strip, 1, true, { cmdId: "c_91" });
  await phone.waitForEvent("ack");
  expect(phone.events.filter((event) => event.name !== "report").map((event) => event.payload)).toStrictEqual([
    { cmdId: "c_91", serial: strip.serial, outlet: 1, on: true },
    { cmdId: "c_91", ok: true },
  ]);
});

test("a strip that goes offline is reported with no outlet states", async () => {
  const { phone } = await setUp();
  await server.clock.advance(121_000);
  expect((await phone.waitForEvent("report", (report) => !report.online)).payload.outlets).toEqual([]);
});

test("a subscription adds to earlier ones", async () => {
  const { account, strip, phone } = await setUp();
  const added = await pairStrip(account);
  await phone.socket.emitWithAck("subscribe", { serials: [added.serial] });
  for (const target of [strip, added]) await switchOutlet(account, target, 0, true);
  await expect.poll(() => phone.getEvents("ack")).toHaveLength(2);
});

test("an edit is announced to the account's phones", async () => {
  const { account, strip, phone } = await setUp();
  await account.patch(`/api/strips/${strip.id}/outlets/0`, { name: "الراوتر" });
  expect((await phone.waitForEvent("changed")).payload).toEqual({ resource: "strips", id: strip.id });
});

test.each([null, "text", { serials: "KS8-1" }, { serials: [7] }])("the subscription %j is invalid", async (request) => {
  const phone = await connectPhone(await registerAccount(server));
  expect(await phone.socket.emitWithAck("subscribe", request)).toMatchObject({ error: { code: "invalid" } });
});

test("a subscription without a callback leaves the socket working", async () => {
  const { phone } = await setUp();
  phone.socket.emit("subscribe", {});
  expect(await phone.socket.emitWithAck("subscribe", {})).toMatchObject({ strips: [{}] });
});
