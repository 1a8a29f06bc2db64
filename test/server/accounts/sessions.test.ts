import { DAY_MS } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { bindAccount, connectPhone, registerAccount, startTestServer } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";
import { startSecondSession } from "./second-session.ts";

const server = await startSuiteServer();

describe("sign-out", () => {
  test("refuses the token at once and closes its socket", async () => {
    const account = await registerAccount(server);
    const phone = await connectPhone(account);

    expect((await account.post("/api/auth/logout")).status).toBe(204);
    expect((await account.get("/api/strips")).body.error.code).toBe("unauthorized");
    await expect.poll(() => phone.socket.connected).toBe(false);
  });

  test("leaves the account's other sessions connected", async () => {
    const account = await registerAccount(server);
    const secondSession = await startSecondSession(account);
    const secondPhone = await connectPhone(secondSession);

    await account.post("/api/auth/logout");

    expect((await secondSession.patch("/api/account", { displayName: "المكتب" })).status).toBe(200);
    expect((await secondPhone.waitForEvent("changed")).payload).toEqual({ resource: "account" });
  });

  test("takes effect at once on another process of a cluster", async ({ onTestFinished }) => {
    const firstServer = await startTestServer({ environment: { CLUSTER: "true" } });
    onTestFinished(() => firstServer.close());
    const account = await registerAccount(firstServer);
    const accountOnSecondServer = bindAccount(account, await firstServer.startSecondServer());
    const phone = await connectPhone(accountOnSecondServer);

    await account.post("/api/auth/logout");

    expect((await accountOnSecondServer.get("/api/strips")).status).toBe(401);
    await expect.poll(() => phone.socket.connected).toBe(false);
  });
});

describe("idle expiry", () => {
  const readSessions = (userId: string) =>
    server.query("SELECT last_used_at FROM sessions WHERE user_id = $1", [userId]);

  test("ends a session, its row and its socket after 90 idle days", async () => {
    const account = await registerAccount(server);
    const phone = await connectPhone(account);

    await server.clock.advance(90 * DAY_MS);

    expect((await account.get("/api/strips")).status).toBe(401);
    expect(await readSessions(account.user.id)).toEqual([]);
    await expect.poll(() => phone.socket.connected).toBe(false);
  });

  test("counts from the last use, across a restart", async () => {
    const account = await registerAccount(server);
    await account.get("/api/strips");
    await server.clock.advance(89 * DAY_MS);
    await account.get("/api/strips");
    await server.restart();
    await server.clock.advance(89 * DAY_MS);

    expect((await account.get("/api/strips")).status).toBe(200);
  });

  test("does not write the last use again within the hour", async () => {
    const account = await registerAccount(server);
    const sessionsAtRegistration = await readSessions(account.user.id);
    await server.clock.advance(30 * 60 * 1000);

    expect((await account.get("/api/strips")).status).toBe(200);
    expect(await readSessions(account.user.id)).toEqual(sessionsAtRegistration);
  });
});
