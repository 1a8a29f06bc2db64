import { existsSync } from "node:fs";
import { parseSettings, StartupError, type Settings } from "./settings.ts";

/** Runs an operator's command with checked settings. Variables in the environment override those in `.env`. */
export async function runCommandLine(runCommand: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    if (existsSync(".env")) process.loadEnvFile(".env");
    await runCommand(parseSettings(process.env));
  } catch (error) {
    const isOperatorError = error instanceof StartupError || (error as NodeJS.ErrnoException).syscall === "listen";
    if (!isOperatorError) throw error;
    console.error(`qabas: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
