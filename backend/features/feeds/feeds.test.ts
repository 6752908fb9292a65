import { beforeEach, expect, test } from "vitest";

import { DETAILS, PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const FOR_YOU = "GET /requests/for-you";
const EMERGENCIES = "GET /requests/emergencies";
const TOW = { type: "vehicle", details: { ...DETAILS.vehicle, service: "tow" } };
const idsIn = async (viewer, feed, query?) =>
  (await viewer.list(feed, { query })).map(({ id }) => id);

// What earlier tests posted expires, so each starts on an empty market.
beforeEach(() => server.travel({ days: 5, runJobs: false }));

test("a row says why it matched and whether I have offered, and the type filters", async () => {
  const customer = await server.customer();
  const route = { from: "RO", to: "DE" };
  const carrier = await server.carrier({ regions: ["RO", "RO-CJ"], routes: [route] });
  const move = await customer.post({ type: "move" });
  await carrier.offer(await customer.post({ dropoff: PINS.stuttgart }));

  expect(await carrier.list(FOR_YOU)).toMatchObject([
    { match: route, myOffer: { price: 1200 } },
    { match: { from: "RO-CJ", to: null }, myOffer: null, pickup: { lat: 46.77, lng: 23.62 } },
  ]);
  expect(await idsIn(carrier, FOR_YOU, { type: "move" })).toEqual([move.id]);
  expect((await carrier.attempt(FOR_YOU, { query: { cursor: "next" } })).status).toBe(400);
});

test("Emergencies has my county first and then the newest, across pages", async () => {
  const customer = await server.customer();
  const carrier = await server.carrier({ county: "RO-IS", regions: [] });
  const [near, far] = [[], []];
  for (let round = 0; round < 22; round++) {
    near.unshift((await customer.post({ type: "assistance", pickup: PINS.iasi })).id);
    far.unshift((await customer.post({ ...TOW, pickup: round % 2 ? PINS.cluj : PINS.milan })).id);
  }
  await customer.post({ type: "vehicle", pickup: PINS.iasi });
  expect(await idsIn(carrier, EMERGENCIES)).toEqual([...near, ...far]);
});

test("nobody sees their own, a blocked user's, a hidden, a closed or an expired request", async () => {
  const [carrier, rival] = [await server.carrier(), await server.carrier()];
  const [customer, blocked, blocker] = await Promise.all([1, 2, 3].map(() => server.customer()));
  const breakdown = (person) => person.post({ type: "assistance" });
  await carrier.call("PUT /blocks/:userId", { params: { userId: blocked.id } });
  await blocker.call("PUT /blocks/:userId", { params: { userId: carrier.id } });
  await Promise.all([carrier, blocked, blocker].map(breakdown));
  await server.settle();
  expect(await carrier.list("GET /notifications")).toEqual([]);

  const { id } = await breakdown(customer);
  await server.ctx.transaction((tx) => tx.announce("content.hidden", { subject: "request", id }));
  await customer.call("POST /requests/:id/cancel", { params: await breakdown(customer) });
  await customer.accept(await rival.offer(await breakdown(customer)));
  const open = await breakdown(customer);
  for (const feed of [FOR_YOU, EMERGENCIES]) expect(await idsIn(carrier, feed)).toEqual([open.id]);

  await server.travel({ hours: 24, runJobs: false });
  for (const feed of [FOR_YOU, EMERGENCIES]) expect(await idsIn(carrier, feed)).toEqual([]);
});

test("an edit moves a request between feeds, and a trip that falls through brings it back", async () => {
  const { customer, carrier, request, trip } = await server.booking();
  const [inCluj, inIasi] = [await server.carrier(), await server.carrier({ regions: ["RO-IS"] })];
  expect(await idsIn(inCluj, FOR_YOU)).toEqual([]);
  await carrier.call("POST /trips/:id/cancel", { params: trip, body: { reason: "Pană" } });
  expect(await idsIn(inCluj, FOR_YOU)).toEqual([request.id]);

  await customer.call("PATCH /requests/:id", { params: request, body: { pickup: PINS.iasi } });
  expect(await idsIn(inCluj, FOR_YOU)).toEqual([]);
  expect(await idsIn(inIasi, FOR_YOU)).toEqual([request.id]);
});
