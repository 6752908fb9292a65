import type { AlertReason } from "@incotro/domain/matching";
import { fromMinorUnits } from "@incotro/domain/money";
import type { OfferAction } from "@incotro/domain/negotiation";
import { otherSide, type Side } from "@incotro/domain/people";
import { hidePhoneNumbers } from "@incotro/domain/phone-masking";
import type { TripStep } from "@incotro/domain/trip-rules";
import type { Cancellation } from "@incotro/domain/trips";
import { sql } from "kysely";

import type { Transaction } from "../../context";
import type { OfferRow, RequestRow, TripRow } from "../../db/tables/deals";
import type { NoticeFacts, NoticeKind } from "../../db/tables/notices";
import type { Events } from "../../events";
import type { Listeners } from "../../feature";
import { sideIn } from "../../privacy/sides";
import { blockedBetween } from "../../privacy/standing";
import { isBarredByOperator } from "../requests/lifecycle";
import { markAnswered } from "./inbox";
import { notify, type NoticeDraft } from "./notify";

const PREVIEW_LENGTH = 140;

/** Accepting is told of as a booking. */
const MOVE_KINDS: Record<Exclude<OfferAction, "accept">, NoticeKind> = {
  counter: "offerCountered",
  agree: "offerAgreed",
  decline: "offerDeclined",
  withdraw: "offerWithdrawn",
};

const STEP_KINDS: Record<Exclude<TripStep, "accepted">, Record<"haul" | "roadside", NoticeKind>> = {
  departed: { haul: "departed", roadside: "departed" },
  loaded: { haul: "loaded", roadside: "helpArrived" },
  on_the_way: { haul: "onTheWay", roadside: "helpAtWork" },
  delivered: { haul: "delivered", roadside: "helpDone" },
};

const CANCELLATION_KINDS: Partial<Record<Cancellation["kind"], NoticeKind>> = {
  backed_out: "backedOut",
  no_show: "noShow",
};

const ALERT_KINDS: Record<AlertReason, NoticeKind> = {
  match: "load",
  emergency: "emergency",
  wider_emergency: "emergency",
  return_load: "returnLoad",
  invited: "invited",
};

type Subject = Omit<NoticeDraft, "kind" | "to">;

function factsOf(job: Pick<RequestRow, "type" | "pickup" | "dropoff">): NoticeFacts {
  return { request: { type: job.type, from: job.pickup.label, to: job.dropoff?.label } };
}

function aboutRequest(request: RequestRow): Subject {
  return { requestId: request.id, facts: factsOf(request) };
}

/** One side did it, and the other is told. */
function doneBy(side: Side, pair: Record<Side, string>): Pick<NoticeDraft, "actor" | "to"> {
  return { actor: { id: pair[side], side }, to: [pair[otherSide(side)]] };
}

function offerNotice(
  kind: NoticeKind,
  offer: OfferRow,
  request: RequestRow,
  by: Side,
): NoticeDraft {
  const money = { price: fromMinorUnits(offer.price_minor), currency: offer.currency };
  return {
    kind,
    ...doneBy(by, { customer: request.customer_id, carrier: offer.carrier_id }),
    requestId: request.id,
    offerId: offer.id,
    facts: { ...factsOf(request), money },
  };
}

function tripNotice(trip: TripRow): NoticeDraft {
  const { booking, status, cancellation } = trip;
  const pair = { customer: trip.customer_id, carrier: trip.carrier_id };
  const subject: Subject = {
    requestId: trip.request_id,
    tripId: trip.id,
    facts: { ...factsOf(booking), money: { price: booking.price, currency: booking.currency } },
  };
  if (status === "accepted") {
    return { ...subject, ...doneBy("customer", pair), kind: "booked", mailTo: [pair.carrier] };
  }
  if (status === "cancelled") {
    const byOneSide = cancellation && cancellation.kind !== "operator";
    const told = byOneSide ? doneBy(cancellation.by, pair) : { to: Object.values(pair) };
    const kind = (cancellation && CANCELLATION_KINDS[cancellation.kind]) ?? "tripCancelled";
    return { ...subject, ...told, kind, mailTo: told.to };
  }
  const kind = STEP_KINDS[status][booking.type === "assistance" ? "roadside" : "haul"];
  return { ...subject, ...doneBy("carrier", pair), kind };
}

async function earlierBidders(
  { db }: Transaction,
  { request, formerCarrierId }: Events["request.reopened"],
): Promise<string[]> {
  const offers = await db
    .selectFrom("offers")
    .select("carrier_id")
    .where("request_id", "=", request.id)
    .where("status", "=", "declined")
    .where("carrier_id", "<>", formerCarrierId)
    .where((eb) => eb.not(blockedBetween(request.customer_id, sql.ref("offers.carrier_id"))))
    .execute();
  return offers.map((offer) => offer.carrier_id);
}

/** Masked before it is cut, since half a number would no longer look like one. */
function previewOf(text: string): string {
  const characters = [...hidePhoneNumbers(text).replace(/\s+/g, " ")];
  const cut = characters.length > PREVIEW_LENGTH ? "…" : "";
  return characters.slice(0, PREVIEW_LENGTH).join("") + cut;
}

function messageNotice({ message, thread }: Events["messages.sent"]["sent"][number]): NoticeDraft {
  const pair = { customer: thread.customer_id, carrier: thread.carrier_id };
  return {
    kind: "message",
    ...doneBy(sideIn(thread, message.sender_id), pair),
    requestId: thread.request_id,
    threadId: thread.id,
    facts: { preview: previewOf(message.text) },
  };
}

/** Who is told of what. */
export const occasions: Listeners = {
  "offer.made": (tx, { offer, request }) =>
    notify(tx, {
      ...offerNotice("offerMade", offer, request, "carrier"),
      mailTo: [request.customer_id],
    }),
  async "offer.moved"(tx, { offer, request, by, action }) {
    const moverId = by === "customer" ? request.customer_id : offer.carrier_id;
    if (action === "accept") return markAnswered(tx, moverId, request.id);
    await markAnswered(tx, moverId, request.id, offer.id);
    await notify(tx, offerNotice(MOVE_KINDS[action], offer, request, by));
  },
  "offers.unsettled": (tx, { offers, request }) =>
    notify(tx, ...offers.map((offer) => offerNotice("offerUnsettled", offer, request, "customer"))),
  "offers.lapsed": (tx, { offers, request }) =>
    notify(tx, {
      ...aboutRequest(request),
      kind: request.status === "accepted" ? "offerLost" : "requestGone",
      to: offers.map((offer) => offer.carrier_id),
    }),

  "request.closed": (tx, { request }) =>
    request.status === "expired" &&
    notify(tx, { ...aboutRequest(request), kind: "requestExpired", to: [request.customer_id] }),
  "request.reopened": async (tx, event) =>
    notify(tx, {
      ...aboutRequest(event.request),
      kind: "requestReopened",
      to: await earlierBidders(tx, event),
    }),

  async "trip.changed"(tx, { trip }) {
    const notice = tripNotice(trip);
    // That notice says that the request is open again.
    const isUntrue = notice.kind === "backedOut" && (await isBarredByOperator(tx, trip.request_id));
    await notify(tx, isUntrue ? { ...notice, kind: "tripCancelled" } : notice);
  },
  async "review.written"(tx, { review }) {
    const trip = await tx.db
      .selectFrom("trips")
      .select(["request_id", "booking"])
      .where("id", "=", review.trip_id)
      .executeTakeFirstOrThrow();
    await notify(tx, {
      kind: "reviewed",
      to: [review.target_id],
      actor: { id: review.author_id, side: otherSide(review.target_side) },
      requestId: trip.request_id,
      tripId: review.trip_id,
      facts: factsOf(trip.booking),
    });
  },

  "messages.sent"(tx, { sent }) {
    const latest = new Map(sent.map((each) => [each.thread.id + each.message.receiver_id, each]));
    return notify(tx, ...[...latest.values()].map(messageNotice));
  },

  "carriers.alerted": (tx, event) =>
    notify(tx, {
      ...aboutRequest(event.request),
      kind: ALERT_KINDS[event.reason],
      to: event.carrierIds,
      mailTo: event.reason === "emergency" ? event.carrierIds : [],
    }),
  "carrier.checkedLater": (tx, { carrier }) =>
    notify(tx, {
      kind: carrier.verification === "verified" ? "carrierVerified" : "carrierRejected",
      to: [carrier.user_id],
      facts: {},
    }),
};
