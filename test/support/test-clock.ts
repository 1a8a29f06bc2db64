import { systemClock, type Clock } from "@qabas/server";

interface RepeatingTask {
  run(): Promise<void>;
  latestRun: Promise<void>;
}

/** Real time plus an offset. Tasks repeat in real time, and also run after every jump. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private readonly tasks = new Set<RepeatingTask>();

  readonly now = (): number => Date.now() + this.offsetMs;

  get hasJumped(): boolean {
    return this.offsetMs !== 0;
  }

  repeat(intervalMs: number, run: () => Promise<void>): () => Promise<void> {
    const task = { run, latestRun: Promise.resolve() };
    this.tasks.add(task);
    const stopRepeating = systemClock.repeat(intervalMs, () => this.queueRun(task, task.latestRun));
    return async () => {
      this.tasks.delete(task);
      await Promise.all([stopRepeating(), task.latestRun]);
    };
  }

  /** Jumps by `durationMs`, then runs every task once, in the order of registration. */
  advance(durationMs: number): Promise<void> {
    return this.runTasksAfterJump(() => (this.offsetMs += durationMs));
  }

  /** Jumps forward or back to `time`, then runs every task once. */
  setTime(time: string | number | Date): Promise<void> {
    return this.runTasksAfterJump(() => this.jumpTo(time));
  }

  /** Only changes the time. Each task sees it at its next interval, so they race as in production. */
  jumpTo(time: string | number | Date): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  /** Runs in progress end first, and no task sees the new time before those registered ahead of it have run. */
  private runTasksAfterJump(jump: () => void): Promise<void> {
    let previousRun = Promise.all([...this.tasks].map((task) => task.latestRun)).then(jump);
    for (const task of this.tasks) previousRun = this.queueRun(task, previousRun);
    return previousRun;
  }

  private queueRun(task: RepeatingTask, previousRun: Promise<void>): Promise<void> {
    task.latestRun = previousRun.then(() => (this.tasks.has(task) ? task.run() : undefined));
    return task.latestRun;
  }
}
