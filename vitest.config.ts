import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
    projects: [
      // The app keeps its state in modules, and its tests mock some.
      { extends: true, test: { name: "app", include: ["app/src/**/*.test.ts"] } },
      // The other files create their own state, server and database, so workers can keep imported modules between them.
      { extends: true, test: { name: "unit", include: ["{contract,server,dev}/src/**/*.test.ts"], isolate: false } },
      { extends: true, test: { name: "integration", include: ["test/**/*.test.ts"], isolate: false } },
    ],
  },
});
