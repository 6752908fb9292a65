import { z } from "zod";

import { daySchema, idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";
import { currencySchema, moneySchema, priceSchema } from "./money";
import { OFFER_STAGES, OFFER_STATUSES } from "./negotiation";
import { carrierSummarySchema, sideSchema } from "./people";
import { windowErrors } from "./request-rules";
import { requestOutlineSchema, type RequestOutline } from "./requests";
import type { FieldErrors } from "./validation";

export const OFFER_SORTS = ["price", "pickup", "rating"] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

const note = text(LIMITS.noteLength).default("");
const version = z.int().min(0);

const timing = z.object({
  pickupDate: daySchema,
  deliveryDate: daySchema,
  /** Minutes to arrival, on assistance. */
  etaMinutes: z.int().min(1).max(LIMITS.etaMinutes).optional(),
});
export type OfferTiming = z.infer<typeof timing>;

export const newOffer = timing.extend({
  requestId: idSchema,
  price: priceSchema,
  currency: currencySchema,
  note,
});
export type NewOffer = z.infer<typeof newOffer>;

/** Only the carrier's timing counts. */
export const counterInput = timing.partial().extend({ price: priceSchema, note });
export type CounterInput = z.infer<typeof counterInput>;

export const agreeInput = timing.partial().extend({ version });
export type AgreeInput = z.infer<typeof agreeInput>;

export const acceptInput = z.object({ version });

type OfferedOn = Pick<RequestOutline, "type" | "dateFrom">;

/** A breakdown posted before midnight is still "now" after it. */
export function earliestPickup(today: string, request: OfferedOn): string {
  return request.type === "assistance" ? request.dateFrom : today;
}

export function timingErrors(offered: OfferTiming, today: string, request: OfferedOn): FieldErrors {
  const { dateFrom, dateTo } = windowErrors(
    { dateFrom: offered.pickupDate, dateTo: offered.deliveryDate },
    earliestPickup(today, request),
  );
  const lacksEta = request.type === "assistance" && offered.etaMinutes === undefined;
  return {
    ...(dateFrom && { pickupDate: dateFrom }),
    ...(dateTo && { deliveryDate: dateTo }),
    ...(lacksEta && { etaMinutes: "required" }),
  };
}

/** Someone at the roadside wants the earliest first. */
export function defaultOfferSort(type: RequestOutline["type"]): OfferSort {
  return type === "assistance" ? "pickup" : "price";
}

const historyEntrySchema = z.object({
  by: sideSchema,
  kind: z.enum(["offer", "counter", "agree"]),
  price: z.number(),
  note: z.string(),
  at: instantSchema,
});
export type OfferHistoryEntry = z.infer<typeof historyEntrySchema>;

export const offerSchema = moneySchema.extend({
  id: idSchema,
  requestId: idSchema,
  request: requestOutlineSchema,
  customerId: idSchema,
  carrierId: idSchema,
  carrier: carrierSummarySchema,
  /** The viewer's side. */
  side: sideSchema,
  /** The price in the other currency, to show after "≈". */
  converted: moneySchema,
  pickupDate: daySchema,
  deliveryDate: daySchema,
  etaMinutes: z.int().nullable(),
  note: z.string(),
  status: z.enum(OFFER_STATUSES),
  stage: z.enum(OFFER_STAGES),
  rounds: z.int(),
  version: z.int(),
  history: z.array(historyEntrySchema),
  /** The sorts in which it comes first among the offers that can be booked; set in a request's list. */
  bestBy: z.array(z.enum(OFFER_SORTS)),
  threadId: z.string(),
  tripId: idSchema.nullable(),
  updatedAt: instantSchema,
});
export type Offer = z.infer<typeof offerSchema>;
