import { Refusal } from "@incotro/domain/errors";
import { approximate } from "@incotro/domain/places";
import { hasGoodsOnBoard } from "@incotro/domain/trip-rules";
import { sql } from "kysely";

import type { Transaction } from "../../context";
import { asRows } from "../../db/batching";
import type { TripRow } from "../../db/tables/deals";
import { sideIn } from "../../privacy/sides";
import { cancelBookedRequest, reopenRequest } from "../requests/lifecycle";
import { cancelTrip } from "./cancelling";
import { lockTrip } from "./timeline";

type Traces = Pick<TripRow, "id" | "booking" | "events">;

async function abandon(tx: Transaction, tripId: string, userId: string): Promise<void> {
  const { trip, request } = await lockTrip(tx, tripId);
  if (!trip.active) return;
  const by = sideIn(trip, userId);
  if (by === "carrier" && hasGoodsOnBoard(trip.status)) throw new Refusal("goods_on_board");
  await cancelTrip(tx, trip, request, { by, kind: "account_deleted", reason: "" });
  await (by === "carrier" ? reopenRequest(tx, request, userId) : cancelBookedRequest(tx, request));
}

/** The photos are the carrier's, and the addresses the customer's. */
function without(userId: string, trip: TripRow): Traces {
  const { id, booking, events } = trip;
  if (sideIn(trip, userId) === "carrier") {
    return { id, booking, events: events.map((event) => ({ ...event, photoIds: [] })) };
  }
  const pickup = approximate(booking.pickup);
  const dropoff = booking.dropoff && approximate(booking.dropoff);
  return { id, booking: { ...booking, pickup, dropoff }, events };
}

/** Cancels a leaving user's unfinished trips, and takes their addresses and photos out of all. */
export async function leaveTrips(tx: Transaction, userId: string): Promise<void> {
  const theirs = tx.db
    .selectFrom("trips")
    .selectAll()
    .where((eb) => eb.or({ customer_id: userId, carrier_id: userId }))
    .orderBy("request_id");
  for (const { id } of await theirs.where("active", "=", 1).execute())
    await abandon(tx, id, userId);

  const cleared = (await theirs.forNoKeyUpdate().execute()).map((trip) => without(userId, trip));
  await sql`
    update trips set booking = cleared.booking, events = cleared.events
    from ${asRows(cleared, "id uuid, booking jsonb, events jsonb")} cleared where cleared.id = trips.id
  `.execute(tx.db);
}
