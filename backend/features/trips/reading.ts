import type { Page } from "@incotro/domain/fields";
import { sideSchema, type Side } from "@incotro/domain/people";
import type { Trip } from "@incotro/domain/trips";
import { sql } from "kysely";

import type { Scope } from "../../context";
import { seek, seekAmong, toPage, type Order } from "../../db/paging";
import { notFound } from "../../refusals";
import { selectTrips, tripView } from "./trip-view";

const ACTIVE_FIRST: Order = { by: ["trips.active", "trips.seq"], direction: "desc" };

export async function readTrip(scope: Scope, viewerId: string, tripId: string): Promise<Trip> {
  const row = await selectTrips(scope.db, viewerId)
    .where("id", "=", tripId)
    .where((eb) => eb.or({ customer_id: viewerId, carrier_id: viewerId }))
    .executeTakeFirstOrThrow(notFound);
  return tripView(scope, viewerId, row);
}

export async function listTrips(
  scope: Scope,
  viewerId: string,
  { side, cursor }: { side?: Side; cursor?: string },
): Promise<Page<Trip>> {
  const ids = scope.db.selectFrom("trips").select("id");
  const page = seekAmong(
    (side ? [side] : sideSchema.options).map((each) => ids.where(`${each}_id`, "=", viewerId)),
    ACTIVE_FIRST,
    cursor,
  );
  const merged = selectTrips(scope.db, viewerId).where(
    sql<boolean>`trips.id = any(array(select id from ${page} as page))`,
  );
  const rows = await seek(merged, ACTIVE_FIRST, undefined).execute();
  return toPage(rows, (row) => tripView(scope, viewerId, row));
}
