import { setTimeout as sleep } from "node:timers/promises";

const MAXIMUM_BATCH_SIZE = 2000;

interface QueuedItem<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit. One batch is in flight at a time, and inputs that arrive meanwhile form the next, in order.
 * `processBatch` returns one output per input, by index. `pauseMs` before a queued batch makes it larger.
 */
export function createBatcher<Input, Output>(
  processBatch: (inputs: Input[]) => Promise<Output[]>,
  pauseMs = 0,
): (input: Input) => Promise<Output> {
  const queue: QueuedItem<Input, Output>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAXIMUM_BATCH_SIZE);
      try {
        const outputs = await processBatch(batch.map((item) => item.input));
        batch.forEach((item, index) => item.resolve(outputs[index] as Output));
      } catch (error) {
        for (const item of batch) item.reject(error);
      }
      if (pauseMs > 0 && queue.length > 0) await sleep(pauseMs);
    }
    isDraining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      // Inputs from the same event loop iteration share the first batch.
      setImmediate(() => void drainQueue());
    });
}
