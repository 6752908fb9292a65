import type { Parsed } from "@incotro/domain/api/endpoints";
import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import type { Page } from "@incotro/domain/fields";
import { isCounty, type RegionCode } from "@incotro/domain/regions";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";

import type { Scope } from "../../context";
import type { Tables } from "../../db/database";
import { seek, toPage } from "../../db/paging";
import type { EmptyVehicleRow } from "../../db/tables/carriers";
import { Disclosure } from "../../privacy/disclosure";
import { carrierCard, carrierSummaryView, type CarrierCard } from "../../privacy/person-view";
import { blockedBetween, isVerifiedCarrier } from "../../privacy/standing";
import { notFound } from "../../refusals";
import { isPosted } from "./ways";

type ViewedVehicleRow = EmptyVehicleRow & { carrier: CarrierCard };

const owner = sql.ref("empty_vehicles.carrier_id");
export const ownerCard = carrierCard("empty_vehicles.carrier_id").as("carrier");

export function isShownTo(viewerId: string): RawBuilder<boolean> {
  return sql`(${owner} = ${viewerId} or ${isVerifiedCarrier(owner)} and not ${blockedBetween(viewerId, owner)})`;
}

export function vehicleView({ now }: Scope, viewerId: string, row: ViewedVehicleRow): EmptyVehicle {
  const disclosure = new Disclosure(viewerId, false);
  const carrierId = row.carrier_id;
  return {
    id: row.id,
    carrierId,
    carrier: carrierSummaryView(row.carrier, disclosure),
    vehicleType: row.vehicle_type,
    origin: disclosure.place(carrierId, row.origin),
    destination: disclosure.place(carrierId, row.destination),
    date: row.date,
    capacity: disclosure.text(carrierId, row.capacity),
    note: disclosure.text(carrierId, row.note),
    status: row.expires_at > now() ? "active" : "expired",
    createdAt: row.created_at.toISOString(),
  };
}

function selectVehicles(
  { db }: Scope,
  viewerId: string,
): SelectQueryBuilder<Tables, "empty_vehicles", ViewedVehicleRow> {
  return db
    .selectFrom("empty_vehicles")
    .selectAll()
    .select(ownerCard)
    .where("deleted_at", "is", null)
    .where(isShownTo(viewerId));
}

export async function readVehicle(
  scope: Scope,
  viewerId: string,
  vehicleId: string,
): Promise<EmptyVehicle> {
  const row = await selectVehicles(scope, viewerId)
    .where("id", "=", vehicleId)
    .executeTakeFirstOrThrow(notFound);
  return vehicleView(scope, viewerId, row);
}

function liesIn(end: "origin" | "destination", region: RegionCode): RawBuilder<boolean> {
  return sql`${sql.ref(end)}->>${sql.lit(isCounty(region) ? "county" : "country")} = ${region}`;
}

/** Coming days first, soonest on top; then the past, latest on top. */
function comingFirst({ now }: Scope): RawBuilder<number> {
  return sql`case when expires_at > ${now()} then day_number else 1000000 - day_number end`;
}

export async function listVehicles(
  scope: Scope,
  viewerId: string,
  { carrierId, origin, destination, date, cursor }: Parsed<"GET /empty-vehicles", "query">,
): Promise<Page<EmptyVehicle>> {
  const areOwn = carrierId === viewerId;
  let vehicles = selectVehicles(scope, viewerId);
  // The bound on the day only tells the index where to start.
  const yesterday = sql<number>`(select day_number(${scope.now()}::date) - 1)`;
  if (!areOwn) vehicles = vehicles.where(isPosted(scope)).where("day_number", ">=", yesterday);
  if (carrierId) vehicles = vehicles.where("carrier_id", "=", carrierId);
  if (origin) vehicles = vehicles.where(liesIn("origin", origin));
  if (destination) vehicles = vehicles.where(liesIn("destination", destination));
  if (date) vehicles = vehicles.where("day_number", "=", sql<number>`day_number(${date})`);

  const by = [areOwn ? comingFirst(scope) : "day_number", "seq"];
  const rows = await seek(vehicles, { by, direction: "asc" }, cursor).execute();
  return toPage(rows, (row) => vehicleView(scope, viewerId, row));
}
