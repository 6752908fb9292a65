import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Database } from "./database";
import { withPreparedStatements } from "./prepared-statements";

const types = new pg.TypeOverrides();
// A calendar day is no instant, and our counters stay far below 2^53.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPool(url: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    types,
  });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  const onError = (error: Error): void => log.warn({ err: error }, "database connection lost");
  pool.on("error", onError).on("connect", (client) => client.on("error", onError));
  return pool;
}

export function databaseOn(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
}
