import { expect, test } from "vitest";
import { transitionCommand, type CommandEvent, type CommandPhase } from "./command-lifecycle.ts";

const LIFETIME = { createdAt: 0, deadline: 10_000 };
const QUEUED: CommandPhase = { kind: "queued" };
const SENT: CommandPhase = { kind: "sent", sentAt: 0 };
const SUPERSEDED: CommandPhase = { kind: "superseded", wasSent: true };
const TIMED_OUT: CommandPhase = { kind: "ended", outcome: "timeout" };

function createTick(now: number, fields = {}): CommandEvent {
  return { kind: "tick", now, canSend: true, lastReceivedAt: now, ...fields };
}

test.each([
  ["a queued command is sent at once", QUEUED, createTick(0), "send"],
  ["a queued command waits for the subscription", QUEUED, createTick(0, { canSend: false }), undefined],
  ["a command is not resent within a second", SENT, createTick(999), undefined],
  ["a command is resent after a second", SENT, createTick(1000), "send"],
  ["a superseded command is never resent", SUPERSEDED, createTick(5000), undefined],
  ["nothing is written in the last 200 ms", QUEUED, createTick(9801), undefined],
  ["a connection silent for 5 s is reset", SENT, createTick(10_000, { lastReceivedAt: 5000 }), "resetConnection"],
  ["a connection heard within 5 s is kept", SENT, createTick(10_000, { lastReceivedAt: 5001 }), undefined],
  ["a superseded write also resets", SUPERSEDED, createTick(10_000, { lastReceivedAt: 0 }), "resetConnection"],
  ["an unwritten command resets nothing", QUEUED, createTick(10_000, { lastReceivedAt: 0 }), undefined],
])("%s", (_title, phase, event, expectedEffect) => {
  expect(transitionCommand(phase, LIFETIME, event).effect).toBe(expectedEffect);
});

test("a connection silent for all of a short lifetime is reset", () => {
  const tick = createTick(2000, { lastReceivedAt: -1 });
  expect(transitionCommand(SENT, { createdAt: 0, deadline: 2000 }, tick).effect).toBe("resetConnection");
});

test.each<[CommandEvent, string]>([
  [{ kind: "ack", now: 9999, ok: true }, "acked"],
  [{ kind: "ack", now: 9999, ok: false }, "failed"],
  [{ kind: "ack", now: 10_000, ok: true }, "timeout"],
  [createTick(10_000), "timeout"],
])("%j ends a command in any open phase as %s", (event, outcome) => {
  for (const phase of [QUEUED, SENT, SUPERSEDED]) {
    expect(transitionCommand(phase, LIFETIME, event).phase).toEqual({ kind: "ended", outcome });
  }
});

test.each<CommandEvent>([createTick(0), { kind: "supersede" }, { kind: "ack", now: 0, ok: true }])(
  "an ended command ignores $kind",
  (event) => expect(transitionCommand(TIMED_OUT, LIFETIME, event)).toEqual({ phase: TIMED_OUT }),
);
