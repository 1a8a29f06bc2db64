export { createSmtpMailer, type Mailer } from "./accounts/mailer.ts";
export type { PlatformIssuers } from "./accounts/platform-issuers.ts";
export { createRelayPushSender, type PushDelivery, type PushSender } from "./alerts/push-sender.ts";
export { systemClock, type Clock } from "./clock.ts";
export { createServer, type RunningServer, type ServerDependencies } from "./create-server.ts";
export { createWebHandler } from "./http/web-handler.ts";
export { createLogger } from "./logger.ts";
export { parseSettings, StartupError, type Settings } from "./settings.ts";
