import pg from "pg";
import { pino } from "pino";
import { Server } from "socket.io";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { createClusterAdapter } from "../../server/src/cluster/cluster-adapter.ts";
import { waitUntil } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

// The server creates the adapter's table.
const { databaseUrl } = await startSuiteServer();

async function startClusterMember() {
  const io = new Server();
  const adapter = createClusterAdapter(io, databaseUrl, pino({ enabled: false }));
  const client = new pg.Client(databaseUrl);
  afterAll(() => Promise.all([adapter.close(), client.end()]));
  await client.connect();
  await adapter.listenOn(client);
  return io;
}

const sender = await startClusterMember();
const receiver = await startClusterMember();

/** Emits every value in one tick, and resolves to the values that the receiver got. */
async function transferValues(event: string, values: unknown[]) {
  const receivedValues: unknown[] = [];
  receiver.on(event, (value) => receivedValues.push(value));
  for (const value of values) sender.serverSideEmit(event, value);
  await waitUntil("every value is received", () => receivedValues.length === values.length);
  return receivedValues;
}

test("a burst of events reaches the other process in order", async () => {
  const indexes = [...Array(500).keys()];
  expect(await transferValues("order", indexes)).toEqual(indexes);
});

test("a burst of events takes one statement", async () => {
  const query = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => query.mockRestore());
  await transferValues("burst", [...Array(500).keys()]);
  expect(query.mock.calls.filter((call) => JSON.stringify(call).includes("burst"))).toHaveLength(1);
});

test("text reaches the other process unchanged", async () => {
  const texts = ['{"a",b}', "\\", "NULL", "\u0000", "المحل 💡"];
  expect(await transferValues("text", texts)).toEqual(texts);
});

test("an event too large for a notification reaches the other process", async () => {
  const texts = ["x".repeat(20_000)];
  expect(await transferValues("large", texts)).toEqual(texts);
});
