import { randomUUID } from "node:crypto";
import type { PlatformProvider } from "@qabas/contract";
import { createLocalTokenIssuer } from "@qabas/dev/accounts/local-token-issuer.ts";
import { describe, expect, test } from "vitest";
import { createApiClient, registerAccount, requireSuccess, startTestServer } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

const server = await startSuiteServer();
const anonymous = createApiClient(server);

const REJECTION = { status: 401, body: { error: { code: "platform_token_rejected" } } };

const createIdentity = () => ({ sub: randomUUID(), email: `${randomUUID()}@qabas.test` });

async function signToken(claims: object = {}, provider: PlatformProvider = "google", issuer = server.localTokenIssuer) {
  const { nonce } = await requireSuccess(anonymous.post("/api/auth/nonce"));
  return { provider, idToken: await issuer.signToken(provider, { nonce, ...createIdentity(), ...claims }) };
}

const signIn = (input: object) => anonymous.post("/api/auth/platform", input);

describe("a valid token", () => {
  test.each(["apple", "google"] as const)("from %s creates an account without a password", async (provider) => {
    const identity = createIdentity();
    const { body: session } = await signIn(await signToken({ ...identity, name: "المحل" }, provider));

    const { body: user } = await createApiClient(server, session.token).get("/api/account");
    expect(user).toMatchObject({ email: identity.email, displayName: "المحل", hasPassword: false });
  });

  test("is accepted in Apple's form, with the name beside it and email_verified as a string", async () => {
    const input = await signToken({ name: undefined, email_verified: "true" }, "apple");
    expect((await signIn({ ...input, displayName: "المكتب" })).body.user.displayName).toBe("المكتب");
  });

  test("is accepted with a name that is too long to store", async () => {
    const { body } = await signIn(await signToken({ email: "long-name@qabas.test", name: "م".repeat(41) }));
    expect(body.user.displayName).toBe("long-name");
  });

  test.each(["changed@qabas.test", undefined])("finds the account again when its email is %s", async (email) => {
    const identity = createIdentity();
    const { user } = await requireSuccess(signIn(await signToken(identity)));
    expect((await signIn(await signToken({ ...identity, email }))).body.user).toEqual(user);
  });

  test("creates one account from concurrent first sign-ins", async () => {
    const identity = createIdentity();
    const inputs = await Promise.all([signToken(identity), signToken(identity), signToken(identity)]);
    const sessions = await Promise.all(inputs.map((input) => requireSuccess(signIn(input))));
    expect(new Set(sessions.map((session) => session.user.id)).size).toBe(1);
  });

  test("works once, also concurrently", async () => {
    const input = await signToken();
    const responses = await Promise.all([signIn(input), signIn(input), signIn(input)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  test("is not joined to the password account that has its address", async () => {
    const { email } = await registerAccount(server);
    expect((await signIn(await signToken({ email: email.toUpperCase() }))).body.error.code).toBe("email_taken");
  });

  test("is not joined to another provider's account with the same subject and address", async () => {
    const identity = createIdentity();
    await requireSuccess(signIn(await signToken(identity, "google")));
    expect((await signIn(await signToken(identity, "apple"))).body.error.code).toBe("email_taken");
  });
});

describe("a token is rejected", () => {
  test.each([
    ["from another issuer", { iss: "https://other.issuer.test" }],
    ["for another app", { aud: "other-app" }],
    ["past its expiry", { exp: 1 }],
    ["without an expiry", { exp: undefined }],
    ["without a subject", { sub: undefined }],
    ["without a nonce", { nonce: undefined }],
    ["with a nonce that the server did not issue", { nonce: "0123456789abcdef" }],
    ["with an unverified address", { email_verified: "false" }],
  ])("%s", async (_description, claims) => {
    expect(await signIn(await signToken(claims))).toMatchObject(REJECTION);
  });

  test("when another key signed it", async () => {
    const otherIssuer = await createLocalTokenIssuer(server.clock);
    expect(await signIn(await signToken({}, "google", otherIssuer))).toMatchObject(REJECTION);
  });

  test("when it is unsigned", async () => {
    const [, payload] = (await signToken()).idToken.split(".");
    const idToken = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${payload}.`;
    expect(await signIn({ provider: "google", idToken })).toMatchObject(REJECTION);
  });

  test("when it is sent as the other provider's", async () => {
    expect(await signIn({ ...(await signToken({}, "google")), provider: "apple" })).toMatchObject(REJECTION);
  });

  test("when its nonce is 15 minutes old", async () => {
    const input = await signToken();
    // Stopped, so that the expiry check refuses the nonce before the clean-up job deletes it.
    await server.stop();
    await server.clock.advance(15 * 60_000);
    await server.start();

    expect(await signIn(input)).toMatchObject(REJECTION);
  });
});

describe("an account without a password", () => {
  async function createPlatformAccount() {
    const { token, user } = await requireSuccess(signIn(await signToken()));
    return { ...createApiClient(server, token), email: user.email };
  }

  test("is deleted without one", async () => {
    const account = await createPlatformAccount();
    expect((await account.delete("/api/account")).status).toBe(204);
  });

  test("can set one and sign in with it", async () => {
    const { email, put } = await createPlatformAccount();
    expect((await put("/api/account/password", { newPassword: "new-password" })).body.hasPassword).toBe(true);
    expect((await anonymous.post("/api/auth/login", { email, password: "new-password" })).status).toBe(200);
  });

  test("accepts no password at sign-in", async () => {
    const { email } = await createPlatformAccount();
    expect((await anonymous.post("/api/auth/login", { email, password: "any-password" })).status).toBe(401);
  });
});

test("an unused nonce is deleted after it expires", async () => {
  await requireSuccess(anonymous.post("/api/auth/nonce"));
  await server.clock.advance(15 * 60_000);
  expect(await server.query("SELECT * FROM sign_in_nonces")).toEqual([]);
});

test("a server without client ids or a mail server answers not_configured", async ({ onTestFinished }) => {
  const ownServer = await startTestServer({ mailer: null, platformIssuers: {} });
  onTestFinished(() => ownServer.close());
  const client = createApiClient(ownServer);

  expect((await client.post("/api/auth/platform", await signToken())).body.error.code).toBe("not_configured");
  expect((await client.post("/api/auth/reset-code", { email: "a@qabas.test" })).body.error.code).toBe("not_configured");
});
