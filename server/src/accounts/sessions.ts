import { randomUUID } from "node:crypto";
import { TIMINGS, type Session } from "@qabas/contract";
import { queryRows } from "../db/query.ts";
import { ApiError } from "../http/api-error.ts";
import type { Caller } from "../http/caller.ts";
import { generateSecret, hashSecret } from "../secrets.ts";
import type { AccountContext } from "./account-context.ts";
import type { UserRow } from "./models.ts";
import { serializeUser } from "./users.ts";

const TOKEN_BYTE_COUNT = 32;

// FOR SHARE waits for a password change in progress, so no session is started with the password that it replaced.
const INSERT_SESSION_SQL = `
  INSERT INTO sessions (id, user_id, token_hash, last_used_at)
  SELECT $1, id, $2, $3 FROM users WHERE id = $4 AND password_hash IS NOT DISTINCT FROM $5 FOR SHARE
  RETURNING id`;

/** Starts a session, unless the account was deleted or its password changed since `user` was read. */
export async function startSession({ database, clock }: AccountContext, user: UserRow): Promise<Session> {
  const token = generateSecret(TOKEN_BYTE_COUNT);
  const parameters = [randomUUID(), hashSecret(token), new Date(clock.now()), user.id, user.passwordHash];
  const [insertedRow] = await queryRows(database, INSERT_SESSION_SQL, parameters);
  if (!insertedRow) throw new ApiError("wrong_credentials", "the account's credentials changed during sign-in");
  return { token, user: serializeUser(user, null) };
}

export async function endSession(context: AccountContext, { userId, sessionId }: Caller): Promise<void> {
  await context.models.Session.destroy({ where: { id: sessionId } }).finally(() =>
    context.authenticator.invalidateUser(userId),
  );
  context.live.disconnectSession(sessionId);
}

/** The authenticator already refuses these sessions. This removes their push tokens and sockets. */
export async function endIdleSessions({ database, clock, live }: AccountContext): Promise<void> {
  const idleSessions = await queryRows<{ id: string }>(
    database,
    "DELETE FROM sessions WHERE last_used_at <= $1 RETURNING id",
    [new Date(clock.now() - TIMINGS.sessionIdleTimeoutMs)],
  );
  for (const session of idleSessions) live.disconnectSession(session.id);
}
