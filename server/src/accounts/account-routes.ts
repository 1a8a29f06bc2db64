import { accountDeletionSchema, accountUpdateSchema, passwordChangeSchema } from "@qabas/contract";
import type { Request, Router } from "express";
import type { Transaction } from "sequelize";
import { ApiError } from "../http/api-error.ts";
import { getCaller, type Caller } from "../http/caller.ts";
import { parseInput } from "../http/request-input.ts";
import type { AccountContext } from "./account-context.ts";
import type { SessionRow, UserRow } from "./models.ts";
import { replacePassword, verifyPassword } from "./passwords.ts";
import { deleteUser, serializeUser } from "./users.ts";

export function addAccountRoutes(context: AccountContext, router: Router): void {
  const { models, live } = context;

  async function findAccount(
    caller: Caller,
    transaction?: Transaction,
  ): Promise<{ user: UserRow; session: SessionRow }> {
    const user = await models.User.findByPk(caller.userId, { transaction });
    const session = await models.Session.findByPk(caller.sessionId, { transaction });
    if (!user || !session) throw new ApiError("unauthorized", "the session has ended");
    return { user, session };
  }

  /** An account that was created by platform sign-in may have no password to ask for. */
  async function requirePassword(request: Request, user: UserRow, field: string, password = ""): Promise<void> {
    const { email, passwordHash } = user;
    if (passwordHash === null) return;
    const isCorrect = await verifyPassword(context, { email, ipAddress: request.ip, password, passwordHash });
    if (!isCorrect) throw new ApiError("wrong_password", `${field} is not the account's password`, { field });
  }

  router.get("/account", async (_request, response) => {
    const { user, session } = await findAccount(getCaller(response));
    response.json(serializeUser(user, session.pushToken));
  });

  router.patch("/account", async (request, response) => {
    const update = parseInput(accountUpdateSchema, request.body);
    const { user, session } = await findAccount(getCaller(response));
    await models.User.update(update, { where: { id: user.id } });
    live.notifyChange(user.id, { resource: "account" });
    response.json({ ...serializeUser(user, session.pushToken), ...update });
  });

  router.put("/account/password", async (request, response) => {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
    const caller = getCaller(response);
    const { user, session } = await findAccount(caller);
    await requirePassword(request, user, "currentPassword", currentPassword);
    const updatedUser = await replacePassword(context, {
      userId: user.id,
      newPassword,
      keptSessionId: session.id,
      // A concurrent change or reset has ended this session, and must not be overwritten.
      authorize: async (transaction) => void (await findAccount(caller, transaction)),
    });
    live.notifyChange(user.id, { resource: "account" });
    response.json(serializeUser(updatedUser, session.pushToken));
  });

  router.delete("/account", async (request, response) => {
    const { password } = parseInput(accountDeletionSchema, request.body ?? {});
    const { user } = await findAccount(getCaller(response));
    await requirePassword(request, user, "password", password);
    await deleteUser(context, user.id);
    response.status(204).end();
  });
}
