import { expect, onTestFinished, test } from "vitest";

import { PINS, taxIdNumbered } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";
import { releaseTaxId } from "./verification";

const server = await serverForFile();
const verify = (person, taxId, companyName = "Drum Bun") =>
  person.attempt("POST /carriers/verify", { body: { taxId, companyName } });
const profileOf = (carrier, viewer = carrier) =>
  viewer.call("GET /carriers/:userId", { params: { userId: carrier.id } });

function register(facts?) {
  const taxId = taxIdNumbered(1000 + server.companies.size);
  const company = { name: "DRUM BUN S.R.L.", county: "RO-IS", registeredOn: "2011-04-05" };
  server.companies.set(taxId, { ...company, ceased: null, ...facts });
  return taxId;
}

function startOutage() {
  server.outages.taxRegistry = true;
  onTestFinished(() => void (server.outages.taxRegistry = false));
}

test("a company is verified as people type it, and shows its registered name and county", async () => {
  const [person, taxId] = [await server.customer(), register()];
  expect((await verify(person, `ro ${taxId}`, "s.c. drum bun")).body).toMatchObject({
    verification: "verified",
    taxId,
    companyName: "DRUM BUN S.R.L.",
    county: "RO-IS",
    registeredOn: "2011-04-05",
  });
  expect((await person.call("GET /me")).roles).toContain("carrier");
  expect(await person.list("GET /notifications")).toEqual([]);
});

test("a wrong check digit is refused, and makes no profile", async () => {
  const person = await server.customer();
  expect((await verify(person, "14399841")).fields).toEqual({ taxId: "invalid_tax_id" });
  expect((await person.attempt("GET /carriers/me")).code).toBe("not_a_carrier");
  expect((await person.attempt("PATCH /carriers/me", { body: {} })).code).toBe("not_a_carrier");
});

test("a rejection gives its reason to the owner alone, and allows a retry", async () => {
  const [person, stranger] = [await server.customer(), await server.customer()];
  const reasonFor = async (...claim) => (await verify(person, ...claim)).body.rejectionReason;
  expect(await reasonFor("14399840")).toBe("not_found");
  expect(await reasonFor(register({ ceased: "struck_off" }))).toBe("struck_off");
  expect(await reasonFor(register(), "Sună 0722 123 456")).toBe("name_mismatch");

  const seen = await profileOf(person, stranger);
  expect(seen).toMatchObject({ verification: "rejected", rejectionReason: null, taxId: "" });
  expect(seen.companyName).not.toContain("123");
  expect(await reasonFor(register())).toBeNull();
});

test("an outage rejects nobody, and is tried again every six hours, across a restart", async () => {
  const [person, settled] = [await server.customer(), await server.carrier()];
  const status = async () => (await profileOf(person)).verification;
  startOutage();
  expect((await verify(person, register())).body.verification).toBe("unavailable");
  const again = await verify(settled, settled.taxId, settled.companyName);
  expect(again.body.verification).toBe("verified");
  await server.travel({ hours: 6 });
  expect(await status()).toBe("unavailable");

  server.outages.taxRegistry = false;
  await server.restart();
  await server.travel({ hours: 5, minutes: 50 });
  expect(await status()).toBe("unavailable");
  await server.travel({ minutes: 10 });
  expect(await status()).toBe("verified");
  expect(await person.list("GET /notifications")).toHaveLength(1);
});

test("a tax ID belongs to the first who claimed it, until the operator releases it", async () => {
  const [first, second, taxId] = [await server.customer(), await server.customer(), register()];
  startOutage();
  await verify(first, taxId);
  await verify(second, taxId);
  server.outages.taxRegistry = false;
  await server.travel({ hours: 6 });
  expect((await profileOf(first)).verification).toBe("verified");
  expect((await profileOf(second)).rejectionReason).toBe("tax_id_taken");
  expect(await verify(second, taxId)).toMatchObject({ status: 409, code: "tax_id_taken" });

  await server.ctx.transaction((tx) => releaseTaxId(tx, `RO${taxId}`));
  expect((await profileOf(first)).verification).toBe("rejected");
  expect((await verify(second, taxId)).body.verification).toBe("verified");
});

test("coverage changes a part at a time, without repeats, and outlasts a new tax ID", async () => {
  const carrier = await server.carrier();
  const change = (body) => carrier.attempt("PATCH /carriers/me", { body });
  const route = { from: "RO-CJ", to: "DE" };
  await change({ routes: [route, route], county: "RO-SB" });
  await change({ regions: ["HU", "HU"] });
  expect((await change({ regions: ["Cluj"] })).fields).toEqual({ "regions.0": "invalid" });

  const coverage = { county: "RO-SB", regions: ["HU"], routes: [route], vehicleTypes: ["van"] };
  expect((await verify(carrier, "14399840")).body).toMatchObject({ verifiedAt: null });
  expect((await verify(carrier, register())).body).toMatchObject(coverage);
});

test("a profile counts stars by aspect, and trips completed and backed out of", async () => {
  const { customer, carrier, trip } = await server.booking("delivered");
  const stars = { overall: 4, punctuality: 3, care: 5, communication: 2 };
  await customer.call("POST /reviews", { body: { tripId: trip.id, ...stars } });
  const book = async () => customer.accept(await carrier.offer(await customer.post()));
  const callOff = (who, params) =>
    who.call("POST /trips/:id/cancel", { params, body: { reason: "Nu mai ajunge" } });

  await customer.call("POST /requests/:id/cancel", { params: { id: (await book()).requestId } });
  await callOff(carrier, await book());
  const missed = await book();
  await server.travel({ days: 2 });
  await callOff(customer, missed);

  expect(await profileOf(carrier, customer)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
    ratingByAspect: stars,
    tripsCompleted: 1,
    tripsBackedOut: 2,
  });
});

test("the dashboard counts what its sections list", async () => {
  const { customer, carrier } = await server.booking();
  await carrier.call("PATCH /carriers/me", { body: { regions: ["IT"] } });
  await carrier.offer(await customer.post({ pickup: PINS.milan }));
  await customer.post({ type: "assistance", pickup: PINS.verona });
  await carrier.postTruck();
  const counts = () => carrier.call("GET /carriers/me/counts");
  const lasting = { activeTrips: 1, reviews: 0 };
  expect(await counts()).toEqual({
    forYou: 2,
    emergencies: 1,
    myOffers: 1,
    emptyVehicles: 1,
    ...lasting,
  });

  await server.travel({ days: 5, runJobs: false });
  expect(await counts()).toEqual({
    forYou: 0,
    emergencies: 0,
    myOffers: 0,
    emptyVehicles: 0,
    ...lasting,
  });
});
