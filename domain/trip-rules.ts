import { addMinutes, endOfDay } from "./days";
import type { ErrorCode } from "./errors";
import { LIMITS } from "./limits";
import type { Side } from "./people";
import type { RequestStatus } from "./requests";

export const TRIP_STEPS = ["accepted", "departed", "loaded", "on_the_way", "delivered"] as const;
export type TripStep = (typeof TRIP_STEPS)[number];

export const TRIP_STATUSES = [...TRIP_STEPS, "cancelled"] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const ACTIVE_TRIP_STATUSES: readonly TripStatus[] = TRIP_STEPS.slice(0, -1);

export function nextStep(status: TripStatus): TripStep | undefined {
  return status === "cancelled" ? undefined : TRIP_STEPS[TRIP_STEPS.indexOf(status) + 1];
}

export function hasGoodsOnBoard(status: TripStatus): boolean {
  return status === "loaded" || status === "on_the_way";
}

/** The steps at which goods change hands, and condition photos can be added. */
export function isHandover(step: TripStatus): boolean {
  return step === "loaded" || step === "delivered";
}

export function requestStatusAt(step: TripStep): RequestStatus {
  return step === "accepted" || step === "delivered" ? step : "in_progress";
}

/** When the carrier is late enough to be reported: after the promised arrival, or the pickup day. */
export function noShowTime(
  promise: { pickupDate: string; etaMinutes: number | null },
  bookedAt: Date,
  timeZone: string,
): Date {
  return promise.etaMinutes === null
    ? endOfDay(promise.pickupDate, timeZone)
    : addMinutes(bookedAt, promise.etaMinutes + LIMITS.noShowGraceMinutes);
}

/** Why the carrier can't back out, or the customer report a no-show, if they can't. */
export function callOffRefusal(
  trip: { status: TripStatus; noShowFrom: Date | string },
  by: Side,
  now: Date,
): ErrorCode | undefined {
  if (trip.status === "cancelled") return "trip_cancelled";
  if (trip.status !== "accepted" && trip.status !== "departed") return "trip_loaded";
  return by === "customer" && now < new Date(trip.noShowFrom) ? "no_show_too_early" : undefined;
}
