import { sql } from "kysely";

import type { Scope } from "../context";

const BEATS_PER_RESCUE = 4;

async function beat({ db, settings }: Scope, running: string[]): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${settings.JOB_RESCUE_SECONDS})`;
  await sql`insert into job_heartbeats select unnest(${running}::bigint[]), now()
    on conflict (job_id) do update set seen_at = excluded.seen_at`.execute(db);
  await sql`delete from job_heartbeats where seen_at < ${cutoff}`.execute(db);
  await sql`select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff} and id not in (select job_id from job_heartbeats)
    having count(*) > 0`.execute(db);
}

/**
 * The queue would keep a killed worker's job locked for four hours. So each process vouches for
 * the jobs that it is running, and unlocks those that nobody vouches for. Returns how to stop.
 */
export function rescueAbandonedJobs(
  scope: Scope,
  running: ReadonlySet<string>,
): () => Promise<void> {
  let beating: Promise<void> | undefined;
  const timer = setInterval(
    () => {
      beating ??= beat(scope, [...running])
        .catch((err: unknown) => scope.log.warn({ err }, "could not look for abandoned jobs"))
        .finally(() => (beating = undefined));
    },
    (scope.settings.JOB_RESCUE_SECONDS * 1000) / BEATS_PER_RESCUE,
  );
  return async () => {
    clearInterval(timer);
    await beating;
  };
}
