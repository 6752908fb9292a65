import { readFile } from "node:fs/promises";

import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { createDatabase } from "./database";
import { startTestServer } from "./test-server";

// Each release has a dump of a database that it wrote, and the answers that it gave from it.
const read = (file) => readFile(new URL(`releases/${file}`, import.meta.url), "utf8");

test.each(["0.1.0"])("a database of release %s gives all that it gave then", async (release) => {
  const { at, calls } = JSON.parse(await read(`${release}.json`));
  const database = await createDatabase();
  onTestFinished(database.drop);
  const restorer = new pg.Client(database.url);
  await restorer.connect();
  await restorer.query(await read(`${release}.sql`)).finally(() => restorer.end());

  const server = await startTestServer({
    env: { DATABASE_URL: database.url, PUBLIC_URL: "https://example.com" },
    now: () => new Date(at),
  });
  onTestFinished(server.close);
  const tokens = {};
  for (const { email, path, answer } of calls) {
    tokens[email] ??= (await server.signIn(email)).token;
    const headers = { authorization: `Bearer ${tokens[email]}` };
    expect(await (await fetch(server.url + path, { headers })).json(), path).toMatchObject(answer);
  }
  expect.hasAssertions();
});
