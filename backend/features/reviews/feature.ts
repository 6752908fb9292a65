import type { Feature } from "../../feature";
import { editReview, hideReview, listReviews, writeReview } from "./reviewing";

export const reviews: Feature = {
  routes: {
    "POST /reviews": (ctx, { viewer, body }) => writeReview(ctx, viewer.id, body),
    "PATCH /reviews/:id": (ctx, { viewer, params, body }) =>
      editReview(ctx, viewer.id, params.id, body),
    "GET /reviews": (ctx, { viewer, query }) => listReviews(ctx, viewer.id, query),
  },
  listeners: {
    "content.hidden": (tx, { subject, id }) => subject === "review" && hideReview(tx, id),
  },
};
