import type { RequestType } from "./cargo";
import { addHours, endOfDay, plannedDayError } from "./days";
import type { ErrorCode } from "./errors";
import { LIMITS } from "./limits";
import type { RequestStatus } from "./requests";
import type { FieldErrors } from "./validation";

export interface DateWindow {
  dateFrom: string;
  dateTo: string;
}

/** An edit may keep `storedStart`, the start that the request already has, after it has passed. */
export function windowErrors(
  { dateFrom, dateTo }: DateWindow,
  today: string,
  storedStart?: string,
): FieldErrors {
  const start = dateFrom === storedStart ? undefined : plannedDayError(dateFrom, today);
  const end = dateTo < dateFrom ? "ends_before_start" : plannedDayError(dateTo, today);
  return { ...(start && { dateFrom: start }), ...(end && { dateTo: end }) };
}

export function expiryOf(
  request: { type: RequestType; dateTo: string; timeZone: string },
  openedAt: Date,
): Date {
  return request.type === "assistance"
    ? addHours(openedAt, LIMITS.assistanceHours)
    : endOfDay(request.dateTo, request.timeZone);
}

/** A request counts as expired from its moment, whether or not that has been recorded yet. */
export function statusAt(
  request: { status: RequestStatus; expiresAt: Date },
  now: Date,
): RequestStatus {
  return request.status === "open" && request.expiresAt <= now ? "expired" : request.status;
}

/** Why the customer can't cancel a request in this status, if they can't. */
export function cancelRefusal(status: RequestStatus): ErrorCode | undefined {
  if (status === "open" || status === "accepted") return undefined;
  return status === "in_progress" ? "request_under_way" : "request_closed";
}

export function requestLink(publicUrl: string, requestId: string): string {
  return `${publicUrl}/r/${requestId}`;
}
