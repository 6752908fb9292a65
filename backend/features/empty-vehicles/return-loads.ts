import type { Answer } from "@incotro/domain/api/endpoints";
import { sql } from "kysely";

import type { Scope } from "../../context";
import { seek, toPage } from "../../db/paging";
import { canDeal } from "../../privacy/standing";
import { requestView, selectRequests } from "../requests/request-view";
import { detourKm, isPosted, loadFits } from "./ways";
import { ownVehicle } from "./writing";

export async function listReturnLoads(
  scope: Scope,
  carrierId: string,
  vehicleId: string,
  cursor?: string,
): Promise<Answer<"GET /empty-vehicles/:id/loads">> {
  await ownVehicle(scope, carrierId, vehicleId);
  const fitting = scope.db
    .selectFrom("empty_vehicles")
    .innerJoin("load_ways", (join) => join.on(loadFits))
    .select(["request_id", "load_ways.seq", detourKm.as("detour_km")])
    .where("empty_vehicles.id", "=", vehicleId)
    .where(isPosted(scope))
    .where("load_ways.expires_at", ">", scope.now())
    .where(canDeal(carrierId, sql.ref("customer_id")));
  const page = seek(fitting, { by: [detourKm, "load_ways.seq"], direction: "asc" }, cursor);
  const rows = await selectRequests(scope.db, carrierId)
    .innerJoin(page.as("fit"), "fit.request_id", "requests.id")
    .select(["fit.detour_km", "fit.cursor"])
    .orderBy("fit.detour_km")
    .orderBy("fit.seq")
    .execute();
  return toPage(rows, (row) =>
    Object.assign(requestView(scope, carrierId, row), { detourKm: row.detour_km }),
  );
}
