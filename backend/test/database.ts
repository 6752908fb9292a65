import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";

import { sql } from "kysely";
import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/postgres`;

function urlOf(database) {
  return Object.assign(new URL(SERVER_URL), { pathname: database }).href;
}

async function administer(statement) {
  const client = new pg.Client(urlOf("postgres"));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createDatabase() {
  const name = `incotro_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}

/** Leaves only what the migrations wrote. */
export async function emptyTables(db) {
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^kysely_|^tax_registry_turn$'`.execute(db);
  const deletions = rows.map(({ tablename }, n) => `emptied${n} as (delete from ${tablename})`);
  // As one statement, since foreign keys are checked at its end.
  await sql`with ${sql.raw(deletions.join())}
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    db,
  );
}
