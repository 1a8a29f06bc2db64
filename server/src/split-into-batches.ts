/** Small enough that a job's work on one batch does not delay commands on the event loop. */
export const JOB_BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / JOB_BATCH_SIZE) }, (_, index) =>
    items.slice(index * JOB_BATCH_SIZE, (index + 1) * JOB_BATCH_SIZE),
  );
}
