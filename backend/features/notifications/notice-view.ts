import type { Language } from "@incotro/domain/languages";
import type { Notice } from "@incotro/domain/notifications";
import { hidePhoneNumbers } from "@incotro/domain/phone-masking";
import { formatsFor, routeText } from "@incotro/locales/formats";
import { translatorFor } from "@incotro/locales/translator";
import { sql } from "kysely";

import type { NoticeFacts, NoticeRow } from "../../db/tables/notices";
import { knownName } from "../../privacy/known-name";

export interface ViewedNoticeRow extends Omit<NoticeRow, "user_id" | "seq" | "mail_lane"> {
  actor_name: string | null;
}

export const actorName = knownName(
  sql.ref("notices.actor_id"),
  sql`notices.actor_side = 'carrier'`,
).as("actor_name");

function bodyOf({ preview, request }: NoticeFacts, language: Language): string {
  const t = translatorFor(language);
  if (preview !== undefined) return preview || t("notices.photo");
  if (!request) return t("notices.openCarrierProfile");
  return `${t(`terms.requestType.${request.type}`)} · ${routeText(request.from, request.to)}`;
}

/** Notices reach lock screens and mailboxes and outlive bookings, so they never hold a phone number. */
export function noticeView(row: ViewedNoticeRow, language: Language): Notice {
  const t = translatorFor(language);
  const { money } = row.facts;
  return {
    id: row.id,
    kind: row.kind,
    title: t(`notices.title.${row.kind}`, {
      name: row.actor_name === null ? t("common.formerUser") : hidePhoneNumbers(row.actor_name),
      price: money && formatsFor(language).money(money.price, money.currency),
    }),
    body: bodyOf(row.facts, language),
    threadId: row.thread_id,
    tripId: row.trip_id,
    offerId: row.offer_id,
    requestId: row.request_id,
    createdAt: row.created_at.toISOString(),
    readAt: row.read_at?.toISOString() ?? null,
  };
}
