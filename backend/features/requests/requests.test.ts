import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { describe, expect, test } from "vitest";

import { DETAILS, PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const { day } = server;
const [ana, stranger] = await Promise.all([server.customer(), server.customer()]);
const read = (viewer, request) => viewer.call("GET /requests/:id", { params: request });
const edit = (request, body) => ana.attempt("PATCH /requests/:id", { params: request, body });

describe("publishing", () => {
  test("the server names the places, and works out the distance and the estimate", async () => {
    const request = await ana.post({
      pickup: { ...PINS.cluj, label: "Atlantis", country: "DE", address: "Str. Lungă 2" },
    });
    expect(request).toMatchObject({
      status: "open",
      urgent: false,
      pickup: { label: "Cluj-Napoca", county: "RO-CJ", country: "RO", address: "Str. Lungă 2" },
      dropoff: { label: "București", county: "RO-B" },
      distanceKm: expect.closeTo(324, 0),
      estimateRef: Math.round(request.distanceKm * 4),
    });
  });

  test("a street line in a town picked by search is marked as having no pin of its own", async () => {
    const [town] = await ana.list("GET /places", { query: { q: "Sibiu" } });
    const address = "Str. Lungă 2";
    const { pickup, dropoff } = await ana.post({
      pickup: { ...town, address },
      dropoff: { ...town, lat: town.lat + 0.001, address },
    });
    expect([pickup.pinIsTownCentre, dropoff.pinIsTownCentre]).toEqual([true, undefined]);
  });

  test("a corrected county stands in Romania, and there is none abroad", async () => {
    const request = await ana.post({
      pickup: { ...PINS.bucharest, county: "RO-IF" },
      dropoff: { ...PINS.milan, county: "RO-IF" },
    });
    expect([request.pickup.county, request.dropoff.county]).toEqual(["RO-IF", null]);
  });

  test("assistance needs only a pin, and is urgent, for today, with no estimate", async () => {
    expect(await ana.post({ type: "assistance" })).toMatchObject({
      urgent: true,
      dropoff: null,
      dateFrom: day(),
      estimateRef: null,
    });
  });

  test("an id sent many times at once makes one request, and is nobody else's to use", async () => {
    const dan = await server.customer();
    const id = randomUUID();
    await Promise.all([1, 2, 3, 4].map(() => dan.post({ id })));
    expect(await dan.list("GET /requests")).toMatchObject([{ id }]);
    await expect(stranger.post({ id })).rejects.toThrow("id_taken");
  });

  test.each([
    [{ pickup: undefined }, { pickup: "required" }],
    [{ dropoff: undefined }, { dropoff: "required" }],
    [{ dropoff: { lat: 40.7, lng: -74 } }, { dropoff: "outside_europe" }],
    [{ dateFrom: day(-1) }, { dateFrom: "in_the_past" }],
    [{ dateFrom: day(5) }, { dateTo: "ends_before_start" }],
    [{ details: { ...DETAILS.freight, weightKg: 0 } }, { "details.weightKg": "not_positive" }],
    [{ details: { ...DETAILS.freight, pallets: 1.5 } }, { "details.pallets": "not_whole" }],
    [{ description: "a".repeat(2001) }, { description: "too_long:2000" }],
    [{ photos: Array(9).fill("x") }, { photos: "too_many:8" }],
    [{ photos: ["https://example.com/a.jpg"] }, { photos: "unknown_photo" }],
  ])("refusal %# names its field", async (change, fields) => {
    const body = {
      id: randomUUID(),
      type: "freight",
      details: DETAILS.freight,
      pickup: PINS.cluj,
      dropoff: PINS.iasi,
      dateFrom: day(1),
      dateTo: day(2),
      ...change,
    };
    const answer = await ana.attempt("POST /requests", { body });
    expect([answer.status, answer.fields]).toEqual([400, fields]);
  });

  test("only one's own photos can be attached", async () => {
    const photos = [await ana.upload()];
    expect(await ana.post({ photos })).toMatchObject({ photos });
    await expect(stranger.post({ photos })).rejects.toThrow("unknown_photo");
  });
});

test("my list holds each of my requests once, unfinished ones first", async () => {
  const dan = await server.customer();
  const posted = [];
  for (let count = 0; count < 23; count++) posted.unshift((await dan.post()).id);
  await dan.call("POST /requests/:id/cancel", { params: { id: posted[0] } });
  const listed = await dan.list("GET /requests");
  expect(listed.map(({ id }) => id)).toEqual([...posted.slice(1), posted[0]]);
});

test("an edit changes what it names, is checked against the type, and ends with the request", async () => {
  const request = await ana.post({ description: "Fragil" });
  const { body } = await edit(request, { dropoff: PINS.sibiu });
  expect(body).toMatchObject({
    description: "Fragil",
    pickup: request.pickup,
    dropoff: { label: "Sibiu" },
  });
  expect(body.estimateRef).toBeLessThan(request.estimateRef);
  expect(await edit(request, { details: DETAILS.move })).toMatchObject({
    fields: { "details.weightKg": "required" },
  });

  await ana.call("POST /requests/:id/cancel", { params: request });
  expect(await edit(request, { description: "x" })).toMatchObject({
    status: 409,
    code: "request_closed",
  });
  expect((await stranger.attempt("GET /requests/:id", { params: request })).code).toBe(
    "request_closed",
  );
});

describe("time", () => {
  test("an edit may keep a start that has passed", async () => {
    const request = await ana.post({ dateFrom: day(), dateTo: day(5) });
    await server.travel({ days: 2 });
    expect((await edit(request, { dateTo: day(9) })).body).toMatchObject({
      dateFrom: request.dateFrom,
      dateTo: day(9),
    });
  });

  test("a request is expired from its moment, and the job then records it", async () => {
    const { customer, request, offer } = await server.negotiation();
    await server.travel({ days: 5, runJobs: false });
    expect(await read(customer, request)).toMatchObject({ status: "expired", offerCount: 0 });
    await expect(customer.accept(offer)).rejects.toThrow(/request_closed|offer_closed/);

    await server.travel({ minutes: 1 });
    expect(
      await server.query(
        sql`select r.status, o.status as offer from requests r join offers o on request_id = r.id where r.id = ${request.id}`,
      ),
    ).toEqual([{ status: "expired", offer: "declined" }]);
  });

  test("assistance lasts 24 hours, past midnight and whatever is edited", async () => {
    const request = await ana.post({ type: "assistance" });
    await server.travel({ hours: 23, minutes: 50 });
    expect((await edit(request, { description: "Tot aici" })).body.status).toBe("open");
    await server.travel({ minutes: 10 });
    expect((await read(ana, request)).status).toBe("expired");
  });
});
