import { once } from "node:events";
import { createServer } from "node:net";
import { queryDatabase } from "@qabas/dev/database.ts";
import { checkPortsAreFree, prepareDatabase } from "@qabas/dev/preflight.ts";
import { parseSettings } from "@qabas/server";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase, findFreePort } from "../support/index.ts";

test("a missing database is created", async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await database.drop();

  await prepareDatabase(database.url);

  expect(await queryDatabase(database.url, "SHOW server_encoding")).toEqual([{ server_encoding: "UTF8" }]);
});

test("an unreachable PostgreSQL is named in one line, without its password", async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  await expect(prepareDatabase(`postgres://user:secret@${address}/qabas_dev`)).rejects.toHaveProperty(
    "message",
    `Cannot use PostgreSQL at ${address}/qabas_dev (connect ECONNREFUSED ${address}). Start it or set DATABASE_URL; see docs/development.md.`,
  );
});

test("a port in use is named with the variable that changes it", async () => {
  const port = await findFreePort();
  const listener = createServer().listen(port, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  const server = parseSettings({ DATABASE_URL: "postgres://localhost/unused", PORT: "0", MQTT_PORT: String(port) });

  await expect(checkPortsAreFree({ server, appPort: 0, lanAddress: null })).rejects.toThrow(
    `Port ${port} is in use. Stop the program that holds it, or set MQTT_PORT.`,
  );
});
