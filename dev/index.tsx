import { App } from "@qabas/app/src/App";
import { createSocketGatewayService } from "@qabas/app/src/services/gateway-service";
import type { AppServices } from "@qabas/app/src/services/services";
import { registerRootComponent } from "expo";
import { createLocalPairingService } from "./src/app/local-pairing-service.ts";
import { createLocalPlatformSignInService } from "./src/app/local-platform-sign-in-service.ts";
import { createLocalPushService } from "./src/app/local-push-service.ts";
import { WORKBENCH_PATH } from "./src/workbench/workbench-path.ts";

// Only `npm run dev` sets this. It is not EXPO_PUBLIC_API_URL, so that a production address left in the shell can
// never reach the browser tests' build or Metro's cache of it. That build is served on the API's own origin.
const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin;
const workbenchUrl = apiUrl + WORKBENCH_PATH;
const gateway = createSocketGatewayService(apiUrl);

const services: AppServices = {
  apiUrl,
  gateway,
  pairing: createLocalPairingService(apiUrl),
  push: createLocalPushService(gateway, workbenchUrl),
  platformSignIn: createLocalPlatformSignInService(workbenchUrl),
};

registerRootComponent(() => <App services={services} />);
