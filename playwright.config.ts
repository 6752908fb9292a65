import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/support/chromium";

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
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-gpu",
        "--disable-quic",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "test", testMatch: "*.spec.ts" },
    { name: "screens", testDir: "test/screens", testMatch: "*.ts" },
  ],
});
