import { sql } from "kysely";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { anafRegistry } from "../../adapters/anaf-registry";
import { startServer } from "../../server";
import { clientFor } from "../../test/client";
import { anafRecord, OWNERS_PHONE, startLocalAnaf } from "../../test/local-anaf";
import { taxIdNumbered } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const anaf = await startLocalAnaf();
const server = await serverForFile({ taxRegistry: anafRegistry(anaf.url) });
afterAll(anaf.close);

function claimNewCompany(client, companyName = "Stefan & Fiii") {
  const taxId = taxIdNumbered(anaf.records.size);
  anaf.records.set(taxId, anafRecord(taxId));
  return client.call("POST /carriers/verify", { body: { taxId, companyName } });
}

test("two servers together call ANAF at most once a second, in batches", async () => {
  const { mailer, storage } = server.ctx;
  const settings = { ...server.settings, PORT: 0 };
  const second = await startServer({
    settings,
    mailer,
    storage,
    taxRegistry: anafRegistry(anaf.url),
  });
  onTestFinished(second.close);
  const people = await Promise.all(Array.from({ length: 10 }, () => server.customer()));
  const clients = people.map(({ token }, at) => clientFor(at % 2 ? second.url : server.url, token));

  await claimNewCompany(clients[0]);
  await Promise.all(clients.slice(1).map((client) => claimNewCompany(client)));
  await server.settle();

  for (const person of people) {
    expect(await person.call("GET /carriers/me")).toMatchObject({ verification: "verified" });
  }
  const gaps = anaf.calls.slice(1).map((call, before) => call.at - anaf.calls[before].at);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1000);
  expect(anaf.calls.length).toBeLessThan(people.length / 2);
});

test("a slow answer leaves the profile pending, and then the app is told", async () => {
  const person = await server.customer();
  const socket = await person.connect();
  const held = new Promise((resolve) => (anaf.instead = (_, answer) => resolve(answer)));
  expect(await claimNewCompany(person)).toMatchObject({ verification: "pending" });

  (await held)();
  anaf.instead = undefined;
  await expect.poll(() => socket.heard("changed")).toContainEqual({ resource: "carrier" });
  expect(await person.call("GET /carriers/me")).toMatchObject({ verification: "verified" });
});

test("the registry's phone number is in no answer, log or table", async () => {
  const logs = ["info", "warn", "error"].map((level) => vi.spyOn(server.ctx.log, level));
  const person = await server.customer();
  const answers = [await claimNewCompany(person, "Altceva SRL"), await claimNewCompany(person)];
  const tables = await server.query(sql`select schema_to_xml('public', true, false, '')`);

  const seen = JSON.stringify([answers, tables, logs.map((log) => log.mock.calls)]);
  expect(JSON.stringify(tables)).toContain("ŞTEFAN ŞI FIII");
  expect(seen).not.toContain(OWNERS_PHONE.slice(1));
});
