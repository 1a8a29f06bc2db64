import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt, type DiscoveryDocument } from "expo-auth-session";
import { Platform } from "react-native";
import type { PlatformCredential } from "../platform-sign-in-service";

const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

function getClientId(): string | undefined {
  return Platform.OS === "ios"
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
}

export function isGoogleSignInAvailable(): boolean {
  return Boolean(getClientId());
}

/** The authorization code flow with PKCE, which needs no client secret in an installed app. */
export async function requestGoogleCredential(nonce: string): Promise<PlatformCredential | null> {
  const clientId = getClientId();
  if (!clientId) throw new Error(`this build has no Google client id for ${Platform.OS}`);
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email", "profile"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce, hl: "ar" },
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type !== "success" && result.type !== "error") return null;
  const { code, error } = result.params;
  if (error === "access_denied") return null;
  if (result.type === "error" || !code || !request.codeVerifier) {
    throw result.error ?? new Error("Google's redirect has no authorization code");
  }

  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return { idToken };
}
