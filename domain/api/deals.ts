import { z } from "zod";

import { idSchema, pageOf, pageQuery } from "../fields";
import {
  acceptInput,
  agreeInput,
  counterInput,
  newOffer,
  OFFER_SORTS,
  offerSchema,
} from "../offers";
import { sideSchema } from "../people";
import { newReview, reviewChanges, reviewSchema } from "../reviews";
import { callOffInput, stepInput, tripSchema } from "../trips";
import type { EndpointTable } from "./endpoint";

export const dealEndpoints = {
  "POST /offers": { summary: "Make an offer", body: newOffer, response: offerSchema },
  "GET /offers": {
    summary: "The offers on a request or, without one, those I made; live ones first",
    query: pageQuery.extend({
      requestId: idSchema.optional(),
      sort: z.enum(OFFER_SORTS).optional(),
    }),
    response: pageOf(offerSchema),
  },
  "GET /offers/:id": { summary: "An offer and its history", response: offerSchema },
  "POST /offers/:id/counter": {
    summary: "Name another price",
    body: counterInput,
    response: offerSchema,
  },
  "POST /offers/:id/agree": {
    summary: "As the carrier, agree to the customer's price or confirm after a change",
    body: agreeInput,
    response: offerSchema,
  },
  "POST /offers/:id/accept": {
    summary: "Book this offer and decline the others",
    body: acceptInput,
    response: tripSchema,
  },
  "POST /offers/:id/decline": { summary: "As the customer, decline", response: offerSchema },
  "POST /offers/:id/withdraw": { summary: "As the carrier, withdraw", response: offerSchema },

  "GET /trips": {
    summary: "My trips: the active ones first, each part newest first",
    query: pageQuery.extend({ side: sideSchema.optional() }),
    response: pageOf(tripSchema),
  },
  "GET /trips/:id": { summary: "A trip, with both phone numbers", response: tripSchema },
  "POST /trips/:id/status": {
    summary: "As the carrier, take the next step",
    body: stepInput,
    response: tripSchema,
  },
  "POST /trips/:id/cancel": {
    summary:
      "Back out as the carrier, or report a no-show as the customer; the request opens again",
    body: callOffInput,
    response: tripSchema,
  },

  "POST /reviews": {
    summary: "Review the other side of a delivered trip",
    body: newReview,
    response: reviewSchema,
  },
  "PATCH /reviews/:id": { summary: "Edit my review", body: reviewChanges, response: reviewSchema },
  "GET /reviews": {
    summary: "Reviews of a user, newest first",
    query: pageQuery.extend({ targetId: idSchema, side: sideSchema.optional() }),
    response: pageOf(reviewSchema),
  },
} as const satisfies EndpointTable;
