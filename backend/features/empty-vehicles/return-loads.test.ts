import { mostDetourKm } from "@incotro/domain/detour";
import { straightLineKm as km } from "@incotro/domain/places";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const VERONA_TO_CLUJ = { pickup: PINS.verona, dropoff: PINS.cluj };
let carrier, customer, truck;

const loadsOf = (params) => carrier.list("GET /empty-vehicles/:id/loads", { params });
const trucksBy = (params) => customer.list("GET /requests/:id/trucks", { params });
const invite = (person, { id: requestId }) =>
  person.attempt("POST /empty-vehicles/:id/invite", { params: truck, body: { requestId } });

async function toldOf() {
  await server.settle();
  return (await carrier.list("GET /notifications")).map(({ requestId }) => requestId);
}

beforeEach(async () => {
  await server.travel({ days: 10, runJobs: false });
  [carrier, customer] = await Promise.all([server.carrier({ regions: [] }), server.customer()]);
  truck = await carrier.postTruck();
});

test("a truck from Milan to Iași sees Verona to Cluj, and not Cluj to Verona", async () => {
  const onTheWay = await customer.post(VERONA_TO_CLUJ);
  const backwards = await customer.post({ pickup: PINS.cluj, dropoff: PINS.verona });
  await customer.post({ ...VERONA_TO_CLUJ, dateFrom: server.day(5), dateTo: server.day(6) });
  await customer.post({ pickup: PINS.stuttgart, dropoff: PINS.bucharest });

  const [load, ...others] = await loadsOf(truck);
  expect([load.id, others]).toEqual([onTheWay.id, []]);
  expect(await toldOf()).toEqual([onTheWay.id]);
  expect(await trucksBy(onTheWay)).toMatchObject([{ id: truck.id, detourKm: load.detourKm }]);
  expect(await trucksBy(backwards)).toEqual([]);

  await customer.call("POST /requests/:id/cancel", { params: onTheWay });
  expect(await loadsOf(truck)).toEqual([]);
});

test("every load along the way is listed, least detour first, by the pins that strangers see", async () => {
  const degrees = (min, max) =>
    fc.integer({ min, max }).map((tenThousandths) => tenThousandths / 1e4);
  const pin = fc.record({ lat: degrees(450_000, 472_000), lng: degrees(225_000, 275_000) });
  const pairs = (numRuns) =>
    fc.sample(fc.tuple(pin, pin), { seed: numRuns, numRuns, unbiased: true });
  const market = [];
  for (const [pickup, dropoff] of pairs(110)) {
    const params = await customer.post({ pickup, dropoff });
    market.push(await carrier.call("GET /requests/:id", { params }));
  }

  const lengths = [];
  for (const [from, to] of [
    [PINS.milan, PINS.iasi],
    [PINS.bucharest, PINS.stuttgart],
    ...pairs(12),
  ]) {
    const params = await carrier.postTruck({ origin: from, destination: to });
    const { origin, destination } = await customer.call("GET /empty-vehicles/:id", { params });
    const expected = market
      .filter(({ pickup, dropoff }) => km(dropoff, destination) < km(pickup, destination))
      .map(({ id, pickup, dropoff }) => {
        const loaded = km(origin, pickup) + km(pickup, dropoff) + km(dropoff, destination);
        return { id, detourKm: Math.round(loaded - km(origin, destination)) };
      })
      .filter(({ detourKm }) => detourKm <= mostDetourKm(origin, destination))
      .sort((one, other) => one.detourKm - other.detourKm);
    expect(await loadsOf(params)).toMatchObject(expected);
    lengths.push(expected.length);
  }
  expect(Math.max(...lengths)).toBeGreaterThan(20);
});

test("a customer invites a passing truck, and its carrier hears of it once", async () => {
  const request = await customer.post(VERONA_TO_CLUJ);
  expect(await toldOf()).toHaveLength(1);
  await Promise.all([invite(customer, request), invite(customer, request)]);
  expect(await toldOf()).toHaveLength(2);
  expect(await trucksBy(request)).toMatchObject([{ invited: true }]);
  expect(await customer.list("GET /requests")).toMatchObject([{ carriersAlerted: 1 }]);
});

test("an invitation needs my open request and another's truck that is still to go", async () => {
  const request = await customer.post({ dateTo: server.day(8) });
  expect((await invite(carrier, request)).code).toBe("forbidden");
  expect((await carrier.attempt("GET /requests/:id/trucks", { params: request })).status).toBe(403);
  expect((await invite(carrier, await carrier.post(VERONA_TO_CLUJ))).code).toBe("own_request");
  expect(await loadsOf(truck)).toEqual([]);

  await server.travel({ days: 4, runJobs: false });
  expect((await invite(customer, request)).code).toBe("vehicle_expired");
  await customer.call("POST /requests/:id/cancel", { params: request });
  expect((await invite(customer, request)).code).toBe("request_closed");
});

test("requesting a truck tells its carrier once, and still publishes when the post is gone", async () => {
  const content = { ...VERONA_TO_CLUJ, emptyVehicleId: truck.id };
  const request = await customer.post(content);
  expect(await toldOf()).toEqual([request.id]);

  await carrier.call("DELETE /empty-vehicles/:id", { params: truck });
  expect((await customer.post(content)).status).toBe("open");
  expect(await toldOf()).toEqual([request.id]);
});
