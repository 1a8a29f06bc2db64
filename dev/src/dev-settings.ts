import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { parseSettings, StartupError, type Settings } from "@qabas/server";
import * as z from "zod";
import { getDatabaseUrl } from "./database.ts";

export interface DevSettings {
  server: Settings;
  /** Metro's port. */
  appPort: number;
  /** This machine's address on the local network, or `null` without `--lan`. */
  lanAddress: string | null;
}

function parseLanFlag(): boolean {
  try {
    return parseArgs({ options: { lan: { type: "boolean", default: false } } }).values.lan;
  } catch {
    throw new StartupError("Usage: npm run dev [-- --lan]");
  }
}

/** Expo's own variable picks the address on a machine that has several. */
function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const lanInterface = interfaces.find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address;
  if (!address) throw new StartupError("--lan needs a network connection, but this machine has only loopback.");
  return address;
}

/** Reads only the variables named here, so that production settings left in the shell have no effect. */
export function readDevSettings(): DevSettings {
  const { PORT, MQTT_PORT, APP_PORT, LOG_LEVEL = "warn" } = process.env;
  const { data: appPort } = z.coerce
    .number()
    .int()
    .min(1)
    .max(65535)
    .safeParse(APP_PORT || 8081);
  if (!appPort) throw new StartupError(`APP_PORT: expected a port number, received "${APP_PORT}"`);
  const server = parseSettings({ DATABASE_URL: getDatabaseUrl("qabas_dev"), PORT, MQTT_PORT, LOG_LEVEL });
  if (!parseLanFlag()) return { server, appPort, lanAddress: null };
  // The simulated strips run in this process, so their gateway address stays on loopback.
  const gatewayUrl = `mqtt://127.0.0.1:${server.mqttPort}`;
  return {
    server: { ...server, host: "0.0.0.0", gatewayUrl, gatewayPlainUrl: gatewayUrl },
    appPort,
    lanAddress: findLanAddress(),
  };
}
