import { Refusal } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";
import { otherSide, type Side } from "@incotro/domain/people";
import {
  editableUntil,
  type NewReview,
  type Review,
  type ReviewChanges,
} from "@incotro/domain/reviews";

import type { Context, Scope, Transaction } from "../../context";
import { seek, toPage } from "../../db/paging";
import type { ReviewRow } from "../../db/tables/deals";
import { sideIn } from "../../privacy/sides";
import { notFound } from "../../refusals";
import { countReview } from "./ratings";
import { reviewView, selectReviews } from "./review-view";

export async function listReviews(
  { db }: Scope,
  viewerId: string,
  { targetId, side, cursor }: { targetId: string; side?: Side; cursor?: string },
): Promise<Page<Review>> {
  const shown = selectReviews(db)
    .where((eb) => eb.and({ target_id: targetId, target_side: side }))
    .where("hidden_at", "is", null);
  const rows = await seek(shown, { by: ["seq"], direction: "desc" }, cursor).execute();
  return toPage(rows, (row) => reviewView(viewerId, row));
}

async function asItsAuthorSees({ db }: Scope, { id, author_id }: ReviewRow): Promise<Review> {
  return reviewView(
    author_id,
    await selectReviews(db).where("id", "=", id).executeTakeFirstOrThrow(),
  );
}

export function writeReview(
  ctx: Context,
  authorId: string,
  { tripId, ...verdict }: NewReview,
): Promise<Review> {
  return ctx.transaction(async (tx) => {
    const trip = await tx.db
      .selectFrom("trips")
      .select(["customer_id", "carrier_id", "status"])
      .where("id", "=", tripId)
      .executeTakeFirstOrThrow(notFound);
    const targetSide = otherSide(sideIn(trip, authorId));
    if (trip.status !== "delivered") throw new Refusal("trip_not_delivered");

    const review = await tx.db
      .insertInto("reviews")
      .values({
        ...verdict,
        trip_id: tripId,
        author_id: authorId,
        target_id: trip[`${targetSide}_id`],
        target_side: targetSide,
        created_at: tx.now(),
      })
      .onConflict((conflict) => conflict.columns(["trip_id", "author_id"]).doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal("review_exists"));
    await countReview(tx, review, 1);
    tx.tell([review.target_id], { resource: "review" });
    await tx.announce("review.written", { review });
    return asItsAuthorSees(tx, review);
  });
}

function lockReview({ db }: Transaction, reviewId: string): Promise<ReviewRow> {
  return db
    .selectFrom("reviews")
    .selectAll()
    .where("id", "=", reviewId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

async function reviseReview(
  tx: Transaction,
  before: ReviewRow,
  changes: ReviewChanges & { hidden_at?: Date },
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await tx.db.updateTable("reviews").set(changes).where("id", "=", before.id).execute();
  await countReview(tx, before, -1);
  await countReview(tx, { ...before, ...changes }, 1);
  tx.tell([before.target_id], { resource: "review" });
}

export function editReview(
  ctx: Context,
  authorId: string,
  reviewId: string,
  changes: ReviewChanges,
): Promise<Review> {
  return ctx.transaction(async (tx) => {
    const review = await lockReview(tx, reviewId);
    if (review.author_id !== authorId) throw new Refusal("forbidden");
    if (tx.now() >= editableUntil({ createdAt: review.created_at }))
      throw new Refusal("review_locked");
    await reviseReview(tx, review, changes);
    return asItsAuthorSees(tx, review);
  });
}

export async function hideReview(tx: Transaction, reviewId: string): Promise<void> {
  await reviseReview(tx, await lockReview(tx, reviewId), { hidden_at: tx.now() });
}
