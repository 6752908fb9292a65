import fc from "fast-check";
import { expect, test } from "vitest";

import { DETAILS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

// The model restates the rules in its own words, and imports none of the code that it checks.
const STEPS = ["accepted", "departed", "loaded", "on_the_way", "delivered"];
const ROLES = ["customer", "carrier", "rival", "stranger"];

const server = await serverForFile();

const isLive = (offer) => ["pending", "countered"].includes(offer?.status);
const declineLive = (deal) =>
  deal.offers.filter(isLive).forEach((offer) => (offer.status = "declined"));
const onOffer =
  (action, body?) =>
  ({ offer, n }) =>
    offer && [`POST /offers/:id/${action}`, { params: offer, body: body?.(offer, n) }];

/** For each action: who may take it now, the call that takes it, and what it does to the deal. */
const ACTIONS = {
  offer: {
    may: ({ deal, who }) =>
      ["carrier", "rival"].includes(who) &&
      deal.status === "open" &&
      !deal.offers.some((offer) => offer.by === who && isLive(offer)),
    call: ({ deal, n }) => ["POST /offers", { body: server.offerOn(deal, { price: 1000 + n }) }],
    apply: ({ deal, who, n }, { id }) =>
      deal.offers.push({
        id,
        by: who,
        status: "pending",
        price: 1000 + n,
        version: 1,
        rounds: 0,
        vouched: true,
        stale: false,
      }),
  },
  counter: {
    may: ({ offer, who }) =>
      isLive(offer) &&
      offer.rounds < 10 &&
      (who === offer.by || (who === "customer" && !offer.stale)),
    call: onOffer("counter", (_, n) => ({ price: 500 + n })),
    apply: ({ offer, who, n }) =>
      Object.assign(offer, {
        status: "countered",
        price: 500 + n,
        rounds: offer.rounds + 1,
        version: offer.version + 1,
        vouched: who === offer.by,
        stale: false,
      }),
  },
  agree: {
    may: ({ offer, who }) => isLive(offer) && who === offer.by && !offer.vouched,
    call: onOffer("agree", ({ version }) => ({ version })),
    apply: ({ offer }) =>
      Object.assign(offer, { version: offer.version + 1, vouched: true, stale: false }),
  },
  decline: {
    may: ({ offer, who }) => isLive(offer) && who === "customer",
    call: onOffer("decline"),
    apply: ({ offer }) => (offer.status = "declined"),
  },
  withdraw: {
    may: ({ offer, who }) => isLive(offer) && who === offer.by,
    call: onOffer("withdraw"),
    apply: ({ offer }) => (offer.status = "withdrawn"),
  },
  accept: {
    may: ({ offer, who }) => isLive(offer) && who === "customer" && offer.vouched,
    call: onOffer("accept", ({ version }) => ({ version })),
    apply({ deal, offer }, { id, booking }) {
      expect(booking.price).toBe(offer.price);
      declineLive(deal);
      offer.status = deal.status = "accepted";
      deal.trip = { id, offer, step: 0 };
    },
  },
  edit: {
    may: ({ deal, who }) => who === "customer" && deal.status === "open",
    call: ({ deal }) => [
      "PATCH /requests/:id",
      { params: deal, body: { details: { ...DETAILS.freight, weightKg: ++deal.weightKg } } },
    ],
    apply: ({ deal }) =>
      deal.offers
        .filter(isLive)
        .forEach((offer) =>
          Object.assign(offer, { version: offer.version + 1, vouched: false, stale: true }),
        ),
  },
  cancel: {
    may: ({ deal, who }) => who === "customer" && ["open", "accepted"].includes(deal.status),
    call: ({ deal }) => ["POST /requests/:id/cancel", { params: deal }],
    apply({ deal }) {
      declineLive(deal);
      if (deal.trip) deal.trip.offer.status = "declined";
      Object.assign(deal, { status: "cancelled", trip: undefined });
    },
  },
  step: {
    may: ({ deal: { trip }, who }) => who === trip?.offer.by && trip.step < 4,
    call: ({ deal: { trip } }) =>
      trip && [
        "POST /trips/:id/status",
        { params: trip, body: { status: STEPS[trip.step + 1] ?? "departed" } },
      ],
    apply: ({ deal }) => (deal.status = ++deal.trip.step === 4 ? "delivered" : "in_progress"),
  },
  backOut: {
    may: ({ deal: { trip }, who }) => who === trip?.offer.by && trip.step < 2,
    call: ({ deal: { trip } }) =>
      trip && ["POST /trips/:id/cancel", { params: trip, body: { reason: "Defect" } }],
    apply({ deal }) {
      deal.trip.offer.status = "withdrawn";
      Object.assign(deal, { status: "open", trip: undefined });
    },
  },
  review: {
    may: ({ deal, who }) =>
      deal.status === "delivered" &&
      ["customer", deal.trip.offer.by].includes(who) &&
      !deal.reviews.some(({ by }) => by === who),
    call: ({ deal: { trip }, stars }) =>
      trip && [
        "POST /reviews",
        { body: { tripId: trip.id, overall: stars, punctuality: 3, care: 3, communication: 3 } },
      ],
    apply: ({ deal, who, stars }, { id }) =>
      deal.reviews.push({
        id,
        by: who,
        of: who === "customer" ? deal.trip.offer.by : "customer",
        stars,
      }),
  },
  editReview: {
    may: ({ deal, who }) => deal.reviews[0]?.by === who,
    call: ({ deal, stars }) =>
      deal.reviews[0] && [
        "PATCH /reviews/:id",
        { params: deal.reviews[0], body: { overall: stars } },
      ],
    apply: ({ deal, stars }) => (deal.reviews[0].stars = stars),
  },
};

const TRIES = Object.keys(ACTIONS).flatMap((action) => ROLES.map((who) => ({ action, who })));
const SETBACKS = ["cancel", "backOut", "decline", "withdraw", "edit"];

/** Wholly random tries would rarely reach delivery, so most turns choose among what is allowed. */
function chooseTurn(deal, [mood, n]) {
  const offers = mood === "any" ? deal.offers : deal.offers.filter(isLive);
  const turns = TRIES.map((attempt) => ({
    ...attempt,
    deal,
    n,
    stars: 1 + (n % 5),
    offer: offers[n % offers.length],
  }));
  const allowed = turns.filter((turn) => ACTIONS[turn.action].may(turn));
  const pools = {
    any: turns,
    allowed,
    onward: allowed.filter((turn) => !SETBACKS.includes(turn.action)),
  };
  return pools[mood][n % pools[mood].length];
}

async function expectServerToMatch(people, deal) {
  const { customer } = people;
  expect(await customer.call("GET /requests/:id", { params: deal })).toMatchObject({
    status: deal.status,
    tripId: deal.trip?.id ?? null,
  });
  const essence = (offers) =>
    Object.fromEntries(offers.map(({ id, status, price }) => [id, { status, price }]));
  expect(essence(await customer.list("GET /offers", { query: { requestId: deal.id } }))).toEqual(
    essence(deal.offers),
  );
}

function ratingFrom(reviews) {
  const average = reviews.reduce((sum, { stars }) => sum + stars, 0) / (reviews.length || 1);
  return { ratingCount: reviews.length, ratingAvg: expect.closeTo(average, 1.9) };
}

test("random actions by both sides and strangers obey the rules, and ratings add up", async () => {
  const taken = new Set();
  const turn = fc.tuple(
    fc.constantFrom("any", "any", "allowed", "onward", "onward", "onward"),
    fc.noBias(fc.nat(9999)),
  );
  const deals = fc.array(fc.array(turn, { minLength: 28, maxLength: 28 }), {
    minLength: 3,
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(deals, async (scripts) => {
      const cast = await Promise.all([
        server.customer(),
        server.carrier(),
        server.carrier(),
        server.customer(),
      ]);
      const people = Object.fromEntries(ROLES.map((role, index) => [role, cast[index]]));
      const reviews = [];

      for (const script of scripts) {
        const { id } = await people.customer.post();
        const deal = { id, status: "open", weightKg: 1, offers: [], reviews: [] };
        for (const choice of script) {
          const chosen = chooseTurn(deal, choice);
          const action = ACTIONS[chosen?.action];
          const call = action?.call(chosen);
          if (!call) continue;
          const { status, body } = await people[chosen.who].attempt(...call);
          expect(
            action.may(chosen) ? [200] : [403, 404, 409],
            `${chosen.who}: ${chosen.action}`,
          ).toContain(status);
          if (status === 200) {
            action.apply(chosen, body);
            taken.add(chosen.action);
          }
          await expectServerToMatch(people, deal);
        }
        reviews.push(...deal.reviews);
      }

      const ratingOf = (role) => ratingFrom(reviews.filter((review) => review.of === role));
      expect(await people.carrier.call("GET /carriers/me")).toMatchObject(ratingOf("carrier"));
      expect(await people.rival.call("GET /carriers/me")).toMatchObject(ratingOf("rival"));
      expect((await people.customer.post()).customer).toMatchObject(ratingOf("customer"));
    }),
    { seed: 7, numRuns: 8, endOnFailure: true },
  );
  expect([...taken].sort()).toEqual(Object.keys(ACTIONS).sort());
}, 180_000);
