import { beforeEach, expect, test } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const browse = async (viewer, query?) =>
  (await viewer.list("GET /empty-vehicles", { query })).map(({ id }) => id);
const edit = (person, params, body) =>
  person.attempt("PATCH /empty-vehicles/:id", { params, body });

beforeEach(() => server.travel({ days: 10, runJobs: false }));

test("customers browse trucks soonest first, by origin, destination and date", async () => {
  const [carrier, customer] = [await server.carrier(), await server.customer()];
  const later = await carrier.postTruck({ date: server.day(4) });
  const sooner = await carrier.postTruck({ origin: PINS.cluj, destination: PINS.sibiu });
  expect(await browse(customer)).toEqual([sooner.id, later.id]);
  expect(await browse(customer, { origin: "IT", destination: "RO" })).toEqual([later.id]);
  expect(await browse(customer, { destination: "RO-SB" })).toEqual([sooner.id]);
  expect(await browse(customer, { date: server.day(4) })).toEqual([later.id]);
});

test("only its owner edits or deletes a post, or sees its numbers and exact pins", async () => {
  const [owner, other] = [await server.carrier(), await server.carrier()];
  const origin = { ...PINS.milan, address: "Via Roma 7" };
  const params = await owner.postTruck({ origin, note: "Sună la 0722 123 456" });
  expect((await edit(owner, params, { capacity: "0733 987 654" })).body).toMatchObject({
    origin,
    capacity: "0733 987 654",
    note: "Sună la 0722 123 456",
  });
  const seen = JSON.stringify(await other.call("GET /empty-vehicles/:id", { params }));
  expect(seen).not.toMatch(/123 456|987 654|Via Roma|45\.464/);

  expect((await edit(other, params, { note: "" })).status).toBe(403);
  expect((await other.attempt("GET /empty-vehicles/:id/loads", { params })).status).toBe(403);
  expect((await other.attempt("DELETE /empty-vehicles/:id", { params })).status).toBe(403);
  await owner.call("DELETE /empty-vehicles/:id", { params });
  expect(await browse(owner, { carrierId: owner.id })).toEqual([]);
  expect((await other.attempt("GET /empty-vehicles/:id", { params })).status).toBe(404);
});

test("a post needs a verified carrier, a coming day and places in Europe", async () => {
  const [carrier, customer] = [await server.carrier(), await server.customer()];
  await expect(customer.postTruck()).rejects.toThrow("carrier_not_verified");
  await expect(carrier.postTruck({ date: server.day(-2) })).rejects.toThrow("date: in_the_past");
  await expect(carrier.postTruck({ destination: { lat: 40.7, lng: -74 } })).rejects.toThrow(
    "destination: outside_europe",
  );
});

test("a post expires when its date ends, stays for its owner, and returns with a new date", async () => {
  const [carrier, customer] = [await server.carrier(), await server.customer()];
  const past = await carrier.postTruck({ origin: PINS.cluj, date: server.day() });
  const coming = await carrier.postTruck();
  await server.travel({ hours: 25, runJobs: false });
  expect(await browse(customer)).toEqual([coming.id]);
  expect(
    await carrier.list("GET /empty-vehicles", { query: { carrierId: carrier.id } }),
  ).toMatchObject([
    { id: coming.id, status: "active" },
    { id: past.id, status: "expired" },
  ]);
  expect((await edit(carrier, past, { date: server.day(3) })).body.status).toBe("active");
});

test("the trucks of blocked, unverified, suspended and deleted carriers are not shown", async () => {
  const customer = await server.customer();
  const carriers = await Promise.all([1, 2, 3, 4].map(() => server.carrier()));
  await Promise.all(carriers.map((carrier) => carrier.postTruck()));
  expect(await browse(customer)).toHaveLength(4);

  const [blocked, rejected, suspended, leaving] = carriers;
  await customer.call("PUT /blocks/:userId", { params: { userId: blocked.id } });
  await rejected.call("POST /carriers/verify", { body: { taxId: "1590082", companyName: "Alta" } });
  await server.ctx.transaction((tx) => tx.announce("account.suspended", { userId: suspended.id }));
  await leaving.call("DELETE /me");
  expect(await browse(customer)).toEqual([]);
});
