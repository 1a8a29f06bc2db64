import type { ApiRouters, ServerContext } from "../context.ts";
import type { RunService } from "../runs/run-service.ts";
import { claimSchedules, claimTimers } from "./firing-claims.ts";
import { finishFirings, startFirings } from "./firing-runs.ts";
import { getReadyParameters, type FiringChange } from "./firing.ts";
import { addScheduleRoutes, addTimerRoutes } from "./routes.ts";
import { ScheduleService } from "./schedule-service.ts";
import { TimerService } from "./timer-service.ts";

const POLL_INTERVAL_MS = 500;

function scheduleFiringJobs(context: ServerContext, runs: RunService): void {
  const { clock, database, jobs, live } = context;
  let outageEndedAt = clock.now();

  function notifyChanges(changes: FiringChange[]): void {
    const distinctChanges = new Map(changes.map((change) => [`${change.userId} ${change.kind}`, change]));
    for (const { userId, kind } of distinctChanges.values()) live.notifyChange(userId, { resource: `${kind}s` });
  }

  jobs.scheduleJob("start firings", POLL_INTERVAL_MS, async () => {
    // The clock may have stepped back.
    outageEndedAt = Math.min(outageEndedAt, clock.now());
    const parameters = getReadyParameters(clock.now(), outageEndedAt);
    try {
      notifyChanges(await claimSchedules(database, parameters));
      notifyChanges(await claimTimers(database, parameters));
    } catch (error) {
      // Reports are not stored while the database is unavailable, so strips look offline on its return.
      outageEndedAt = clock.now();
      throw error;
    }
    await startFirings(context, runs, parameters);
  });

  jobs.scheduleJob("finish firings", POLL_INTERVAL_MS, async () => notifyChanges(await finishFirings(context, runs)));
}

export function startSchedules(context: ServerContext, routers: ApiRouters, runs: RunService): void {
  const schedules = new ScheduleService(context);
  addScheduleRoutes(routers.authenticated, schedules);
  addTimerRoutes(routers.authenticated, new TimerService(context));
  context.models.Strip.afterUpdate(async (strip, { transaction }) => {
    const previousTimeZone = strip.changed("timeZone") && strip.previous("timeZone");
    if (previousTimeZone) await schedules.replanSchedules(strip, previousTimeZone, transaction);
  });
  scheduleFiringJobs(context, runs);
}
