import { randomUUID } from "node:crypto";
import type { Session } from "@qabas/contract";
import { createApiClient, requireSuccess, type ApiClient, type ApiTarget } from "@qabas/dev/api-client.ts";
import type { TestServer } from "./test-server.ts";

/** A `TestServer`, or only the address of a server in another process, whose clients the caller must close. */
export type AccountServer = ApiTarget & Partial<Pick<TestServer, "addStrip" | "sockets">>;

export interface TestAccount extends ApiClient, Session {
  server: AccountServer;
  email: string;
  password: string;
}

export async function registerAccount(
  server: AccountServer,
  input: { email?: string; password?: string; displayName?: string } = {},
): Promise<TestAccount> {
  const { email = `${randomUUID()}@qabas.test`, password = "test-password", displayName } = input;
  const response = createApiClient(server).post<Session>("/api/auth/register", { email, password, displayName });
  const session = await requireSuccess(response);
  return { ...createApiClient(server, session.token), ...session, server, email, password };
}

/** The same account and token, with its calls, strips and phones going to another server. */
export function bindAccount(account: TestAccount, server: AccountServer): TestAccount {
  return { ...account, ...createApiClient(server, account.token), server };
}
