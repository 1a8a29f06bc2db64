import { expect, test } from "vitest";
import { runSoak } from "./run-soak.ts";

test("a short fault run, with each of two servers killed, breaks no promise", { timeout: 240_000 }, async () => {
  const options = { seed: "1", processCount: 2, stripCount: 40, commandCount: 400, killCount: 2 };
  const { outcomeCounts, violations } = await runSoak({ ...options, lossCommandsPerStrip: 0 });
  expect(violations).toEqual([]);
  expect(outcomeCounts.find(({ status }) => status === "acked")?.count).toBeGreaterThan(100);
});
