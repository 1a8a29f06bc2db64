import { afterAll, expect, onTestFinished, test } from "vitest";
import { sendCommand, switchOutlet, waitForOutcome } from "../support/commands.ts";
import { queryDatabase } from "@qabas/dev/database.ts";
import { createTestDatabase, pairStrip, registerAccount } from "../support/index.ts";
import { spawnScript, startServerProcess } from "../support/server-process.ts";

const database = await createTestDatabase();
const environment = { DATABASE_URL: database.url, LOG_LEVEL: "debug" };
const server = await startServerProcess(environment);

afterAll(async () => {
  await server.stop();
  await database.drop();
});

async function setUp() {
  const account = await registerAccount(server);
  const strip = await pairStrip(account);
  onTestFinished(() => strip.device.close());
  return { account, strip };
}

test("after kill -9, a command inside its deadline is delivered and an overdue one times out", async () => {
  const { account, strip } = await setUp();
  strip.device.setFaults({ loseWifi: true });
  const overdue = await sendCommand(account, strip, 0, true);
  const inTime = await sendCommand(account, strip, 1, true);
  await server.stop("SIGKILL");
  // Moving the deadlines makes the result independent of how long this machine takes to start a process.
  const moveDeadline = "UPDATE commands SET deadline = now() + $2::interval WHERE id = $1";
  await queryDatabase(database.url, moveDeadline, [overdue.id, "0 seconds"]);
  await queryDatabase(database.url, moveDeadline, [inTime.id, "1 minute"]);
  await server.start();
  strip.device.setFaults({ loseWifi: false });

  expect([await waitForOutcome(account, overdue), await waitForOutcome(account, inTime)]).toEqual(["timeout", "acked"]);
  expect(strip.device.relays).toEqual([false, true, false, false]);
});

test("the log is JSON lines without passwords, tokens or strip secrets", async () => {
  const { account, strip } = await setUp();
  await account.post("/api/auth/login", { email: account.email, password: "a-wrong-password" });
  await switchOutlet(account, strip, 0, true);

  const messages = server.output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).msg);
  expect(messages).toContain("strip claimed");
  for (const secret of [account.password, "a-wrong-password", account.token, strip.device.login!.password]) {
    expect(server.output).not.toContain(secret);
  }
});

test("release-serial frees a serial for another account", async () => {
  const { strip } = await setUp();
  const release = spawnScript("release-serial", environment, [strip.serial.toLowerCase()]);
  expect(await release.exitCode).toBe(0);
  const newOwner = await registerAccount(server);
  expect((await newOwner.post("/api/pairings", { serial: strip.serial })).status).toBe(201);
});

test("a second process on the database exits with one line that names the cause", async () => {
  const second = spawnScript("start", { ...environment, PORT: "0", MQTT_PORT: "0" });
  expect(await second.exitCode).toBe(1);
  expect(second.getOutput()).toMatch(/^qabas: another Qabas process is using this database.*\n$/);
});

test("SIGTERM ends the process cleanly while a strip is connected", async () => {
  await setUp();
  expect(await server.stop("SIGTERM")).toBe(0);
});
