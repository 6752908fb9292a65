import { sql } from "kysely";

import type { Context, Scope } from "../context";

/** Work that survives restarts. It may run more than once, so it must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A cron pattern, for a job that also runs by the clock. */
  schedule?: string;
  /** Heavy work that can wait. These run one at a time, which leaves room for calls and other jobs. */
  isBulk?: boolean;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

export interface EnqueueOptions {
  delayMinutes?: number;
  /** While a job with this key waits, another replaces its payload and keeps its time. */
  key?: string;
  maxAttempts?: number;
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  { db }: Scope,
  job: Job<Payload>,
  payload: Payload,
  { delayMinutes = 0, key, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await sql`select from graphile_worker.add_job(
    ${job.name}::text,
    ${JSON.stringify(payload ?? {})}::json,
    run_at => now() + ${delayMinutes}::float * interval '1 minute',
    queue_name => ${job.isBulk ? "bulk" : null}::text,
    max_attempts => ${maxAttempts ?? null}::integer,
    job_key => ${key ?? null}::text,
    job_key_mode => 'preserve_run_at'
  )`.execute(db);
}
