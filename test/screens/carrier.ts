import { DETAILS, PINS } from "@incotro/backend/test/samples";
import { CARRIER_TAB, makePending } from "../support/carriers";
import { scene } from "../support/scenes";
import { field, tap } from "../support/sign-in";

const COMPANY = {
  companyName: "Ardeal Cargo Logistic SRL",
  regions: ["RO-CJ", "RO-B"],
  routes: [
    { from: "DE", to: "RO" },
    { from: "RO", to: "DE" },
    { from: "IT", to: "RO-CJ" },
  ],
  vehicleTypes: ["van", "curtainsider", "tow_truck"],
};

/** A carrier with something in every section. */
async function busyCarrier(server) {
  const [carrier, customer] = await Promise.all([server.carrier(COMPANY), server.customer()]);
  const book = async (content) =>
    customer.accept(await carrier.offer(await customer.post(content)));
  const delivered = await carrier.drive(await book({ dropoff: PINS.sibiu }));
  await customer.review(delivered, 5, "Au ajuns la ora stabilită și au legat bine paleții.");
  await carrier.drive(await book({ type: "move", dropoff: PINS.timisoara }), "loaded");
  await customer.post({ type: "assistance" });
  await customer.post({
    type: "vehicle",
    pickup: PINS.iasi,
    details: { ...DETAILS.vehicle, service: "tow" },
  });
  await carrier.offer(await customer.post({ type: "vehicle", pickup: PINS.stuttgart }), {
    price: 650,
    currency: "EUR",
  });
  const load = await customer.post({
    pickup: PINS.verona,
    dropoff: PINS.cluj,
    description: "Gresie pe doi paleți. Avem stivuitor la încărcare.",
  });
  const vehicle = await carrier.postTruck({ note: "Pot încărca și din Veneto." });
  await server.settle();
  return { carrier, customer, requestId: load.id, vehicleId: vehicle.id };
}

const SECTIONS = [
  ["for-you", { screen: "ForYou" }, "GET /requests/for-you"],
  ["emergencies", { screen: "Emergencies" }, "GET /requests/emergencies"],
  ["offers", { screen: "MyOffers" }, "GET /offers"],
  ["trips", { screen: "CarrierTrips" }, "GET /trips"],
  ["vehicles", { screen: "EmptyVehicles" }, "GET /empty-vehicles"],
  ["reviews", { screen: "CarrierReviews" }, "GET /reviews"],
  ["dashboard", CARRIER_TAB, "GET /carriers/me"],
] as const;

for (const [name, destination, loads] of SECTIONS) {
  scene(`${name}-empty`, async ({ server, open }) => open(await server.carrier(), destination), {
    loads,
  });
  scene(name, async ({ server, open }) => open((await busyCarrier(server)).carrier, destination));
}

scene("intro", async ({ server, open }) => open(await server.customer(), CARRIER_TAB));

scene("company", async ({ server, open, t }) => {
  const page = await open(await server.customer(), { screen: "CarrierOnboarding" });
  await field(page, t("carrier.company.taxId")).fill("RO 14399840");
  await tap(page, t("carrier.company.verify"));
  return page;
});

async function unverified(server) {
  const person = await server.customer();
  await person.call("POST /carriers/verify", {
    body: { taxId: "14399840", companyName: COMPANY.companyName },
  });
  return person;
}

scene("check-rejected", async ({ server, open }) =>
  open(await unverified(server), { screen: "CarrierVerification" }),
);

scene("dashboard-unverified", async ({ server, open }) => {
  server.outages.taxRegistry = true;
  return open(await unverified(server), CARRIER_TAB);
});

for (const [name, screen] of [
  ["check-verified", "CarrierVerification"],
  ["coverage", "CarrierCoverage"],
  ["settings", "CarrierSettings"],
  ["vehicle-form", "EmptyVehicleEditor"],
]) {
  scene(name, async ({ server, open }) => open(await server.carrier(COMPANY), { screen }));
}

scene("coverage-new-route", async ({ server, open, t }) => {
  const page = await open(await server.carrier(), { screen: "CarrierCoverage" });
  await tap(page, t("carrier.coverage.addRoute"));
  return page;
});

scene(
  "load",
  async ({ server, open }) => {
    const { carrier, requestId } = await busyCarrier(server);
    return open(carrier, { screen: "LoadDetail", params: { requestId } });
  },
  { loads: "GET /requests/:id" },
);

scene("load-roadside-offered", async ({ server, open }) => {
  const { carrier, request } = await server.negotiation({ type: "assistance" }, { price: 250 });
  return open(carrier, { screen: "LoadDetail", params: { requestId: request.id } });
});

scene("load-while-pending", async ({ server, open }) => {
  const [carrier, driver] = await Promise.all([server.carrier(), server.customer()]);
  await makePending(server, carrier);
  const { id } = await driver.post({ type: "assistance", pickup: PINS.sibiu });
  return open(carrier, { screen: "LoadDetail", params: { requestId: id } });
});

scene(
  "return-loads",
  async ({ server, open }) => {
    const { carrier, vehicleId } = await busyCarrier(server);
    return open(carrier, { screen: "EmptyVehicleLoads", params: { vehicleId } });
  },
  { loads: "GET /empty-vehicles/:id/loads" },
);

scene("vehicle-expired", async ({ server, open }) => {
  const carrier = await server.carrier();
  const { id } = await carrier.postTruck();
  await server.travel({ days: 4, runJobs: false });
  return open(carrier, { screen: "EmptyVehicleLoads", params: { vehicleId: id } });
});

scene(
  "public-profile",
  async ({ server, open }) => {
    const { carrier, customer } = await busyCarrier(server);
    return open(customer, { screen: "CarrierProfile", params: { carrierId: carrier.id } });
  },
  { loads: "GET /carriers/:userId" },
);

scene(
  "available-trucks-empty",
  async ({ server, open }) => open(await server.customer(), { screen: "AvailableTrucks" }),
  { loads: "GET /empty-vehicles" },
);

scene("available-trucks", async ({ server, open }) =>
  open((await busyCarrier(server)).customer, { screen: "AvailableTrucks" }),
);

scene("passing-trucks", async ({ server, open, t }) => {
  const { customer, requestId } = await busyCarrier(server);
  const page = await open(customer, { screen: "RequestDetail", params: { requestId } });
  await page.getByRole("button", { name: t("carrier.trucks.invite") }).scrollIntoViewIfNeeded();
  return page;
});
