import { expect, onTestFinished, test, vi } from "vitest";
import { createTokenAuthenticator } from "../../../server/src/accounts/token-authenticator.ts";
import { createDatabasePools } from "../../../server/src/db/database.ts";
import { registerAccount, TestClock } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

const server = await startSuiteServer();

/** An authenticator on the server's database, with its own connections and a clock that runs no job. */
function createAuthenticator({ cluster = false } = {}) {
  const { database } = createDatabasePools(server.databaseUrl);
  onTestFinished(() => database.close());
  const afterQuery = vi.fn();
  database.addHook("afterQuery", () => afterQuery());
  const clock = new TestClock();
  return {
    ...createTokenAuthenticator({ settings: { ...server.settings, cluster }, clock, commandDatabase: database }),
    clock,
    afterQuery,
  };
}

test("concurrent lookups share one query, and each gets its own session", async () => {
  const [first, second] = await Promise.all([registerAccount(server), registerAccount(server)]);
  const { authenticateToken, afterQuery } = createAuthenticator();

  const callers = await Promise.all([first.token, "unknown", second.token, first.token].map(authenticateToken));

  expect(callers.map((caller) => caller?.userId)).toEqual([first.user.id, undefined, second.user.id, first.user.id]);
  expect(afterQuery).toHaveBeenCalledOnce();
});

test.each([
  { cluster: false, queryCount: 1 },
  { cluster: true, queryCount: 2 },
])("two lookups of one token make $queryCount queries when cluster is $cluster", async ({ cluster, queryCount }) => {
  const { token } = await registerAccount(server);
  const { authenticateToken, afterQuery } = createAuthenticator({ cluster });

  await authenticateToken(token);
  await authenticateToken(token);

  expect(afterQuery).toHaveBeenCalledTimes(queryCount);
});

test("a session that ends while its lookup is in flight is neither returned nor cached", async () => {
  const { token, user } = await registerAccount(server);
  const { authenticateToken, invalidateUser, afterQuery } = createAuthenticator();
  afterQuery.mockImplementationOnce(async () => {
    await server.query("DELETE FROM sessions WHERE user_id = $1", [user.id]);
    invalidateUser(user.id);
  });

  expect(await authenticateToken(token)).toBeNull();
  expect(await authenticateToken(token)).toBeNull();
});

test("a cached session expires after 90 idle days, before any job has deleted it", async () => {
  const { token } = await registerAccount(server);
  const { authenticateToken, clock } = createAuthenticator();
  expect(await authenticateToken(token)).not.toBeNull();

  await clock.advance(90 * 24 * 60 * 60 * 1000);

  expect(await authenticateToken(token)).toBeNull();
});
