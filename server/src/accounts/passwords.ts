import { hash, verify } from "@node-rs/argon2";
import type { Transaction } from "sequelize";
import { queryRows } from "../db/query.ts";
import { ApiError } from "../http/api-error.ts";
import type { AccountContext } from "./account-context.ts";
import type { UserRow } from "./models.ts";

interface PasswordAttempt {
  email: string;
  ipAddress: string | undefined;
  password: string;
  /** `null` if the address has no account, or the account no password. */
  passwordHash: string | null;
}

interface PasswordReplacement {
  userId: string;
  newPassword: string;
  /** The one session that stays signed in. */
  keptSessionId: string | null;
  /** Runs while the user's row is locked, and throws if the permission to replace the password has lapsed. */
  authorize(transaction: Transaction): Promise<void>;
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

async function comparePassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  // Takes as long as a comparison, so that the response time does not tell whether the account exists.
  await hashPassword(password);
  return false;
}

/** Throws `too_many_requests` once the e-mail and IP address together have reached the limit of wrong passwords. */
export async function verifyPassword({ limits }: AccountContext, attempt: PasswordAttempt): Promise<boolean> {
  const limitKey = `${attempt.ipAddress} ${attempt.email}`;
  // Checked before the hash, for a quick refusal, and counted after it, so that concurrent attempts count exactly.
  await limits.wrongPasswords.requireCapacity(limitKey);
  const isCorrect = await comparePassword(attempt.password, attempt.passwordHash);
  await limits.wrongPasswords.consume(limitKey);
  if (isCorrect) await limits.wrongPasswords.refund(limitKey);
  return isCorrect;
}

/** Stores a new password, and ends the other sessions and any reset code in the same transaction. */
export async function replacePassword(context: AccountContext, replacement: PasswordReplacement): Promise<UserRow> {
  const { database, models, authenticator, live } = context;
  const { userId, keptSessionId } = replacement;
  const passwordHash = await hashPassword(replacement.newPassword);

  const { user, endedSessions } = await database
    .transaction(async (transaction) => {
      const user = await models.User.findByPk(userId, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
      if (!user) throw new ApiError("unauthorized", "the account was deleted");
      await replacement.authorize(transaction);
      await user.update({ passwordHash }, { transaction });
      await models.ResetCode.destroy({ where: { userId }, transaction });
      const endedSessions = await queryRows<{ id: string }>(
        database,
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id",
        [userId, keptSessionId],
        transaction,
      );
      return { user, endedSessions };
    })
    .finally(() => authenticator.invalidateUser(userId));

  for (const session of endedSessions) live.disconnectSession(session.id);
  return user;
}
