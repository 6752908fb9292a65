import { threadIdOf } from "@incotro/domain/chat";
import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

import type { Transaction } from "../../context";
import { asRows } from "../../db/batching";
import type { ThreadRow } from "../../db/tables/chat";
import type { OfferRow, RequestRow } from "../../db/tables/deals";
import { notFound } from "../../refusals";

type Members = Pick<ThreadRow, "id" | "customer_id" | "carrier_id">;

const THREAD_COLUMNS = `id text, request_id uuid, empty_vehicle_id uuid, vehicle_route jsonb,
  customer_id uuid, carrier_id uuid`;

/**
 * Brings threads to the top of both lists, creating them if need be. Each mention of one numbers
 * `newMessages` more of its messages. They are locked in one order, against deadlocks.
 */
export function touchThreads(
  threads: (Members & Partial<ThreadRow>)[],
  at: Date,
  newMessages: number,
): RawBuilder<Pick<ThreadRow, "id" | "last_seq" | "updated_at">> {
  const identity = sql`id, request_id, empty_vehicle_id, vehicle_route, customer_id, carrier_id`;
  return sql`
    insert into threads (${identity}, last_seq, updated_at)
    select ${identity}, count(*) * ${newMessages}, ${at}
    from ${asRows(threads, THREAD_COLUMNS)} thread
    group by ${identity} order by id
    on conflict (id) do update
      set last_seq = threads.last_seq + excluded.last_seq,
          activity = excluded.activity,
          updated_at = greatest(threads.updated_at, excluded.updated_at)
    returning id, last_seq, updated_at
  `;
}

function tellMembers(tx: Transaction, thread: Members): void {
  tx.tell([thread.customer_id, thread.carrier_id], { resource: "thread", id: thread.id });
}

/** Offers and chat sit in one place, so an offer starts its thread and each move counts as activity. */
export async function noteOffer(
  tx: Transaction,
  { offer, request }: { offer: OfferRow; request: RequestRow },
): Promise<void> {
  const thread = {
    id: threadIdOf(request.id, offer.carrier_id),
    request_id: request.id,
    customer_id: request.customer_id,
    carrier_id: offer.carrier_id,
  };
  await touchThreads([thread], tx.now(), 0).execute(tx.db);
  tellMembers(tx, thread);
}

async function refreshThreads(tx: Transaction, which: Expression<SqlBool>): Promise<void> {
  const threads = await tx.db
    .selectFrom("threads")
    .select(["id", "customer_id", "carrier_id"])
    .where(which)
    .execute();
  for (const thread of threads) tellMembers(tx, thread);
}

export function refreshThreadsOn(
  tx: Transaction,
  { request }: { request: RequestRow },
): Promise<void> {
  return refreshThreads(tx, sql`request_id = ${request.id}`);
}

export function refreshThreadsBetween(
  tx: Transaction,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
): Promise<void> {
  return refreshThreads(
    tx,
    sql`(customer_id, carrier_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`,
  );
}

export async function hideMessage(tx: Transaction, messageId: string): Promise<void> {
  const message = await tx.db
    .updateTable("messages")
    .set({ hidden_at: tx.now() })
    .where("id", "=", messageId)
    .returning("thread_id")
    .executeTakeFirstOrThrow(notFound);
  await refreshThreads(tx, sql`id = ${message.thread_id}`);
}
