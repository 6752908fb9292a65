import closeWithGrace from "close-with-grace";

import { realAdapters } from "./adapters/real-adapters";
import { startServer } from "./server";
import { readSettings, SetupError } from "./settings";

const DRAIN_MS = 25_000;

try {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, ...realAdapters(settings) });
  closeWithGrace({ delay: DRAIN_MS }, async ({ err }) => {
    if (err) server.ctx.log.error({ err }, "stopping after an uncaught error");
    await server.close();
  });
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
