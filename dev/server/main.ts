// The dev entry: the real server, with stand-ins handed in.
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

console.log(`
Incotro is running. Ctrl-C stops it.

  Start here   ${settings.PUBLIC_URL}/dev   one click signs you in as a sample customer or carrier
  The app      ${appUrl.origin}       or sign in with any address: its code is printed here
`);
