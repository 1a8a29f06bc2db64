import { expect, test } from "vitest";
import { switchOutlet } from "../support/commands.ts";
import { pairStrip, registerAccount, waitUntil } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { countBlockedStatements, lockTable } from "../support/table-lock.ts";

const server = await startSuiteServer();

test("one account's slow requests do not hold up another account", async () => {
  const [busyAccount, account] = [await registerAccount(server), await registerAccount(server)];
  const strip = await pairStrip(account);
  const unlockTable = await lockTable(server, "locations");
  const slowRequests = Array.from({ length: 30 }, () => busyAccount.post("/api/locations", { name: "المحل" }));
  await waitUntil("a request is blocked", () => countBlockedStatements(server, "locations"));

  expect(await switchOutlet(account, strip, 0, true).finally(unlockTable)).toBe("acked");
  expect(new Set((await Promise.all(slowRequests)).map((response) => response.status))).toEqual(new Set([201]));
});

test("deleting a strip does not wait for its history to be deleted", async () => {
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { supportsMetering: false });
  const unlockTable = await lockTable(server, "energy_samples");
  expect((await account.delete(`/api/strips/${strip.id}`).finally(unlockTable)).status).toBe(204);
});
