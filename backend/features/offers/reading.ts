import type { Page } from "@incotro/domain/fields";
import { defaultOfferSort, OFFER_SORTS, type Offer, type OfferSort } from "@incotro/domain/offers";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { seek, toPage } from "../../db/paging";
import { notFound } from "../../refusals";
import { offerView, selectOffers } from "./offer-view";

/** For each sort, a whole number that is lowest for the best offer. */
function ranks(eurRonRate: number): Record<OfferSort, RawBuilder<number>> {
  return {
    price: sql`(offers.price_minor * case offers.currency when 'EUR' then ${eurRonRate}::numeric else 1 end)::bigint`,
    // A request's offers all state minutes, or none does.
    pickup: sql`coalesce(offers.eta_minutes, offers.pickup_date - date '2000-01-01')`,
    rating: sql`coalesce((
      select -10000 * overall::bigint / nullif(count, 0) from ratings
      where user_id = offers.carrier_id and side = 'carrier'
    ), 0)`,
  };
}

export async function readOffer(scope: Scope, viewerId: string, offerId: string): Promise<Offer> {
  const row = await selectOffers(scope.db)
    .where("offers.id", "=", offerId)
    .where((eb) => eb.or({ customer_id: viewerId, carrier_id: viewerId }))
    .executeTakeFirstOrThrow(notFound);
  return offerView(scope, viewerId, row);
}

export async function listOffersMade(
  scope: Scope,
  carrierId: string,
  cursor?: string,
): Promise<Page<Offer>> {
  const mine = selectOffers(scope.db).where("carrier_id", "=", carrierId);
  const rows = await seek(
    mine,
    { by: ["live", "offers.seq"], direction: "desc" },
    cursor,
  ).execute();
  return toPage(rows, (row) => offerView(scope, carrierId, row));
}

/** The customer compares them all; a carrier sees only their own, and not how it ranks. */
export async function listOffersOn(
  scope: Scope,
  viewerId: string,
  requestId: string,
  { sort, cursor }: { sort?: OfferSort; cursor?: string },
): Promise<Page<Offer>> {
  const request = await scope.db
    .selectFrom("requests")
    .select(["type", "customer_id"])
    .where("id", "=", requestId)
    .executeTakeFirstOrThrow(notFound);
  const isCustomer = request.customer_id === viewerId;

  const rank = ranks(scope.settings.EUR_RON_RATE);
  // Only terms that a carrier stands by compete, and nothing is best where all tie.
  const bookable = sql`offers.live = 1 and offers.stage = 'customer_turn'`;
  const marks = OFFER_SORTS.map(
    (by) => sql`case when ${bookable} and ${rank[by]} = (
      select nullif(min(${rank[by]}), max(${rank[by]})) from offers where request_id = ${requestId} and ${bookable}
    ) then ${sql.lit(by)} end`,
  );
  const visible = selectOffers(scope.db)
    .select(sql<OfferSort[]>`array_remove(array[${sql.join(marks)}], null)`.as("best_by"))
    .where("request_id", "=", requestId)
    .$if(!isCustomer, (query) => query.where("carrier_id", "=", viewerId));
  const by = [
    sql<number>`1 - offers.live`,
    rank[sort ?? defaultOfferSort(request.type)],
    "offers.seq",
  ];
  const rows = await seek(visible, { by, direction: "asc" }, cursor).execute();
  return toPage(rows, (row) => offerView(scope, viewerId, row, isCustomer ? row.best_by : []));
}
