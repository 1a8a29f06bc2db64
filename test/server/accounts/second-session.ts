import type { Session } from "@qabas/contract";
import { createApiClient, requireSuccess, type TestAccount } from "../../support/index.ts";

/** Signs the account in again, as a second phone would. */
export async function startSecondSession(account: TestAccount): Promise<TestAccount> {
  const { server, email, password } = account;
  const session = await requireSuccess(createApiClient(server).post<Session>("/api/auth/login", { email, password }));
  return { ...account, ...createApiClient(server, session.token), ...session };
}
