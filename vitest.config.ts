import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,server,app,dev}/src/**/*.test.ts", "test/**/*.test.ts"],
    // Most of the time goes to waiting on sockets and PostgreSQL, so more workers than cores is faster.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
