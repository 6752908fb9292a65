import type { FastifyInstance } from "fastify";

import type { Context } from "./context";
import { features } from "./features/features";
import { buildHttp } from "./http/app";
import { startJobs } from "./jobs/runner";
import { openRuntime, type Parts } from "./runtime";
import { serveSockets } from "./sockets/serve";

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

  const app = await buildHttp(ctx, features);
  await extend?.(app, ctx);
  serveSockets(runtime.sockets.io, app, ctx, features);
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
