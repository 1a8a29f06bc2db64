import { systemClock, type Clock } from "@qabas/server";

/** Real time plus an offset. Tasks repeat in real time, and also run after every jump. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private readonly taskRunners = new Set<() => Promise<void>>();

  readonly now = (): number => Date.now() + this.offsetMs;

  get hasJumped(): boolean {
    return this.offsetMs !== 0;
  }

  repeat(intervalMs: number, task: () => Promise<void>): () => Promise<void> {
    let latestRun = Promise.resolve();
    // Chained, so that a run forced by a jump never overlaps one that the interval started.
    const runTask = (): Promise<void> => {
      latestRun = latestRun.then(() => (this.taskRunners.has(runTask) ? task() : undefined));
      return latestRun;
    };
    this.taskRunners.add(runTask);
    const stopRepeating = systemClock.repeat(intervalMs, runTask);
    return async () => {
      this.taskRunners.delete(runTask);
      await Promise.all([stopRepeating(), latestRun]);
    };
  }

  /** Jumps by `durationMs`, then runs every task once, in the order of registration. */
  async advance(durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    for (const runTask of this.taskRunners) await runTask();
  }

  /** Jumps forward or back to `time`, then runs every task once. */
  async setTime(time: string | number | Date): Promise<void> {
    await this.advance(new Date(time).getTime() - this.now());
  }
}
