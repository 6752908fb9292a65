import type { TripStatus } from "@incotro/domain/trip-rules";
import type { Cancellation } from "@incotro/domain/trips";

import type { Transaction } from "../../context";
import type { RequestRow, TripRow } from "../../db/tables/deals";
import { notFound } from "../../refusals";
import { lockRequest } from "../requests/lifecycle";

/** A trip changes under its request's lock. */
export async function lockTrip(
  tx: Transaction,
  tripId: string,
): Promise<{ trip: TripRow; request: RequestRow }> {
  const read = tx.db.selectFrom("trips").selectAll().where("id", "=", tripId);
  const request = await lockRequest(tx, (await read.executeTakeFirstOrThrow(notFound)).request_id);
  return { request, trip: await read.executeTakeFirstOrThrow() };
}

export async function announceTrip(tx: Transaction, trip: TripRow): Promise<void> {
  tx.tell([trip.customer_id, trip.carrier_id], {
    resource: "trip",
    id: trip.id,
    requestId: trip.request_id,
  });
  await tx.announce("trip.changed", { trip });
}

export async function recordStatus(
  tx: Transaction,
  { id, events }: TripRow,
  status: TripStatus,
  { photoIds = [], cancellation }: { photoIds?: string[]; cancellation?: Omit<Cancellation, "at"> },
): Promise<void> {
  const at = tx.now();
  const trip = await tx.db
    .updateTable("trips")
    .set({
      status,
      events: JSON.stringify([...events, { status, at, photoIds }]),
      cancellation: cancellation && JSON.stringify({ ...cancellation, at }),
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceTrip(tx, trip);
}
