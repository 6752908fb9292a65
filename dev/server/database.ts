import { SetupError } from "@incotro/backend/settings";
import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

export async function queryOnce(
  address: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: address, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(address: string): Promise<void> {
  try {
    const url = new URL(address);
    await queryOnce(address, "select").catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
      return queryOnce(
        Object.assign(url, { pathname: "postgres" }).href,
        `create database ${name}`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Can't use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@localhost/incotro_dev with a role that may create databases.`,
    );
  }
}
