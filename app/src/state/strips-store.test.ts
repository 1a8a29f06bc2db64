import type { Strip, StripState } from "@qabas/contract";
import { beforeEach, expect, test } from "vitest";
import { applyState } from "./live/live-strip";
import { getStrip, storeStrips, updateLiveStrip, useStripsStore } from "./strips-store";

function createStrip(id: string) {
  return { id, revision: 1, outlets: [{ index: 0, state: "off" }], pendingCommands: [] } as unknown as Strip;
}

function reportOutletOn(stripId: string) {
  const state = { stripId, revision: 2, outlets: [{ state: "on" }] } as StripState;
  updateLiveStrip(stripId, (strip) => applyState(strip, state));
}

beforeEach(() => {
  useStripsStore.setState(useStripsStore.getInitialState());
  storeStrips([createStrip("first"), createStrip("second")], "all");
});

test("a report changes nothing that another strip's card or the list subscribes to", () => {
  const before = useStripsStore.getState();
  reportOutletOn("first");
  const after = useStripsStore.getState();
  expect(after.liveById.get("first")).not.toBe(before.liveById.get("first"));
  expect(after.liveById.get("second")).toBe(before.liveById.get("second"));
  expect(after.detailsById).toBe(before.detailsById);
});

test("a report that outruns a new strip's snapshot is kept", () => {
  reportOutletOn("new");
  storeStrips([createStrip("new")], "all");
  expect(getStrip("new")?.outlets[0]?.state).toBe("on");
});

test("a partial snapshot removes only the requested strips that it lacks", () => {
  storeStrips([], ["first"]);
  expect([getStrip("first")?.id, getStrip("second")?.id]).toEqual([undefined, "second"]);
});
