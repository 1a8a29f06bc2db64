import { targetsOutlet } from "@qabas/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CommandDispatcher, type EndedCommand } from "./command-dispatcher.ts";
import type { StoredCommand } from "./stored-command.ts";

const OUTLET_INDEXES = [0, 1, 2];

// Sequences are drawn at random, so commands also arrive repeated and out of order.
const sequenceArbitrary = fc.integer({ min: 1, max: 12 });
const stepsArbitrary = fc.array(
  fc.oneof(
    fc.record({ kind: fc.constant("add"), sequence: sequenceArbitrary }),
    fc.record({ kind: fc.constant("ack"), sequence: sequenceArbitrary, ok: fc.boolean() }),
    fc.record({ kind: fc.constant("wait"), durationMs: fc.integer({ min: 0, max: 4000 }) }),
    fc.record({ kind: fc.constant("subscribe") }),
  ),
  { maxLength: 60, size: "max" },
);

function createCommand(sequence: number, now: number): StoredCommand {
  const outletIndex = OUTLET_INDEXES[sequence % 4] ?? null;
  const times = { createdAt: now, deadline: now + 10_000, ackedAt: null };
  const fields = { stripId: "strip", action: "on", source: "manual", status: "pending" } as const;
  return { id: String(sequence), sequence, outletIndex, ...fields, ...times };
}

function runSteps(steps) {
  let now = 0;
  const commands = new Map<string, StoredCommand>();
  const writes: { command: StoredCommand; time: number }[] = [];
  const endings: EndedCommand[] = [];
  const connection = {
    sendCommand: ({ cmdId }) => void writes.push({ command: commands.get(cmdId)!, time: now }),
    getLastReceivedAt: () => now,
    forgetCommand() {},
    finishSetup() {},
    reset() {},
  };
  const strip = { serial: "KS8-1", outletCount: OUTLET_INDEXES.length };
  const dispatcher = new CommandDispatcher(strip, connection, { now: () => now }, (ended) => endings.push(ended));

  for (const step of [...steps, { kind: "wait", durationMs: 10_000 }]) {
    const cmdId = String(step.sequence);
    if (step.kind === "add") {
      if (!commands.has(cmdId)) commands.set(cmdId, createCommand(step.sequence, now));
      dispatcher.addCommand(commands.get(cmdId)!);
    }
    if (step.kind === "ack") dispatcher.handleAck({ cmdId, ok: step.ok }, now);
    if (step.kind === "subscribe") dispatcher.startSending();
    if (step.kind === "wait") {
      now += step.durationMs;
      dispatcher.advanceCommands();
    }
  }
  return { writes, endings };
}

function checkProperty(check: (log: ReturnType<typeof runSteps>) => void) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => void check(runSteps(steps))),
    { seed: 20270108, numRuns: 300 },
  );
}

function expectAscending(entries: { command: StoredCommand }[]) {
  const sequences = entries.map(({ command }) => command.sequence);
  expect(sequences).toEqual(sequences.toSorted((a, b) => a - b));
}

test("every written command ends exactly once", () => {
  checkProperty(({ writes, endings }) => {
    for (const write of writes) expect(endings.filter(({ command }) => command === write.command)).toHaveLength(1);
  });
});

test("nothing is written at or after its deadline", () => {
  checkProperty(({ writes }) => expect(writes.filter(({ command, time }) => time >= command.deadline)).toEqual([]));
});

test("no command is written after a later one for the same outlet", () => {
  checkProperty(({ writes }) => {
    for (const index of OUTLET_INDEXES) {
      expectAscending(writes.filter(({ command }) => targetsOutlet(command.outletIndex, index)));
    }
  });
});

test("no ack decides an outlet after a later command's ack", () => {
  checkProperty(({ endings }) => {
    for (const index of OUTLET_INDEXES) {
      expectAscending(endings.filter((ended) => ended.confirmedOutletIndexes.includes(index)));
    }
  });
});
