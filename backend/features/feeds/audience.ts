import { requestKeys, TOWING_VEHICLES } from "@incotro/domain/matching";
import type { CountyCode } from "@incotro/domain/regions";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import { canDeal } from "../../privacy/standing";
import { vehiclesPassing } from "../empty-vehicles/ways";

export interface Audience {
  /** Those whose feeds now hold the request. */
  everyone: string[];
  /** Those of them who want a notice of it. */
  keen: string[];
}

/** Of the carriers who meet the condition, those who could make an offer on the request. */
function ableCarriers(
  { db }: Scope,
  request: RequestRow,
  condition: RawBuilder<boolean>,
): Promise<Audience> {
  const verified = db
    .selectFrom("carriers")
    .select("user_id")
    .where(condition)
    .where("verification", "=", "verified");
  // As an array, since a join may read every user; and as one row, since there are thousands.
  return db
    .selectFrom("users")
    .select([
      sql<string[]>`coalesce(json_agg(id), '[]')`.as("everyone"),
      sql<string[]>`coalesce(json_agg(id) filter (where notify_loads), '[]')`.as("keen"),
    ])
    .where(sql<boolean>`id = any(array${verified})`)
    .where("suspended_at", "is", null)
    .where(canDeal(request.customer_id, sql.ref("users.id")))
    .executeTakeFirstOrThrow();
}

export function matchingCarriers(scope: Scope, request: RequestRow): Promise<Audience> {
  return ableCarriers(scope, request, sql`match_keys && ${requestKeys(request)}`);
}

/** Those based in one of the counties, or who name one among their regions. */
export function towingCarriers(
  scope: Scope,
  request: RequestRow,
  counties: CountyCode[],
): Promise<Audience> {
  const tows = sql<boolean>`vehicle_types && ${TOWING_VEHICLES}
    and (carriers.county = any(${counties}) or match_keys && ${counties})`;
  return ableCarriers(scope, request, tows);
}

export function passingCarriers(scope: Scope, request: RequestRow): Promise<Audience> {
  const owners = vehiclesPassing(scope, request.id).select("carrier_id");
  return ableCarriers(scope, request, sql`user_id = any(array${owners})`);
}
