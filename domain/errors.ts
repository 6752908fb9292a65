import type { FieldErrors } from "./validation";

/** Every refusal: its HTTP status and its words for API clients. The app translates the code. */
export const ERRORS = {
  invalid: [400, "Some of the input is not valid."],
  code_wrong: [400, "The code is wrong, used or expired."],
  passkey_refused: [400, "The passkey was not accepted."],
  unauthorized: [401, "Sign in first."],
  forbidden: [403, "This is not yours to do."],
  profile_incomplete: [403, "Add a display name and a phone number first."],
  account_suspended: [403, "This account is suspended."],
  carrier_not_verified: [403, "Only a verified carrier can do this."],
  own_request: [403, "This is your own post."],
  blocked: [403, "One of you has blocked the other."],
  not_found: [404, "There is no such thing."],
  not_a_carrier: [404, "This account has no carrier profile."],
  id_taken: [409, "This id is already in use."],
  request_closed: [409, "The request is no longer open."],
  request_under_way: [409, "The carrier has already departed."],
  offer_exists: [409, "You already have a live offer on this request."],
  offer_closed: [409, "The offer is no longer live."],
  offer_changed: [409, "The offer has changed since you saw it."],
  offer_dates_passed: [409, "The offer's pickup date has passed."],
  not_your_turn: [409, "The offer is waiting for the other side."],
  too_many_rounds: [409, "The offer has had all of its counters."],
  trip_step_out_of_order: [409, "That is not the trip's next status."],
  trip_cancelled: [409, "The trip is cancelled."],
  trip_loaded: [409, "The trip can't be cancelled once it is loaded."],
  no_show_too_early: [409, "The carrier is not late yet."],
  trip_not_delivered: [409, "Reviews open after delivery."],
  review_exists: [409, "You have already reviewed this trip."],
  review_locked: [409, "The time for editing this review is over."],
  thread_read_only: [409, "This conversation is closed."],
  vehicle_expired: [409, "The empty vehicle's date has passed."],
  tax_id_taken: [409, "This tax ID belongs to another verified carrier."],
  goods_on_board: [409, "Deliver the goods on board first."],
  too_many_passkeys: [409, "Remove a passkey before adding another."],
  too_large: [413, "That is too large."],
  unsupported_type: [415, "That kind of content is not accepted."],
  too_many_requests: [429, "Too many tries. Wait a while."],
  internal: [500, "Something went wrong on our side."],
  unavailable: [503, "The service is busy. Try again shortly."],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

/** A "no" that the caller is meant to hear, unlike a fault. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
  ) {
    const [status, message] = ERRORS[code];
    const causes = Object.entries(fields ?? {}).map(([field, cause]) => ` ${field}: ${cause}.`);
    super(message + causes.join(""));
    this.status = status;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}
