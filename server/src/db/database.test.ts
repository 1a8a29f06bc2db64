import { expect, test } from "vitest";
import { createDatabasePools, isDatabaseOutage } from "./database.ts";

test("a statement after shutdown counts as an outage, not as an internal error", async () => {
  const pools = createDatabasePools("postgres://127.0.0.1/never_connected");
  await pools.close();
  const error = await pools.database.query("SELECT 1").catch((reason: unknown) => reason);
  expect(isDatabaseOutage(error)).toBe(true);
});
