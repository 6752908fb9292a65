import type { PostgresPool, PostgresPoolClient } from "kysely";
import type pg from "pg";

/** Bounds each connection's memory, should some query's text vary without end. */
const MOST_STATEMENTS = 500;

/** Kysely prepares nothing, so PostgreSQL would plan each query anew. Naming a statement stops that. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `q${names.size}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      // Kysely's other overload streams through a cursor, which we don't configure.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
