import { setTimeout } from "node:timers/promises";

import { sql } from "kysely";

import type { Database } from "../db/database";

/** Waits until no job is running or due. */
export async function jobsSettled(db: Database) {
  const busy = sql`select 1 from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
  while ((await busy.execute(db)).rows.length > 0) await setTimeout(20);
}
