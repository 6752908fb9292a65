import { isDeepStrictEqual } from "node:util";

import { dayAt } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { routeKm } from "@incotro/domain/places";
import { expiryOf, windowErrors } from "@incotro/domain/request-rules";
import {
  requestContent,
  type NewRequest,
  type RequestChanges,
  type RequestContent,
  type TransportRequest,
} from "@incotro/domain/requests";
import { parseOrRefuse, refuseFields } from "@incotro/domain/validation";
import { sql, type Insertable } from "kysely";

import type { Context, Scope, Transaction } from "../../context";
import type { DealTables, RequestRow } from "../../db/tables/deals";
import { takeTurn } from "../../db/turns";
import type { Events } from "../../events";
import { attachPhotos, photoUrl, releasePhotos } from "../media/attachments";
import { resolvePlace } from "../places/resolve-place";
import { isOpen, lockOwnRequest, updateRequest } from "./lifecycle";
import { readRequest } from "./reading";

type ContentColumns = Omit<
  Insertable<DealTables["requests"]>,
  "id" | "customer_id" | "status" | "created_at"
>;

/** Checks what a customer wrote, and works out all that follows from it. */
async function settleContent(
  tx: Transaction,
  content: RequestContent,
  request: Pick<RequestRow, "id" | "customer_id"> & Partial<RequestRow>,
): Promise<ContentColumns> {
  const { place: pickup, timeZone } = resolvePlace(content.pickup, "pickup");
  const dropoff = content.dropoff ? resolvePlace(content.dropoff, "dropoff").place : null;

  const today = dayAt(tx.now(), timeZone);
  const postedOn = request.date_from ?? today;
  const window = content.type === "assistance" ? { dateFrom: postedOn, dateTo: postedOn } : content;
  const keepsDates = window.dateFrom === request.date_from && window.dateTo === request.date_to;
  if (!keepsDates) refuseFields(windowErrors(window, today, request.date_from));

  const expiry = expiryOf({ type: content.type, dateTo: window.dateTo, timeZone }, tx.now());
  // An edit neither restarts a breakdown's hours nor ends the wait for new dates.
  const keepsExpiry = content.type === "assistance" || expiry <= tx.now();
  const photos = {
    ownerId: request.customer_id,
    holder: request.id,
    urls: content.photos,
    field: "photos",
  };
  return {
    type: content.type,
    details: JSON.stringify(content.details),
    pickup: JSON.stringify(pickup),
    dropoff: dropoff && JSON.stringify(dropoff),
    time_zone: timeZone,
    date_from: window.dateFrom,
    date_to: window.dateTo,
    photo_ids: await attachPhotos(tx, photos),
    description: content.description,
    distance_km: dropoff && routeKm(pickup, dropoff),
    expires_at: (keepsExpiry && request.expires_at) || expiry,
  };
}

/** Sending the same id again gives the request that the first call made. */
export function publishRequest(
  ctx: Context,
  customerId: string,
  input: NewRequest,
): Promise<TransportRequest> {
  return ctx.transaction(async (tx) => {
    const { id, emptyVehicleId } = input;
    // A retry that races the first call waits here for it to finish.
    await takeTurn(tx, id);
    const earlier = await tx.db
      .selectFrom("requests")
      .select("customer_id")
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier && earlier.customer_id !== customerId) throw new Refusal("id_taken");

    if (!earlier) {
      const identity = { id, customer_id: customerId };
      const request = await tx.db
        .insertInto("requests")
        .values({
          ...(await settleContent(tx, input, identity)),
          ...identity,
          status: "open",
          created_at: tx.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      tx.tell([customerId], { resource: "request", id });
      await tx.announce("request.published", { request, emptyVehicleId });
    }
    return readRequest(tx, customerId, id);
  });
}

function contentOf({ settings }: Scope, request: RequestRow): object {
  const { type, details, pickup, dropoff, description } = request;
  const photos = request.photo_ids.map((id) => photoUrl(settings, id));
  return {
    type,
    details,
    pickup,
    dropoff,
    description,
    photos,
    dateFrom: request.date_from,
    dateTo: request.date_to,
  };
}

/** What carriers priced: the pins, the dates and the cargo. */
function termsOf({ details, pickup, dropoff, date_from, date_to }: RequestRow): unknown[] {
  return [details, pickup.lat, pickup.lng, dropoff?.lat, dropoff?.lng, date_from, date_to];
}

export function editRequest(
  ctx: Context,
  customerId: string,
  requestId: string,
  changes: RequestChanges,
): Promise<TransportRequest> {
  return ctx.transaction(async (tx) => {
    const before = await lockOwnRequest(tx, customerId, requestId);
    if (!isOpen(tx, before)) throw new Refusal("request_closed");

    const content = parseOrRefuse(requestContent, { ...contentOf(tx, before), ...changes });
    await releasePhotos(tx, requestId);
    const request = await updateRequest(tx, before, await settleContent(tx, content, before));
    const termsChanged = !isDeepStrictEqual(termsOf(before), termsOf(request));
    await tx.announce("request.edited", { request, before, termsChanged });
    return readRequest(tx, customerId, requestId);
  });
}

export async function dropRequestPhoto(
  { db }: Scope,
  { photoId, ownerId }: Events["photo.deleted"],
): Promise<void> {
  await sql`update requests set photo_ids = array_remove(photo_ids, ${photoId})
    where customer_id = ${ownerId} and ${photoId} = any(photo_ids)`.execute(db);
}
