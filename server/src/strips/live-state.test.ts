import { expect, test } from "vitest";
import { applyReport, createLiveState, markSeen } from "./live-state.ts";

const OUTLET_METERS = { supportsMetering: true, metersOutlets: true };
const STRIP_METER = { supportsMetering: true, metersOutlets: false };
const BOTH_ON = {
  outlets: [
    { index: 0, on: true, watts: 0.1 },
    { index: 1, on: true, watts: 0.2 },
  ],
  totalWatts: 50,
};

test("the total of outlet meters has no floating-point residue", () => {
  expect(applyReport(createLiveState(2, 0), BOTH_ON, OUTLET_METERS).watts).toBe(0.3);
});

test("a partial report keeps what it does not state", () => {
  const state = applyReport(createLiveState(2, 0), BOTH_ON, OUTLET_METERS);
  expect(applyReport(state, { outlets: [{ index: 1, watts: 5 }] }, OUTLET_METERS).outlets).toMatchObject([
    { state: "on", watts: 0.1 },
    { state: "on", watts: 5 },
  ]);
});

test("a meter for the whole strip gives no outlet a reading", () => {
  const state = applyReport(createLiveState(2, 0), BOTH_ON, STRIP_METER);
  expect([state.watts, ...state.outlets.map((outlet) => outlet.watts)]).toEqual([50, null, null]);
});

test("a strip with every outlet off draws 0 W before its meter says so", () => {
  const state = applyReport(createLiveState(2, 0), BOTH_ON, STRIP_METER);
  const allOff = { outlets: [0, 1].map((index) => ({ index, on: false })) };
  expect(applyReport(state, allOff, STRIP_METER).watts).toBe(0);
});

test("an outlet that the strip does not have is ignored", () => {
  expect(applyReport(createLiveState(1, 0), BOTH_ON, OUTLET_METERS)).toMatchObject({ watts: 0.1, outlets: [{}] });
});

test("a message after an outage makes the outlets unknown, and remembers their last state", () => {
  const state = markSeen(applyReport(createLiveState(1, 0), BOTH_ON, OUTLET_METERS), 120_001);
  expect(state.outlets).toEqual([{ state: "unknown", lastKnownState: "on", watts: null }]);
});

test.each([OUTLET_METERS, STRIP_METER])("a reading holds for 120 s of reports that have none: %o", (metering) => {
  let state = applyReport(createLiveState(1, 0), BOTH_ON, metering);
  const hasReadings = [60_000, 120_000, 180_000].map((time) => {
    state = applyReport(markSeen(state, time), { outlets: [{ index: 0, on: true }] }, metering);
    return state.watts !== null;
  });
  expect(hasReadings).toEqual([true, true, false]);
});
