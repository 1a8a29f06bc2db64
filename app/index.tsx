import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createSocketGatewayService } from "./src/services/gateway-service";
import { createHotspotPairingService } from "./src/services/pairing/hotspot-pairing-service";
import { createPlatformSignInService } from "./src/services/platform-sign-in-service";
import { createPushService } from "./src/services/push-service";
import type { AppServices } from "./src/services/services";

// Only a web build can lack the setting: metro.config.js refuses a phone build without it.
const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL || window.location.href).origin;
const gateway = createSocketGatewayService(apiUrl);

const services: AppServices = {
  apiUrl,
  gateway,
  pairing: createHotspotPairingService(),
  push: createPushService(gateway),
  platformSignIn: createPlatformSignInService(),
};

registerRootComponent(() => <App services={services} />);
