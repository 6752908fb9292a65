import { scene } from "../support/scenes";
import { field, tap } from "../support/sign-in";

const offerScreen = (offer) => ({ screen: "OfferDetail", params: { offerId: offer.id } });

async function countered(server) {
  const deal = await server.negotiation({}, { note: "Am lift hidraulic și transpalet." });
  const body = { price: 1000, note: "Marfa e gata, la parter." };
  await deal.customer.call("POST /offers/:id/counter", { params: deal.offer, body });
  return deal;
}

scene("offers-compared", async ({ server, open }) => {
  const { customer, request } = await countered(server);
  const earlier = await server.booking("delivered");
  await earlier.customer.review(earlier.trip);
  await earlier.carrier.offer(request, { price: 290, currency: "EUR" });
  const third = await server.carrier({
    companyName: "Ardeal Logistic și Expediții Internaționale SRL",
  });
  await third.offer(request, { price: 1150.5, pickupDate: server.day(2) });
  return open(customer, { screen: "RequestDetail", params: { requestId: request.id } });
});

scene(
  "offer-received",
  async ({ server, open }) => {
    const { customer, offer } = await server.negotiation(
      {},
      { pickupDate: server.day(4), deliveryDate: server.day(5) },
    );
    return open(customer, offerScreen(offer));
  },
  { loads: "GET /offers/:id" },
);

scene("offer-countered", async ({ server, open }) => {
  const { carrier, offer } = await countered(server);
  return open(carrier, offerScreen(offer));
});

scene("offer-accepted", async ({ server, open }) => {
  const { customer, offer } = await server.booking(
    "accepted",
    { type: "assistance" },
    { price: 300 },
  );
  return open(customer, offerScreen(offer));
});

scene("counter-sheet", async ({ server, open, t }) => {
  const { customer, offer } = await server.negotiation();
  const page = await open(customer, offerScreen(offer));
  await tap(page, t("offers.action.counter"));
  await field(page, t("offers.form.price")).fill("1.000");
  return page;
});

scene("agree-sheet", async ({ server, open, t }) => {
  const { carrier, offer } = await countered(server);
  const page = await open(carrier, offerScreen(offer));
  await tap(page, t("offers.action.agree"));
  return page;
});

scene("make-offer", async ({ server, open }) => {
  const request = await (await server.customer()).post();
  return open(await server.carrier(), { screen: "MakeOffer", params: { requestId: request.id } });
});
