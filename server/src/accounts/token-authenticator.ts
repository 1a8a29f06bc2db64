import { HOUR_MS, TIMINGS } from "@qabas/contract";
import { LRUCache } from "lru-cache";
import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import { queryRows } from "../db/query.ts";
import type { AuthenticateToken, Caller } from "../http/caller.ts";
import { hashSecret } from "../secrets.ts";

const MAXIMUM_CACHED_SESSIONS = 50_000;

/** `last_used_at` is written at most this often, and a cached session is read again when that write is due. */
const LAST_USE_PRECISION_MS = HOUR_MS;

const SELECT_SESSIONS_SQL = `
  SELECT id AS "sessionId", user_id AS "userId", token_hash AS "tokenHash", last_used_at AS "lastUsedAt"
  FROM sessions WHERE token_hash = ANY($1) AND last_used_at > $2`;

// SKIP LOCKED: a batch must neither wait for nor deadlock with a transaction that is ending sessions.
const RECORD_USE_SQL = `
  UPDATE sessions SET last_used_at = $2
  WHERE id IN (SELECT id FROM sessions WHERE id = ANY($1) FOR UPDATE SKIP LOCKED)`;

interface ActiveSession extends Caller {
  tokenHash: string;
  lastUsedAt: Date;
}

export interface TokenAuthenticator {
  authenticateToken: AuthenticateToken;
  /** Call after any write that may have ended a session of the user, also when that write threw. */
  invalidateUser(userId: string): void;
}

export function createTokenAuthenticator({
  settings,
  clock,
  commandDatabase: database,
}: Pick<ServerContext, "settings" | "clock" | "commandDatabase">): TokenAuthenticator {
  // In a cluster another process can end a session, so only the database knows.
  const sessionsByToken = settings.cluster
    ? null
    : new LRUCache<string, ActiveSession>({ max: MAXIMUM_CACHED_SESSIONS });
  const userIdsInvalidatedDuringQuery = new Set<string>();

  function isUseRecorded(session: ActiveSession): boolean {
    return clock.now() - session.lastUsedAt.getTime() < LAST_USE_PRECISION_MS;
  }

  async function querySessions(tokenHashes: string[]): Promise<ActiveSession[]> {
    const now = clock.now();
    const idleCutoff = new Date(now - TIMINGS.sessionIdleTimeoutMs);
    const sessions = await queryRows<ActiveSession>(database, SELECT_SESSIONS_SQL, [tokenHashes, idleCutoff]);
    const unrecordedIds = sessions.filter((session) => !isUseRecorded(session)).map((session) => session.sessionId);
    if (unrecordedIds.length > 0) await queryRows(database, RECORD_USE_SQL, [unrecordedIds, new Date(now)]);
    return sessions;
  }

  const findSession = createBatcher<string, Caller | null>(async (tokens) => {
    const tokenHashes = tokens.map(hashSecret);
    let sessions: ActiveSession[];
    // A row read just before its deletion can arrive after the invalidation, so such a result is read again.
    do {
      userIdsInvalidatedDuringQuery.clear();
      sessions = await querySessions([...new Set(tokenHashes)]);
    } while (sessions.some((session) => userIdsInvalidatedDuringQuery.has(session.userId)));

    const sessionsByTokenHash = new Map(sessions.map((session) => [session.tokenHash, session]));
    const results = tokenHashes.map((tokenHash) => sessionsByTokenHash.get(tokenHash));
    // Setting `undefined` deletes the entry.
    tokens.forEach((token, index) => sessionsByToken?.set(token, results[index]));
    return results.map((session) => session ?? null);
  });

  return {
    authenticateToken(token) {
      const cachedSession = sessionsByToken?.get(token);
      return cachedSession && isUseRecorded(cachedSession) ? Promise.resolve(cachedSession) : findSession(token);
    },

    invalidateUser(userId) {
      userIdsInvalidatedDuringQuery.add(userId);
      if (!sessionsByToken) return;
      const userEntries = [...sessionsByToken].filter(([, session]) => session.userId === userId);
      for (const [token] of userEntries) sessionsByToken.delete(token);
    },
  };
}
