import { PINS, plainJpeg } from "@incotro/backend/test/samples";
import { goOffline } from "../support/network";
import { scene } from "../support/scenes";
import { addConditionPhoto, giveStars, trackerOf } from "../support/trips";

const ADDRESSES = {
  pickup: { ...PINS.cluj, address: "Strada Fabricii 14, rampa 2" },
  dropoff: { ...PINS.bucharest, address: "Bulevardul Timișoara 80" },
};

scene(
  "tracker-customer",
  async ({ server, open }) => {
    const { customer, trip } = await server.booking("accepted", ADDRESSES);
    return open(customer, trackerOf(trip));
  },
  { loads: "GET /trips/:id" },
);

scene("tracker-carrier-offline", async ({ server, open, t }) => {
  const { carrier, trip } = await server.booking("departed", ADDRESSES);
  const photos = await Promise.all(
    ["tan", "slategray"].map(async (colour) => carrier.upload(await plainJpeg(colour))),
  );
  await carrier.call("POST /trips/:id/status", {
    params: trip,
    body: { status: "loaded", photos },
  });
  const page = await open(carrier, trackerOf(trip));
  const next = page.getByRole("button", {
    name: t("trips.markAs", { status: t("terms.tripStatus.on_the_way") }),
  });
  await next.waitFor();
  await goOffline(page);
  await next.click();
  await page
    .getByRole("button", {
      name: t("trips.markAs", { status: t("terms.tripStatus.delivered") }),
      disabled: false,
    })
    .waitFor();
  return page;
});

scene("condition-photos", async ({ server, open, t }) => {
  const { carrier, trip } = await server.booking("departed", ADDRESSES);
  const page = await open(carrier, trackerOf(trip));
  await addConditionPhoto(page, t);
  return page;
});

scene("tracker-roadside", async ({ server, open }) => {
  const { customer, trip } = await server.booking(
    "departed",
    { type: "assistance" },
    { price: 250 },
  );
  return open(customer, trackerOf(trip));
});

scene("backing-out", async ({ server, open, t }) => {
  const { carrier, trip } = await server.booking("accepted", ADDRESSES);
  const page = await open(carrier, trackerOf(trip));
  await page.getByRole("button", { name: t("trips.callOff.carrier.action") }).click();
  return page;
});

scene("tracker-cancelled", async ({ server, open }) => {
  const { customer, carrier, trip } = await server.booking("departed", ADDRESSES);
  await carrier.call("POST /trips/:id/cancel", {
    params: trip,
    body: { reason: "Mi s-a stricat duba." },
  });
  return open(customer, trackerOf(trip));
});

scene("tracker-delivered", async ({ server, open }) => {
  const { customer, trip } = await server.booking("delivered", ADDRESSES);
  return open(customer, trackerOf(trip));
});

scene("review-form", async ({ server, open, t }) => {
  const { customer, trip } = await server.booking("delivered");
  const page = await open(customer, { ...trackerOf(trip), screen: "ReviewForm" });
  await giveStars(page, t, 4, ["overall", "punctuality"]);
  return page;
});

scene("tracker-reviewed", async ({ server, open }) => {
  const { carrier, trip } = await server.booking("delivered", ADDRESSES);
  await carrier.review(trip, 5, "Marfa era pregătită, încărcarea a durat zece minute.");
  return open(carrier, trackerOf(trip));
});

scene("trips-on-home", async ({ server, open }) => {
  const { customer, carrier } = await server.booking("delivered");
  const request = await customer.post({
    type: "vehicle",
    pickup: PINS.stuttgart,
    dropoff: PINS.timisoara,
  });
  await carrier.drive(
    await customer.accept(await carrier.offer(request, { price: 480, currency: "EUR" })),
    "on_the_way",
  );
  return open(customer);
});
