import { defineConfig } from "@playwright/test";
import { createLaunchOptions } from "./browser/support/chromium.ts";

export default defineConfig({
  testDir: "browser",
  testMatch: "*.spec.ts",
  globalSetup: "./browser/support/global-setup.ts",
  fullyParallel: true,
  // Tests spend time waiting for frames and timers, so it takes three to keep two cores busy.
  workers: 3,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    // This locale defaults to Arabic-Indic digits, so a number formatted by the browser fails its test.
    locale: "ar-EG",
    timezoneId: "Asia/Riyadh",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: createLaunchOptions(),
  },
});
