import { randomUUID } from "node:crypto";

import { softwarePasskey } from "./authenticator";
import { enrolPasskey } from "./enrol-passkey";
import { DETAILS, PINS, photoForm, plainJpeg } from "./samples";
import { say } from "./talk";

export const PRIVATE = {
  address: "Strada Ascunsă 7",
  note: "A note in private",
  text: "Just us two",
};

/** A deal with one of everything. It is an open request with an offer, or a trip at that status. */
export async function stageDeal(server, stage = "open") {
  const deal = await server.negotiation(
    { pickup: { ...PINS.cluj, address: PRIVATE.address } },
    { note: PRIVATE.note },
  );
  const { customer, carrier, offer } = deal;
  const truck = await carrier.postTruck({ origin: PINS.cluj, destination: PINS.bucharest });
  const message = await say(await carrier.connect(), offer.threadId, PRIVATE.text);
  const staged = { server, ...deal, truck, message, ...(await enrolPasskey(customer, server.url)) };

  if (stage === "countered") {
    staged.offer = await customer.call("POST /offers/:id/counter", {
      params: offer,
      body: { price: 900 },
    });
  } else if (stage !== "open") {
    staged.trip = await carrier.drive(
      await customer.accept(offer),
      stage === "accepted" ? stage : "delivered",
    );
  }
  if (stage === "reviewed") staged.review = await customer.review(staged.trip);
  return staged;
}

const STARS = { overall: 4, punctuality: 4, care: 4, communication: 4, comment: "Bine" };
const PLACE = { ...PINS.sibiu, county: "RO-SB", address: "Strada Lungă 1" };
const dates = ({ server }) => ({
  pickupDate: server.day(1),
  deliveryDate: server.day(2),
  etaMinutes: 30,
});
const content = ({ server }) => ({
  details: DETAILS.freight,
  pickup: PLACE,
  dropoff: PINS.iasi,
  dateFrom: server.day(1),
  dateTo: server.day(2),
  photos: [],
  description: "Fragil",
});
const truckPost = ({ server }) => ({
  vehicleType: "van",
  origin: PLACE,
  destination: PINS.iasi,
  date: server.day(2),
  capacity: "1 t",
  note: "Cu lift",
});

/** Where a call needs the deal to have got to, when that is not "open". */
export const STAGE_OF = {
  "POST /offers/:id/agree": "countered",
  "GET /trips": "accepted",
  "GET /trips/:id": "accepted",
  "POST /trips/:id/status": "accepted",
  "POST /trips/:id/cancel": "accepted",
  "POST /reviews": "delivered",
  "GET /reviews": "reviewed",
  "PATCH /reviews/:id": "reviewed",
};

/** Good input for each route and socket event that takes any, aimed at a staged deal. */
export const INPUT_OF = {
  "POST /auth/email-code": () => ({ body: { email: `${randomUUID()}@example.com`, locale: "ro" } }),
  async "POST /auth/email-code/verify"({ server }) {
    const email = `${randomUUID()}@example.com`;
    await server.anonymous.call("POST /auth/email-code", { body: { email } });
    return { body: { email, code: server.codeSentTo(email) } };
  },
  async "POST /auth/passkey/verify"({ server }) {
    const { authenticator } = await enrolPasskey(await server.customer(), server.url);
    return { body: authenticator.get(await server.anonymous.call("POST /auth/passkey/options")) };
  },
  "PATCH /me": () => ({
    body: {
      displayName: "Ana",
      phone: "0722 999 888",
      locale: "ro",
      county: "RO-B",
      notifications: { loads: false },
    },
  }),
  "PUT /me/push-token": () => ({ body: { token: randomUUID() } }),
  async "POST /me/passkeys"({ server, customer }) {
    const options = await customer.call("POST /me/passkeys/options");
    return { body: { name: "Tabletă", credential: softwarePasskey(server.url).create(options) } };
  },
  "PATCH /me/passkeys/:id": ({ passkey }) => ({ params: passkey, body: { name: "Vechi" } }),
  "DELETE /me/passkeys/:id": ({ passkey }) => ({ params: passkey }),
  "POST /reports": ({ message }) => ({
    body: { subject: "message", subjectId: message.id, reason: "spam", comment: "Reclamă" },
  }),
  "PUT /blocks/:userId": ({ carrier }) => ({ params: { userId: carrier.id } }),
  "DELETE /blocks/:userId": ({ carrier }) => ({ params: { userId: carrier.id } }),

  "GET /places": () => ({ query: { q: "Cluj" } }),
  "GET /places/reverse": () => ({ query: PINS.sibiu }),
  "POST /media": async () => ({ body: photoForm(await plainJpeg()) }),

  "POST /requests": (deal) => ({ body: { id: randomUUID(), type: "freight", ...content(deal) } }),
  "GET /requests/:id": ({ request }) => ({ params: request }),
  "PATCH /requests/:id": (deal) => ({ params: deal.request, body: content(deal) }),
  "POST /requests/:id/cancel": ({ request }) => ({ params: request, body: { reason: "Renunț" } }),
  "GET /requests/:id/trucks": ({ request }) => ({ params: request }),

  "POST /offers": (deal) => ({
    body: deal.server.offerOn(deal.request, { ...dates(deal), note: "Azi" }),
  }),
  "GET /offers": ({ request }) => ({ query: { requestId: request.id } }),
  "GET /offers/:id": ({ offer }) => ({ params: offer }),
  "POST /offers/:id/counter": (deal) => ({
    params: deal.offer,
    body: { price: 1000, note: "Merge?", ...dates(deal) },
  }),
  "POST /offers/:id/agree": (deal) => ({
    params: deal.offer,
    body: { version: deal.offer.version, ...dates(deal) },
  }),
  "POST /offers/:id/accept": ({ offer }) => ({ params: offer, body: { version: offer.version } }),
  "POST /offers/:id/decline": ({ offer }) => ({ params: offer }),
  "POST /offers/:id/withdraw": ({ offer }) => ({ params: offer }),

  "GET /trips/:id": ({ trip }) => ({ params: trip }),
  "POST /trips/:id/status": ({ trip }) => ({
    params: trip,
    body: { status: "departed", photos: [] },
  }),
  "POST /trips/:id/cancel": ({ trip }) => ({ params: trip, body: { reason: "Pană" } }),
  "POST /reviews": ({ trip }) => ({ body: { tripId: trip.id, ...STARS } }),
  "PATCH /reviews/:id": ({ review }) => ({ params: review, body: STARS }),
  "GET /reviews": ({ carrier }) => ({ query: { targetId: carrier.id } }),

  "POST /carriers/verify": ({ carrier: { taxId, companyName } }) => ({
    body: { taxId, companyName },
  }),
  "PATCH /carriers/me": () => ({
    body: {
      county: "RO-CJ",
      regions: ["RO-CJ"],
      routes: [{ from: "RO", to: "DE" }],
      vehicleTypes: ["van"],
    },
  }),
  "GET /carriers/:userId": ({ carrier }) => ({ params: { userId: carrier.id } }),
  "POST /empty-vehicles": (deal) => ({ body: truckPost(deal) }),
  "GET /empty-vehicles/:id": ({ truck }) => ({ params: truck }),
  "PATCH /empty-vehicles/:id": (deal) => ({ params: deal.truck, body: truckPost(deal) }),
  "DELETE /empty-vehicles/:id": ({ truck }) => ({ params: truck }),
  "GET /empty-vehicles/:id/loads": ({ truck }) => ({ params: truck }),
  "POST /empty-vehicles/:id/invite": ({ truck, request }) => ({
    params: truck,
    body: { requestId: request.id },
  }),

  "GET /threads/:threadId": ({ offer }) => ({ params: offer }),
  "GET /threads/:threadId/messages": ({ offer }) => ({ params: offer }),
  join: ({ offer }) => ({ body: offer.threadId }),
  "message:send": ({ offer }) => ({
    body: { id: randomUUID(), threadId: offer.threadId, text: "Salut", photoUrl: null },
  }),
  "message:read": ({ offer }) => ({ body: { threadId: offer.threadId } }),
};
