import { Refusal } from "@incotro/domain/errors";
import { approximate } from "@incotro/domain/places";
import { callOffRefusal, hasGoodsOnBoard } from "@incotro/domain/trip-rules";
import type { Cancellation, Trip } from "@incotro/domain/trips";

import type { Context, Transaction } from "../../context";
import type { RequestRow, TripRow } from "../../db/tables/deals";
import { sideIn } from "../../privacy/sides";
import { refuseWith } from "../../refusals";
import { undoAcceptance } from "../offers/moves";
import { cancelBookedRequest, reopenRequest, updateRequest } from "../requests/lifecycle";
import { readTrip } from "./reading";
import { lockTrip, recordStatus } from "./timeline";

async function cancelTrip(
  tx: Transaction,
  trip: TripRow,
  request: RequestRow,
  cancellation: Omit<Cancellation, "at">,
): Promise<void> {
  await undoAcceptance(tx, request, trip.offer_id, cancellation.by);
  await recordStatus(tx, trip, "cancelled", { cancellation });
}

/** The carrier backs out, or the customer reports a no-show. The request opens again. */
export function callOffTrip(
  ctx: Context,
  userId: string,
  tripId: string,
  reason: string,
): Promise<Trip> {
  return ctx.transaction(async (tx) => {
    const { trip, request } = await lockTrip(tx, tripId);
    const by = sideIn(trip, userId);
    refuseWith(
      callOffRefusal({ status: trip.status, noShowFrom: trip.no_show_from }, by, tx.now()),
    );
    await cancelTrip(tx, trip, request, {
      by,
      kind: by === "carrier" ? "backed_out" : "no_show",
      reason,
    });
    await reopenRequest(tx, request, trip.carrier_id);
    return readTrip(tx, userId, tripId);
  });
}

export async function cancelTripOf(
  tx: Transaction,
  request: RequestRow,
  reason: string,
): Promise<void> {
  const trip = await tx.db
    .selectFrom("trips")
    .selectAll()
    .where("request_id", "=", request.id)
    .where("active", "=", 1)
    .executeTakeFirstOrThrow();
  await cancelTrip(tx, trip, request, { by: "customer", kind: "request_cancelled", reason });
}

/** For the operator: ends a trip that its carrier has stopped updating. */
export async function closeStuckTrip(
  tx: Transaction,
  tripId: string,
  outcome: "delivered" | "cancelled",
  reason: string,
): Promise<void> {
  const { trip, request } = await lockTrip(tx, tripId);
  if (!trip.active) throw new Refusal("request_closed");
  if (outcome === "delivered") {
    await updateRequest(tx, request, { status: outcome });
    await recordStatus(tx, trip, outcome, {});
  } else {
    await cancelTrip(tx, trip, await cancelBookedRequest(tx, request), {
      by: "customer",
      kind: "operator",
      reason,
    });
  }
}

/** Cancels a leaving user's unfinished trips, and takes their addresses and photos out of all. */
export async function leaveTrips(tx: Transaction, userId: string): Promise<void> {
  const theirs = await tx.db
    .selectFrom("trips")
    .select("id")
    .where((eb) => eb.or({ customer_id: userId, carrier_id: userId }))
    .orderBy("request_id")
    .execute();

  for (const { id } of theirs) {
    const { trip, request } = await lockTrip(tx, id);
    const by = sideIn(trip, userId);
    if (by === "carrier" && hasGoodsOnBoard(trip.status)) throw new Refusal("goods_on_board");

    const { pickup, dropoff } = trip.booking;
    const booking = {
      ...trip.booking,
      pickup: approximate(pickup),
      dropoff: dropoff && approximate(dropoff),
    };
    const events = trip.events.map((event) => ({ ...event, photoIds: [] }));
    const cleared = await tx.db
      .updateTable("trips")
      .set(
        by === "customer"
          ? { booking: JSON.stringify(booking) }
          : { events: JSON.stringify(events) },
      )
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow();

    if (!trip.active) continue;
    await cancelTrip(tx, cleared, request, { by, kind: "account_deleted", reason: "" });
    await (by === "carrier"
      ? reopenRequest(tx, request, userId)
      : cancelBookedRequest(tx, request));
  }
}
