import { StartupError } from "@qabas/server";
import { createDatabaseIfMissing } from "./database.ts";
import type { DevSettings } from "./dev-settings.ts";
import { isPortFree } from "./ports.ts";

export async function checkPortsAreFree({ server, appPort, lanAddress }: DevSettings): Promise<void> {
  const listeners = [
    { variable: "PORT", port: server.port, host: server.host },
    { variable: "MQTT_PORT", port: server.mqttPort, host: server.host },
    // Metro binds "localhost", which can resolve to ::1.
    { variable: "APP_PORT", port: appPort, host: lanAddress ? server.host : "localhost" },
  ];
  for (const { variable, port, host } of listeners) {
    if (port !== null && !(await isPortFree(port, host))) {
      throw new StartupError(`Port ${port} is in use. Stop the program that holds it, or set ${variable}.`);
    }
  }
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    // A connection refused on both IPv4 and IPv6 is an AggregateError, whose message is empty.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start it or set DATABASE_URL; see docs/development.md.`,
    );
  }
}
