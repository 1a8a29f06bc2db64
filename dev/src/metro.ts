import { execSync, spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { StartupError } from "@qabas/server";
import type { DevSettings } from "./dev-settings.ts";
import { EXPO_ENVIRONMENT, EXPO_PROJECT_DIRECTORY } from "./expo-project.ts";
import { waitUntil } from "./wait-until.ts";

const START_TIMEOUT_MS = 120_000;

/** Starts Expo's dev server for the dev entry point, and resolves once it answers. It ends with this process. */
export async function startMetro({ appPort, lanAddress }: DevSettings, apiUrl: string): Promise<ChildProcess> {
  const cwd = EXPO_PROJECT_DIRECTORY;
  execSync("npm run --silent copy-public", { cwd, stdio: "inherit" });
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const expoArguments = ["start", "--port", String(appPort), lanAddress ? "--lan" : "--localhost"];
  const metro = spawn(process.execPath, [expoCli, ...expoArguments], {
    cwd,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      // Otherwise each lazy screen waits for a bundle of its own.
      EXPO_NO_METRO_LAZY: "1",
      EXPO_PUBLIC_DEV_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? undefined,
    },
    // Given a terminal, Expo would draw its own menu and keep Ctrl-C to itself.
    stdio: ["ignore", "pipe", "inherit"],
  });
  metro.stdout.pipe(process.stdout);
  process.once("exit", () => metro.kill());

  async function isAnswering(): Promise<boolean> {
    const exitReason = metro.exitCode ?? metro.signalCode;
    if (exitReason !== null) throw new StartupError(`Expo exited (${exitReason}) before it was ready.`);
    const response = await fetch(`http://localhost:${appPort}/status`).catch(() => null);
    return response?.ok ?? false;
  }
  await waitUntil("Expo answers", isAnswering, START_TIMEOUT_MS);
  return metro;
}
