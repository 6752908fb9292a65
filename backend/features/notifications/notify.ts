import { randomUUID } from "node:crypto";

import type { Language } from "@incotro/domain/languages";
import type { Side } from "@incotro/domain/people";
import { sql } from "kysely";

import type { Transaction } from "../../context";
import type { NoticeFacts, NoticeKind } from "../../db/tables/notices";
import { knownName } from "../../privacy/known-name";
import { TOGGLE_OF } from "./kinds";
import { queueMail } from "./mail";
import { noticeView } from "./notice-view";
import { queuePushes } from "./push";

export interface NoticeDraft {
  kind: NoticeKind;
  to: string[];
  /** Those among them who get it by e-mail too, if they are not connected. */
  mailTo?: string[];
  facts: NoticeFacts;
  actor?: { id: string; side: Side };
  requestId?: string | null;
  offerId?: string;
  tripId?: string;
  threadId?: string;
}

/** The receivers who share a language. */
interface Audience {
  locale: Language;
  user_ids: string[];
  push_sessions: string[];
  mailed_ids: string[] | null;
  seq: number;
  actor_name: string | null;
}

const REPLACE_THREAD_NOTICE = sql`
  on conflict (thread_id, user_id) where thread_id is not null do update
  set (id, seq, facts, created_at, read_at) = (excluded.id, excluded.seq, excluded.facts, excluded.created_at, null)`;

/**
 * Stores a notice for each receiver who wants it, in one statement however many they are, then
 * sends it by socket, push and mail. A thread has one notice, which its next message replaces.
 */
export async function notify(tx: Transaction, draft: NoticeDraft): Promise<void> {
  const { kind, to, mailTo = [], facts, actor } = draft;
  if (to.length === 0) return;
  const toggle = TOGGLE_OF[kind];
  const lane = kind === "emergency" || facts.request?.type === "assistance" ? "urgent" : "ordinary";
  const shared = {
    id: randomUUID(),
    kind,
    facts,
    actor_id: actor?.id ?? null,
    actor_side: actor?.side ?? null,
    request_id: draft.requestId ?? null,
    offer_id: draft.offerId ?? null,
    trip_id: draft.tripId ?? null,
    thread_id: draft.threadId ?? null,
    created_at: tx.now(),
    read_at: null,
  };

  // The sub-select hides how many the ids are, or PostgreSQL would plan each call anew.
  const { rows: audiences } = await sql<Audience>`
    with receivers as (
      select id, locale, case when id = any(${mailTo}) then ${lane} end as mail_lane
      from users
      where id = any((select ${to}::uuid[])::uuid[]) and deleted_at is null and suspended_at is null
        and ${toggle ? sql.ref(`notify_${toggle}`) : sql.lit(true)}
    ), turn as (
      select nextval('notice_order')
    ), stored as (
      insert into notices (user_id, seq, mail_lane, ${sql.raw(Object.keys(shared).join())})
      select id, (table turn), mail_lane, ${sql.join(Object.values(shared))} from receivers
      ${draft.threadId ? REPLACE_THREAD_NOTICE : sql``}
    )
    select locale, to_json(user_ids) as user_ids, mailed_ids, (table turn) as seq,
           array(select id from sessions where user_id = any(user_ids) and push_token is not null) as push_sessions,
           ${knownName(sql.val(shared.actor_id), sql.val(actor?.side === "carrier"))} as actor_name
    from (
      select locale, array_agg(id) as user_ids, array_agg(id) filter (where mail_lane is not null) as mailed_ids
      from receivers group by locale
    ) audience
  `.execute(tx.db);

  for (const { locale, user_ids, push_sessions, mailed_ids, seq, actor_name } of audiences) {
    const notice = noticeView({ ...shared, actor_name }, locale);
    tx.afterCommit((live) => live.emit(user_ids, "notification:new", notice));
    await queuePushes(tx, seq, push_sessions);
    for (const userId of mailed_ids ?? []) await queueMail(tx, { userId, lane });
  }
}
