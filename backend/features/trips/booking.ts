import { dayAt } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { fromMinorUnits } from "@incotro/domain/money";
import { earliestPickup } from "@incotro/domain/offers";
import { noShowTime } from "@incotro/domain/trip-rules";
import type { Booking, Trip } from "@incotro/domain/trips";

import type { Context } from "../../context";
import type { OfferRow, RequestRow } from "../../db/tables/deals";
import { beginMove, finishMove } from "../offers/moves";
import { closeRequest } from "../requests/lifecycle";
import { readTrip } from "./reading";
import { announceTrip } from "./timeline";

function bookingOf(request: RequestRow, offer: OfferRow): Booking {
  return {
    type: request.type,
    details: request.details,
    pickup: request.pickup,
    dropoff: request.dropoff,
    distanceKm: request.distance_km,
    price: fromMinorUnits(offer.price_minor),
    currency: offer.currency,
    pickupDate: offer.pickup_date,
    deliveryDate: offer.delivery_date,
    etaMinutes: offer.eta_minutes,
  } as Booking;
}

export function acceptOffer(
  ctx: Context,
  customerId: string,
  offerId: string,
  version: number,
): Promise<Trip> {
  return ctx.transaction(async (tx) => {
    const now = tx.now();
    const move = await beginMove(tx, customerId, offerId, "accept", version);
    const { offer, request } = move;
    const today = dayAt(now, request.time_zone);
    if (
      offer.pickup_date < earliestPickup(today, { type: request.type, dateFrom: request.date_from })
    ) {
      throw new Refusal("offer_dates_passed");
    }

    await finishMove(tx, move);
    await closeRequest(tx, request, {
      status: "accepted",
      accepted_offer_id: offer.id,
      booked_carrier_id: offer.carrier_id,
    });
    const booking = bookingOf(request, offer);
    const trip = await tx.db
      .insertInto("trips")
      .values({
        request_id: request.id,
        offer_id: offer.id,
        customer_id: customerId,
        carrier_id: offer.carrier_id,
        status: "accepted",
        events: JSON.stringify([{ status: "accepted", at: now, photoIds: [] }]),
        booking: JSON.stringify(booking),
        no_show_from: noShowTime(booking, now, request.time_zone),
        created_at: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await announceTrip(tx, trip);
    return readTrip(tx, customerId, trip.id);
  });
}
