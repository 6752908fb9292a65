import type { Answer } from "@incotro/domain/api/endpoints";
import { Refusal } from "@incotro/domain/errors";
import { sql } from "kysely";

import type { Context, Scope, Transaction } from "../../context";
import { seek, toPage } from "../../db/paging";
import type { RequestRow } from "../../db/tables/deals";
import { notFound } from "../../refusals";
import { isOpen, lockOwnRequest } from "../requests/lifecycle";
import { isShownTo, ownerCard, readVehicle, vehicleView } from "./reading";
import { detourKm, vehiclesPassing } from "./ways";

export async function listPassingTrucks(
  scope: Scope,
  customerId: string,
  requestId: string,
  cursor?: string,
): Promise<Answer<"GET /requests/:id/trucks">> {
  const request = await scope.db
    .selectFrom("requests")
    .select("customer_id")
    .where("id", "=", requestId)
    .executeTakeFirstOrThrow(notFound);
  if (request.customer_id !== customerId) throw new Refusal("forbidden");

  // Sorted first, so that only the carriers of one page are looked up.
  const nearestFirst = vehiclesPassing(scope, requestId)
    .selectAll("empty_vehicles")
    .select(detourKm.as("detour_km"))
    .orderBy("detour_km")
    .orderBy("empty_vehicles.seq");
  const passing = scope.db
    .selectFrom(nearestFirst.as("empty_vehicles"))
    .selectAll()
    .select([
      ownerCard,
      sql<boolean>`carrier_id in (
        select carrier_id from invitations where request_id = ${requestId}
      )`.as("invited"),
    ])
    .where("carrier_id", "!=", customerId)
    .where(isShownTo(customerId));
  const order = { by: ["detour_km", "seq"], direction: "asc" } as const;
  return toPage(await seek(passing, order, cursor).execute(), (row) => ({
    ...vehicleView(scope, customerId, row),
    detourKm: row.detour_km,
    invited: row.invited,
  }));
}

/** A carrier hears of one invitation for a request, however many are sent. */
async function invite(tx: Transaction, request: RequestRow, vehicleId: string): Promise<void> {
  const { carrierId, status } = await readVehicle(tx, request.customer_id, vehicleId);
  if (carrierId === request.customer_id) throw new Refusal("own_request");
  if (status === "expired") throw new Refusal("vehicle_expired");
  const isFirst = await tx.db
    .insertInto("invitations")
    .values({ request_id: request.id, carrier_id: carrierId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("carrier_id")
    .executeTakeFirst();
  if (isFirst) {
    await tx.announce("carriers.alerted", { request, carrierIds: [carrierId], reason: "invited" });
  }
}

export function inviteCarrier(
  ctx: Context,
  customerId: string,
  vehicleId: string,
  requestId: string,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    const request = await lockOwnRequest(tx, customerId, requestId);
    if (!isOpen(tx, request)) throw new Refusal("request_closed");
    await invite(tx, request, vehicleId);
  });
}

/** "Request this truck". The draft may have outlived the post, and is then published all the same. */
export async function inviteRequestedTruck(
  tx: Transaction,
  request: RequestRow,
  vehicleId: string,
): Promise<void> {
  try {
    await invite(tx, request, vehicleId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
