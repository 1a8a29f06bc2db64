import { stripProtocolSchema } from "@qabas/contract";
import { createServer, systemClock, type Settings } from "@qabas/server";
import { pino } from "pino";
import createPrettyStream from "pino-pretty";
import { prepareDevSchema } from "./dev-schema.ts";
import { seedDemoAccount } from "./seed/demo-account.ts";
import { startStandIns } from "./stand-ins.ts";
import { restoreStrips, saveStrips } from "./strips/strip-storage.ts";
import { WORKBENCH_PATH } from "./workbench/workbench-path.ts";
import { createWorkbench } from "./workbench/workbench.ts";

const SAVE_INTERVAL_MS = 2000;

export interface DevServer {
  /** On loopback, whatever host the server listens on. */
  url: string;
  gatewayUrl: string;
  isDemoLoginValid: boolean;
  close(): Promise<void>;
}

/** The real server with the stand-ins handed in, the workbench, the simulated strips and the demo account. */
export async function startDevServer(settings: Settings): Promise<DevServer> {
  const { databaseUrl } = settings;
  const logger = pino({ level: settings.logLevel, base: null }, createPrettyStream({ sync: true }));
  const standIns = await startStandIns(systemClock);
  const { stripRegistry } = standIns;
  const webHandler = createWorkbench(standIns, databaseUrl);
  webHandler.get("/", (_request, response) => response.redirect(`${WORKBENCH_PATH}/`));
  const server = await createServer({ ...standIns.serverServices, settings, clock: systemClock, logger, webHandler });
  const url = `http://127.0.0.1:${new URL(server.url).port}`;

  await prepareDevSchema(databaseUrl);
  await restoreStrips(databaseUrl, stripRegistry, server.gatewayUrl);
  const { isLoginValid } = await seedDemoAccount({ url, databaseUrl, stripRegistry });
  for (const protocol of stripProtocolSchema.options) stripRegistry.addStrip({ protocol });

  function trySaveStrips(): Promise<void> {
    return saveStrips(databaseUrl, stripRegistry).catch((error: Error) => {
      logger.warn(`saving the simulated strips failed: ${error.message}`);
    });
  }
  const stopSaving = systemClock.repeat(SAVE_INTERVAL_MS, trySaveStrips);

  return {
    url,
    gatewayUrl: server.gatewayUrl,
    isDemoLoginValid: isLoginValid,
    async close() {
      await stopSaving();
      await trySaveStrips();
      await server.close();
      await standIns.close();
    },
  };
}
