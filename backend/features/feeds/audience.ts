import { requestKeys, TOWING_VEHICLES } from "@incotro/domain/matching";
import type { CountyCode } from "@incotro/domain/regions";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import { canDeal } from "../../privacy/standing";
import { vehiclesPassing } from "../empty-vehicles/ways";

export interface Hearer {
  id: string;
  notify_loads: boolean;
}

/** Of the carriers who meet the condition, those who could make an offer on the request. */
function ableCarriers(
  { db }: Scope,
  request: RequestRow,
  condition: RawBuilder<boolean>,
): Promise<Hearer[]> {
  return db
    .selectFrom("carriers")
    .innerJoin("users", "users.id", "carriers.user_id")
    .select(["users.id", "notify_loads"])
    .where(condition)
    .where("verification", "=", "verified")
    .where("suspended_at", "is", null)
    .where(canDeal(request.customer_id, sql.ref("users.id")))
    .execute();
}

export function matchingCarriers(scope: Scope, request: RequestRow): Promise<Hearer[]> {
  return ableCarriers(scope, request, sql`match_keys && ${requestKeys(request)}`);
}

/** Those based in one of the counties, or who name one among their regions. */
export function towingCarriers(
  scope: Scope,
  request: RequestRow,
  counties: CountyCode[],
): Promise<Hearer[]> {
  const tows = sql<boolean>`vehicle_types && ${TOWING_VEHICLES}
    and (carriers.county = any(${counties}) or match_keys && ${counties})`;
  return ableCarriers(scope, request, tows);
}

export function passingCarriers(scope: Scope, request: RequestRow): Promise<Hearer[]> {
  const owners = vehiclesPassing(scope, request.id).select("carrier_id");
  return ableCarriers(scope, request, sql`user_id = any(array${owners})`);
}
