import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { AccessGuard } from "./access-guard.ts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createGuard() {
  const guard = new AccessGuard(
    async (token) => ({ userId: token, sessionId: token }),
    () => true,
  );
  return async function countAdmitted(token: string, requestCount: number) {
    const results = await Promise.allSettled(Array.from({ length: requestCount }, () => guard.admitCaller(token)));
    return results.filter((result) => result.status === "fulfilled").length;
  };
}

test("an account gets a burst of 200 requests, then 100 a second", async () => {
  const countAdmitted = createGuard();
  expect(await countAdmitted("first", 300)).toBe(200);
  vi.advanceTimersByTime(1000);
  expect(await countAdmitted("first", 300)).toBe(100);
});

test("one account's burst does not limit another", async () => {
  const countAdmitted = createGuard();
  await countAdmitted("first", 300);
  expect(await countAdmitted("second", 10)).toBe(10);
});
