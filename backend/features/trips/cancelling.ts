import { Refusal } from "@incotro/domain/errors";
import { callOffRefusal } from "@incotro/domain/trip-rules";
import type { Cancellation, Trip } from "@incotro/domain/trips";

import type { Context, Transaction } from "../../context";
import type { RequestRow, TripRow } from "../../db/tables/deals";
import { sideIn } from "../../privacy/sides";
import { refuseWith } from "../../refusals";
import { undoAcceptance } from "../offers/moves";
import { cancelBookedRequest, reopenRequest, updateRequest } from "../requests/lifecycle";
import { readTrip } from "./reading";
import { lockTrip, recordStatus } from "./timeline";

export async function cancelTrip(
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
