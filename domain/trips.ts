import { z } from "zod";

import { cargoSchema } from "./cargo";
import { daySchema, idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";
import { moneySchema } from "./money";
import { carrierSummarySchema, personSchema, sideSchema } from "./people";
import { photoListSchema } from "./photos";
import { placeSchema } from "./places";
import { reviewSchema } from "./reviews";
import { TRIP_STATUSES } from "./trip-rules";

const tripStatus = z.enum(TRIP_STATUSES);

export const stepInput = z.object({ status: tripStatus, photos: photoListSchema.default([]) });
export type StepInput = z.infer<typeof stepInput>;

export const callOffInput = z.object({ reason: text(LIMITS.noteLength).min(1) });

/** What was agreed, as it stood at acceptance. */
const bookingSchema = cargoSchema.and(
  moneySchema.extend({
    pickupDate: daySchema,
    deliveryDate: daySchema,
    etaMinutes: z.int().nullable(),
    pickup: placeSchema,
    dropoff: placeSchema.nullable(),
    distanceKm: z.number().nullable(),
  }),
);
export type Booking = z.infer<typeof bookingSchema>;

const cancellationSchema = z.object({
  by: sideSchema,
  kind: z.enum(["request_cancelled", "backed_out", "no_show", "account_deleted", "operator"]),
  reason: z.string(),
  at: instantSchema,
});
export type Cancellation = z.infer<typeof cancellationSchema>;

const tripEventSchema = z.object({
  status: tripStatus,
  at: instantSchema,
  photos: z.array(z.string()),
});

/** The other side's number is null once the trip is cancelled. */
const contact = { phone: z.string().nullable() };

export const tripSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  offerId: idSchema,
  threadId: z.string(),
  /** The viewer's side. */
  side: sideSchema,
  status: tripStatus,
  events: z.array(tripEventSchema),
  customer: personSchema.extend(contact),
  carrier: carrierSummarySchema.extend(contact),
  booking: bookingSchema,
  noShowFrom: instantSchema,
  cancellation: cancellationSchema.nullable(),
  /** Tells the customer of a cancelled trip that its request is open just now. */
  requestReopened: z.boolean(),
  myReview: reviewSchema.nullable(),
  createdAt: instantSchema,
});
export type Trip = z.infer<typeof tripSchema>;
