import type { RequestType } from "@incotro/domain/cargo";
import type { Money } from "@incotro/domain/money";
import type { Side } from "@incotro/domain/people";
import type { ServerWords } from "@incotro/locales/words";
import type { Selectable } from "kysely";

import type { Json } from "./columns";

export type NoticeKind = keyof ServerWords["notices"]["title"];

export type MailLane = "urgent" | "ordinary";

/** What a notice is worded from, each time it is read. */
export interface NoticeFacts {
  request?: { type: RequestType; from: string; to?: string };
  money?: Money;
  /** The start of a message, with phone numbers already hidden. */
  preview?: string;
}

export interface NoticeTables {
  notices: {
    user_id: string;
    seq: number;
    id: string;
    kind: NoticeKind;
    facts: Json<NoticeFacts>;
    /** Their name is looked up on reading, so that it goes when their account does. */
    actor_id: string | null;
    actor_side: Side | null;
    request_id: string | null;
    offer_id: string | null;
    trip_id: string | null;
    thread_id: string | null;
    created_at: Date;
    read_at: Date | null;
    /** Set while it waits to be mailed. */
    mail_lane: MailLane | null;
  };
}

export type NoticeRow = Selectable<NoticeTables["notices"]>;
