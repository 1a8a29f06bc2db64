import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from "expo-apple-authentication";
import type { PlatformCredential } from "../platform-sign-in-service";

export function isAppleSignInAvailable(): Promise<boolean> {
  return isAvailableAsync();
}

export async function requestAppleCredential(nonce: string): Promise<PlatformCredential | null> {
  try {
    const { identityToken, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (!identityToken) throw new Error("Apple returned a credential without identityToken");
    // Apple gives the name on the first authorization only.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
    return { idToken: identityToken, displayName: displayName || undefined };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}
