import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { DelayQueue } from "./delay-queue.ts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a late delivery holds back the ones that follow it", () => {
  const queue = new DelayQueue();
  const delivered: number[] = [];
  [0, 100, 0, 50].forEach((delayMs, index) => queue.enqueue(delayMs, () => delivered.push(index)));

  vi.advanceTimersByTime(99);
  expect(delivered).toEqual([0]);
  vi.advanceTimersByTime(1);
  expect(delivered).toEqual([0, 1, 2, 3]);
});

test("clear discards waiting deliveries, and they delay no later one", () => {
  const queue = new DelayQueue();
  const delivered: string[] = [];
  queue.enqueue(100, () => delivered.push("before"));
  queue.clear();
  queue.enqueue(0, () => delivered.push("after"));

  expect(delivered).toEqual(["after"]);
  expect(vi.getTimerCount()).toBe(0);
});
