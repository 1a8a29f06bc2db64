import { HOUR_MS } from "@qabas/contract";
import type { ApiRouters, ServerContext } from "../context.ts";
import type { RunService } from "../runs/run-service.ts";
import { deleteExpiredNotifications } from "./history.ts";
import { defineAlertModels, type AlertContext } from "./models.ts";
import { addNotificationRoutes } from "./notification-routes.ts";
import type { PushSender } from "./push-sender.ts";
import { addPushTokenRoutes } from "./push-token-routes.ts";
import { sendDuePushes } from "./pushes.ts";
import { RelayQueue } from "./relay-queue.ts";
import { addRuleRoutes } from "./rule-routes.ts";
import { raiseFiringAlerts } from "./sources/firings.ts";
import { createOutageJob } from "./sources/outages.ts";
import { createOutletChangeJob } from "./sources/outlet-changes.ts";
import { createOverConsumptionJob } from "./sources/over-consumption.ts";
import { ALERT_TIMINGS } from "./timings.ts";

interface AlertDependencies {
  runs: RunService;
  pushSender: PushSender | null;
}

/** `stop` flushes what is held in memory. Call it after the jobs have stopped and before the database closes. */
export function startAlerts(
  serverContext: ServerContext,
  routers: ApiRouters,
  { runs, pushSender }: AlertDependencies,
): { stop(): Promise<void> } {
  const { database, jobs, logger, models } = serverContext;
  const context: AlertContext = { ...serverContext, models: { ...models, ...defineAlertModels(database) } };
  addRuleRoutes(context, routers.authenticated);
  addNotificationRoutes(context, routers.authenticated);
  addPushTokenRoutes(context, routers.authenticated);

  const flushOutletChanges = createOutletChangeJob(context);
  const flushReadings = createOverConsumptionJob(context);
  const relayQueue = pushSender && new RelayQueue(context, pushSender);
  const { pollIntervalMs, readingsIntervalMs } = ALERT_TIMINGS;
  jobs.scheduleJob("offline alerts", pollIntervalMs, createOutageJob(context));
  jobs.scheduleJob("outlet change alerts", pollIntervalMs, flushOutletChanges);
  jobs.scheduleJob("over-consumption alerts", readingsIntervalMs, flushReadings);
  jobs.scheduleJob("schedule alerts", pollIntervalMs, () => raiseFiringAlerts(context, runs));
  jobs.scheduleJob("pushes", pollIntervalMs, () => sendDuePushes(context, relayQueue));
  if (relayQueue) jobs.scheduleJob("push relay", pollIntervalMs, () => relayQueue.flush());
  jobs.scheduleJob("notification retention", HOUR_MS, () => deleteExpiredNotifications(context));

  return {
    async stop() {
      for (const result of await Promise.allSettled([flushOutletChanges(), flushReadings(), relayQueue?.flush()])) {
        if (result.status === "rejected") logger.error({ err: result.reason }, "buffered alerts were lost at shutdown");
      }
    },
  };
}
