import { LIMITS, TIMINGS, type StripProtocol } from "@qabas/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { systemClock } from "../../clock.ts";
import { listOutletIndexes } from "./command-progress.ts";
import { TRANSLATORS } from "./translators.ts";

const SERIAL = "A4CF12B0C0DE";
const OUTLET_COUNT = 4;

type Message = [topic: string, payload: string];

function answerAsTasmota([topic, payload]: Message, relays: boolean[]): Message[] {
  if (topic.endsWith("STATUS")) {
    const StatusSTS = Object.fromEntries(relays.map((on, index) => [`POWER${index + 1}`, on ? "ON" : "OFF"]));
    return [
      ["stat/t/STATUS0", JSON.stringify({ StatusNET: { Mac: SERIAL }, StatusFWR: {}, StatusSNS: {}, StatusSTS })],
    ];
  }
  const relayNumber = Number(topic.at(-1));
  return listOutletIndexes(relayNumber === 0 ? null : relayNumber - 1, OUTLET_COUNT).flatMap((index): Message[] => {
    relays[index] = payload === "ON";
    return [
      ["stat/t/RESULT", `{"POWER${index + 1}":"${payload}"}`],
      [`stat/t/POWER${index + 1}`, payload],
    ];
  });
}

function answerAsShelly([, payload]: Message, relays: boolean[]): Message[] {
  const { id, method, params } = JSON.parse(payload);
  if (method === "Switch.Set") relays[params.id] = params.on;
  const switches = Object.fromEntries(relays.map((output, index) => [`switch:${index}`, { output }]));
  return [["t/gw/rpc", JSON.stringify({ id, result: method === "Switch.Set" ? {} : { mac: SERIAL, ...switches } })]];
}

/** An identified translator and its strip, joined by two queues that the test drains. */
function createLink(protocol: StripProtocol) {
  const requests: Message[] = [];
  const replies: Message[] = [];
  const relays = Array<boolean>(OUTLET_COUNT).fill(false);
  const login = { username: "u", protocol, topic: "t", serial: SERIAL, encrypted: false };
  const publish = (topic: string, payload: string) => requests.push([topic, payload]) > 0;
  const translator = new TRANSLATORS[protocol]({ login, publish, schedulePoll() {} }, { ...systemClock, now: () => 0 });
  const answerRequest = (request: Message) =>
    (protocol === "tasmota" ? answerAsTasmota : answerAsShelly)(request, relays);
  translator.poll?.();
  for (const reply of requests.splice(0).flatMap(answerRequest)) translator.translateMessage(...reply);
  return { translator, requests, replies, relays, answerRequest };
}

describe.each(["tasmota", "shelly"] as const)("%s", (protocol) => {
  test("confirms 99% of commands for all outlets when 30% of messages are lost each way", () => {
    const commandCount = 2000;
    const sendCount = TIMINGS.commandTimeoutMs / TIMINGS.commandResendIntervalMs;
    const [digits] = fc.sample(fc.infiniteStream(fc.nat(9)), { seed: 1, numRuns: 1, unbiased: true });
    const isDelivered = () => digits?.next().value >= 3;
    const { translator, requests, answerRequest } = createLink(protocol);
    let confirmedCount = 0;
    for (let commandIndex = 0; commandIndex < commandCount; commandIndex++) {
      const command = { cmdId: `c${commandIndex}`, serial: SERIAL, outlet: null, on: commandIndex % 2 === 0 };
      let isConfirmed = false;
      for (let sendIndex = 0; sendIndex < sendCount && !isConfirmed; sendIndex++) {
        translator.sendCommand(command);
        const replies = requests.splice(0).filter(isDelivered).flatMap(answerRequest).filter(isDelivered);
        isConfirmed = replies.map((reply) => translator.translateMessage(...reply)).some((result) => result?.ack?.ok);
      }
      translator.forgetCommand(command.cmdId);
      confirmedCount += Number(isConfirmed);
    }
    expect(confirmedCount / commandCount).toBeGreaterThanOrEqual(0.99);
  });

  test("with any delays and resends, acks each command once, when the reported state shows it", () => {
    const step = fc.record({
      outlet: fc.option(fc.nat(1)),
      on: fc.boolean(),
      sendCount: fc.integer({ min: 1, max: 3 }),
      deliveredCount: fc.nat(6),
    });
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const { translator, requests, replies, relays, answerRequest } = createLink(protocol);
      const reportedStates = [...relays];
      const ackedIndexes: number[] = [];
      function deliverMessages(count: number) {
        replies.push(...requests.splice(0, count).flatMap(answerRequest));
        for (const reply of replies.splice(0, count)) {
          const { ack, report } = translator.translateMessage(...reply) ?? {};
          for (const { index, on } of report?.outlets ?? []) reportedStates[index] = on!;
          if (!ack) continue;
          const { outlet, on } = steps[Number(ack.cmdId)]!;
          for (const index of listOutletIndexes(outlet, OUTLET_COUNT)) expect(reportedStates[index]).toBe(on);
          ackedIndexes.push(Number(ack.cmdId));
        }
      }
      for (const [index, { outlet, on, sendCount, deliveredCount }] of steps.entries()) {
        for (let sent = 0; sent < sendCount; sent++)
          translator.sendCommand({ cmdId: `${index}`, serial: SERIAL, outlet, on });
        deliverMessages(deliveredCount);
      }
      deliverMessages(Infinity);
      expect(ackedIndexes.toSorted((first, second) => first - second)).toEqual([...steps.keys()]);
      expect(reportedStates).toEqual(relays);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

const TOPICS = {
  qabas: ["t/info", "t/report", "t/ack"],
  tasmota: ["stat/t/RESULT", "stat/t/POWER1", "stat/t/STATUS0", "stat/t/__proto__", "tele/t/STATE", "tele/t/SENSOR"],
  shelly: ["t/gw/rpc", "t/events/rpc"],
};

/** The keys of all three protocols in one message, where any value may be arbitrary JSON instead. */
function createPayloadArbitrary() {
  const anyValue = fc.jsonValue({ maxDepth: 1 });
  const corrupt = (valid: fc.Arbitrary<unknown>) =>
    fc.oneof({ arbitrary: valid, weight: 4 }, { arbitrary: anyValue, weight: 1 });
  const pickValue = (...values: unknown[]) => corrupt(fc.constantFrom(...values));
  const createObject = (model: Record<string, fc.Arbitrary<unknown>>) =>
    corrupt(fc.record(model, { requiredKeys: [] }));
  const watts = pickValue(0, 50, -1, 1e9, [9000, 9000], [1, null]);
  const flag = pickValue(true, false);
  const relays = { POWER: pickValue("ON"), POWER1: pickValue("OFF", "constructor"), POWER99: pickValue("ON") };
  const switchStatus = createObject({ output: flag, apower: watts });
  const switches = createObject({ "switch:0": switchStatus, "switch:99": switchStatus });
  const message = createObject({
    ...relays,
    serial: pickValue(SERIAL),
    firmware: anyValue,
    outlets: corrupt(fc.array(createObject({ i: pickValue(0, 7, 8), on: flag, w: watts }), { maxLength: 2 })),
    StatusSTS: createObject(relays),
    StatusSNS: createObject({ ENERGY: createObject({ Power: watts }) }),
    Command: pickValue("Error", undefined),
    Input: pickValue("POWER ON", "POWER0 ON"),
    id: pickValue("REQUEST_ID"),
    method: pickValue("NotifyStatus"),
    params: switches,
    result: switches,
  });
  return fc.oneof(
    { arbitrary: message.map((value) => JSON.stringify(value)), weight: 9 },
    fc.string({ unit: "binary" }),
  );
}

test.each(["qabas", "tasmota", "shelly"] as const)(
  "no payload makes %s throw or report a value out of range",
  (protocol) => {
    let reportCount = 0;
    const property = fc.property(
      fc.constantFrom(...TOPICS[protocol]),
      createPayloadArbitrary(),
      fc.nat(1),
      (topic, payload, requestIndex) => {
        const { translator, requests } = createLink(protocol);
        translator.poll?.();
        translator.sendCommand({ cmdId: "c", serial: SERIAL, outlet: 0, on: true });
        const requestId = /"id":(\d+)/.exec(requests[requestIndex]?.[1] ?? "")?.[1] ?? "0";
        const report = translator.translateMessage(topic, payload.replace('"REQUEST_ID"', requestId))?.report;
        if (!report) return;
        reportCount++;
        for (const { index, on } of report.outlets) {
          expect(listOutletIndexes(null, LIMITS.outletsPerStrip)).toContain(index);
          expect([true, false, undefined]).toContain(on);
        }
        for (const watts of [report.totalWatts, ...report.outlets.map((outlet) => outlet.watts)]) {
          if (watts === undefined) continue;
          expect(watts).toBeGreaterThanOrEqual(0);
          expect(watts).toBeLessThanOrEqual(LIMITS.maximumWatts);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
    expect(reportCount).toBeGreaterThan(0);
  },
);
