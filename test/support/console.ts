import type { Page } from "@playwright/test";
import { isAppFile } from "./web-export";

/** Chromium reports these by itself, however well the app takes a refusal or a lost connection. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Adds to `faults` each console error, uncaught exception, missing app file and server fault. */
export function watchConsole(page: Page, faults: string[]) {
  page.on("pageerror", (error) => faults.push(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_NOISE.test(message.text())) {
      faults.push(message.text());
    }
  });
  page.on("response", (response) => {
    const isStaged = !response.headers().date; // Answered by a test's `route`, not by the server.
    const isMissing = response.status() === 404 && isAppFile(new URL(response.url()));
    if (isMissing || (response.status() === 500 && !isStaged)) {
      faults.push(`${response.status()} from ${response.url()}`);
    }
  });
}
