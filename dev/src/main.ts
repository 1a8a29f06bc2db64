import type { ChildProcess } from "node:child_process";
import { StartupError } from "@qabas/server";
import qrCode from "qrcode";
import { startDevServer, type DevServer } from "./dev-server.ts";
import { readDevSettings, type DevSettings } from "./dev-settings.ts";
import { startMetro } from "./metro.ts";
import { checkPortsAreFree, prepareDatabase } from "./preflight.ts";
import { DEMO_LOGIN } from "./seed/demo-data.ts";
import { WORKBENCH_PATH } from "./workbench/workbench-path.ts";

async function printAddresses({ appPort, lanAddress }: DevSettings, server: DevServer, apiUrl: string): Promise<void> {
  console.log(`
  Qabas is running. Ctrl-C stops it.

  App         http://localhost:${appPort}  (the first load waits for Metro to bundle)
  Demo login  ${DEMO_LOGIN.email}  ${server.isDemoLoginValid ? DEMO_LOGIN.password : "(its password was changed)"}
  Workbench   ${server.url}${WORKBENCH_PATH}/
  API         ${apiUrl}
  Gateway     ${server.gatewayUrl}
`);
  if (!lanAddress) return;
  const expoGoUrl = `exp://${lanAddress}:${appPort}`;
  console.log(`  Expo Go     ${expoGoUrl}\n\n${await qrCode.toString(expoGoUrl, { type: "terminal", small: true })}`);
}

/** Resolves to the exit code. The signal listeners stay, because npm forwards a second copy of Ctrl-C. */
function waitForShutdown(metro: ChildProcess): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(0));
    metro.once("exit", (exitCode) => resolve(exitCode ?? 1));
  });
}

try {
  const settings = readDevSettings();
  await checkPortsAreFree(settings);
  await prepareDatabase(settings.server.databaseUrl);
  const server = await startDevServer(settings.server);
  const apiUrl = settings.lanAddress ? `http://${settings.lanAddress}:${settings.server.port}` : server.url;
  const shutdown = waitForShutdown(await startMetro(settings, apiUrl));
  await printAddresses(settings, server, apiUrl);
  const exitCode = await shutdown;
  await server.close();
  process.exit(exitCode);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
