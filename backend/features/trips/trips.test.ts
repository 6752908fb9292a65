import { describe, expect, test } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const step = (actor, trip, status, photos?) =>
  actor.attempt("POST /trips/:id/status", { params: trip, body: { status, photos } });
const callOff = (actor, trip, reason = "Nu mai pot") =>
  actor.attempt("POST /trips/:id/cancel", { params: trip, body: { reason } });
const requestOf = ({ customer, request }) =>
  customer.call("GET /requests/:id", { params: request });

test("accepting declines the rest, makes the trip and gives both phone numbers", async () => {
  const deal = await server.negotiation();
  const { customer, carrier, request, offer } = deal;
  const rival = await server.carrier();
  const rivalOffer = await rival.offer(request);
  await customer.call("POST /offers/:id/counter", { params: rivalOffer, body: { price: 900 } });

  const trip = await customer.accept(offer);
  const phones = { customer: { phone: customer.phone }, carrier: { phone: carrier.phone } };
  expect(trip).toMatchObject(phones);
  expect(await carrier.list("GET /trips")).toMatchObject([phones]);
  expect(await requestOf(deal)).toMatchObject({
    status: "accepted",
    acceptedOfferId: offer.id,
    tripId: trip.id,
  });
  expect(await rival.list("GET /offers")).toMatchObject([{ status: "declined", tripId: null }]);
});

test("only the carrier moves a trip, one step forward, and the request follows", async () => {
  const deal = await server.booking("loaded");
  const { customer, carrier, trip } = deal;
  expect((await step(customer, trip, "on_the_way")).status).toBe(403);
  for (const status of ["departed", "loaded", "delivered", "cancelled"])
    expect((await step(carrier, trip, status)).status).toBe(409);
  expect((await requestOf(deal)).status).toBe("in_progress");
  expect((await customer.attempt("POST /requests/:id/cancel", { params: deal.request })).code).toBe(
    "request_under_way",
  );

  const { events } = await carrier.drive(trip);
  expect(events.map(({ status }) => status)).toEqual([
    "accepted",
    "departed",
    "loaded",
    "on_the_way",
    "delivered",
  ]);
  expect((await requestOf(deal)).status).toBe("delivered");
});

test("my trips on both sides page together, active ones first", async () => {
  const [one, other] = await Promise.all([server.carrier(), server.carrier()]);
  const booked = [];
  for (let count = 0; count < 23; count++) {
    const [customer, carrier] = count % 2 ? [one, other] : [other, one];
    booked.unshift(await customer.accept(await carrier.offer(await customer.post())));
  }
  await one.drive(booked[0]);
  expect((await one.list("GET /trips")).map(({ id }) => id)).toEqual(
    [...booked.slice(1), booked[0]].map(({ id }) => id),
  );
  expect(await one.list("GET /trips", { query: { side: "customer" } })).toHaveLength(11);
});

test("handover photos are the carrier's own, at loading and delivery only", async () => {
  const { customer, carrier, trip } = await server.booking();
  const photos = [await carrier.upload()];
  expect((await step(carrier, trip, "departed", photos)).status).toBe(400);
  await step(carrier, trip, "departed");
  expect((await step(carrier, trip, "loaded", [await customer.upload()])).fields).toEqual({
    photos: "unknown_photo",
  });
  await step(carrier, trip, "loaded", photos);
  expect((await customer.call("GET /trips/:id", { params: trip })).events.at(-1)).toMatchObject({
    status: "loaded",
    photos,
  });
});

describe("a trip that falls through", () => {
  test("the customer's cancel records who and why, and ends the steps", async () => {
    const { customer, carrier, request, trip } = await server.booking();
    await customer.call("POST /requests/:id/cancel", {
      params: request,
      body: { reason: "Am vândut marfa" },
    });
    expect(await carrier.call("GET /trips/:id", { params: trip })).toMatchObject({
      status: "cancelled",
      cancellation: { by: "customer", kind: "request_cancelled", reason: "Am vândut marfa" },
      customer: { phone: null },
    });
    expect((await step(carrier, trip, "departed")).code).toBe("trip_cancelled");
  });

  test("a carrier backs out: contacts close, and the request can be booked again", async () => {
    const deal = await server.booking("departed", {
      pickup: { ...PINS.cluj, address: "Str. Lungă 2" },
    });
    const { customer, carrier, request, trip } = deal;
    expect((await callOff(carrier, trip, " ")).fields).toEqual({ reason: "required" });
    const { body } = await callOff(carrier, trip);
    expect(body).toMatchObject({ cancellation: { kind: "backed_out" }, customer: { phone: null } });
    expect(JSON.stringify(body)).not.toContain("Lungă");
    expect((await callOff(carrier, trip)).code).toBe("trip_cancelled");
    expect(await requestOf(deal)).toMatchObject({
      status: "open",
      tripId: null,
      needsNewDates: false,
    });
    expect((await customer.call("GET /trips/:id", { params: trip })).requestReopened).toBe(true);

    await customer.call("PATCH /requests/:id", { params: request, body: { dropoff: PINS.iasi } });
    await customer.accept(await (await server.carrier()).offer(request));
    const first = await customer.call("GET /trips/:id", { params: trip });
    expect(first).toMatchObject({
      booking: { dropoff: { label: "București" } },
      carrier: { phone: null },
      requestReopened: false,
    });
  });

  test("nobody calls off a loaded trip", async () => {
    const { customer, carrier, trip } = await server.booking("loaded");
    await server.travel({ days: 3 });
    for (const actor of [customer, carrier])
      expect((await callOff(actor, trip)).code).toBe("trip_loaded");
  });

  test("a no-show waits for the pickup day to pass, and then the request asks for new dates", async () => {
    const deal = await server.booking("accepted", { dateTo: server.day(1) });
    const { customer, request, trip } = deal;
    expect(await callOff(customer, trip)).toMatchObject({ status: 409, code: "no_show_too_early" });
    await server.travel({ days: 3 });
    expect((await callOff(customer, trip)).body.cancellation.kind).toBe("no_show");
    await server.travel({ hours: 1 });
    expect(await requestOf(deal)).toMatchObject({ status: "open", needsNewDates: true });

    const body = { dateFrom: server.day(1), dateTo: server.day(9) };
    expect(await customer.call("PATCH /requests/:id", { params: request, body })).toMatchObject({
      needsNewDates: false,
    });
  });

  test("at the roadside, a no-show is 30 minutes after the promised arrival", async () => {
    const { customer, trip } = await server.booking(
      "departed",
      { type: "assistance" },
      { etaMinutes: 20 },
    );
    await server.travel({ minutes: 48 });
    expect((await callOff(customer, trip)).code).toBe("no_show_too_early");
    await server.travel({ minutes: 2 });
    expect((await callOff(customer, trip)).status).toBe(200);
  });
});
