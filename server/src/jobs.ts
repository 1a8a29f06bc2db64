import type { Logger } from "pino";
import type { Clock, StopTask } from "./clock.ts";

/** Background jobs. A job never overlaps itself, and one that throws runs again at its next interval. */
export class JobScheduler {
  private readonly stopTasks: StopTask[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  scheduleJob(name: string, intervalMs: number, runJob: () => Promise<unknown> | void): void {
    // Logged once per streak, so that a database outage does not flood the log.
    let isFailing = false;
    const stopTask = this.clock.repeat(intervalMs, async () => {
      try {
        await runJob();
        if (isFailing) this.logger.info({ job: name }, "job recovered");
        isFailing = false;
      } catch (error) {
        if (!isFailing) this.logger.error({ err: error, job: name }, "job failed");
        isFailing = true;
      }
    });
    this.stopTasks.push(stopTask);
  }

  async stopJobs(): Promise<void> {
    await Promise.all(this.stopTasks.map((stopTask) => stopTask()));
  }
}
