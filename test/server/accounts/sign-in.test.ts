import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createApiClient, registerAccount } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

// Behind a trusted proxy, a test can state each request's IP address.
const server = await startSuiteServer({ environment: { TRUST_PROXY: "true", GATEWAY_URL: "mqtt://127.0.0.1" } });
const anonymous = createApiClient(server);

const createEmail = () => `${randomUUID()}@qabas.test`;

function signIn(email: string, password: string, ipAddress = "127.0.0.1") {
  return anonymous.post("/api/auth/login", { email, password }, { "X-Forwarded-For": ipAddress });
}

describe("registration", () => {
  test("answers with a working token and the user", async () => {
    const email = createEmail();
    const response = await anonymous.post("/api/auth/register", {
      email,
      password: "12345678",
      displayName: " المحل ",
    });

    expect(response.status).toBe(201);
    expect(response.body.user).toEqual({
      id: expect.any(String),
      createdAt: expect.any(String),
      email,
      displayName: "المحل",
      pushToken: null,
      hasPassword: true,
    });
    expect((await createApiClient(server, response.body.token).get("/api/account")).body).toEqual(response.body.user);
  });

  test.each([undefined, "", " \u200f"])(
    "takes the display name from the address when it is %j",
    async (displayName) => {
      const account = await registerAccount(server, { displayName });
      expect(`${account.user.displayName}@qabas.test`).toBe(account.email);
    },
  );

  test("creates one account from concurrent requests for one address", async () => {
    const email = createEmail();
    const responses = await Promise.all(
      [email, email.toUpperCase(), ` ${email} `].map((typedEmail) =>
        anonymous.post("/api/auth/register", { email: typedEmail, password: "12345678" }),
      ),
    );
    const outcomes = responses.map((response) => response.body.error?.code ?? "created");
    expect(outcomes.sort()).toEqual(["created", "email_taken", "email_taken"]);
  });

  test.each([
    ["email", "without a domain", "owner"],
    ["email", "with a second recipient", "a@qabas.test,b@qabas.test"],
    ["email", "with a line break", "a@qabas.test\r\nBcc: b@qabas.test"],
    ["email", "of 300 characters", `${"a".repeat(289)}@qabas.test`],
    ["password", "of 7 characters", "1234567"],
    ["password", "of 257 characters", "a".repeat(257)],
    ["password", "that is a number", 12345678],
    ["displayName", "of 41 characters", "م".repeat(41)],
    ["displayName", "with a NUL character", "a\0b"],
  ])("refuses %s %s", async (field, _description, value) => {
    const body = { email: createEmail(), password: "12345678", [field]: value };
    expect(await anonymous.post("/api/auth/register", body)).toMatchObject({
      status: 400,
      body: { error: { code: "invalid", field } },
    });
  });

  test("is limited to 300 attempts an hour from one IP address", async () => {
    const body = { email: createEmail(), password: "12345678" };
    const register = (ipAddress: string) =>
      anonymous.post("/api/auth/register", body, { "X-Forwarded-For": ipAddress });
    const responses = await Promise.all(Array.from({ length: 301 }, () => register("127.0.0.3")));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
    expect((await register("127.0.0.4")).body.error.code).toBe("email_taken");
  });

  test("stores and logs neither the password nor the token", async () => {
    const account = await registerAccount(server, { password: randomUUID() });
    const sql = "SELECT * FROM users JOIN sessions ON user_id = users.id WHERE email = $1";
    const [row] = await server.query(sql, [account.email]);

    expect(row!.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
    expect(JSON.stringify([row, server.logs])).not.toMatch(new RegExp(`${account.password}|${account.token}`));
  });
});

describe("sign-in", () => {
  test("accepts an address with capitals, outer spaces, Eastern digits and direction marks", async () => {
    const account = await registerAccount(server, { email: "shop12@qabas.test" });
    const response = await signIn("\u200f Shop١۲@Qabas.TEST \u200e", account.password);
    expect(response).toMatchObject({ status: 200, body: { user: account.user } });
  });

  test("takes the password as typed", async () => {
    const account = await registerAccount(server, { password: " كلمة سر ١٢٣ " });
    expect((await signIn(account.email, "كلمة سر ١٢٣")).status).toBe(401);
    expect((await signIn(account.email, " كلمة سر 123 ")).status).toBe(401);
    expect((await signIn(account.email, " كلمة سر ١٢٣ ")).status).toBe(200);
  });

  test("gives a wrong password and an unknown address the same answer", async () => {
    const account = await registerAccount(server);
    const { status, body } = await signIn(account.email, "wrong-password");

    expect([status, body.error.code]).toEqual([401, "wrong_credentials"]);
    expect(await signIn(createEmail(), "wrong-password")).toMatchObject({ status, body });
  });
});

describe("the limit of wrong passwords", () => {
  async function sendPasswords(email: string, password: string, count: number) {
    const responses = await Promise.all(Array.from({ length: count }, () => signIn(email, password)));
    return responses.map((response) => response.status).sort();
  }

  test("answers 10 concurrent wrong passwords, then refuses the right one too", async () => {
    const account = await registerAccount(server);
    expect(await sendPasswords(account.email, "wrong-password", 13)).toEqual([...Array(10).fill(401), 429, 429, 429]);
    expect((await signIn(account.email, account.password)).body.error.code).toBe("too_many_requests");
  });

  test("applies to one e-mail and IP address together", async () => {
    const [account, otherAccount] = await Promise.all([registerAccount(server), registerAccount(server)]);
    await sendPasswords(account.email, "wrong-password", 10);

    expect((await signIn(account.email, account.password, "127.0.0.2")).status).toBe(200);
    expect((await signIn(otherAccount.email, otherAccount.password)).status).toBe(200);
  });

  test("does not count right passwords", async () => {
    const account = await registerAccount(server);
    expect(await sendPasswords(account.email, account.password, 12)).toEqual(Array(12).fill(200));
  });

  test("also guards the routes that ask a signed-in user for the password", async () => {
    const account = await registerAccount(server);
    await sendPasswords(account.email, "wrong-password", 10);

    const passwordChange = { currentPassword: account.password, newPassword: "new-password" };
    expect((await account.put("/api/account/password", passwordChange)).status).toBe(429);
    expect((await account.delete("/api/account", { password: account.password })).status).toBe(429);
  });
});
