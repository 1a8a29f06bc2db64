import type { PlatformProvider } from "@qabas/contract";

export { createPlatformSignInService } from "./platform-sign-in/create-platform-sign-in-service";

export interface PlatformCredential {
  idToken: string;
  displayName?: string;
}

export interface PlatformSignInService {
  /** The providers that this device and this build can use. */
  listProviders(): Promise<PlatformProvider[]>;
  /** Shows the provider's prompt, and resolves to `null` if the user cancels it. The token carries `nonce`. */
  requestCredential(provider: PlatformProvider, nonce: string): Promise<PlatformCredential | null>;
}
