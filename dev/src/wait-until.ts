import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
