import type { Feature } from "../../feature";
import { agreeToOffer, counterOffer, endOffer, makeOffer } from "./negotiating";
import { dropOffersBy, lapseOffersOn, unsettleOffersOn } from "./reacting";
import { listOffersMade, listOffersOn, readOffer } from "./reading";

export const offers: Feature = {
  routes: {
    "POST /offers": (ctx, { viewer, body }) => makeOffer(ctx, viewer.id, body),
    "GET /offers": (ctx, { viewer, query }) =>
      query.requestId
        ? listOffersOn(ctx, viewer.id, query.requestId, query)
        : listOffersMade(ctx, viewer.id, query.cursor),
    "GET /offers/:id": (ctx, { viewer, params }) => readOffer(ctx, viewer.id, params.id),
    "POST /offers/:id/counter": (ctx, { viewer, params, body }) =>
      counterOffer(ctx, viewer.id, params.id, body),
    "POST /offers/:id/agree": (ctx, { viewer, params, body }) =>
      agreeToOffer(ctx, viewer.id, params.id, body),
    "POST /offers/:id/decline": (ctx, { viewer, params }) =>
      endOffer(ctx, viewer.id, params.id, "decline"),
    "POST /offers/:id/withdraw": (ctx, { viewer, params }) =>
      endOffer(ctx, viewer.id, params.id, "withdraw"),
  },
  listeners: {
    "request.closed": (tx, { request }) => lapseOffersOn(tx, request),
    "request.edited": (tx, { request, termsChanged }) =>
      termsChanged && unsettleOffersOn(tx, request),
    "account.deleting": (tx, { userId }) => dropOffersBy(tx, "withdrawn", userId),
    "account.suspended": (tx, { userId }) => dropOffersBy(tx, "withdrawn", userId),
    async "user.blocked"(tx, { blockerId, blockedId }) {
      await dropOffersBy(tx, "withdrawn", blockerId, blockedId);
      await dropOffersBy(tx, "declined", blockedId, blockerId);
    },
  },
};
