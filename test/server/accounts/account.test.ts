import { describe, expect, test } from "vitest";
import {
  connectPhone,
  createApiClient,
  pairStrip,
  registerAccount,
  requireSuccess,
  type TestAccount,
} from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";
import { startSecondSession } from "./second-session.ts";

const server = await startSuiteServer();

async function getSignInStatus({ email }: TestAccount, password: string) {
  return (await createApiClient(server).post("/api/auth/login", { email, password })).status;
}

function changePassword(account: TestAccount, newPassword: string) {
  return account.put("/api/account/password", { currentPassword: account.password, newPassword });
}

describe("the display name", () => {
  test("is trimmed and stored as text", async () => {
    const account = await registerAccount(server);
    await account.patch("/api/account", { displayName: "  <b>محل 2</b> ' $1  " });
    expect((await account.get("/api/account")).body.displayName).toBe("<b>محل 2</b> ' $1");
  });

  test("cannot be blank", async () => {
    const account = await registerAccount(server);
    const { body } = await account.patch("/api/account", { displayName: " " });
    expect(body.error).toMatchObject({ code: "invalid", field: "displayName" });
  });

  test("is the only field that an edit changes", async () => {
    const account = await registerAccount(server);
    await account.patch("/api/account", { displayName: "المحل", email: "other@qabas.test", passwordHash: null });
    expect((await account.get("/api/account")).body).toEqual({ ...account.user, displayName: "المحل" });
  });
});

describe("a password change", () => {
  test("replaces the password", async () => {
    const account = await registerAccount(server);
    await changePassword(account, "new-password");

    expect(await getSignInStatus(account, account.password)).toBe(401);
    expect(await getSignInStatus(account, "new-password")).toBe(200);
  });

  test.each(["wrong-password", undefined])("is refused when currentPassword is %s", async (currentPassword) => {
    const account = await registerAccount(server);
    const response = await account.put("/api/account/password", { currentPassword, newPassword: "new-password" });

    expect(response).toMatchObject({ status: 403, body: { error: { field: "currentPassword" } } });
    expect(await getSignInStatus(account, account.password)).toBe(200);
  });

  test("ends every session but the caller's", async () => {
    const account = await registerAccount(server);
    const secondSession = await startSecondSession(account);
    const secondPhone = await connectPhone(secondSession);

    await changePassword(account, "new-password");

    expect((await secondSession.get("/api/strips")).status).toBe(401);
    expect((await account.get("/api/strips")).status).toBe(200);
    await expect.poll(() => secondPhone.socket.connected).toBe(false);
  });

  test("succeeds for only one of two sessions that make it concurrently", async () => {
    const account = await registerAccount(server);
    const sessions = [account, await startSecondSession(account)];

    const responses = await Promise.all(sessions.map((session, index) => changePassword(session, `password-${index}`)));

    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([200, 401]);
    expect(await getSignInStatus(account, `password-${statuses.indexOf(200)}`)).toBe(200);
  });

  test("leaves no session from a concurrent sign-in with the old password", async () => {
    const account = await registerAccount(server);
    async function signInUntilRefused() {
      while ((await getSignInStatus(account, account.password)) === 200);
    }

    await Promise.all([
      requireSuccess(changePassword(account, "new-password")),
      ...Array.from({ length: 4 }, signInUntilRefused),
    ]);

    expect(await server.query("SELECT 1 FROM sessions WHERE user_id = $1", [account.user.id])).toHaveLength(1);
  });
});

describe("deleting the account", () => {
  test.each([{ password: "wrong-password" }, {}, undefined])("is refused with the body %j", async (body) => {
    const account = await registerAccount(server);
    expect((await account.delete("/api/account", body)).status).toBe(403);
    expect((await account.get("/api/account")).status).toBe(200);
  });

  test("ends every session and closes the phones' and strips' connections", async () => {
    const account = await registerAccount(server);
    const strip = await pairStrip(account);
    const secondSession = await startSecondSession(account);
    const secondPhone = await connectPhone(secondSession);

    expect((await account.delete("/api/account", { password: account.password })).status).toBe(204);

    expect((await account.get("/api/strips")).status).toBe(401);
    expect((await secondSession.get("/api/strips")).status).toBe(401);
    await expect.poll(() => [secondPhone.socket.connected, strip.device.isConnected]).toEqual([false, false]);
  });

  test("frees its e-mail address and its serials", async () => {
    const account = await registerAccount(server);
    const { serial } = await pairStrip(account);
    await account.delete("/api/account", { password: account.password });

    const newAccount = await registerAccount(server, { email: account.email });
    await pairStrip(newAccount, { serial });

    expect((await newAccount.get("/api/strips")).body).toMatchObject([{ serial, userId: newAccount.user.id }]);
  });

  test("leaves another account's strips alone", async () => {
    const [account, otherAccount] = await Promise.all([registerAccount(server), registerAccount(server)]);
    const [, otherStrip] = await Promise.all([pairStrip(account), pairStrip(otherAccount)]);

    await requireSuccess(account.delete("/api/account", { password: account.password }));
    await otherAccount.post("/api/commands", { cmdId: "c_1", serial: otherStrip.serial, outlet: 0, on: true });

    await expect.poll(async () => (await otherAccount.get("/api/commands/c_1")).body.status).toBe("acked");
  });
});
