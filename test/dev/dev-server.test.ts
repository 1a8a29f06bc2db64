import type { Session, Strip } from "@qabas/contract";
import { queryDatabase } from "@qabas/dev/database.ts";
import { startDevServer } from "@qabas/dev/dev-server.ts";
import { DEMO_LOGIN } from "@qabas/dev/seed/demo-data.ts";
import type { WorkbenchState } from "@qabas/dev/workbench/workbench-state.ts";
import { parseSettings } from "@qabas/server";
import { afterAll, expect, test } from "vitest";
import { createApiClient, createTestDatabase, requireSuccess } from "../support/index.ts";

const database = await createTestDatabase();
// Port 0 gives every start a different gateway address.
const settings = parseSettings({ DATABASE_URL: database.url, PORT: "0", MQTT_PORT: "0", LOG_LEVEL: "error" });
let server = await startDevServer(settings);

afterAll(async () => {
  await server.close();
  await database.drop();
});

async function restartServer() {
  await server.close();
  server = await startDevServer(settings);
}

async function signInAsDemo() {
  const session = await requireSuccess(createApiClient(server).post<Session>("/api/auth/login", DEMO_LOGIN));
  const api = createApiClient(server, session.token);
  return { ...api, ...session, listStrips: () => requireSuccess(api.get<Strip[]>("/api/strips")) };
}

async function listSimulatedStrips() {
  return (await requireSuccess(createApiClient(server).get<WorkbenchState>("/workbench/api/state"))).strips;
}

async function findSimulatedStrip(serial: string) {
  return (await listSimulatedStrips()).find((strip) => strip.serial === serial);
}

async function countRows() {
  const counts = ["users", "locations", "strips", "modes", "schedules"].map(
    (table) => `(SELECT count(*)::int FROM ${table}) AS ${table}`,
  );
  return (await queryDatabase(database.url, `SELECT ${counts.join()}`))[0];
}

test("the demo account has online strips of every family", async () => {
  const strips = await (await signInAsDemo()).listStrips();
  const protocols = strips.filter((strip) => strip.online).map((strip) => strip.protocol);
  expect(new Set(protocols)).toEqual(new Set(["qabas", "tasmota", "shelly"]));
});

test("every metering demo strip has a month of history", async () => {
  const strips = await (await signInAsDemo()).listStrips();
  const sql = "SELECT DISTINCT strip_id FROM energy_samples WHERE period_start < now() - interval '30 days'";
  const stripIds = (await queryDatabase(database.url, sql)).map((row) => row.strip_id);
  const meteringStripIds = strips.filter((strip) => strip.supportsMetering).map((strip) => strip.id);
  expect(new Set(stripIds)).toEqual(new Set(meteringStripIds));
});

test("seeding again adds nothing, and keeps edits and deletions", async () => {
  const demo = await signInAsDemo();
  const [renamedStrip, deletedStrip] = await demo.listStrips();
  await requireSuccess(demo.patch(`/api/strips/${renamedStrip!.id}`, { name: "المجلس" }));
  await requireSuccess(demo.delete(`/api/strips/${deletedStrip!.id}`));
  const rowCounts = await countRows();

  await restartServer();

  expect(await countRows()).toEqual(rowCounts);
  expect((await findSimulatedStrip(renamedStrip!.serial))?.labels?.name).toBe("المجلس");
});

test("a strip paired by hand reconnects after a restart, with its relays as they were", async () => {
  const demo = await signInAsDemo();
  const { serial } = (await listSimulatedStrips()).find((strip) => strip.protocol === "qabas" && !strip.labels)!;
  const pairing = await requireSuccess(demo.post("/api/pairings", { serial }));
  const setup = { wifi: { ssid: "home", password: "secret" }, gateway: pairing.gateway };
  await requireSuccess(demo.post(`/workbench/hotspots/${serial}/setup`, setup));
  await expect.poll(async () => (await demo.get(`/api/pairings/${pairing.id}`)).body.status).toBe("found");
  await requireSuccess(demo.post("/api/strips", { pairingId: pairing.id, name: "المرآب", timeZone: "Asia/Riyadh" }));
  await requireSuccess(demo.post(`/workbench/api/strips/${serial}/outlets/2/press`));

  await restartServer();

  await expect
    .poll(() => findSimulatedStrip(serial))
    .toMatchObject({ isConnected: true, outlets: [{ on: false }, { on: false }, { on: true }, { on: false }] });
});

test("an interrupted seed is replaced by a complete one", async () => {
  const demo = await signInAsDemo();
  await queryDatabase(database.url, "DELETE FROM modes");
  await queryDatabase(database.url, "INSERT INTO workbench.unfinished_seeds VALUES ($1)", [demo.user.id]);

  await restartServer();

  expect(await countRows()).toEqual({ users: 1, locations: 3, strips: 6, modes: 4, schedules: 7 });
});
