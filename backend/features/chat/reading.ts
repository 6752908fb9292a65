import type { Message, Thread } from "@incotro/domain/chat";
import type { Page } from "@incotro/domain/fields";
import { sideSchema } from "@incotro/domain/people";
import type { ReadReceipt } from "@incotro/domain/socket-events";
import { sql } from "kysely";

import type { Context, Scope } from "../../context";
import { seek, seekAmong, toPage, type Order } from "../../db/paging";
import { knownName } from "../../privacy/known-name";
import {
  asSource,
  disclosureIn,
  enterThread,
  isBooked,
  otherMember,
  selectMemberships,
  writingRefusal,
  type Membership,
  type MembershipQuery,
} from "./membership";
import { messageView, type ViewedMessageRow } from "./message-view";

interface ViewedThreadRow extends Membership {
  subject: Thread["subject"];
  other_name: string | null;
  other_phone: string | null;
  offer_id: string | null;
  last_message: ViewedMessageRow | null;
  unread: number;
}

function withOverview(query: MembershipQuery, viewerId: string): MembershipQuery<ViewedThreadRow> {
  const other = otherMember(viewerId);
  return query.select([
    sql<Thread["subject"]>`json_build_object(
      'type', requests.type,
      'from', coalesce(requests.pickup->>'label', vehicle_route->>'from'),
      'to', coalesce(requests.dropoff->>'label', vehicle_route->>'to')
    )`.as("subject"),
    knownName(other, sql`threads.customer_id = ${viewerId}`).as("other_name"),
    sql<string | null>`(select phone from users where id = ${other})`.as("other_phone"),
    sql<string | null>`(
      select id from offers where request_id = threads.request_id and carrier_id = threads.carrier_id
      order by seq desc limit 1
    )`.as("offer_id"),
    sql<ViewedMessageRow | null>`(
      select to_json(messages) from messages where thread_id = threads.id and seq = threads.last_seq
    )`.as("last_message"),
    sql<number>`(
      select count(*) from messages
      where receiver_id = ${viewerId} and thread_id = threads.id and read_at is null
    )`.as("unread"),
  ]);
}

function threadView(scope: Scope, viewerId: string, row: ViewedThreadRow): Thread {
  const disclosure = disclosureIn(row, viewerId);
  return {
    id: row.id,
    requestId: row.request_id,
    emptyVehicleId: row.empty_vehicle_id,
    subject: row.subject,
    side: row.customer_id === viewerId ? "customer" : "carrier",
    other: {
      id: row.other_id,
      name: row.other_name && disclosure.text(row.other_id, row.other_name),
      phone: disclosure.phone(row.other_id, row.other_phone),
    },
    booked: isBooked(row),
    readOnly: writingRefusal(scope, row) !== undefined,
    offerId: row.offer_id,
    lastMessage: row.last_message && messageView(scope, row.last_message, disclosure),
    unreadCount: row.unread,
    updatedAt: row.updated_at.toISOString(),
  };
}

export async function readThread(
  scope: Scope,
  viewerId: string,
  threadId: string,
): Promise<Thread> {
  const thread = asSource(await enterThread(scope, viewerId, threadId));
  const overview = withOverview(selectMemberships(scope, viewerId, thread), viewerId);
  const row = await overview.executeTakeFirstOrThrow();
  return threadView(scope, viewerId, row);
}

const LATEST_FIRST: Order = { by: ["threads.activity"], direction: "desc" };

export async function listThreads(
  scope: Scope,
  viewerId: string,
  cursor?: string,
): Promise<Page<Thread>> {
  const threads = scope.db.selectFrom("threads").selectAll();
  const page = seekAmong(
    sideSchema.options.map((side) => threads.where(`${side}_id`, "=", viewerId)),
    LATEST_FIRST,
    cursor,
  );
  const mine = selectMemberships(scope, viewerId, page);
  const rows = await seek(withOverview(mine, viewerId), LATEST_FIRST, undefined).execute();
  return toPage(rows, (row) => threadView(scope, viewerId, row));
}

export async function listMessages(
  scope: Scope,
  viewerId: string,
  threadId: string,
  cursor?: string,
): Promise<Page<Message>> {
  const disclosure = disclosureIn(await enterThread(scope, viewerId, threadId), viewerId);
  const messages = scope.db.selectFrom("messages").selectAll().where("thread_id", "=", threadId);
  const rows = await seek(messages, { by: ["seq"], direction: "desc" }, cursor).execute();
  return toPage(rows, (row) => messageView(scope, row, disclosure));
}

export function markThreadRead(
  ctx: Context,
  readerId: string,
  threadId: string,
): Promise<ReadReceipt> {
  return ctx.transaction(async (tx) => {
    const thread = await enterThread(tx, readerId, threadId);
    const readAt = tx.now();
    const receipt = { threadId, readerId, upToSeq: thread.last_seq, readAt: readAt.toISOString() };
    const { numUpdatedRows } = await tx.db
      .updateTable("messages")
      .set({ read_at: readAt })
      .where("receiver_id", "=", readerId)
      .where("thread_id", "=", threadId)
      .where("read_at", "is", null)
      .where("seq", "<=", receipt.upToSeq)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await tx.announce("thread.read", { threadId, readerId });
      tx.afterCommit((live) => live.emit([readerId, thread.other_id], "message:read", receipt));
    }
    return receipt;
  });
}
