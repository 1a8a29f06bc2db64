import type { OutletState, PendingCommand, Strip, StripState } from "@qabas/contract";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  applyState,
  applyStrip,
  endCommand,
  findPendingCommand,
  INITIAL_LIVE_STRIP,
  resetRevision,
  startCommand,
  type LiveStrip,
} from "./live-strip";

const TIME = "2027-01-01T00:00:00.000Z";

function createState(revision: number, states: OutletState[]): StripState {
  const outlets = states.map((state) => ({ state, watts: state === "on" ? 10 : 0 }));
  return { stripId: "strip", revision, online: true, lastSeenAt: TIME, watts: 0, outlets };
}

function createCommand(cmdId: string, outlet: number | null, on: boolean): PendingCommand {
  return { cmdId, outlet, on, deadline: TIME };
}

function createSnapshotStrip(state: StripState, pendingCommands: PendingCommand[] = []) {
  return { ...state, id: state.stripId, pendingCommands } as unknown as Strip;
}

function getShownStates(strip: LiveStrip) {
  return strip.shownOutlets.map((outlet) => outlet.state);
}

const allOff = applyState(INITIAL_LIVE_STRIP, createState(1, ["off", "off"]));
const turnOn = createCommand("turn-on", 0, true);
const pending = startCommand(allOff, turnOn);
const acked = endCommand(applyState(pending, createState(2, ["on", "off"])), turnOn.cmdId);

describe("a pending command", () => {
  test("holds its own outlet, and no other, whatever is reported", () => {
    expect(getShownStates(applyState(pending, createState(2, ["on", "on"])))).toEqual(["off", "on"]);
  });

  test("for the whole strip holds every outlet", () => {
    const strip = startCommand(allOff, createCommand("all", null, false));
    expect(getShownStates(applyState(strip, createState(2, ["on", "on"])))).toEqual(["off", "off"]);
  });

  test("that ends without a report leaves the old state", () => {
    expect(getShownStates(endCommand(pending, turnOn.cmdId))).toEqual(["off", "off"]);
  });

  test("that ends shows what was reported meanwhile", () => {
    expect(getShownStates(acked)).toEqual(["on", "off"]);
  });

  test("keeps holding the outlet after an earlier command for it has ended", () => {
    const strip = applyState(startCommand(pending, createCommand("all", null, false)), createState(2, ["on", "off"]));
    expect(getShownStates(endCommand(strip, turnOn.cmdId))).toEqual(["off", "off"]);
  });

  test("is not duplicated by its own command event", () => {
    expect(startCommand(pending, { ...turnOn })).toBe(pending);
  });
});

describe("an ended command", () => {
  test("is not made pending by a late command event", () => {
    expect(startCommand(acked, turnOn)).toBe(acked);
  });

  test("is not undone by a snapshot taken before its ack", () => {
    expect(applyStrip(acked, createSnapshotStrip(createState(1, ["off", "off"]), [turnOn]))).toBe(acked);
  });
});

describe("a snapshot", () => {
  test("does not replace a report that outran it", () => {
    const strip = applyState(INITIAL_LIVE_STRIP, createState(5, ["on", "on"]));
    expect(getShownStates(applyStrip(strip, createSnapshotStrip(createState(4, ["off", "off"]))))).toEqual([
      "on",
      "on",
    ]);
  });

  test("with a pending command holds its own state, not the cached one", () => {
    const snapshot = createSnapshotStrip(createState(9, ["on", "off"]), [createCommand("turn-off", 0, false)]);
    expect(getShownStates(applyStrip(allOff, snapshot))).toEqual(["on", "off"]);
  });

  test("from a restored database applies on a new connection", () => {
    const snapshot = createSnapshotStrip(createState(0, ["off", "on"]));
    expect(getShownStates(applyStrip(resetRevision(acked), snapshot))).toEqual(["off", "on"]);
  });
});

describe("for any order and repetition of a server's messages", () => {
  const OUTLET_COUNT = 3;
  const stepArbitrary = fc.record({
    states: fc.array(fc.constantFrom<OutletState>("on", "off"), { minLength: OUTLET_COUNT, maxLength: OUTLET_COUNT }),
    outlet: fc.option(fc.nat(OUTLET_COUNT - 1)),
    isAcked: fc.boolean(),
  });

  // Each step is one command's life, and yields its command event, a snapshot, a report and its outcome.
  const historyArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }).chain((steps) => {
    const messages = steps.flatMap(({ states, outlet, isAcked }, revision) => {
      const state = createState(revision, states);
      const command = createCommand(`command-${revision}`, outlet, true);
      return [
        (strip: LiveStrip) => startCommand(strip, command),
        (strip: LiveStrip) => applyStrip(strip, createSnapshotStrip(state, [command])),
        (strip: LiveStrip) => applyState(strip, state),
        (strip: LiveStrip) => endCommand(isAcked ? applyState(strip, state) : strip, command.cmdId),
      ];
    });
    return fc.shuffledSubarray([...messages, ...messages], { minLength: 2 * messages.length }).map((deliveries) => {
      let strip = INITIAL_LIVE_STRIP;
      const transitions = deliveries.map((deliver) => ({ before: strip, after: (strip = deliver(strip)) }));
      return { transitions, finalStrip: strip, finalStates: steps.at(-1)!.states };
    });
  });
  const parameters = { seed: 20270108, numRuns: 200 };

  test("the phone settles on the newest state with no spinner", () => {
    const property = fc.property(historyArbitrary, ({ finalStrip, finalStates }) => {
      expect(getShownStates(finalStrip)).toEqual(finalStates);
      expect(finalStrip.pendingCommands).toEqual([]);
    });
    fc.assert(property, parameters);
  });

  test("the revision never falls", () => {
    const property = fc.property(historyArbitrary, ({ transitions }) =>
      transitions.every(({ before, after }) => (after.reported?.revision ?? -1) >= (before.reported?.revision ?? -1)),
    );
    fc.assert(property, parameters);
  });

  test("an outlet is unchanged under a spinner, and shows the reported state without one", () => {
    const property = fc.property(historyArbitrary, ({ transitions }) =>
      transitions.every(({ before, after }) =>
        after.shownOutlets.every((shown, index) => {
          const isHeld =
            before.reported && [before, after].every((strip) => findPendingCommand(strip.pendingCommands, index));
          return shown === (isHeld ? before.shownOutlets[index] : after.reported?.outlets[index]);
        }),
      ),
    );
    fc.assert(property, parameters);
  });
});
