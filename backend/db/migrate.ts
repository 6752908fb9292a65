import { Migrator, sql, type Migration } from "kysely";

import type { Database } from "./database";
import { accounts } from "./migrations/001-accounts";
import { media } from "./migrations/002-media";
import { carriers } from "./migrations/003-carriers";
import { deals } from "./migrations/004-deals";
import { chat } from "./migrations/005-chat";
import { notices } from "./migrations/006-notices";
import { passkeysAndSafety } from "./migrations/007-passkeys-and-safety";
import { feeds } from "./migrations/008-feeds";
import { jobHeartbeats } from "./migrations/009-job-heartbeats";
import { noticeIndexes } from "./migrations/010-notice-indexes";

/** Once released, a migration is never edited: add the next one. */
const MIGRATIONS = {
  "001-accounts": accounts,
  "002-media": media,
  "003-carriers": carriers,
  "004-deals": deals,
  "005-chat": chat,
  "006-notices": notices,
  "007-passkeys-and-safety": passkeysAndSafety,
  "008-feeds": feeds,
  "009-job-heartbeats": jobHeartbeats,
  "010-notice-indexes": noticeIndexes,
};

function migrationOf(statements: string): Migration {
  return { up: async (db) => void (await sql.raw(statements).execute(db)) };
}

export async function migrate(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, migrationOf(statements)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error("The database could not be migrated.", { cause: error });
}
