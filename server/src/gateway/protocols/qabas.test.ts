import { expect, test, vi } from "vitest";
import { QabasTranslator } from "./qabas.ts";

const SERIAL = "KS2-00001";
const TOPIC = `strips/${SERIAL}`;
const INFO = { serial: SERIAL, outletCount: 2, supportsMetering: true, firmware: "1.0.0" };
const COMMAND = { cmdId: "c_1", serial: SERIAL, outlet: null, on: false };

function createStrip() {
  const publish = vi.fn(() => true);
  const login = { username: "u", protocol: "qabas", topic: TOPIC, serial: SERIAL, encrypted: false } as const;
  const translator = new QabasTranslator({ login, publish, schedulePoll: vi.fn() });
  const translate = (name: string, message: unknown) =>
    translator.translateMessage(`${TOPIC}/${name}`, JSON.stringify(message));
  return { translator, publish, translate };
}

test("writes only the four fields of a command", () => {
  const { translator, publish } = createStrip();
  translator.sendCommand(Object.assign({ userId: "private" }, COMMAND));
  expect(publish).toHaveBeenCalledExactlyOnceWith(`${TOPIC}/command`, JSON.stringify(COMMAND));
});

test("reads the info", () => {
  expect(createStrip().translate("info", INFO)).toEqual({ info: { ...INFO, metersOutlets: true } });
});

test("cuts the firmware version to 64 printable characters", () => {
  const translation = createStrip().translate("info", { ...INFO, firmware: `1\0\n\ud800\u202e${"😀".repeat(100)}` });
  expect(translation?.info?.firmware).toBe(`1${"😀".repeat(63)}`);
});

test("reads a report whatever its ts and online say", () => {
  const report = { serial: SERIAL.toLowerCase(), ts: 12, online: false, outlets: [{ i: 1, on: false, w: 0 }] };
  expect(createStrip().translate("report", report)).toEqual({
    report: { outlets: [{ index: 1, on: false, watts: 0 }] },
  });
});

test.each([[-0.1], [10_000.1], ["12"], [null], [[5]], [undefined]])("w = %j drops that reading alone", (w) => {
  const outlets = [
    { i: 0, on: true, w },
    { i: 1, on: true, w: 10_000 },
  ];
  expect(createStrip().translate("report", { serial: SERIAL, outlets })?.report?.outlets).toEqual([
    { index: 0, on: true },
    { index: 1, on: true, watts: 10_000 },
  ]);
});

test.each([
  ["info", { ...INFO, serial: "KS2-00002" }],
  ["info", { ...INFO, outletCount: 0 }],
  ["info", { ...INFO, outletCount: 9 }],
  ["report", { serial: "KS2-00002", outlets: [{ i: 0, on: true }] }],
  ["report", { outlets: [{ i: 0, on: true }] }],
  ["report", { serial: SERIAL, outlets: [{ i: 0, on: "false" }] }],
  ["report", { serial: SERIAL, outlets: [{ i: 8, on: true }] }],
  ["report", { serial: SERIAL, outlets: Array(9).fill({ i: 0, on: true }) }],
  ["report", null],
  ["ack", { cmdId: "c_1" }],
  ["ack", { cmdId: "c_1", ok: 1 }],
  ["ack", { cmdId: "c\0", ok: true }],
  ["ack", { cmdId: "c_1", ok: true, serial: "KS2-00002" }],
  ["ack/extra", { cmdId: "c_1", ok: true }],
  ["command", COMMAND],
])("drops %s %j", (name, message) => {
  expect(createStrip().translate(name, message)).toBeNull();
});

test("an ack answers a command only between sendCommand and forgetCommand", () => {
  const { translator, translate } = createStrip();
  const ack = { cmdId: COMMAND.cmdId, ok: false };
  expect(translate("ack", ack)).toEqual({ ack, answersCommand: false });
  translator.sendCommand(COMMAND);
  expect(translate("ack", ack)).toEqual({ ack, answersCommand: true });
  translator.forgetCommand(COMMAND.cmdId);
  expect(translate("ack", ack)).toEqual({ ack, answersCommand: false });
});
