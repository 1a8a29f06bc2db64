import { platformProviderSchema, type PlatformProvider } from "@qabas/contract";
import type { Clock, PlatformIssuers } from "@qabas/server";
import express, { type Router } from "express";
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";

const CLIENT_ID = "qabas-dev";
const TOKEN_LIFETIME_SECONDS = 60 * 60;

export interface LocalTokenIssuer {
  /** Handed to the server in place of Apple's and Google's issuer names and keys. */
  platformIssuers: PlatformIssuers;
  /** Signs an ID token for the provider's test identity. `claims` override the defaults. */
  signToken(provider: PlatformProvider, claims: JWTPayload): Promise<string>;
  /** Serves `POST /platform-tokens {provider, nonce}`, which answers `{idToken}`. */
  router: Router;
}

function getIssuerName(provider: PlatformProvider): string {
  return `https://${provider}.issuer.test`;
}

/** Stands in for Apple and Google with a key pair of its own. */
export async function createLocalTokenIssuer(clock: Clock): Promise<LocalTokenIssuer> {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const getKey = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

  function signToken(provider: PlatformProvider, claims: JWTPayload): Promise<string> {
    const payload = {
      iss: getIssuerName(provider),
      aud: CLIENT_ID,
      exp: Math.floor(clock.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      sub: `${provider}-user`,
      email: `${provider}@qabas.test`,
      email_verified: true,
      name: "حساب تجريبي",
      ...claims,
    };
    return new SignJWT(payload).setProtectedHeader({ alg: "RS256" }).sign(privateKey);
  }

  const router = express.Router().post("/platform-tokens", async (request, response) => {
    const provider = platformProviderSchema.parse(request.body.provider);
    response.json({ idToken: await signToken(provider, { nonce: request.body.nonce }) });
  });

  return {
    platformIssuers: {
      apple: { issuerNames: [getIssuerName("apple")], clientIds: [CLIENT_ID], getKey },
      google: { issuerNames: [getIssuerName("google")], clientIds: [CLIENT_ID], getKey },
    },
    signToken,
    router,
  };
}
