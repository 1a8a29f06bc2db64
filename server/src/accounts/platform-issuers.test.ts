import { errors, generateKeyPair, SignJWT } from "jose";
import { expect, test } from "vitest";
import { parseSettings } from "../settings.ts";
import { createPlatformIssuers, verifyIdToken } from "./platform-issuers.ts";

const { publicKey, privateKey } = await generateKeyPair("RS256");

function createIssuers(environment: Record<string, string>) {
  return createPlatformIssuers(parseSettings({ DATABASE_URL: "postgres://127.0.0.1/qabas", ...environment }));
}

function signToken(iss: string, aud: string) {
  return new SignJWT({ iss, aud, sub: "subject", nonce: "nonce" })
    .setProtectedHeader({ alg: "RS256" })
    .setExpirationTime("1h")
    .sign(privateKey);
}

const issuers = createIssuers({ APPLE_CLIENT_IDS: "bundle-id", GOOGLE_CLIENT_IDS: "ios-client, android-client" });

test("a provider without client ids has no issuer", () => {
  expect(Object.keys(createIssuers({ GOOGLE_CLIENT_IDS: "ios-client" }))).toEqual(["google"]);
});

test.each([
  ["apple", "https://appleid.apple.com", "bundle-id"],
  ["google", "https://accounts.google.com", "ios-client"],
  ["google", "accounts.google.com", "android-client"],
] as const)("%s accepts the issuer %s and the audience %s", async (provider, iss, aud) => {
  const issuer = { ...issuers[provider]!, getKey: () => publicKey };
  expect(await verifyIdToken(issuer, await signToken(iss, aud), Date.now())).toMatchObject({ sub: "subject" });
});

test.each([
  { error: new TypeError("fetch failed"), code: "unavailable" },
  { error: new errors.JWKSTimeout(), code: "unavailable" },
  { error: new errors.JWKSNoMatchingKey(), code: "platform_token_rejected" },
])("a key lookup that throws $error.name is $code", async ({ error, code }) => {
  const issuer = { ...issuers.apple!, getKey: () => Promise.reject(error) };
  const idToken = await signToken("https://appleid.apple.com", "bundle-id");
  await expect(verifyIdToken(issuer, idToken, Date.now())).rejects.toMatchObject({ code });
});
