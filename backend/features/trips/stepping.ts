import { Refusal } from "@incotro/domain/errors";
import { isHandover, nextStep, requestStatusAt } from "@incotro/domain/trip-rules";
import type { StepInput, Trip } from "@incotro/domain/trips";
import { without } from "es-toolkit/array";
import { sql } from "kysely";

import type { Context, Transaction } from "../../context";
import type { Events } from "../../events";
import { sideIn } from "../../privacy/sides";
import { attachPhotos } from "../media/attachments";
import { updateRequest } from "../requests/lifecycle";
import { readTrip } from "./reading";
import { lockTrip, recordStatus } from "./timeline";

/** The carrier names the step, so that a double tap can't skip one. */
export function stepTrip(
  ctx: Context,
  carrierId: string,
  tripId: string,
  { status, photos }: StepInput,
): Promise<Trip> {
  return ctx.transaction(async (tx) => {
    const { trip, request } = await lockTrip(tx, tripId);
    if (sideIn(trip, carrierId) !== "carrier") throw new Refusal("forbidden");
    if (trip.status === "cancelled") throw new Refusal("trip_cancelled");
    const step = nextStep(trip.status);
    if (step !== status) throw new Refusal("trip_step_out_of_order");
    if (photos.length > 0 && !isHandover(step))
      throw new Refusal("invalid", { photos: "too_many:0" });

    const photoIds = await attachPhotos(tx, {
      ownerId: carrierId,
      holder: tripId,
      urls: photos,
      field: "photos",
    });
    await updateRequest(tx, request, { status: requestStatusAt(step) });
    await recordStatus(tx, trip, step, { photoIds });
    return readTrip(tx, carrierId, tripId);
  });
}

export async function dropHandoverPhoto(
  { db }: Transaction,
  { photoId, ownerId }: Events["photo.deleted"],
): Promise<void> {
  const trips = await db
    .selectFrom("trips")
    .select(["id", "events"])
    .where("carrier_id", "=", ownerId)
    .where(sql<boolean>`events @> ${JSON.stringify([{ photoIds: [photoId] }])}`)
    .forNoKeyUpdate()
    .execute();
  for (const { id, events } of trips) {
    const kept = events.map((event) => ({ ...event, photoIds: without(event.photoIds, photoId) }));
    await db
      .updateTable("trips")
      .set({ events: JSON.stringify(kept) })
      .where("id", "=", id)
      .execute();
  }
}
