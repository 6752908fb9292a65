import { threadIdOf } from "@incotro/domain/chat";
import type { Side } from "@incotro/domain/people";
import type { Trip } from "@incotro/domain/trips";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";

import type { Scope } from "../../context";
import type { Database, Tables } from "../../db/database";
import type { TripRow } from "../../db/tables/deals";
import { Disclosure } from "../../privacy/disclosure";
import {
  carrierCard,
  carrierSummaryView,
  customerCard,
  personView,
  type CarrierCard,
  type PersonCard,
} from "../../privacy/person-view";
import { sideIn } from "../../privacy/sides";
import { photoUrl } from "../media/attachments";
import { reviewView, selectReviews, type ViewedReviewRow } from "../reviews/review-view";

interface ViewedTripRow extends TripRow {
  customer: PersonCard;
  carrier: CarrierCard;
  customer_phone: string | null;
  carrier_phone: string | null;
  reopened_until: Date | null;
  my_review: ViewedReviewRow | null;
}

function phoneOf(side: Side): RawBuilder<string | null> {
  return sql`(select phone from users where id = ${sql.ref(`trips.${side}_id`)})`;
}

export function selectTrips(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "trips", ViewedTripRow> {
  const myReview = selectReviews(db)
    .where("trip_id", "=", sql.ref<string>("trips.id"))
    .where("author_id", "=", viewerId);
  return db
    .selectFrom("trips")
    .selectAll("trips")
    .select([
      customerCard("trips.customer_id").as("customer"),
      carrierCard("trips.carrier_id").as("carrier"),
      phoneOf("customer").as("customer_phone"),
      phoneOf("carrier").as("carrier_phone"),
      sql<Date | null>`case when trips.status = 'cancelled' and trips.customer_id = ${viewerId} then
        (select expires_at from requests where id = trips.request_id and status = 'open')
      end`.as("reopened_until"),
      jsonObjectFrom(myReview).as("my_review"),
    ]);
}

export function tripView({ settings, now }: Scope, viewerId: string, row: ViewedTripRow): Trip {
  const { customer_id: customerId, carrier_id: carrierId, booking, cancellation } = row;
  const disclosure = new Disclosure(viewerId, row.status !== "cancelled");
  return {
    id: row.id,
    requestId: row.request_id,
    offerId: row.offer_id,
    threadId: threadIdOf(row.request_id, carrierId),
    side: sideIn(row, viewerId),
    status: row.status,
    events: row.events.map(({ status, at, photoIds }) => ({
      status,
      at,
      photos: photoIds.map((id) => photoUrl(settings, id)),
    })),
    customer: {
      ...personView(row.customer, disclosure),
      phone: disclosure.phone(customerId, row.customer_phone),
    },
    carrier: {
      ...carrierSummaryView(row.carrier, disclosure),
      phone: disclosure.phone(carrierId, row.carrier_phone),
    },
    booking: {
      ...booking,
      ...disclosure.cargo(customerId, booking),
      pickup: disclosure.place(customerId, booking.pickup),
      dropoff: booking.dropoff && disclosure.place(customerId, booking.dropoff),
    },
    noShowFrom: row.no_show_from.toISOString(),
    cancellation: cancellation && {
      ...cancellation,
      reason: disclosure.text(row[`${cancellation.by}_id`], cancellation.reason),
    },
    requestReopened: row.reopened_until !== null && row.reopened_until > now(),
    myReview: row.my_review && reviewView(viewerId, row.my_review),
    createdAt: row.created_at.toISOString(),
  };
}
