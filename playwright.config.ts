import { defineConfig } from "@playwright/test";
import { FOR_BRIEF_PAGES, launchOptions } from "./test/support/chromium";

export default defineConfig({
  globalSetup: "./test/support/web-export.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Bucharest",
    actionTimeout: 20_000,
    launchOptions: launchOptions(FOR_BRIEF_PAGES),
  },
  projects: [
    { name: "flows", testDir: "test", testMatch: "*.spec.ts" },
    { name: "screens", testDir: "test/screens", testMatch: "*.ts" },
  ],
});
