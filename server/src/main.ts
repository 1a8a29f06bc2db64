import { fileURLToPath } from "node:url";
import { createSmtpMailer } from "./accounts/mailer.ts";
import { createPlatformIssuers } from "./accounts/platform-issuers.ts";
import { createRelayPushSender } from "./alerts/push-sender.ts";
import { systemClock } from "./clock.ts";
import { runCommandLine } from "./command-line.ts";
import { createServer } from "./create-server.ts";
import { createWebHandler } from "./http/web-handler.ts";
import { createLogger } from "./logger.ts";

const WEB_DIRECTORY = fileURLToPath(new URL("../../app/dist", import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommandLine(async (settings) => {
  const logger = createLogger(settings.logLevel);
  const server = await createServer({
    settings,
    clock: systemClock,
    logger,
    mailer: settings.mail && createSmtpMailer(settings.mail),
    pushSender: settings.pushRelayUrl === null ? null : createRelayPushSender(settings.pushRelayUrl),
    platformIssuers: createPlatformIssuers(settings),
    webHandler: createWebHandler(WEB_DIRECTORY),
  });
  logger.info({ url: server.url, gatewayUrl: server.gatewayUrl, cluster: settings.cluster }, "server started");

  // The listeners stay, because npm forwards a terminal's Ctrl-C as a second signal.
  const signal = await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ signal }, "server stopping");
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
});
