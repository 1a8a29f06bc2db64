import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
    projects: [
      { extends: true, test: { name: "unit", include: ["{contract,server,app,dev}/src/**/*.test.ts"] } },
      // Each file starts its own server and database, so workers can keep the imported modules between files.
      { extends: true, test: { name: "integration", include: ["test/**/*.test.ts"], isolate: false } },
    ],
  },
});
