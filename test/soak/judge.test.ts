import { expect, test } from "vitest";
import { judgeStrip, type CommandRecord, type StripEvidence } from "./judge.ts";

const TURN_ON: CommandRecord = {
  id: "on",
  sequence: 1,
  outlet: 0,
  on: true,
  status: "acked",
  createdAt: 0,
  deadline: 10_000,
  ackedAt: 20,
};
const TURN_OFF: CommandRecord = { ...TURN_ON, id: "off", sequence: 2, on: false, createdAt: 100, ackedAt: 120 };

function createArrival({ id, outlet, on }: CommandRecord, time: number, cmdId: string | null = id) {
  return { cmdId, outlet, on, time, earliestTime: time };
}

const CLEAN: StripEvidence = {
  commands: [TURN_ON, TURN_OFF],
  acceptedIds: ["on", "off"],
  outcomeEvents: [{ cmdId: "on", outcome: "acked" }],
  arrivals: [createArrival(TURN_ON, 10), createArrival(TURN_OFF, 110)],
  appliedIds: ["on", "off"],
  relayLog: [
    { time: 10, outletIndex: 0, on: true },
    { time: 110, outletIndex: 0, on: false },
  ],
  finalStates: { relay: ["off"], database: ["off"], phone: ["off"] },
};

test("a clean history has no violation", () => {
  expect(judgeStrip(CLEAN)).toEqual([]);
});

test.each<[string, string, Partial<StripEvidence>]>([
  ["an accepted command that was not stored", "notOneOutcome", { acceptedIds: ["lost"] }],
  ["a command left pending", "notOneOutcome", { commands: [TURN_ON, { ...TURN_OFF, status: "pending" }] }],
  ["an outcome told twice", "notOneOutcome", { outcomeEvents: [...CLEAN.outcomeEvents, ...CLEAN.outcomeEvents] }],
  ["an event unlike the stored outcome", "notOneOutcome", { outcomeEvents: [{ cmdId: "on", outcome: "timeout" }] }],
  ["an ack for a relay that never moved", "falseConfirmation", { appliedIds: null, relayLog: [] }],
  ["an ack for a command that was not applied", "falseConfirmation", { appliedIds: ["on"] }],
  ["an arrival after the deadline", "sentLate", { arrivals: [createArrival(TURN_ON, 10_001)] }],
  ["a resend after a later command", "outOfOrder", { arrivals: [...CLEAN.arrivals, createArrival(TURN_ON, 999)] }],
  ["the same without an id", "outOfOrder", { arrivals: [...CLEAN.arrivals, createArrival(TURN_ON, 999, null)] }],
  ["a phone with the wrong state", "disagreement", { finalStates: { ...CLEAN.finalStates, phone: ["on"] } }],
])("%s is %s", (_title, expectedKind, changes) => {
  expect(judgeStrip({ ...CLEAN, ...changes }).map((violation) => violation.kind)).toEqual([expectedKind]);
});
