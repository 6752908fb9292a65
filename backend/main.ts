import closeWithGrace from "close-with-grace";

import { realAdapters } from "./adapters/real-adapters";
import { isOutage } from "./db/connection";
import { startServer } from "./server";
import { readSettings, SetupError } from "./settings";

const DRAIN_MS = 25_000;

try {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, ...realAdapters(settings) });
  // The job queue doesn't await the write that marks a job done, so an outage surfaces here.
  // Such a job is rescued and runs again; anything else still stops the process.
  process.on("unhandledRejection", (err) => {
    if (!isOutage(err)) throw err;
    server.ctx.log.warn({ err }, "a background write was lost");
  });
  closeWithGrace({ delay: DRAIN_MS, skip: ["unhandledRejection"] }, async ({ err }) => {
    if (err) server.ctx.log.error({ err }, "stopping after an uncaught error");
    await server.close();
  });
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
