import type { FastifyInstance } from "fastify";

import type { Context } from "./context";
import { features } from "./features/features";
import { buildHttp } from "./http/app";
import { serveMetrics } from "./http/metrics";
import { startJobs } from "./jobs/runner";
import { openRuntime, type Parts } from "./runtime";
import { serveSockets } from "./sockets/serve";
import { throttleOn } from "./throttle";

export interface ServerParts extends Parts {
  /** Lets an entry point add routes of its own. */
  extend?: (app: FastifyInstance, ctx: Context) => void | Promise<void>;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  close: () => Promise<void>;
}

/** Migrates, then serves HTTP, sockets and jobs with what it is handed. */
export async function startServer({ extend, ...parts }: ServerParts): Promise<RunningServer> {
  const runtime = await openRuntime(parts);
  const { ctx } = runtime;

  const throttle = throttleOn(runtime.pool, ctx.settings);
  const app = await buildHttp(ctx, features, throttle);
  await serveMetrics(app, runtime);
  await extend?.(app, ctx);
  serveSockets(runtime.sockets.io, app, ctx, features, throttle);
  const jobs = await startJobs(runtime.pool, ctx, features);
  const url = await app.listen({ host: ctx.settings.HOST, port: ctx.settings.PORT });

  return {
    url,
    ctx,
    async close() {
      await Promise.all([app.close(), jobs.stop()]);
      await runtime.close();
    },
  };
}
