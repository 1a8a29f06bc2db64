import { HOUR_MS } from "@qabas/contract";
import { Op } from "sequelize";
import type { ApiRouters, ServerContext } from "../context.ts";
import type { AuthenticateToken } from "../http/caller.ts";
import { createAccountContext, type AccountContext } from "./account-context.ts";
import { addAccountRoutes } from "./account-routes.ts";
import type { Mailer } from "./mailer.ts";
import { addPasswordResetRoutes } from "./password-reset-routes.ts";
import type { PlatformIssuers } from "./platform-issuers.ts";
import { addPlatformSignInRoutes } from "./platform-sign-in-routes.ts";
import { endIdleSessions } from "./sessions.ts";
import { addSignInRoutes } from "./sign-in-routes.ts";

interface AccountServices {
  mailer: Mailer | null;
  platformIssuers: PlatformIssuers;
}

async function deleteExpiredSecrets({ models, clock }: AccountContext): Promise<void> {
  const where = { expiresAt: { [Op.lte]: new Date(clock.now()) } };
  await models.ResetCode.destroy({ where });
  await models.SignInNonce.destroy({ where });
}

export function startAccounts(
  serverContext: ServerContext,
  routers: ApiRouters,
  { mailer, platformIssuers }: AccountServices,
): { authenticateToken: AuthenticateToken } {
  const context = createAccountContext(serverContext);
  addSignInRoutes(context, routers);
  addPasswordResetRoutes(context, routers.anonymous, mailer);
  addPlatformSignInRoutes(context, routers.anonymous, platformIssuers);
  addAccountRoutes(context, routers.authenticated);
  context.jobs.scheduleJob("end idle sessions", HOUR_MS, () => endIdleSessions(context));
  context.jobs.scheduleJob("delete expired reset codes and nonces", HOUR_MS, () => deleteExpiredSecrets(context));
  return { authenticateToken: context.authenticator.authenticateToken };
}
