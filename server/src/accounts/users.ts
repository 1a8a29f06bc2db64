import { randomUUID } from "node:crypto";
import { ACCOUNT_LIMITS, type User } from "@qabas/contract";
import { UniqueConstraintError } from "sequelize";
import type { AccountContext } from "./account-context.ts";
import type { UserRow } from "./models.ts";

type NewUser = Pick<UserRow, "email"> &
  Partial<Pick<UserRow, "displayName" | "passwordHash" | "platformProvider" | "platformSubject">>;

export function serializeUser(user: UserRow, pushToken: string | null): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: user.createdAt.toISOString(),
    pushToken,
    hasPassword: user.passwordHash !== null,
  };
}

/** Returns `null` if the e-mail address or the platform identity already has an account. */
export async function createUser({ models, clock }: AccountContext, newUser: NewUser): Promise<UserRow | null> {
  const displayName =
    newUser.displayName ?? newUser.email.replace(/@.*/, "").slice(0, ACCOUNT_LIMITS.displayNameLength);
  try {
    return await models.User.create({ ...newUser, displayName, id: randomUUID(), createdAt: new Date(clock.now()) });
  } catch (error) {
    if (error instanceof UniqueConstraintError) return null;
    throw error;
  }
}

/** Every table that holds the account's data cascades from `users`. */
export async function deleteUser(context: AccountContext, userId: string): Promise<void> {
  await context.models.User.destroy({ where: { id: userId } }).finally(() =>
    context.authenticator.invalidateUser(userId),
  );
  context.live.disconnectUser(userId);
  context.events.emit("accountDeleted", { userId });
}
