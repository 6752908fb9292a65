// The dev entry: the real server, with stand-ins handed in.
import { setTimeout } from "node:timers/promises";

import { startServer } from "@incotro/backend/server";

import { serveDevPage } from "./dev-page";
import { appUrl, devSettings } from "./settings";
import { createStandIns } from "./stand-ins";

const settings = devSettings();
const standIns = createStandIns(settings, console.log);
await startServer({
  settings,
  ...standIns,
  extend: (app, ctx) => serveDevPage(app, ctx, standIns),
});

while (!(await fetch(new URL("status", appUrl)).catch(() => false))) await setTimeout(250);

console.log(`
Incotro is running. The app's first load takes a minute. Ctrl-C stops it all.

  Start here   ${settings.PUBLIC_URL}/dev   one click signs you in as a sample customer or carrier
  The app      ${appUrl.origin}       or sign in with any address: its code is printed here
`);
