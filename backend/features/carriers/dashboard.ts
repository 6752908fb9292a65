import { MOST_COUNTED, type DashboardCounts } from "@incotro/domain/carriers";
import { sql, type Expression, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { isPosted } from "../empty-vehicles/ways";
import { emergencyEntries, forYouEntries } from "../feeds/reading";

function countOf(rows: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*) from ${rows})`;
}

export function readDashboardCounts(scope: Scope, carrierId: string): Promise<DashboardCounts> {
  const bound = { most: MOST_COUNTED };
  return scope.db
    .selectNoFrom([
      countOf(sql`${forYouEntries(scope, carrierId, bound)} entry`).as("forYou"),
      countOf(sql`${emergencyEntries(scope, carrierId, bound)} entry`).as("emergencies"),
      countOf(sql`offers where carrier_id = ${carrierId} and live = 1
        and (select expires_at from requests where id = request_id) > ${scope.now()}`).as(
        "myOffers",
      ),
      countOf(sql`trips where carrier_id = ${carrierId} and active = 1`).as("activeTrips"),
      countOf(sql`empty_vehicles where carrier_id = ${carrierId} and ${isPosted(scope)}`).as(
        "emptyVehicles",
      ),
      sql<number>`coalesce(
        (select count from ratings where user_id = ${carrierId} and side = 'carrier'), 0
      )`.as("reviews"),
    ])
    .executeTakeFirstOrThrow();
}
