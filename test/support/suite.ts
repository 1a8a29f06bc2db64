import { afterAll, afterEach } from "vitest";
import { startTestServer, type TestServerOptions } from "./test-server.ts";

/** Starts the server of a test file. Its strips and phones are disconnected after each test. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(() => server.closeClients());
  afterAll(() => server.close());
  return server;
}
