import Fastify, { type FastifyInstance } from "fastify";
import { sql } from "kysely";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { Runtime } from "../runtime";
import { routeOf } from "./routes";

function addGauges(registry: Registry, { ctx, pool, sockets }: Runtime): void {
  function gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name: `incotro_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  }

  /** Not a number while the database is away, which is when the other metrics matter most. */
  function countJobs(condition: ReturnType<typeof sql>): Promise<number> {
    return sql<{ count: number }>`select count(*) from graphile_worker.jobs where ${condition}`
      .execute(ctx.db)
      .then(
        ({ rows }) => rows[0]?.count ?? 0,
        () => NaN,
      );
  }

  gauge("sockets", "Connected apps", () => sockets.io.sockets.sockets.size);
  gauge("database_queue", "Calls waiting for a connection", () => pool.waitingCount);
  gauge("jobs_due", "Jobs waiting for a worker", () =>
    countJobs(sql`run_at <= now() and locked_at is null and attempts < max_attempts`),
  );
  gauge("jobs_failing", "Jobs whose last try failed", () => countJobs(sql`last_error is not null`));
}

/** Serves Prometheus metrics about `app` on a port of their own, if one is set. */
export async function serveMetrics(app: FastifyInstance, runtime: Runtime): Promise<void> {
  const { METRICS_HOST, METRICS_PORT } = runtime.ctx.settings;
  if (!METRICS_PORT) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauges(registry, runtime);
  const durations = new Histogram({
    name: "incotro_http_request_duration_seconds",
    help: "How long answers took",
    labelNames: ["route", "status"],
    registers: [registry],
  });
  app.addHook("onResponse", (request, reply, done) => {
    durations.observe(
      { route: routeOf(request), status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metrics = Fastify();
  metrics.get("/metrics", async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook("onClose", () => metrics.close());
  await metrics.listen({ host: METRICS_HOST, port: METRICS_PORT });
}
