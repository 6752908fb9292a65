import type { NotificationToggles } from "@incotro/domain/accounts";

import type { NoticeKind } from "../../db/tables/notices";

/** The toggle that turns each kind off. What bears on a booking always arrives: someone is counting on it. */
export const TOGGLE_OF: Record<NoticeKind, keyof NotificationToggles | null> = {
  offerMade: "offers",
  offerCountered: "offers",
  offerAgreed: "offers",
  offerDeclined: "offers",
  offerWithdrawn: "offers",
  offerUnsettled: "offers",
  offerLost: "offers",
  requestGone: "offers",
  requestReopened: "offers",

  message: "messages",

  load: "loads",
  emergency: "loads",
  returnLoad: "loads",
  invited: "loads",

  booked: null,
  departed: null,
  loaded: null,
  onTheWay: null,
  delivered: null,
  helpArrived: null,
  helpAtWork: null,
  helpDone: null,
  tripCancelled: null,
  backedOut: null,
  noShow: null,
  reviewed: null,
  requestExpired: null,
  carrierVerified: null,
  carrierRejected: null,
};
