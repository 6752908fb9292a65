import { approximate, type Place } from "@incotro/domain/places";
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from "kysely";

import type { Scope, Transaction } from "../../context";
import type { Tables } from "../../db/database";
import type { RequestRow } from "../../db/tables/deals";
import type { FeedTables } from "../../db/tables/feeds";

/** Rounded as strangers see it: detours from exact pins would let a few posts locate an address. */
export function pinOf(place: Place): string {
  const { lat, lng } = approximate(place);
  return `(${lng},${lat})`;
}

// These expressions read a row of empty_vehicles beside a row of load_ways.

export const detourKm = sql<number>`(
  straight_line_km(origin_pin, pickup_pin) + straight_line_km(pickup_pin, dropoff_pin)
  + straight_line_km(dropoff_pin, destination_pin) - straight_line_km(origin_pin, destination_pin)
)::integer`;

/** On the vehicle's day, within its detour, and not going back the way that it came. */
export const loadFits = sql<boolean>`days @> date and ${detourKm} <= most_detour_km
  and straight_line_km(dropoff_pin, destination_pin) < straight_line_km(pickup_pin, destination_pin)`;

/** Neither deleted nor expired. The bound on the day adds nothing but a start for the index. */
export function isPosted({ now }: Scope): RawBuilder<boolean> {
  return sql`empty_vehicles.deleted_at is null and empty_vehicles.expires_at > ${now()}
    and day_number >= day_number(${now()}::date) - 1`;
}

export function vehiclesPassing(
  scope: Scope,
  requestId: string,
): SelectQueryBuilder<Tables, "empty_vehicles" | "load_ways", object> {
  return scope.db
    .selectFrom("empty_vehicles")
    .innerJoin("load_ways", (join) => join.on(loadFits))
    .where("load_ways.request_id", "=", requestId)
    .where(isPosted(scope));
}

export async function forgetWay({ db }: Transaction, request: RequestRow): Promise<void> {
  await db.deleteFrom("load_ways").where("request_id", "=", request.id).execute();
}

export function wayOf(request: RequestRow): Insertable<FeedTables["load_ways"]> | null {
  return (
    request.dropoff && {
      request_id: request.id,
      seq: request.seq,
      customer_id: request.customer_id,
      pickup_pin: pinOf(request.pickup),
      dropoff_pin: pinOf(request.dropoff),
      days: `[${request.date_from},${request.date_to}]`,
      expires_at: request.expires_at,
    }
  );
}

export async function noteWay({ db }: Transaction, request: RequestRow): Promise<void> {
  const way = wayOf(request);
  if (way) await db.insertInto("load_ways").values(way).execute();
}
