import { test as base, expect, type Page } from "@playwright/test";
import type { Session } from "@qabas/contract";
import { registerAccount, requireSuccess, startTestServer } from "../../support/index.ts";
import type { TestAccount, TestServer } from "../../support/index.ts";
import { openSignedInApp } from "./navigation.ts";
import { recordPageProblems } from "./page-problems.ts";

export { expect };
export { createLaunchOptions } from "./chromium.ts";
export { getActiveScreen, openTab } from "./navigation.ts";

interface TestFixtures {
  /** Shared by a worker's tests, and replaced after a test that moved its clock or left it stopped. */
  server: TestServer;
  account: TestAccount;
  /** Opens Home on `page`, signed in as `account` unless given another session. */
  signIn: (session?: Session) => Promise<void>;
  /** Another browser context, open on Home with its own session of `account`. */
  secondPhone: Page;
  /** Must be empty when the test ends. */
  pageProblems: string[];
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern */
export const test = base.extend<TestFixtures, { workerState: { server?: TestServer } }>({
  workerState: [
    async ({}, use) => {
      const workerState: { server?: TestServer } = {};
      await use(workerState);
      await workerState.server?.close();
    },
    { scope: "worker" },
  ],

  async server({ workerState }, use) {
    workerState.server ??= await startTestServer({ webDirectory: process.env.QABAS_WEB_DIRECTORY });
    const { server } = workerState;
    await use(server);
    server.closeClients();
    if (server.clock.hasJumped || !server.isRunning) {
      workerState.server = undefined;
      await server.close();
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  async pageProblems({}, use) {
    const problems: string[] = [];
    await use(problems);
    expect(problems, "console errors, page errors and requests to other hosts").toEqual([]);
  },

  async context({ context, server, pageProblems }, use) {
    recordPageProblems(context, server.url, pageProblems);
    await use(context);
  },

  async account({ server }, use) {
    await use(await registerAccount(server));
  },

  signIn: ({ page, account }, use) => use((session = account) => openSignedInApp(page, session)),

  async secondPhone({ browser, server, account, pageProblems }, use) {
    const context = await browser.newContext();
    recordPageProblems(context, server.url, pageProblems);
    const page = await context.newPage();
    const { email, password } = account;
    await openSignedInApp(page, await requireSuccess(account.post<Session>("/api/auth/login", { email, password })));
    await use(page);
    await context.close();
  },
});
