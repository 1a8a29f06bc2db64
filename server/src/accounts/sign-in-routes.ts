import { registerInputSchema, signInInputSchema } from "@qabas/contract";
import type { ApiRouters } from "../context.ts";
import { ApiError } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseInput } from "../http/request-input.ts";
import type { AccountContext } from "./account-context.ts";
import { hashPassword, verifyPassword } from "./passwords.ts";
import { endSession, startSession } from "./sessions.ts";
import { createUser } from "./users.ts";

export function addSignInRoutes(context: AccountContext, routers: ApiRouters): void {
  routers.anonymous.post("/auth/register", async (request, response) => {
    const { email, password, displayName } = parseInput(registerInputSchema, request.body);
    await context.limits.registrations.consume(String(request.ip));
    const user = await createUser(context, { email, displayName, passwordHash: await hashPassword(password) });
    if (!user) throw new ApiError("email_taken", "email already has an account", { field: "email" });
    response.status(201).json(await startSession(context, user));
  });

  routers.anonymous.post("/auth/login", async (request, response) => {
    const { email, password } = parseInput(signInInputSchema, request.body);
    const user = await context.models.User.findOne({ where: { email } });
    const passwordHash = user?.passwordHash ?? null;
    const isCorrect = await verifyPassword(context, { email, ipAddress: request.ip, password, passwordHash });
    if (!user || !isCorrect) throw new ApiError("wrong_credentials", "email or password is wrong");
    response.json(await startSession(context, user));
  });

  routers.authenticated.post("/auth/logout", async (_request, response) => {
    await endSession(context, getCaller(response));
    response.status(204).end();
  });
}
