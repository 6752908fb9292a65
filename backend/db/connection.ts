import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Database } from "./database";
import { withPreparedStatements } from "./prepared-statements";

const types = new pg.TypeOverrides();
// A calendar day is no instant, and our counters stay far below 2^53.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPool(
  url: string,
  size: number,
  log: Logger,
  extra: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A host that vanishes in mid-transaction would otherwise keep its rows locked for hours.
    idle_in_transaction_session_timeout: 60_000,
    // A new connection has to prepare its statements again.
    idleTimeoutMillis: 600_000,
    // The defaults suit spinning disks and long reports, and would sort a whole list for one page.
    options: "-c random_page_cost=1.1 -c jit=off",
    types,
    ...extra,
  });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  const onError = (error: Error): void => log.warn({ err: error }, "database connection lost");
  pool.on("error", onError).on("connect", (client) => client.on("error", onError));
  return pool;
}

/** Whether the database is away or busy, so that the same call may well succeed later. */
export function isOutage(error: unknown): boolean {
  // The classes "connection exception", "insufficient resources" and "operator intervention".
  if (error instanceof pg.DatabaseError) return /^(08|53|57)/.test(error.code ?? "");
  const { code = "", message = "" } = error as Partial<NodeJS.ErrnoException>;
  // pg gives its own connection errors no code.
  return (
    /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/.test(code) ||
    /^Connection terminated|when trying to connect$|is not queryable$/.test(message)
  );
}

export function databaseOn(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
}
