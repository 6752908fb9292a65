import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";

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
