import { emailSchema, type PlatformProvider } from "@qabas/contract";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import * as z from "zod";
import { ApiError } from "../http/api-error.ts";
import type { Settings } from "../settings.ts";

const APPLE_KEYS_URL = new URL("https://appleid.apple.com/auth/keys");
const GOOGLE_KEYS_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");

interface PlatformIssuer {
  /** The accepted values of the `iss` claim. */
  issuerNames: string[];
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
  getKey: JWTVerifyGetKey;
}

/** Holds only the providers that are configured. */
export type PlatformIssuers = Partial<Record<PlatformProvider, PlatformIssuer>>;

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  name: z.string().optional(),
});
export type IdentityClaims = z.infer<typeof identityClaimsSchema>;

export function createPlatformIssuers({ appleClientIds, googleClientIds }: Settings): PlatformIssuers {
  const issuers: PlatformIssuers = {};
  if (appleClientIds.length > 0) {
    issuers.apple = {
      issuerNames: ["https://appleid.apple.com"],
      clientIds: appleClientIds,
      getKey: createRemoteJWKSet(APPLE_KEYS_URL),
    };
  }
  if (googleClientIds.length > 0) {
    issuers.google = {
      issuerNames: ["https://accounts.google.com", "accounts.google.com"],
      clientIds: googleClientIds,
      getKey: createRemoteJWKSet(GOOGLE_KEYS_URL),
    };
  }
  return issuers;
}

/** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
export async function verifyIdToken(issuer: PlatformIssuer, idToken: string, now: number): Promise<IdentityClaims> {
  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await issuer.getKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError("unavailable", "the provider's signing keys could not be fetched");
    }
  };

  try {
    const { payload } = await jwtVerify(idToken, getKey, {
      algorithms: ["RS256"],
      issuer: issuer.issuerNames,
      audience: issuer.clientIds,
      requiredClaims: ["exp"],
      currentDate: new Date(now),
    });
    return identityClaimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const reason = error instanceof errors.JOSEError ? error.message : "malformed claims";
    throw new ApiError("platform_token_rejected", `idToken was rejected: ${reason}`);
  }
}
