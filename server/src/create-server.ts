import { EventEmitter } from "node:events";
import type { Capabilities } from "@qabas/contract";
import express, { Router, type RequestHandler } from "express";
import type { Logger } from "pino";
import { startAccounts } from "./accounts/accounts.ts";
import type { Mailer } from "./accounts/mailer.ts";
import type { PlatformIssuers } from "./accounts/platform-issuers.ts";
import { startAlerts } from "./alerts/alerts.ts";
import type { PushSender } from "./alerts/push-sender.ts";
import type { Clock } from "./clock.ts";
import { createClusterAdapter } from "./cluster/cluster-adapter.ts";
import { ProcessHints } from "./cluster/process-hints.ts";
import type { ServerContext } from "./context.ts";
import { createDatabasePools } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { LOCK_CHECK_INTERVAL_MS, ProcessLock } from "./db/process-lock.ts";
import { startEnergy } from "./energy/energy.ts";
import { AccessGuard } from "./http/access-guard.ts";
import { configureHttpApp } from "./http/http-app.ts";
import { createHttpServer, startListening } from "./http/http-server.ts";
import { JobScheduler } from "./jobs.ts";
import { LiveChannel } from "./live/live-channel.ts";
import { createLiveServer } from "./live/live-server.ts";
import { acceptPhoneConnections } from "./live/phone-connections.ts";
import { trackWatchers } from "./live/watchers.ts";
import { startSchedules } from "./schedules/schedules.ts";
import type { Settings } from "./settings.ts";
import { defineStripModels } from "./strips/models.ts";
import { startSwitchingCore } from "./switching-core.ts";

const SHUTDOWN_GRACE_MS = 2000;

export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer | null;
  pushSender: PushSender | null;
  platformIssuers: PlatformIssuers;
  /** Handles every path outside `/api` and `/health`. */
  webHandler: RequestHandler;
}

export interface RunningServer {
  url: string;
  gatewayUrl: string;
  /** Finishes requests in progress, stores what is held in memory, and closes every connection. */
  close(): Promise<void>;
}

type Cleanup = () => Promise<unknown>;

async function startComponents(
  dependencies: ServerDependencies,
  addCleanup: (cleanup: Cleanup) => void,
): Promise<Omit<RunningServer, "close">> {
  const { settings, clock, logger, mailer, pushSender, platformIssuers, webHandler } = dependencies;

  const app = express();
  const httpServer = createHttpServer(app, settings.tls);
  const io = createLiveServer(httpServer);

  const pools = createDatabasePools(settings.databaseUrl);
  const { database, commandDatabase } = pools;
  const cluster = settings.cluster ? createClusterAdapter(io, settings.databaseUrl, logger) : null;
  const processLock = new ProcessLock(settings, {
    // Phones are served only while the lock is held, so none gets a snapshot while this process is not listening.
    prepareConnection: async (client) => cluster?.listenOn(client),
    onLost(error) {
      logger.warn({ err: error }, "database connection lost");
      pools.abortConnections();
      // Phones read their strips again and are refused, so they stop showing the last states as live.
      io.local.emit("changed", { resource: "strips" });
    },
  });
  addCleanup(() => processLock.release());
  addCleanup(() => pools.close());
  if (cluster) addCleanup(() => cluster.close());
  await processLock.acquire();
  const jobs = new JobScheduler(clock, logger);
  addCleanup(() => jobs.stopJobs());
  jobs.scheduleJob("check database", LOCK_CHECK_INTERVAL_MS, () => processLock.check());
  await migrateDatabase(database);

  const hints = new ProcessHints(io, settings.cluster);
  const live = new LiveChannel(io, clock, trackWatchers(io, hints, jobs));
  const models = defineStripModels(database);
  const context: ServerContext = {
    settings,
    clock,
    logger,
    database,
    commandDatabase,
    models,
    events: new EventEmitter(),
    jobs,
    live,
    hints,
  };

  const routers = { anonymous: Router(), authenticated: Router() };
  const core = await startSwitchingCore(context, routers.authenticated);
  const { authenticateToken } = startAccounts(context, routers, { mailer, platformIssuers });
  startSchedules(context, routers, core.runs);
  const energy = startEnergy(context, routers);
  const alerts = startAlerts(context, routers, { runs: core.runs, pushSender });
  // The core stops first, so that its listeners store the last events too.
  for (const feature of [alerts, energy, core]) addCleanup(() => feature.stop());
  addCleanup(() => jobs.stopJobs());

  const capabilities: Capabilities = {
    passwordReset: mailer !== null,
    pushRelay: pushSender !== null,
    plainGateway: core.gatewayAddresses.plainUrl !== null,
    appleSignIn: platformIssuers.apple !== undefined,
    googleSignIn: platformIssuers.google !== undefined,
  };
  routers.anonymous.get("/capabilities", (_request, response) => void response.json(capabilities));

  const guard = new AccessGuard(authenticateToken, () => processLock.isHeld);
  configureHttpApp(app, context, { routers, guard, commandHandler: core.commandHandler, webHandler });
  acceptPhoneConnections(context, io, guard);
  addCleanup(async () => {
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await io.close();
    clearTimeout(graceTimer);
  });
  return { url: await startListening(httpServer, settings), gatewayUrl: core.gatewayAddresses.url };
}

/** Migrates the database and starts the API, the live channel and the gateway. A failed start leaves nothing open. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const cleanups: Cleanup[] = [];

  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup().catch((error: unknown) => dependencies.logger.error({ err: error }, "shutdown step failed"));
    }
  }

  try {
    return { ...(await startComponents(dependencies, (cleanup) => cleanups.push(cleanup))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
