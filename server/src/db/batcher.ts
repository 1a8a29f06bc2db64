import { setTimeout as sleep } from "node:timers/promises";

interface BatcherOptions {
  maximumBatchSize?: number;
  /** The wait before a batch that queued behind another. It trades latency for larger batches. */
  pauseMs?: number;
}

interface QueuedItem<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit. One batch is in flight at a time, and inputs that arrive meanwhile form the next, in order.
 * `processBatch` returns one output per input, by index.
 */
export function createBatcher<Input, Output>(
  processBatch: (inputs: Input[]) => Promise<Output[]>,
  { maximumBatchSize = 2000, pauseMs = 0 }: BatcherOptions = {},
): (input: Input) => Promise<Output> {
  const queue: QueuedItem<Input, Output>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, maximumBatchSize);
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
