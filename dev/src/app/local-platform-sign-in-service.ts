import type { PlatformCredential, PlatformSignInService } from "@qabas/app/src/services/platform-sign-in-service";

/** Gets each ID token from the workbench's local issuer, with no prompt. The server verifies it as usual. */
export function createLocalPlatformSignInService(workbenchUrl: string): PlatformSignInService {
  return {
    listProviders: () => Promise.resolve(["apple", "google"]),
    async requestCredential(provider, nonce) {
      const response = await fetch(`${workbenchUrl}/platform-tokens`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ provider, nonce }),
      });
      if (!response.ok) throw new Error(`the local token issuer answered with status ${response.status}`);
      return (await response.json()) as PlatformCredential;
    },
  };
}
