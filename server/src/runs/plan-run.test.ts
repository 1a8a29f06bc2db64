import { expect, test } from "vitest";
import { planRun } from "./plan-run.ts";

test("a strip's commands are adjacent, in the order of its entries", () => {
  const stripIds = ["a", "b"];
  const targets = new Map(
    stripIds.map((id) => [id, { id, serial: id, outletCount: 2, online: true, protectedOutletIndexes: [] }]),
  );
  const entries = [1, 0].flatMap((outletIndex) =>
    stripIds.map((stripId) => ({ stripId, outletIndex, state: "on" as const })),
  );

  const { commands } = planRun(entries, targets, { isAllOff: false, commandIdPrefix: "run" });

  expect(commands.map(({ serial, outletIndex }) => `${serial}${outletIndex}`)).toEqual(["a1", "a0", "b1", "b0"]);
});
