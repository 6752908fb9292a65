import { z } from "zod";

import { addHours } from "./days";
import { idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";
import { sideSchema } from "./people";

export const REVIEW_ASPECTS = ["overall", "punctuality", "care", "communication"] as const;
export type ReviewAspect = (typeof REVIEW_ASPECTS)[number];

const stars = z.int().min(1).max(5);
const comment = text(LIMITS.commentLength);
const verdict = z.object({
  overall: stars,
  punctuality: stars,
  care: stars,
  communication: stars,
  comment,
});

export const newReview = verdict.extend({ tripId: idSchema, comment: comment.default("") });
export type NewReview = z.infer<typeof newReview>;

export const reviewChanges = verdict.partial();
export type ReviewChanges = z.infer<typeof reviewChanges>;

export const reviewSchema = verdict.extend({
  id: idSchema,
  tripId: idSchema,
  /** Both null for a former user. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  targetId: idSchema,
  targetSide: sideSchema,
  comment: z.string(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export function editableUntil(review: { createdAt: Date | string }): Date {
  return addHours(new Date(review.createdAt), LIMITS.reviewEditDays * 24);
}

export function averageStars(sum: number, count: number): number {
  return count === 0 ? 0 : Math.round((sum / count) * 100) / 100;
}
