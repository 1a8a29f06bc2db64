import { throwIfCancelled } from "./pairing-error";

const POLL_INTERVAL_MS = 500;

/**
 * Calls `readResult` until it resolves to a value, or resolves to `null` once `deadline` (epoch milliseconds) has
 * passed. The last call starts after the deadline, so an app that was suspended meanwhile still reads the result.
 */
export async function pollUntil<Result>(
  deadline: number,
  signal: AbortSignal,
  readResult: () => Promise<Result | null>,
): Promise<Result | null> {
  for (;;) {
    throwIfCancelled(signal);
    const isLastAttempt = Date.now() >= deadline;
    const result = await readResult();
    throwIfCancelled(signal);
    if (result !== null || isLastAttempt) return result;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
