import { threadIdOf } from "@incotro/domain/chat";
import { fromMinorUnits, inOtherCurrency } from "@incotro/domain/money";
import type { Offer, OfferSort } from "@incotro/domain/offers";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Scope } from "../../context";
import type { Database, Tables } from "../../db/database";
import type { OfferRow, RequestRow } from "../../db/tables/deals";
import { Disclosure, isBookedPair } from "../../privacy/disclosure";
import { carrierCard, carrierSummaryView, type CarrierCard } from "../../privacy/person-view";
import { sideIn } from "../../privacy/sides";
import { outlineView, type OutlineRow } from "../requests/request-view";

interface ViewedOfferRow extends OfferRow, Omit<OutlineRow, "id" | "status"> {
  request_status: RequestRow["status"];
  booked_carrier_id: string | null;
  carrier: CarrierCard;
  trip_id: string | null;
}

export function selectOffers(
  db: Database,
): SelectQueryBuilder<Tables, "offers" | "requests", ViewedOfferRow> {
  return db
    .selectFrom("offers")
    .innerJoin("requests", "requests.id", "offers.request_id")
    .selectAll("offers")
    .select(["customer_id", "booked_carrier_id", "type", "pickup", "dropoff", "distance_km"])
    .select(["date_from", "date_to", "expires_at", "requests.status as request_status"])
    .select([
      carrierCard("offers.carrier_id").as("carrier"),
      sql<string | null>`(select id from trips where offer_id = offers.id)`.as("trip_id"),
    ]);
}

export function offerView(
  scope: Scope,
  viewerId: string,
  row: ViewedOfferRow,
  bestBy: OfferSort[] = [],
): Offer {
  const disclosure = new Disclosure(viewerId, isBookedPair(row, row.customer_id, row.carrier_id));
  const request = outlineView(
    { ...row, id: row.request_id, status: row.request_status },
    disclosure,
    scope.now(),
  );
  const money = { price: fromMinorUnits(row.price_minor), currency: row.currency };
  const history = row.history.map(({ by, kind, priceMinor, note, at }) => ({
    by,
    kind,
    price: fromMinorUnits(priceMinor),
    note: disclosure.text(row[`${by}_id`], note),
    at,
  }));
  return {
    id: row.id,
    requestId: row.request_id,
    request,
    customerId: row.customer_id,
    carrierId: row.carrier_id,
    carrier: carrierSummaryView(row.carrier, disclosure),
    side: sideIn(row, viewerId),
    ...money,
    converted: inOtherCurrency(money, scope.settings.EUR_RON_RATE),
    pickupDate: row.pickup_date,
    deliveryDate: row.delivery_date,
    etaMinutes: row.eta_minutes,
    note: history[0]?.note ?? "",
    // It lapses with its request, before the expiry job has recorded either.
    status: row.live && request.status === "expired" ? "declined" : row.status,
    stage: row.stage,
    rounds: row.rounds,
    version: row.version,
    history,
    bestBy,
    threadId: threadIdOf(row.request_id, row.carrier_id),
    tripId: row.trip_id,
    updatedAt: row.updated_at.toISOString(),
  };
}
