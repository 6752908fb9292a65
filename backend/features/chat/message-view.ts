import type { Message } from "@incotro/domain/chat";

import type { Scope } from "../../context";
import type { MessageRow } from "../../db/tables/chat";
import type { Disclosure } from "../../privacy/disclosure";
import { photoUrl } from "../media/attachments";

/** A row that came nested as JSON has its times as text. */
export interface ViewedMessageRow extends Omit<MessageRow, "sent_at" | "read_at"> {
  sent_at: Date | string;
  read_at: Date | string | null;
}

/** A hidden message keeps its place, empty, so that the thread's numbers have no gap. */
export function messageView(
  { settings }: Scope,
  row: ViewedMessageRow,
  disclosure: Disclosure,
): Message {
  const { text, photo_id: photoId } = row.hidden_at ? { text: "", photo_id: null } : row;
  return {
    id: row.id,
    threadId: row.thread_id,
    seq: row.seq,
    senderId: row.sender_id,
    text: disclosure.text(row.sender_id, text),
    photoUrl: photoId && photoUrl(settings, photoId),
    sentAt: new Date(row.sent_at).toISOString(),
    readAt: row.read_at && new Date(row.read_at).toISOString(),
  };
}
