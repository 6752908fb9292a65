import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { startServer } from "@incotro/backend/server";
import { clientFor } from "@incotro/backend/test/client";
import { createDatabase } from "@incotro/backend/test/database";
import { OFFER_STATUSES } from "@incotro/domain/negotiation";
import { REQUEST_STATUSES } from "@incotro/domain/requests";
import { TRIP_STATUSES } from "@incotro/domain/trip-rules";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { createDatabaseIfMissing, queryOnce } from "./database";
import { serveDevPage } from "./dev-page";
import { addSampleDataOnce } from "./sample/add-sample-data";
import { PEOPLE } from "./sample/people";
import { devSettings } from "./settings";
import { createStandIns } from "./stand-ins";

const database = await createDatabase();
const MEDIA_DIR = await mkdtemp(join(tmpdir(), "incotro-media-"));
const settings = {
  ...devSettings(),
  DATABASE_URL: database.url,
  MEDIA_DIR,
  PORT: 0,
  LOG_LEVEL: "error",
};

/** Stops the stories at their first photo, which finds a file where its folder should be. */
async function cutSampleDataShort(DATABASE_URL) {
  const broken = {
    ...settings,
    DATABASE_URL,
    MEDIA_DIR: import.meta.filename,
    LOG_LEVEL: "silent",
  };
  await expect(addSampleDataOnce(broken)).rejects.toThrow("POST /media");
}

// So the tests below also hold that the start after an interrupted one gives the whole sample.
await cutSampleDataShort(database.url);
await addSampleDataOnce(settings);

const standIns = createStandIns(settings);
const server = await startServer({
  settings,
  ...standIns,
  extend: (app, ctx) => serveDevPage(app, ctx, standIns),
});
afterAll(async () => {
  await server.close();
  await Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true })]);
});

async function signInAs(name) {
  const { headers } = await fetch(`${server.url}/dev/sign-in/${name}`, { redirect: "manual" });
  return clientFor(server.url, headers.get("location").match(/#token=([^&]+)/)[1]);
}

test.each([
  ["GET /requests", REQUEST_STATUSES],
  ["GET /offers", OFFER_STATUSES],
  ["GET /trips", TRIP_STATUSES],
])("the sample accounts show every status in %s", async (name, statuses) => {
  const lists = await Promise.all(
    Object.keys(PEOPLE).map(async (person) => (await signInAs(person)).list(name)),
  );
  expect(new Set(lists.flat().map(({ status }) => status))).toEqual(new Set(statuses));
});

test("the sample accounts hold what the dev page says of them", async () => {
  const [costel, vasile, elena] = await Promise.all(["costel", "vasile", "elena"].map(signInAs));
  const [van] = await costel.list("GET /empty-vehicles", { query: { origin: "IT" } });
  const loads = await costel.list("GET /empty-vehicles/:id/loads", { params: van });
  expect(loads.map(({ pickup }) => pickup.label)).toContain("Verona");

  const [nearest] = await vasile.list("GET /requests/emergencies");
  expect(nearest).toMatchObject({ pickup: { county: "RO-IS" }, offerCount: 2 });

  const [overdue] = await elena.list("GET /trips");
  expect(Date.parse(overdue.noShowFrom)).toBeLessThan(Date.now());
});

test("sample data is added only once", async () => {
  const ioana = await signInAs("ioana");
  const before = await ioana.list("GET /requests");
  await addSampleDataOnce(settings);
  expect(await ioana.list("GET /requests")).toHaveLength(before.length);
});

test("an interrupted sample is left alone once a developer has used its database", async () => {
  const used = await createDatabase();
  onTestFinished(used.drop);
  const emails = async () => (await queryOnce(used.url, "select email from users order by 1")).rows;
  await cutSampleDataShort(used.url);
  await queryOnce(
    used.url,
    "insert into users (email, locale, created_at) values ('me@example.com', 'ro', now())",
  );
  const before = await emails();

  await addSampleDataOnce({ ...settings, DATABASE_URL: used.url });
  expect(await emails()).toEqual(before);
});

test("the dev page shows mail as text, and only to its own origin", async () => {
  await standIns.mailer.send({ to: "a@example.com", subject: "<b>Salut</b>", text: "" });
  const page = await fetch(`${server.url}/dev`, { headers: { origin: "https://example.com" } });
  expect(await page.text()).toContain("&lt;b&gt;Salut");
  expect(page.headers.get("access-control-allow-origin")).toBeNull();
});

test("without PostgreSQL, one line says what to set", async () => {
  await expect(createDatabaseIfMissing("postgres://me@127.0.0.1:1/none")).rejects.toThrow(
    /^.*set DATABASE_URL.*$/,
  );
});
