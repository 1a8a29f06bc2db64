import { TIMINGS } from "@qabas/contract";
import { afterAll, describe, expect, test } from "vitest";
import { JOB_BATCH_SIZE } from "../../server/src/split-into-batches.ts";
import { setUpAlertAccount } from "../support/alerts.ts";
import { startTestServer } from "../support/index.ts";

const STRIP_COUNT = JOB_BATCH_SIZE + 10;

const server = await startTestServer();
afterAll(() => server.close());

const INSERT_STRIPS_SQL = `
  WITH new_strips AS (
    INSERT INTO strips (id, user_id, serial, name, time_zone, outlet_count, supports_metering, meters_outlets,
      firmware, protocol, username, secret_hash, topic, encrypted, created_at)
    SELECT id, $1, id, 'strip', 'UTC', 1, false, false, '1.0.0', 'qabas', id, '', id, false, $2
    FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, ${STRIP_COUNT})) AS ids RETURNING id
  ), new_outlets AS (
    INSERT INTO outlets (id, strip_id, index, name, icon, favourite, protected)
    SELECT id, id, 0, 'outlet', 'other', false, false FROM new_strips
  )
  INSERT INTO strip_states (strip_id, online, last_seen_at, outlets) SELECT id, true, $2, '[]' FROM new_strips`;

const INSERT_DUE_SCHEDULES_SQL = `
  INSERT INTO schedules (id, strip_id, outlet_indexes, action, time, days, enabled, next_run_at)
  SELECT id, id, '{0}', 'off', to_char($2::timestamptz AT TIME ZONE 'UTC', 'HH24:MI'), '{0}', true, $2
  FROM strips WHERE user_id = $1`;

/** An account with more strips than one batch holds, all of which have gone silent. */
async function setUpLargeOutage() {
  const alertAccount = await setUpAlertAccount(server);
  const userId = alertAccount.account.user.id;
  await server.query(INSERT_STRIPS_SQL, [userId, new Date(server.clock.now())]);
  await server.clock.advance(TIMINGS.offlineAfterMs + 1);
  return { ...alertAccount, userId };
}

describe("work that spans several batches", () => {
  test("raises one offline alert for each strip", async () => {
    const { listAlerts } = await setUpLargeOutage();

    const stripIds = (await listAlerts()).map((alert) => alert.stripId);
    expect(stripIds).toHaveLength(STRIP_COUNT);
    expect(new Set(stripIds).size).toBe(STRIP_COUNT);
  });

  test("sends an account one push for all of its offline strips", async () => {
    const { listPushes } = await setUpLargeOutage();
    await server.clock.advance(TIMINGS.offlineAfterMs);

    expect(listPushes()).toMatchObject([{ title: expect.stringContaining(String(STRIP_COUNT)) }]);
  });

  test("reports every due schedule once", async () => {
    const { userId, waitForAlerts } = await setUpLargeOutage();
    await server.query(INSERT_DUE_SCHEDULES_SQL, [userId, new Date(server.clock.now())]);

    const alerts = (await waitForAlerts(2 * STRIP_COUNT)).filter((alert) => alert.ruleType === "schedule");
    expect(alerts).toHaveLength(STRIP_COUNT);
    expect(new Set(alerts.map((alert) => alert.stripId)).size).toBe(STRIP_COUNT);
  });
});
