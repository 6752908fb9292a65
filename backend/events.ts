import type { AlertReason } from "@incotro/domain/matching";
import type { OfferAction } from "@incotro/domain/negotiation";
import type { Side } from "@incotro/domain/people";
import type { ReportSubject } from "@incotro/domain/safety";

import type { CarrierRow } from "./db/tables/carriers";
import type { MessageRow, ThreadRow } from "./db/tables/chat";
import type { OfferRow, RequestRow, ReviewRow, TripRow } from "./db/tables/deals";

/** What features tell one another, so that none imports those that react to it. Rows are as changed. */
export interface Events {
  "request.published": { request: RequestRow; emptyVehicleId?: string };
  /** `termsChanged` when its places, dates or cargo did. */
  "request.edited": { request: RequestRow; before: RequestRow; termsChanged: boolean };
  /** It was open, and is now accepted, cancelled or expired. */
  "request.closed": { request: RequestRow };
  /** Its customer cancelled it after booking. */
  "request.bookingCancelled": { request: RequestRow; reason: string };
  /** Its trip with that carrier fell through. */
  "request.reopened": { request: RequestRow; formerCarrierId: string };

  /** These carriers, perhaps thousands, are to be told of an open request. */
  "carriers.alerted": { request: RequestRow; carrierIds: string[]; reason: AlertReason };
  /** Verified or rejected while the carrier was no longer waiting for the answer. */
  "carrier.checkedLater": { carrier: CarrierRow };

  "offer.made": { offer: OfferRow; request: RequestRow };
  "offer.moved": { offer: OfferRow; request: RequestRow; by: Side; action: OfferAction };
  /** Their request's terms changed, and they wait for their carriers. */
  "offers.unsettled": { offers: OfferRow[]; request: RequestRow };
  /** Declined because their request closed; its status says why. */
  "offers.lapsed": { offers: OfferRow[]; request: RequestRow };

  /** Booked, moved on a step or cancelled; its status says which. */
  "trip.changed": { trip: TripRow };
  "review.written": { review: ReviewRow };

  /** By any users, oldest first. */
  "messages.sent": { sent: { message: MessageRow; thread: ThreadRow }[] };
  "thread.read": { threadId: string; readerId: string };

  /** Each feature removes its part, or refuses. The user's row is still whole. */
  "account.deleting": { userId: string };
  "account.suspended": { userId: string };
  "user.blocked": { blockerId: string; blockedId: string };
  "user.unblocked": { blockerId: string; blockedId: string };
  /** By the operator, while something may still show it. */
  "photo.deleted": { photoId: string; ownerId: string };
  /** The feature that owns the subject hides it. */
  "content.hidden": { subject: ReportSubject; id: string };
}
