import type { Router } from "express";
import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { ProcessHints } from "./cluster/process-hints.ts";
import type { DatabasePools } from "./db/database.ts";
import type { EventBus } from "./events.ts";
import type { JobScheduler } from "./jobs.ts";
import type { LiveChannel } from "./live/live-channel.ts";
import type { Settings } from "./settings.ts";
import type { StripModels } from "./strips/models.ts";

/** What every feature is given. */
export interface ServerContext extends Pick<DatabasePools, "database" | "commandDatabase"> {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  models: StripModels;
  events: EventBus;
  jobs: JobScheduler;
  live: LiveChannel;
  hints: ProcessHints;
}

/** A feature adds its routes to these, with paths relative to `/api`. */
export interface ApiRouters {
  anonymous: Router;
  /** Requests reach this router only with a valid session and within the account's rate limit. */
  authenticated: Router;
}
