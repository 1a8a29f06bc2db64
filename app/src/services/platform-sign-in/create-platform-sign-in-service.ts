import type { PlatformProvider } from "@qabas/contract";
import type { PlatformSignInService } from "../platform-sign-in-service";
import { isAppleSignInAvailable, requestAppleCredential } from "./apple-sign-in";
import { isGoogleSignInAvailable, requestGoogleCredential } from "./google-sign-in";

export function createPlatformSignInService(): PlatformSignInService {
  return {
    async listProviders() {
      const providers: PlatformProvider[] = [];
      if (await isAppleSignInAvailable()) providers.push("apple");
      if (isGoogleSignInAvailable()) providers.push("google");
      return providers;
    },
    requestCredential: (provider, nonce) =>
      provider === "apple" ? requestAppleCredential(nonce) : requestGoogleCredential(nonce),
  };
}
