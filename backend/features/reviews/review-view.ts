import type { Review } from "@incotro/domain/reviews";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../../db/database";
import type { ReviewRow } from "../../db/tables/deals";
import { Disclosure } from "../../privacy/disclosure";

export interface ViewedReviewRow extends Omit<ReviewRow, "created_at" | "hidden_at"> {
  /** Text when the row comes nested in a trip's. */
  created_at: Date | string;
  author_name: string | null;
}

export function selectReviews(
  db: Database,
): SelectQueryBuilder<Tables, "reviews", ViewedReviewRow> {
  return db
    .selectFrom("reviews")
    .selectAll("reviews")
    .select(
      sql<string | null>`(select display_name from users where id = reviews.author_id)`.as(
        "author_name",
      ),
    );
}

export function reviewView(viewerId: string, row: ViewedReviewRow): Review {
  // Reviews are public, so no booking ever unmasks one.
  const disclosure = new Disclosure(viewerId, false);
  return {
    id: row.id,
    tripId: row.trip_id,
    authorId: row.author_name === null ? null : row.author_id,
    authorName: row.author_name && disclosure.text(row.author_id, row.author_name),
    targetId: row.target_id,
    targetSide: row.target_side,
    overall: row.overall,
    punctuality: row.punctuality,
    care: row.care,
    communication: row.communication,
    comment: disclosure.text(row.author_id, row.comment),
    createdAt: new Date(row.created_at).toISOString(),
  };
}
