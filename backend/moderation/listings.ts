import { dayAt, HOME_TIME_ZONE } from "@incotro/domain/days";
import { sql } from "kysely";

import type { Scope } from "../context";
import { photoUrl } from "../features/media/attachments";

const MOST_LISTED = 100;

interface Listing {
  summary: string;
  read: (scope: Scope) => Promise<object[]>;
}

export const LISTINGS: Record<string, Listing> = {
  reports: {
    summary: `The oldest ${MOST_LISTED} open reports`,
    async read({ db, settings }) {
      const reports = await db
        .selectFrom("reports")
        .innerJoin("users", "users.id", "reports.author_id")
        .leftJoin("carriers", "carriers.user_id", "users.id")
        .select([
          "number",
          "reports.created_at",
          "reason",
          "comment",
          "reporter_id",
          "subject",
          "subject_id",
          "author_id",
          "display_name as author_name",
          "company_name as author_company",
          "content",
          sql<string[]>`array(
            select unnest(photo_ids) from requests where id = subject_id
            union all
            select photo_id from messages where id = subject_id and photo_id is not null
          )`.as("photos"),
        ])
        .where("settled_at", "is", null)
        .orderBy("number")
        .limit(MOST_LISTED)
        .execute();
      return reports.map((report) => ({
        ...report,
        photos: report.photos.map((id) => photoUrl(settings, id)),
      }));
    },
  },
  "late-trips": {
    summary: `The oldest ${MOST_LISTED} unfinished trips whose delivery date has passed`,
    read: ({ db, now }) =>
      db
        .selectFrom("trips")
        .innerJoin("users as customer", "customer.id", "trips.customer_id")
        .innerJoin("users as carrier", "carrier.id", "trips.carrier_id")
        .select([
          "trips.id",
          "status",
          sql`booking->>'deliveryDate'`.as("delivery_date"),
          "customer.email as customer",
          "carrier.email as carrier",
        ])
        .where("active", "=", 1)
        .where(sql`booking->>'deliveryDate'`, "<", dayAt(now(), HOME_TIME_ZONE))
        .orderBy("seq")
        .limit(MOST_LISTED)
        .execute(),
  },
  record: {
    summary: `The latest ${MOST_LISTED} actions taken with this command`,
    read: ({ db }) =>
      db
        .selectFrom("operator_actions")
        .selectAll()
        .orderBy("number", "desc")
        .limit(MOST_LISTED)
        .execute(),
  },
};
