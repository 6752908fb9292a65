import { REVIEW_ASPECTS } from "@incotro/domain/reviews";
import { sql } from "kysely";

import type { Transaction } from "../../context";
import type { ReviewRow } from "../../db/tables/deals";

/** Adds a review to its target's running sums or, with a sign of -1, takes it out. */
export async function countReview(tx: Transaction, review: ReviewRow, sign: 1 | -1): Promise<void> {
  if (review.hidden_at) return;
  const sums = ["count", ...REVIEW_ASPECTS].map(
    (column) => [column, sql`ratings.${sql.ref(column)} + excluded.${sql.ref(column)}`] as const,
  );
  await tx.db
    .insertInto("ratings")
    .values({
      user_id: review.target_id,
      side: review.target_side,
      count: sign,
      overall: sign * review.overall,
      punctuality: sign * review.punctuality,
      care: sign * review.care,
      communication: sign * review.communication,
    })
    .onConflict((conflict) =>
      conflict.columns(["user_id", "side"]).doUpdateSet(Object.fromEntries(sums)),
    )
    .execute();
}
