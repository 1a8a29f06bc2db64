import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

function findChromium(): string {
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => ["chromium", "chromium-browser"].map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error("The browser tests need `chromium` or `chromium-browser` on PATH");
  return executablePath;
}

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ["--disable-background-networking", "--disable-component-update", ...extraArguments],
  };
}
