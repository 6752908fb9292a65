import { dayAt } from "@incotro/domain/days";
import { estimateFor } from "@incotro/domain/estimate";
import { fromMinorUnits } from "@incotro/domain/money";
import { statusAt } from "@incotro/domain/request-rules";
import type { RequestOutline, TransportRequest } from "@incotro/domain/requests";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Scope } from "../../context";
import type { Database, Tables } from "../../db/database";
import type { OfferRow, RequestRow } from "../../db/tables/deals";
import { Disclosure, isBookedPair } from "../../privacy/disclosure";
import { customerCard, personView, type PersonCard } from "../../privacy/person-view";
import { isVerifiedCarrier } from "../../privacy/standing";
import { photoUrl } from "../media/attachments";

export interface ViewedRequestRow extends RequestRow {
  customer: PersonCard;
  offer_count: number;
  my_offer: Pick<OfferRow, "id" | "status" | "price_minor" | "currency"> | null;
  trip_id: string | null;
  carriers_alerted: number | null;
  viewer_verified: boolean;
}

/** Requests with all that `requestView` needs. Callers add which ones, and in what order. */
export function selectRequests(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "requests", ViewedRequestRow> {
  return db
    .selectFrom("requests")
    .selectAll("requests")
    .select([
      customerCard("requests.customer_id").as("customer"),
      sql<number>`(select count(*) from offers where request_id = requests.id and live = 1)`.as(
        "offer_count",
      ),
      sql<ViewedRequestRow["my_offer"]>`(
        select json_build_object('id', id, 'status', status, 'price_minor', price_minor, 'currency', currency)
        from offers where request_id = requests.id and carrier_id = ${viewerId}
        order by seq desc limit 1
      )`.as("my_offer"),
      sql<string | null>`case when requests.booked_carrier_id is not null then
        (select id from trips where offer_id = requests.accepted_offer_id)
      end`.as("trip_id"),
      sql<number | null>`case when requests.customer_id = ${viewerId} then
        (select told from request_alerts where request_id = requests.id)
      end`.as("carriers_alerted"),
      isVerifiedCarrier(viewerId).as("viewer_verified"),
    ]);
}

export type OutlineRow = Pick<
  RequestRow,
  | "id"
  | "customer_id"
  | "type"
  | "status"
  | "expires_at"
  | "pickup"
  | "dropoff"
  | "date_from"
  | "date_to"
  | "distance_km"
>;

export function outlineView(row: OutlineRow, disclosure: Disclosure, now: Date): RequestOutline {
  return {
    id: row.id,
    type: row.type,
    status: statusAt({ status: row.status, expiresAt: row.expires_at }, now),
    pickup: disclosure.place(row.customer_id, row.pickup),
    dropoff: row.dropoff && disclosure.place(row.customer_id, row.dropoff),
    dateFrom: row.date_from,
    dateTo: row.date_to,
    distanceKm: row.distance_km,
  };
}

export function requestView(
  scope: Scope,
  viewerId: string,
  row: ViewedRequestRow,
): TransportRequest {
  const now = scope.now();
  const ownerId = row.customer_id;
  const disclosure = new Disclosure(viewerId, isBookedPair(row, viewerId, ownerId));
  const isInsider = disclosure.opens(ownerId);
  const outline = outlineView(row, disclosure, now);
  const cargo = disclosure.cargo(ownerId, row);
  const isOpen = outline.status === "open";
  const urgent = row.type === "assistance";
  const seesBreakdownPin = urgent && isOpen && row.viewer_verified;

  return Object.assign(outline, cargo, {
    pickup: seesBreakdownPin ? disclosure.breakdownPlace(ownerId, row.pickup) : outline.pickup,
    exactPins: isInsider || seesBreakdownPin,
    customerId: ownerId,
    customer: personView(row.customer, disclosure),
    urgent,
    photos: row.photo_ids.map((id) => photoUrl(scope.settings, id)),
    description: disclosure.text(ownerId, row.description),
    estimateRef: estimateFor(cargo, row.distance_km ?? 0)?.total ?? null,
    currency: "RON" as const,
    acceptedOfferId: isInsider ? row.accepted_offer_id : null,
    tripId: isInsider ? row.trip_id : null,
    offerCount: isOpen ? row.offer_count : 0,
    myOffer: row.my_offer && {
      id: row.my_offer.id,
      status: row.my_offer.status,
      price: fromMinorUnits(row.my_offer.price_minor),
      currency: row.my_offer.currency,
    },
    carriersAlerted: row.carriers_alerted ?? 0,
    needsNewDates: isInsider && isOpen && !urgent && row.date_to < dayAt(now, row.time_zone),
    createdAt: row.created_at.toISOString(),
    expiresAt: row.expires_at.toISOString(),
  });
}
