import { sql } from "kysely";
import { expect, test } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const towTruckIn = (county) => server.carrier({ county, regions: [], vehicleTypes: ["tow_truck"] });

async function timesTold(request, ...carriers) {
  await server.settle();
  const inboxes = await Promise.all(carriers.map((carrier) => carrier.list("GET /notifications")));
  return inboxes.map((inbox) => inbox.filter(({ requestId }) => requestId === request.id).length);
}

test("a carrier is told of a request once, also after edits and a reopening", async () => {
  const inItaly = await server.carrier({ regions: ["IT"], routes: [{ from: "IT", to: "RO" }] });
  const inGermany = await server.carrier({ regions: ["DE"] });
  const [customer, booked] = [await server.customer(), await server.carrier({ regions: [] })];
  const socket = await inItaly.connect();
  const request = await customer.post({ pickup: PINS.milan });
  expect(await timesTold(request, inItaly, inGermany)).toEqual([1, 0]);
  await expect
    .poll(() => socket.heard("changed"))
    .toContainEqual({ resource: "feed", requestId: request.id });

  for (const pickup of [PINS.stuttgart, PINS.verona]) {
    await customer.call("PATCH /requests/:id", { params: request, body: { pickup } });
    expect(await timesTold(request, inItaly, inGermany)).toEqual([1, 1]);
  }

  const trip = await customer.accept(await booked.offer(request));
  const newcomer = await server.carrier({ regions: ["IT"] });
  await booked.call("POST /trips/:id/cancel", { params: trip, body: { reason: "Pană" } });
  expect(await timesTold(request, inItaly, newcomer)).toEqual([1, 1]);
});

test("a corrected county tells its carriers, and new text tells nobody", async () => {
  const customer = await server.customer();
  const request = await customer.post({ pickup: PINS.bucharest });
  await server.settle();
  const [inBucharest, inIlfov] = await Promise.all(
    ["RO-B", "RO-IF"].map((county) => server.carrier({ regions: [county] })),
  );
  const edit = (body) => customer.call("PATCH /requests/:id", { params: request, body });
  await edit({ description: "Fragil" });
  expect(await timesTold(request, inBucharest, inIlfov)).toEqual([0, 0]);
  await edit({ pickup: { ...PINS.bucharest, county: "RO-IF" } });
  expect(await timesTold(request, inBucharest, inIlfov)).toEqual([0, 1]);
});

test("a breakdown is told of ahead of the ordinary loads that are waiting", async () => {
  const [carrier, customer] = [await server.carrier({ regions: ["DE"] }), await server.customer()];
  const loads = 8;
  // The lock holds every alert until all are queued.
  await server.ctx.transaction(async ({ db }) => {
    await sql`lock notices`.execute(db);
    for (let n = 0; n < loads; n++) await customer.post({ pickup: PINS.stuttgart });
    await customer.post({ type: "assistance", pickup: PINS.stuttgart });
  });
  await server.settle();
  const newestFirst = (await carrier.list("GET /notifications")).map(({ body }) => body);
  expect(newestFirst).toHaveLength(loads + 1);
  expect(newestFirst.findIndex((body) => !body.includes("→"))).toBeGreaterThan(0);
});

test("a breakdown alerts its county's tow trucks, and after five minutes those within 120 km", async () => {
  const carriers = await Promise.all([
    towTruckIn("RO-CJ"),
    towTruckIn("RO-AB"),
    towTruckIn("RO-BV"),
    server.carrier({ county: "RO-AB", regions: ["RO-AB"], vehicleTypes: ["van"] }),
  ]);
  const driver = await server.customer();
  const socket = await driver.connect();
  const request = await driver.post({ type: "assistance" });
  const alerted = async () =>
    (await driver.call("GET /requests/:id", { params: request })).carriersAlerted;

  await server.travel({ minutes: 4 });
  expect(await timesTold(request, ...carriers)).toEqual([1, 0, 0, 0]);
  expect(await alerted()).toBe(1);

  socket.frames.length = 0;
  await server.travel({ minutes: 1 });
  expect(await timesTold(request, ...carriers)).toEqual([1, 1, 0, 0]);
  expect(await alerted()).toBe(2);
  await expect
    .poll(() => socket.heard("changed"))
    .toContainEqual({ resource: "request", id: request.id });
});

test("a breakdown that has an offer is not taken further", async () => {
  const [local, neighbour] = [await towTruckIn("RO-IS"), await towTruckIn("RO-VS")];
  const request = await (await server.customer()).post({ type: "assistance", pickup: PINS.iasi });
  await local.offer(request);
  await server.travel({ minutes: 5 });
  expect(await timesTold(request, neighbour)).toEqual([0]);
});

test("a carrier who can't offer, or has turned loads off, is not counted as alerted", async () => {
  const [rejected, muted] = [await towTruckIn("RO-TM"), await towTruckIn("RO-TM")];
  await rejected.call("POST /carriers/verify", { body: { taxId: "361820", companyName: "Alta" } });
  await muted.call("PATCH /me", { body: { notifications: { loads: false } } });
  const driver = await server.customer();
  const request = await driver.post({ type: "assistance", pickup: PINS.timisoara });
  expect(await timesTold(request, rejected, muted)).toEqual([0, 0]);
  expect(await driver.list("GET /requests")).toMatchObject([{ carriersAlerted: 0 }]);
});
