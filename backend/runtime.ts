import type pg from "pg";

import type { Adapters, Context } from "./context";
import { databaseOn, openPool } from "./db/connection";
import type { Database } from "./db/database";
import { migrate } from "./db/migrate";
import { features } from "./features/features";
import { migrateJobQueue } from "./jobs/runner";
import { createLog } from "./log";
import { SetupError, type Settings } from "./settings";
import { openSocketHub, type SocketHub } from "./sockets/hub";
import { liveOn } from "./sockets/live";
import { transactionsOn } from "./transaction";

export interface Parts extends Adapters {
  settings: Settings;
  now?: () => Date;
}

/** The migrated database and the services' context: what the server and the operator's command share. */
export interface Runtime {
  ctx: Context;
  pool: pg.Pool;
  sockets: SocketHub;
  close: () => Promise<void>;
}

/** Processes that start together take turns, as the job queue's migrations don't lock by themselves. */
async function migrateInTurn(pool: pg.Pool, db: Database, log: Context["log"]): Promise<void> {
  const turn = await pool.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`DATABASE_URL: can't connect (${error.message || error.code})`);
  });
  try {
    await turn.query("select pg_advisory_lock(hashtext('incotro migrations'))");
    await migrateJobQueue(pool, log);
    await migrate(db);
  } finally {
    turn.release(true);
  }
}

export async function openRuntime({
  settings,
  now = () => new Date(),
  ...adapters
}: Parts): Promise<Runtime> {
  const log = createLog(settings.LOG_LEVEL);
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const db = databaseOn(pool);
  await migrateInTurn(pool, db, log);

  const sockets = await openSocketHub(settings, log);
  const scope = { settings, db, log, now };
  const live = liveOn(sockets.io);
  return {
    ctx: { ...adapters, ...scope, live, transaction: transactionsOn(scope, live, features) },
    pool,
    sockets,
    async close() {
      await sockets.close();
      await pool.end();
    },
  };
}
