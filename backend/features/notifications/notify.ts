import { randomUUID } from "node:crypto";

import type { Language } from "@incotro/domain/languages";
import type { Side } from "@incotro/domain/people";
import { sql } from "kysely";

import type { Transaction } from "../../context";
import { asRows } from "../../db/batching";
import type { MailLane, NoticeFacts, NoticeKind } from "../../db/tables/notices";
import { knownName } from "../../privacy/known-name";
import { TOGGLE_OF } from "./kinds";
import { queueMail } from "./mail";
import { noticeView, type ViewedNoticeRow } from "./notice-view";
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

/** Those of a notice's receivers who share a language. */
interface Audience {
  notice_id: string;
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

const STORED_COLUMNS = sql`id, kind, facts, actor_id, actor_side, request_id, offer_id, trip_id, thread_id, created_at`;
const DRAFT_COLUMNS = `id uuid, kind text, facts jsonb, actor_id uuid, actor_side text, request_id uuid,
  offer_id uuid, trip_id uuid, thread_id text, created_at timestamptz,
  to_ids uuid[], mail_ids uuid[], lane text, toggle text`;

interface DraftRow extends Omit<ViewedNoticeRow, "actor_name"> {
  to_ids: string[];
  mail_ids: string[];
  lane: MailLane;
  toggle: (typeof TOGGLE_OF)[NoticeKind];
}

function rowOf(tx: Transaction, draft: NoticeDraft): DraftRow {
  const { kind, facts, actor } = draft;
  return {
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
    to_ids: draft.to,
    mail_ids: draft.mailTo ?? [],
    lane: kind === "emergency" || facts.request?.type === "assistance" ? "urgent" : "ordinary",
    toggle: TOGGLE_OF[kind],
  };
}

async function store({ db }: Transaction, drafts: DraftRow[]): Promise<Audience[]> {
  const { rows } = await sql<Audience>`
    with drafts as (
      select *, nextval('notice_order') as seq from ${asRows(drafts, DRAFT_COLUMNS)} draft
    ), audiences as (
      select drafts.*, audience.* from drafts, lateral (
        select locale, array_agg(id) as user_ids, array_agg(id) filter (where id = any(mail_ids)) as mailed_ids
        from users
        where id = any(to_ids) and deleted_at is null and suspended_at is null
          and case toggle when 'offers' then notify_offers when 'messages' then notify_messages
                          when 'loads' then notify_loads else true end
        group by locale
      ) audience
    ), stored as (
      insert into notices (user_id, seq, mail_lane, ${STORED_COLUMNS})
      select user_id, seq, case when user_id = any(mailed_ids) then lane end, ${STORED_COLUMNS}
      from audiences, unnest(user_ids) user_id
      ${drafts.some((draft) => draft.thread_id) ? REPLACE_THREAD_NOTICE : sql``}
    )
    select id as notice_id, locale, to_json(user_ids) as user_ids, mailed_ids, seq,
           array(select id from sessions where user_id = any(user_ids) and push_token is not null) as push_sessions,
           ${knownName(sql.ref("actor_id"), sql`actor_side = 'carrier'`)} as actor_name
    from audiences
  `.execute(db);
  return rows;
}

/**
 * Stores each notice for each receiver who wants it, in one statement however many they are, then
 * sends it by socket, push and mail. A thread has one notice, which its next message replaces.
 */
export async function notify(tx: Transaction, ...notices: NoticeDraft[]): Promise<void> {
  const drafts = notices.filter(({ to }) => to.length > 0).map((draft) => rowOf(tx, draft));
  if (drafts.length === 0) return;
  const audiences = await store(tx, drafts);
  for (const draft of drafts) {
    for (const audience of audiences.filter(({ notice_id }) => notice_id === draft.id)) {
      const { locale, user_ids, push_sessions, mailed_ids, seq, actor_name } = audience;
      const notice = noticeView({ ...draft, actor_name }, locale);
      tx.afterCommit((live) => live.emit(user_ids, "notification:new", notice));
      await queuePushes(tx, seq, push_sessions);
      for (const userId of mailed_ids ?? []) await queueMail(tx, { userId, lane: draft.lane });
    }
  }
}
