import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Enough to fill two cores, and few enough for PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: "rules", include: ["{domain,locales}/**/*.test.ts"] } },
      {
        test: {
          name: "server",
          include: ["{backend,dev/server}/**/*.test.ts"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
