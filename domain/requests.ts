import { z } from "zod";

import {
  assistanceCargo,
  cargoSchema,
  freightCargo,
  moveCargo,
  requestTypeSchema,
  vehicleCargo,
} from "./cargo";
import { daySchema, idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";
import { currencySchema, moneySchema } from "./money";
import { OFFER_STATUSES } from "./negotiation";
import { personSchema } from "./people";
import { photoListSchema } from "./photos";
import { placeInput, placeSchema } from "./places";

export const REQUEST_STATUSES = [
  "open",
  "accepted",
  "in_progress",
  "delivered",
  "cancelled",
  "expired",
] as const;
export const requestStatusSchema = z.enum(REQUEST_STATUSES);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

const description = text(LIMITS.descriptionLength);
const always = {
  pickup: placeInput,
  photos: photoListSchema.default([]),
  description: description.default(""),
};
const journey = { dropoff: placeInput, dateFrom: daySchema, dateTo: daySchema };

/** All that a customer writes. `windowErrors` checks the dates, as it needs today's. */
export const requestContent = z.discriminatedUnion("type", [
  vehicleCargo.extend({ ...always, ...journey }),
  moveCargo.extend({ ...always, ...journey }),
  freightCargo.extend({ ...always, ...journey }),
  assistanceCargo.extend({ ...always, dropoff: placeInput.nullish() }),
]);
export type RequestContent = z.infer<typeof requestContent>;

export const newRequest = requestContent.and(
  z.object({
    /** Made by the client, so that sending twice creates one request. */
    id: idSchema,
    /** Set by "Request this truck": that vehicle's carrier is told. */
    emptyVehicleId: idSchema.optional(),
  }),
);
export type NewRequest = z.infer<typeof newRequest>;

/** The type can't change; `details` is checked against it once merged. */
export const requestChanges = z
  .object({
    details: z.record(z.string(), z.unknown()),
    pickup: placeInput,
    ...journey,
    dropoff: placeInput.nullable(),
    photos: photoListSchema,
    description,
  })
  .partial();
export type RequestChanges = z.infer<typeof requestChanges>;

const outline = z.object({
  id: idSchema,
  status: requestStatusSchema,
  pickup: placeSchema,
  dropoff: placeSchema.nullable(),
  dateFrom: daySchema,
  dateTo: daySchema,
  distanceKm: z.number().nullable(),
});

/** Enough of a request to name it beside an offer. */
export const requestOutlineSchema = outline.extend({ type: requestTypeSchema });
export type RequestOutline = z.infer<typeof requestOutlineSchema>;

export const requestSchema = cargoSchema.and(
  outline.extend({
    customerId: idSchema,
    customer: personSchema,
    /** False when the pins are rounded to about a kilometre for this viewer. */
    exactPins: z.boolean(),
    urgent: z.boolean(),
    photos: z.array(z.string()),
    description: z.string(),
    estimateRef: z.number().nullable(),
    currency: currencySchema,
    acceptedOfferId: idSchema.nullable(),
    /** The standing trip, for its two sides. */
    tripId: idSchema.nullable(),
    /** Live offers. */
    offerCount: z.int(),
    /** The viewer's latest offer, as a carrier. */
    myOffer: moneySchema.extend({ id: idSchema, status: z.enum(OFFER_STATUSES) }).nullable(),
    /** Counted only for its customer. */
    carriersAlerted: z.int(),
    /** Opened again by a cancelled trip after its dates had passed. */
    needsNewDates: z.boolean(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  }),
);
/** Named so as not to shadow the platform's `Request`. */
export type TransportRequest = z.infer<typeof requestSchema>;
