import { randomUUID } from "node:crypto";

import { addDays, dayAt, HOME_TIME_ZONE } from "@incotro/domain/days";
import { nextStep } from "@incotro/domain/trip-rules";
import { io } from "socket.io-client";

import { clientFor } from "./client";
import { DETAILS, photoForm, PINS, plainJpeg, taxIdNumbered } from "./samples";

/**
 * Makes people who act through the public API of the server at `url`.
 * `mails` is what that server has sent, and `companies` what its tax registry knows.
 */
export function castFor({ url, mails, companies, now = () => new Date() }) {
  const anonymous = actor({});
  const sockets = [];
  let people = 0;

  const day = (fromToday = 0) => addDays(dayAt(now(), HOME_TIME_ZONE), fromToday);
  const codeSentTo = (email) =>
    /\d{6}/.exec(mails.findLast((mail) => mail.to === email).subject)[0];

  function actor({ token, user }) {
    const client = clientFor(url, token);
    const { call } = client;
    return {
      ...user,
      ...client,
      token,
      post: ({ type = "freight", ...rest } = {}) =>
        call("POST /requests", {
          body: {
            id: randomUUID(),
            type,
            details: DETAILS[type],
            pickup: PINS.cluj,
            ...(type !== "assistance" && {
              dropoff: PINS.bucharest,
              dateFrom: day(1),
              dateTo: day(3),
            }),
            ...rest,
          },
        }),
      postTruck: (post?) =>
        call("POST /empty-vehicles", {
          body: {
            vehicleType: "van",
            origin: PINS.milan,
            destination: PINS.iasi,
            date: day(2),
            capacity: "1.2 t",
            ...post,
          },
        }),
      offer: (request, terms?) => call("POST /offers", { body: offerOn(request, terms) }),
      accept: (offer) =>
        call("POST /offers/:id/accept", { params: offer, body: { version: offer.version } }),
      /** Takes the trip through each step up to `last`. */
      async drive(trip, last = "delivered") {
        while (trip.status !== last) {
          trip = await call("POST /trips/:id/status", {
            params: trip,
            body: { status: nextStep(trip.status) },
          });
        }
        return trip;
      },
      review: (trip, stars = 5, comment = "") =>
        call("POST /reviews", {
          body: {
            tripId: trip.id,
            overall: stars,
            punctuality: stars,
            care: stars,
            communication: stars,
            comment,
          },
        }),
      async upload(bytes?) {
        const body = photoForm(bytes ?? (await plainJpeg()));
        return (await call("POST /media", { body })).url;
      },
      /** A connected socket. `heard(event)` gives the payloads of that event so far. */
      async connect(to = url) {
        const socket = io(to, { auth: { token }, transports: ["websocket"], forceNew: true });
        const frames = [];
        sockets.push(socket.onAny((event, payload) => frames.push({ event, payload })));
        await new Promise((resolve, reject) =>
          socket.once("connect", resolve).once("connect_error", reject),
        );
        const heard = (event) =>
          frames.filter((frame) => frame.event === event).map((frame) => frame.payload);
        return Object.assign(socket, { frames, heard });
      },
    };
  }

  function offerOn(request, terms?) {
    const timing =
      request.type === "assistance"
        ? { pickupDate: day(), deliveryDate: day(), etaMinutes: 30 }
        : { pickupDate: day(1), deliveryDate: day(2) };
    return { requestId: request.id, price: 1200, currency: "RON", ...timing, ...terms };
  }

  /** Signed in by the mailed code; a new address has no profile yet. */
  async function signIn(email = `person${++people}@example.com`) {
    await anonymous.call("POST /auth/email-code", { body: { email } });
    return actor(
      await anonymous.call("POST /auth/email-code/verify", {
        body: { email, code: codeSentTo(email) },
      }),
    );
  }

  async function customer({ email, ...profile } = {}) {
    const phone = `+407221${String(++people).padStart(5, "0")}`;
    const { token, call } = await signIn(email);
    return actor({
      token,
      user: await call("PATCH /me", { body: { displayName: "Ana Pop", phone, ...profile } }),
    });
  }

  /** A verified carrier. */
  async function carrier({
    companyName = "Trans Rapid SRL",
    county = "RO-CJ",
    regions = ["RO-CJ"],
    routes = [],
    vehicleTypes = ["van"],
    ...profile
  } = {}) {
    const taxId = taxIdNumbered(++people);
    companies.set(taxId, { name: companyName, county, registeredOn: "2015-03-02", ceased: null });
    const { token, call } = await customer({ displayName: "Ion Radu", ...profile });
    let { verification } = await call("POST /carriers/verify", { body: { taxId, companyName } });
    while (verification === "pending") ({ verification } = await call("GET /carriers/me"));
    await call("PATCH /carriers/me", { body: { regions, routes, vehicleTypes } });
    return { ...actor({ token, user: await call("GET /me") }), taxId, companyName };
  }

  /** A new customer's request with a new carrier's offer on it. */
  async function negotiation(content?, terms?) {
    const [buyer, seller] = await Promise.all([customer(), carrier()]);
    const request = await buyer.post(content);
    return { customer: buyer, carrier: seller, request, offer: await seller.offer(request, terms) };
  }

  /** The same, booked and driven as far as `status`. */
  async function booking(status = "accepted", content?, terms?) {
    const deal = await negotiation(content, terms);
    return {
      ...deal,
      trip: await deal.carrier.drive(await deal.customer.accept(deal.offer), status),
    };
  }

  const disconnectAll = () => sockets.forEach((socket) => socket.close());

  return {
    anonymous,
    day,
    codeSentTo,
    offerOn,
    signIn,
    customer,
    carrier,
    negotiation,
    booking,
    disconnectAll,
  };
}
