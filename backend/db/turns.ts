import { sql } from "kysely";

import type { Transaction } from "../context";

/** Waits for any other transaction that took a turn under this name, where there is no row to lock. */
export async function takeTurn({ db }: Transaction, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(db);
}
