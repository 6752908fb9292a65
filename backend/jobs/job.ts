import { sql } from "kysely";

import type { Context, Scope } from "../context";

/** Work that survives restarts. It may run more than once, so it must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A cron pattern, for a job that also runs by the clock. */
  schedule?: string;
  /** Urgent jobs go ahead of the rest. A process runs bulk ones one at a time, to leave room for calls. */
  pace?: "urgent" | "bulk";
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
    priority => ${job.pace === "urgent" ? -1 : 0}::integer,
    max_attempts => ${maxAttempts ?? null}::integer,
    job_key => ${key ?? null}::text,
    job_key_mode => 'preserve_run_at'
  )`.execute(db);
}
