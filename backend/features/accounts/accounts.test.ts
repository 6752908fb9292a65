import { readdir } from "node:fs/promises";

import { sql } from "kysely";
import { expect, test } from "vitest";

import { enrolPasskey } from "../../test/enrol-passkey";
import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";
import { say } from "../../test/talk";

const server = await serverForFile();

async function tablesHolding(text) {
  const tables = await server.query(sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.query(
      sql`select from ${sql.table(name)} t where strpos(t::text, ${text}) > 0`,
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

const storedPhotos = async () =>
  (await readdir(server.settings.MEDIA_DIR, { recursive: true, withFileTypes: true })).filter(
    (entry) => entry.isFile(),
  );

test("a deleted account is in no table, its photos are gone, and its reviews are a former user's", async () => {
  const leaver = await server.carrier({
    displayName: "Zamfira Plecată",
    companyName: "Plecată Trans SRL",
  });
  const [other, nuisance] = await Promise.all([server.carrier(), server.customer()]);
  const socket = await leaver.connect();
  await enrolPasskey(leaver, server.url, "Telefonul Zamfirei");
  await leaver.call("PUT /me/push-token", { body: { token: "push-token-of-leaver" } });
  await leaver.call("PUT /blocks/:userId", { params: { userId: nuisance.id } });
  await other.call("POST /reports", {
    body: { subject: "profile", subjectId: leaver.id, reason: "spam" },
  });
  await leaver.postTruck();

  const home = { ...PINS.cluj, address: "Strada Plecării 7" };
  const open = await leaver.post({ pickup: home, photos: [await leaver.upload()] });
  await other.offer(open);
  const asCustomer = await other.drive(
    await leaver.accept(await other.offer(await leaver.post({ pickup: home }))),
  );
  await say(socket, asCustomer.threadId, "Mulțumesc", { photoUrl: await leaver.upload() });
  await leaver.review(asCustomer, 4, "Totul bine");
  const asCarrier = await other.accept(await leaver.offer(await other.post()));

  const traces = [
    leaver.email,
    leaver.phone,
    "Zamfir",
    "Plecată",
    home.address,
    "push-token-of-leaver",
  ];
  for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);

  await leaver.call("DELETE /me");
  await server.settle();

  for (const trace of traces) expect(await tablesHolding(trace), trace).toEqual([]);
  expect(await storedPhotos()).toEqual([]);
  expect(await leaver.attempt("GET /me")).toMatchObject({ status: 401 });
  await expect.poll(() => socket.connected).toBe(false);

  await server.travel({ minutes: 10 });
  expect(
    await server.query(
      sql`select last_error from graphile_worker.jobs where last_error is not null`,
    ),
  ).toEqual([]);
  expect(await other.attempt("GET /requests/:id", { params: open })).toMatchObject({ status: 404 });
  expect(await nuisance.list("GET /empty-vehicles")).toEqual([]);
  expect(await other.list("GET /reviews", { query: { targetId: other.id } })).toMatchObject([
    { authorId: null, authorName: null, overall: 4, comment: "Totul bine" },
  ]);
  expect(await other.list("GET /trips")).toMatchObject([
    { id: asCarrier.id, status: "cancelled", carrier: { companyName: null, phone: null } },
    { id: asCustomer.id, status: "delivered", customer: { displayName: null, phone: null } },
  ]);
  expect(await other.call("GET /threads/:threadId", { params: asCustomer })).toMatchObject({
    readOnly: true,
    other: { name: null, phone: null },
    lastMessage: { text: "Mulțumesc", photoUrl: null },
  });
  expect((await other.list("GET /notifications")).map(({ title }) => title)).toEqual(
    expect.arrayContaining(["Your trip was cancelled", "Former user left you a review"]),
  );
  expect(await server.signIn(leaver.email)).toMatchObject({
    displayName: null,
    roles: ["customer"],
  });
});

test("a carrier with goods on board is asked to deliver first, and loses nothing", async () => {
  const { carrier, trip } = await server.booking("loaded");
  const request = await carrier.post();
  expect(await carrier.attempt("DELETE /me")).toMatchObject({
    status: 409,
    code: "goods_on_board",
  });
  expect(await carrier.call("GET /requests/:id", { params: request })).toMatchObject({
    status: "open",
  });

  await carrier.drive(trip);
  expect(await carrier.attempt("DELETE /me")).toMatchObject({ status: 204 });
});

test("the export holds what the user wrote, and none of what the other side still holds back", async () => {
  const { customer, carrier, offer } = await server.negotiation(
    { description: "Două paleți", pickup: { ...PINS.cluj, address: "Strada Lungă 1" } },
    { note: "Sună la 0733 111 222" },
  );
  await customer.call("POST /offers/:id/counter", {
    params: offer,
    body: { price: 1000.5, note: "Eu: 0744 555 666" },
  });
  await say(await carrier.connect(), offer.threadId, "Tot 0733 111 222");
  const photo = await customer.upload();

  const ofCustomer = await customer.call("GET /me/export");
  expect(ofCustomer).toMatchObject({
    account: { email: customer.email },
    requests: [{ description: "Două paleți", pickup: { address: "Strada Lungă 1" } }],
    offers: [{ price: 1000.5, my_moves: [{ note: "Eu: 0744 555 666" }] }],
    photos: [photo],
  });
  expect(JSON.stringify(ofCustomer)).not.toContain("111 222");

  const ofCarrier = await carrier.call("GET /me/export");
  expect(ofCarrier).toMatchObject({
    carrierProfile: [{ tax_id: carrier.taxId }],
    messages: [{ text: "Tot 0733 111 222" }],
  });
  expect(JSON.stringify(ofCarrier)).not.toMatch(/555 666|Strada Lungă/);
});
