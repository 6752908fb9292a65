import { mostDetourKm, reachOf, unitVector } from "@incotro/domain/detour";
import { approximate, EARTH_RADIUS_KM, type Place, type Point } from "@incotro/domain/places";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";

import type { Scope, Transaction } from "../../context";
import type { Tables } from "../../db/database";
import type { VehicleWay, WayEnd } from "../../db/tables/carriers";
import type { RequestRow } from "../../db/tables/deals";
import type { FeedTables } from "../../db/tables/feeds";

// Ways are kept with their pins rounded as strangers see them. Detours from exact pins would let
// a few posts locate an address.

type End = "origin" | "pickup" | "dropoff" | "destination";

function endAt<Name extends End>(end: Name, pin: Point): WayEnd<Name> {
  const { x, y, z } = unitVector(pin);
  return { [`${end}_x`]: x, [`${end}_y`]: y, [`${end}_z`]: z } as WayEnd<Name>;
}

function boxOf(corners: [Point, Point]): string {
  return corners.map(({ lat, lng }) => `(${lng},${lat})`).join();
}

export function vehicleWay(origin: Place, destination: Place): VehicleWay {
  const [from, to] = [approximate(origin), approximate(destination)];
  return {
    ...endAt("origin", from),
    ...endAt("destination", to),
    most_detour_km: mostDetourKm(from, to),
    reach: boxOf(reachOf(from, to)),
  };
}

export function wayOf(request: RequestRow): FeedTables["load_ways"] | undefined {
  if (!request.dropoff) return undefined;
  const [from, to] = [approximate(request.pickup), approximate(request.dropoff)];
  return {
    request_id: request.id,
    seq: request.seq,
    customer_id: request.customer_id,
    expires_at: request.expires_at,
    ...endAt("pickup", from),
    ...endAt("dropoff", to),
    span: boxOf([from, to]),
    days: `[${request.date_from},${request.date_to}]`,
  };
}

export async function noteWay({ db }: Transaction, request: RequestRow): Promise<void> {
  const way = wayOf(request);
  if (way) await db.insertInto("load_ways").values(way).execute();
}

export async function forgetWay({ db }: Transaction, request: RequestRow): Promise<void> {
  await db.deleteFrom("load_ways").where("request_id", "=", request.id).execute();
}

// The expressions below read a row of empty_vehicles beside a row of load_ways.

/** Of the angle between two ends: the greater, the closer they are. */
function cosine(from: End, to: End): RawBuilder<number> {
  return sql.raw(["x", "y", "z"].map((axis) => `${from}_${axis} * ${to}_${axis}`).join(" + "));
}

function angle(from: End, to: End): RawBuilder<number> {
  return sql`acos(least(1, ${cosine(from, to)}))`;
}

export const detourKm = sql<number>`(${sql.lit(EARTH_RADIUS_KM)} * (
  ${angle("origin", "pickup")} + ${angle("pickup", "dropoff")} + ${angle("dropoff", "destination")}
  - ${angle("origin", "destination")}
))::integer`;

/** On the vehicle's day, not going back the way that it came, and within its detour. */
export const loadFits = sql<boolean>`days @> daterange(date, date, '[]') and reach @> span
  and ${cosine("dropoff", "destination")} > ${cosine("pickup", "destination")}
  and ${detourKm} <= most_detour_km`;

/** Neither deleted nor expired. */
export function isPosted({ now }: Scope): RawBuilder<boolean> {
  return sql`empty_vehicles.deleted_at is null and empty_vehicles.expires_at > ${now()}`;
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
