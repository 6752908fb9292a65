import type { Message, NewMessage } from "@incotro/domain/chat";
import { Refusal } from "@incotro/domain/errors";
import { sql } from "kysely";

import type { Context, Transaction } from "../../context";
import type { MessageRow } from "../../db/tables/chat";
import { refuseWith } from "../../refusals";
import { attachPhotos } from "../media/attachments";
import { touchThread } from "./activity";
import { disclosureIn, enterThread, writingRefusal, type Membership } from "./membership";
import { messageView } from "./message-view";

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

/** The thread's row stays locked until the commit, so its messages commit in the order of their numbers. */
async function storeMessage(
  tx: Transaction,
  thread: Membership,
  senderId: string,
  { id, text, photoUrl }: NewMessage,
): Promise<MessageRow> {
  refuseWith(writingRefusal(tx, thread));
  const [photoId = null] = await attachPhotos(tx, {
    ownerId: senderId,
    holder: `message:${id}`,
    urls: photoUrl ? [photoUrl] : [],
    field: "photoUrl",
  });
  const { rows } = await sql<MessageRow>`
    with thread as (${touchThread(thread, tx.now(), 1)})
    insert into messages (id, thread_id, seq, sender_id, receiver_id, text, photo_id, sent_at)
    select ${id}, id, last_seq, ${senderId}, ${thread.other_id}, ${text}, ${photoId}, updated_at from thread
    on conflict (id) do nothing
    returning *
  `.execute(tx.db);
  const [message] = rows;
  if (!message) throw new Refusal("id_taken");

  deliver(tx, thread, message);
  await tx.announce("message.sent", { message, thread });
  return message;
}

/** Sending the same id again gives the message that the first call stored, even if the thread has closed since. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  const thread = await enterThread(ctx, senderId, input.threadId);
  const message = await ctx
    .transaction((tx) => storeMessage(tx, thread, senderId, input))
    .catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return ctx.db
        .selectFrom("messages")
        .selectAll()
        .where("id", "=", input.id)
        .where("thread_id", "=", thread.id)
        .where("sender_id", "=", senderId)
        .executeTakeFirstOrThrow(() => error);
    });
  return messageView(ctx, message, disclosureIn(thread, senderId));
}
