import type { PlatformSignInService } from "../platform-sign-in-service";

/** The web app contacts no host but its own server, so it offers no provider. */
export function createPlatformSignInService(): PlatformSignInService {
  return {
    listProviders: () => Promise.resolve([]),
    requestCredential: (provider) => Promise.reject(new Error(`provider ${provider} is not available on web`)),
  };
}
