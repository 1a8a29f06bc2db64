import { setImmediate } from "node:timers/promises";
import { HOUR_MS } from "@qabas/contract";
import { expect, test } from "vitest";
import { createBatcher } from "./batcher.ts";

test("each caller gets the output at its own index", async () => {
  const double = createBatcher(async (inputs: number[]) => inputs.map((input) => input * 2));
  expect(await Promise.all([double(1), double(2), double(3)])).toEqual([2, 4, 6]);
});

test("inputs that arrive while a batch is in flight form the next batch", async () => {
  const batches: number[][] = [];
  let finishFirstBatch = () => {};
  const firstBatch = new Promise<void>((resolve) => (finishFirstBatch = resolve));
  const submit = createBatcher(async (inputs: number[]) => {
    batches.push(inputs);
    await firstBatch;
    return inputs;
  });

  const results = [];
  for (const input of [1, 2, 3]) {
    results.push(submit(input));
    await setImmediate();
  }
  finishFirstBatch();
  await Promise.all(results);
  expect(batches).toEqual([[1], [2, 3]]);
});

test("an input that finds the batcher idle does not wait for the pause", async () => {
  const submit = createBatcher(async (inputs: string[]) => inputs, { pauseMs: HOUR_MS });
  await submit("first");
  expect(await submit("second")).toBe("second");
});

test("a failed batch rejects its own callers and no later one", async () => {
  const submit = createBatcher(async (inputs: string[]) => {
    if (inputs.includes("bad")) throw new Error("batch failed");
    return inputs;
  });
  await expect(submit("bad")).rejects.toThrow("batch failed");
  expect(await submit("good")).toBe("good");
});
