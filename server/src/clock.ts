/** Stops a repeating task, and resolves when a run in progress has finished. */
export type StopTask = () => Promise<void>;

/** The server's only source of time. Time-driven work polls through `repeat` and compares against `now`. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Runs `task` repeatedly, with `intervalMs` between the end of one run and the start of the next. */
  repeat(intervalMs: number, task: () => Promise<void>): StopTask;
}

export const systemClock: Clock = {
  now: Date.now,
  repeat(intervalMs, task) {
    let isStopped = false;
    let currentRun = Promise.resolve();
    const timer = setTimeout(() => {
      currentRun = task().then(() => {
        if (!isStopped) timer.refresh();
      });
    }, intervalMs);
    return async () => {
      isStopped = true;
      clearTimeout(timer);
      await currentRun;
    };
  },
};
