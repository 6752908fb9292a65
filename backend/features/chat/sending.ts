import type { Message, NewMessage } from "@incotro/domain/chat";
import { Refusal } from "@incotro/domain/errors";
import { sql } from "kysely";

import type { Context, Transaction } from "../../context";
import { asRows, batched } from "../../db/batching";
import type { MessageRow } from "../../db/tables/chat";
import { refuseWith } from "../../refusals";
import { attachPhotos } from "../media/attachments";
import { touchThreads } from "./activity";
import { disclosureIn, enterThread, writingRefusal, type Membership } from "./membership";
import { messageView } from "./message-view";

interface Sending {
  thread: Membership;
  senderId: string;
  input: NewMessage;
}

const MESSAGE_COLUMNS =
  "id uuid, thread_id text, sender_id uuid, receiver_id uuid, text text, photo_id uuid";

function deliver(tx: Transaction, thread: Membership, message: MessageRow): void {
  const { sender_id: senderId, receiver_id: receiverId } = message;
  const sent = messageView(tx, message, disclosureIn(thread, senderId));
  const received = messageView(tx, message, disclosureIn(thread, receiverId));
  tx.afterCommit((live) => {
    // Each emit crosses the database, so the two share one unless a number was hidden.
    if (sent.text === received.text) return live.emit([senderId, receiverId], "message:new", sent);
    live.emit([receiverId], "message:new", received);
    live.emit([senderId], "message:new", sent);
  });
}

async function columnsOf(
  tx: Transaction,
  { thread, senderId, input: { id, text, photoUrl } }: Sending,
): Promise<Partial<MessageRow>> {
  const [photoId] = await attachPhotos(tx, {
    ownerId: senderId,
    holder: `message:${id}`,
    urls: photoUrl ? [photoUrl] : [],
    field: "photoUrl",
  });
  return {
    id,
    thread_id: thread.id,
    sender_id: senderId,
    receiver_id: thread.other_id,
    text,
    photo_id: photoId,
  };
}

/** A thread's row stays locked until the commit, so its messages commit in the order of their numbers. */
async function storeMessages(tx: Transaction, sendings: readonly Sending[]): Promise<MessageRow[]> {
  const written: Partial<MessageRow>[] = [];
  for (const sending of sendings) written.push(await columnsOf(tx, sending));
  const threads = sendings.map(({ thread }) => thread);
  const { rows } = await sql<MessageRow>`
    with thread as (${touchThreads(threads, tx.now(), 1)})
    insert into messages (id, thread_id, sender_id, receiver_id, text, photo_id, sent_at, seq)
    select written.id, thread_id, sender_id, receiver_id, text, photo_id, updated_at,
           last_seq + 1 - row_number() over (partition by thread_id order by ordinality desc)
    from ${asRows(written, MESSAGE_COLUMNS)} written join thread on thread.id = thread_id
    on conflict (id) do nothing
    returning *
  `.execute(tx.db);

  const stored = new Map(rows.map((row) => [row.id, row]));
  const sent = sendings.map(({ thread, input }) => {
    const message = stored.get(input.id);
    if (!message) throw new Refusal("id_taken");
    // Two of them may claim the same id.
    stored.delete(input.id);
    return { message, thread };
  });
  for (const { message, thread } of sent) deliver(tx, thread, message);
  await tx.announce("messages.sent", { sent });
  return sent.map(({ message }) => message);
}

/** Messages that arrive together share a transaction, which is most of what one costs. */
const storeMessage = batched((ctx: Context, sendings: readonly Sending[]) =>
  ctx.transaction((tx) => storeMessages(tx, sendings)),
);

/** Sending the same id again gives the message that the first call stored, even if the thread has closed since. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  const thread = await enterThread(ctx, senderId, input.threadId);
  let message: MessageRow;
  try {
    refuseWith(writingRefusal(ctx, thread));
    message = await storeMessage(ctx, { thread, senderId, input });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    message = await ctx.db
      .selectFrom("messages")
      .selectAll()
      .where("id", "=", input.id)
      .where("thread_id", "=", thread.id)
      .where("sender_id", "=", senderId)
      .executeTakeFirstOrThrow(() => error);
  }
  return messageView(ctx, message, disclosureIn(thread, senderId));
}
