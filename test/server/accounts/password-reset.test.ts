import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { connectPhone, createApiClient, registerAccount, startTestServer } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";
import { waitForResetCode } from "../../support/reset-code.ts";

const server = await startSuiteServer();
const anonymous = createApiClient(server);

const requestCode = (email: string) => anonymous.post("/api/auth/reset-code", { email });
const listMails = (email: string) => server.mailCatcher.messages.filter((mail) => mail.to === email);
const createWrongCode = (code: string) => code.replace(/^./, (digit) => (digit === "0" ? "1" : "0"));

function resetPassword(email: string, code: string, password = "new-password") {
  return anonymous.post("/api/auth/reset-password", { email, code, password });
}

async function registerWithCode() {
  const account = await registerAccount(server);
  await requestCode(account.email);
  return { account, email: account.email, code: await waitForResetCode(server, account.email) };
}

describe("requesting a code", () => {
  test("sends it by SMTP in an Arabic, right-to-left mail", async () => {
    const { email, code } = await registerWithCode();
    expect(code).toMatch(/^\d{8}$/);
    expect(listMails(email)).toMatchObject([
      { subject: "رمز إعادة تعيين كلمة المرور في قبس", html: expect.stringMatching(`dir="rtl"[^]*${code}`) },
    ]);
  });

  test("stores and logs no code", async () => {
    const { account, code } = await registerWithCode();
    const rows = await server.query("SELECT * FROM reset_codes WHERE user_id = $1", [account.user.id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify([rows, server.logs])).not.toContain(code);
  });

  test("allows 5 requests an hour, with the same answers whether or not the address has an account", async () => {
    const account = await registerAccount(server);
    const unknownEmail = `${randomUUID()}@qabas.test`;

    for (const email of [unknownEmail, account.email]) {
      const responses = await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
      expect(responses.map((response) => response.status)).toEqual(Array(5).fill(204));
      expect((await requestCode(email.toUpperCase())).status).toBe(429);
    }
    await expect.poll(() => listMails(account.email)).toHaveLength(5);
    expect(listMails(unknownEmail)).toEqual([]);
  });

  test("logs a failure of the mail server, and does not tell the caller", async ({ onTestFinished }) => {
    const ownServer = await startTestServer({ mailer: { sendMail: () => Promise.reject(new Error("SMTP 451")) } });
    onTestFinished(() => ownServer.close());
    const account = await registerAccount(ownServer);

    expect((await account.post("/api/auth/reset-code", { email: account.email })).status).toBe(204);
    await expect.poll(() => ownServer.logs.map((entry) => entry.msg)).toContain("reset mail was not sent");
  });
});

describe("using a code", () => {
  test("sets the new password and signs in", async () => {
    const { account, email, code } = await registerWithCode();
    const { body: session } = await resetPassword(email, code);

    expect((await createApiClient(server, session.token).get("/api/account")).body).toEqual(account.user);
    expect((await anonymous.post("/api/auth/login", { email, password: account.password })).status).toBe(401);
    expect((await anonymous.post("/api/auth/login", { email, password: "new-password" })).status).toBe(200);
  });

  test("ends every other session", async () => {
    const { account, email, code } = await registerWithCode();
    const phone = await connectPhone(account);
    await resetPassword(email, code);

    expect((await account.get("/api/strips")).status).toBe(401);
    await expect.poll(() => phone.socket.connected).toBe(false);
  });

  test("accepts Arabic-Indic digits, spaces and direction marks", async () => {
    const { email, code } = await registerWithCode();
    const typedCode = `\u200f ${[...code].map((digit) => "٠١٢٣٤٥٦٧٨٩"[Number(digit)]).join(" ")} `;
    expect((await resetPassword(email.toUpperCase(), typedCode)).status).toBe(200);
  });

  test("works once, also concurrently", async () => {
    const { email, code } = await registerWithCode();
    const responses = await Promise.all(Array.from({ length: 3 }, () => resetPassword(email, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])(
    "answers $expectedStatus after $wrongAttemptCount wrong attempts",
    async ({ wrongAttemptCount, expectedStatus }) => {
      const { email, code } = await registerWithCode();
      await Promise.all(Array.from({ length: wrongAttemptCount }, () => resetPassword(email, createWrongCode(code))));
      expect((await resetPassword(email, code)).status).toBe(expectedStatus);
    },
  );

  test("compares only 5 of 20 concurrent attempts", async () => {
    const { account, email, code } = await registerWithCode();
    await Promise.all(Array.from({ length: 20 }, () => resetPassword(email, createWrongCode(code))));
    const rows = await server.query("SELECT attempt_count FROM reset_codes WHERE user_id = $1", [account.user.id]);
    expect(rows).toEqual([{ attempt_count: 5 }]);
  });

  test("keeps the code when the new password is too short", async () => {
    const { email, code } = await registerWithCode();
    expect((await resetPassword(email, code, "short")).body.error.field).toBe("password");
    expect((await resetPassword(email, code)).status).toBe(200);
  });

  test("gives another account's address and an unknown one the same refusal", async () => {
    const [{ code }, { email: otherEmail }] = await Promise.all([registerWithCode(), registerWithCode()]);
    const { status, body } = await resetPassword(otherEmail, code);

    expect(body.error.code).toBe("wrong_code");
    expect(await resetPassword("unknown@qabas.test", code)).toMatchObject({ status, body });
  });
});

describe("a code lapses", () => {
  test("after 15 minutes", async () => {
    const { email, code } = await registerWithCode();
    // Stopped, so that the expiry check refuses the code before the clean-up job deletes it.
    await server.stop();
    await server.clock.advance(15 * 60_000);
    await server.start();

    expect((await resetPassword(email, code)).body.error.code).toBe("wrong_code");
  });

  test("and is then deleted", async () => {
    await registerWithCode();
    await server.clock.advance(15 * 60_000);
    expect(await server.query("SELECT * FROM reset_codes")).toEqual([]);
  });

  test("when a newer one is requested", async () => {
    const { email, code } = await registerWithCode();
    await requestCode(email);

    expect((await resetPassword(email, code)).status).toBe(400);
    expect((await resetPassword(email, await waitForResetCode(server, email, 1))).status).toBe(200);
  });

  test("when the password is changed", async () => {
    const { account, email, code } = await registerWithCode();
    await account.put("/api/account/password", { currentPassword: account.password, newPassword: "other-password" });
    expect((await resetPassword(email, code)).body.error.code).toBe("wrong_code");
  });
});
