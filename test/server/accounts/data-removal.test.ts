import { expect, test } from "vitest";
import { pairStrip, registerAccount, requireSuccess, type TestAccount } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

const TABLES_WITHOUT_OWNER = ["deleted_strips", "migrations", "sign_in_nonces", "socket_io_attachments"];

const server = await startSuiteServer();

async function listAccountTables() {
  const sql = "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)";
  const tables = await server.query<{ name: string }>(sql, [TABLES_WITHOUT_OWNER]);
  const selects = tables.map(({ name }) => `SELECT '${name}' AS name, EXISTS (SELECT FROM ${name}) AS "hasRows"`);
  return server.query<{ name: string; hasRows: boolean }>(selects.join(" UNION ALL "));
}

async function useEveryFeature(account: TestAccount) {
  const location = await requireSuccess(account.post("/api/locations", { name: "المحل" }));
  const strip = await pairStrip(account, { locationId: location.id, relays: [true], loads: [500] });
  const offlineStrip = await pairStrip(account);
  offlineStrip.device.cutPower();

  const entries = [{ stripId: strip.id, outletIndex: 1, state: "on" }];
  const mode = await requireSuccess(account.post("/api/modes", { name: "فتح المحل", entries }));
  await requireSuccess(account.post(`/api/modes/${mode.id}/run`, { runId: "r_1" }));
  const schedule = { outletIndexes: [2], action: "on", time: "07:00", days: [0], enabled: true };
  await requireSuccess(account.post(`/api/strips/${strip.id}/schedules`, schedule));
  await requireSuccess(account.put(`/api/strips/${strip.id}/outlets/3/timer`, { action: "on", minutes: 60 }));
  const rules = [{ type: "overConsumption", enabled: true, thresholdW: 100 }];
  await requireSuccess(account.put("/api/alert-rules", { rules }));
  await server.advanceWithReports(4 * 60_000, [strip]);

  await requireSuccess(account.post("/api/pairings", { serial: "KS8-00412" }));
  await requireSuccess(account.post("/api/auth/reset-code", { email: account.email }));
  // A firing has a row only until its command ends, so this one is left unanswered.
  strip.device.setFaults({ dropAcks: true });
  await requireSuccess(account.put(`/api/strips/${strip.id}/outlets/2/timer`, { action: "on", minutes: 1 }));
  await server.advanceWithReports(60_000, [strip]);
}

test("deleting an account leaves no row of it in any table", async () => {
  const account = await registerAccount(server);
  await useEveryFeature(account);
  // Fails for a new table until `useEveryFeature` fills it.
  await expect.poll(async () => (await listAccountTables()).filter((table) => !table.hasRows)).toEqual([]);

  await requireSuccess(account.delete("/api/account", { password: account.password }));
  // The jobs and the shutdown write whatever was still held in memory.
  await server.clock.advance(5 * 60_000);
  await server.stop();

  expect((await listAccountTables()).filter((table) => table.hasRows)).toEqual([]);
  expect(server.logs.filter((entry) => entry.level >= 50)).toEqual([]);
});
