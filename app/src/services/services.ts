import type { GatewayService } from "./gateway-service";
import type { PairingService } from "./pairing-service";
import type { PlatformSignInService } from "./platform-sign-in-service";
import type { PushService } from "./push-service";

/** What an entry point hands to `App`. */
export interface AppServices {
  /** The server's origin, without `/api` or a trailing slash. */
  apiUrl: string;
  gateway: GatewayService;
  pairing: PairingService;
  push: PushService;
  platformSignIn: PlatformSignInService;
}

let currentServices: AppServices | null = null;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error("getServices() was called before App mounted");
  return currentServices;
}
