import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

/** Each of these starts a renderer process for every browser context, which costs about as much as loading the app. */
const UNUSED_RENDERER_FEATURES = ["SpareRendererForSitePerProcess", "WebUIOmniboxAimPopup", "WebUIOmniboxPopup"];

/** Chromium reads only the last `--disable-features`, so this repeats what Playwright disables on Linux and macOS. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => ["chromium", "chromium-browser"].map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error("The browser tests need `chromium` or `chromium-browser` on PATH");
  return executablePath;
}

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const disabledFeatures = [...UNUSED_RENDERER_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES];
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      `--disable-features=${disabledFeatures.join(",")}`,
      ...extraArguments,
    ],
  };
}
