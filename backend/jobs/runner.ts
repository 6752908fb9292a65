import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type Task,
} from "graphile-worker";
import pLimit from "p-limit";
import type pg from "pg";
import type { Logger } from "pino";

import type { Context } from "../context";
import type { Feature } from "../feature";
import type { Job } from "./job";
import { rescueAbandonedJobs } from "./rescue";

const CONCURRENCY = 4;

function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === "error") log.error({ err: new Error(message) }, "job queue");
  });
}

export function migrateJobQueue(pgPool: pg.Pool, log: Logger): Promise<void> {
  return runMigrations({ pgPool, logger: workerLogger(log) });
}

/** Stopping waits for the jobs that are running. */
export async function startJobs(
  pgPool: pg.Pool,
  ctx: Context,
  features: Feature[],
): Promise<Pick<Runner, "stop">> {
  const running = new Set<string>();
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  // Not a named queue, whose next job often waits for the two-second poll.
  const inTurn = pLimit(1);
  const taskOf =
    (job: Job<never>): Task =>
    (payload, { job: { id } }) => {
      running.add(id);
      const work = (): Promise<void> => job.run(ctx, payload as never);
      return (job.pace === "bulk" ? inTurn(work) : work()).finally(() => running.delete(id));
    };
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: workerLogger(ctx.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }]
          : [],
      ),
    ),
  });
  const stopRescuing = rescueAbandonedJobs(ctx, running);
  return { stop: () => runner.stop().finally(stopRescuing) };
}
