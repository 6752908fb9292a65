import type { CarrierProfile, CoverageChanges } from "@incotro/domain/carriers";
import { Refusal } from "@incotro/domain/errors";
import { carrierKeys, routeKey } from "@incotro/domain/matching";
import { averageStars, REVIEW_ASPECTS } from "@incotro/domain/reviews";
import { sql } from "kysely";

import type { Context, Scope, Transaction } from "../../context";
import { Disclosure } from "../../privacy/disclosure";

function notACarrier(): Refusal {
  return new Refusal("not_a_carrier");
}

export async function readCarrier(
  { db }: Scope,
  viewerId: string,
  userId: string,
): Promise<CarrierProfile> {
  const row = await db
    .selectFrom("carriers")
    .innerJoin("users", "users.id", "carriers.user_id")
    .leftJoin("ratings", (join) =>
      join.onRef("ratings.user_id", "=", "carriers.user_id").on("side", "=", "carrier"),
    )
    .selectAll("carriers")
    .select(["display_name", "ratings.count", ...REVIEW_ASPECTS])
    .select([
      sql<number>`(
        select count(*) from trips where carrier_id = users.id and status = 'delivered'
      )`.as("completed"),
      sql<number>`(
        select count(*) from trips where carrier_id = users.id and status = 'cancelled'
          and cancellation->>'kind' in ('backed_out', 'no_show')
      )`.as("backed_out"),
    ])
    .where("carriers.user_id", "=", userId)
    .executeTakeFirstOrThrow(notACarrier);

  const disclosure = new Disclosure(viewerId, false);
  const isOwn = disclosure.opens(userId);
  const ratingCount = row.count ?? 0;
  const ratingByAspect = Object.fromEntries(
    REVIEW_ASPECTS.map((aspect) => [aspect, averageStars(row[aspect] ?? 0, ratingCount)]),
  ) as CarrierProfile["ratingByAspect"];
  return {
    userId,
    displayName: row.display_name && disclosure.text(userId, row.display_name),
    // Until the registry confirms them, the digits are only something typed, perhaps a phone number.
    taxId: isOwn || row.verification === "verified" ? row.tax_id : "",
    companyName: disclosure.text(userId, row.company_name),
    verification: row.verification,
    rejectionReason: isOwn ? row.rejection_reason : null,
    verifiedAt: row.verified_at?.toISOString() ?? null,
    registeredOn: row.registered_on,
    county: row.county,
    regions: row.regions,
    routes: row.routes,
    vehicleTypes: row.vehicle_types,
    ratingAvg: ratingByAspect.overall,
    ratingCount,
    ratingByAspect,
    tripsCompleted: row.completed,
    tripsBackedOut: row.backed_out,
  };
}

export function changeCoverage(
  ctx: Context,
  userId: string,
  changes: CoverageChanges,
): Promise<CarrierProfile> {
  return ctx.transaction(async (tx) => {
    const before = await tx.db
      .selectFrom("carriers")
      .select(["county", "regions", "routes", "vehicle_types as vehicleTypes"])
      .where("user_id", "=", userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notACarrier);
    const wanted = { ...before, ...changes };
    const regions = [...new Set(wanted.regions)];
    const routes = [...new Map(wanted.routes.map((route) => [routeKey(route), route])).values()];
    await tx.db
      .updateTable("carriers")
      .set({
        county: wanted.county,
        regions,
        routes: JSON.stringify(routes),
        match_keys: carrierKeys({ regions, routes }),
        vehicle_types: [...new Set(wanted.vehicleTypes)],
      })
      .where("user_id", "=", userId)
      .execute();
    tx.tell([userId], { resource: "carrier" });
    return readCarrier(tx, userId, userId);
  });
}

export async function eraseCarrier({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom("carriers").where("user_id", "=", userId).execute();
}
