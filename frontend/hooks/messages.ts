import type { Message, Thread } from "@incotro/domain/chat";
import type { ReadReceipt } from "@incotro/domain/socket-events";
import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { api } from "@/services/api";
import { editPages } from "@/services/cached-lists";
import { onSocketEvent } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import { refresh } from "@/services/refresh";
import { emit } from "@/services/socket";
import { usePagedList, type ListSource, type PagedQuery } from "./paged-list";

function keyOf(threadId: string): string[] {
  return ["messages", threadId];
}

export function messagesIn(threadId: string): ListSource<Message> {
  return {
    queryKey: keyOf(threadId),
    fetchPage: (cursor) =>
      api("GET /threads/:threadId/messages", { params: { threadId }, query: { cursor } }),
  };
}

/** A thread's messages, newest first. */
export function useMessages({ id: threadId, booked }: Thread): PagedQuery<Message> {
  // Booking shows the phone numbers that were hidden in earlier messages.
  const wasBooked = useRef(booked);
  useEffect(() => {
    if (wasBooked.current !== booked) refresh(keyOf(threadId));
    wasBooked.current = booked;
  }, [threadId, booked]);

  // Events reach each of a user's sockets, joined or not, so a failed join loses nothing.
  useEffect(() => void emit("join", threadId).catch(() => undefined), [threadId]);

  return usePagedList(messagesIn(threadId));
}

/** Marks the other side's messages as read, but only while the user can see them. */
export function useMarkAsRead(thread: Thread, messages: PagedQuery<Message>): void {
  const screenInFront = useIsFocused();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const unreadSeq = messages.items.find(
    ({ senderId, readAt }) => senderId === thread.other.id && !readAt,
  )?.seq;
  const { mutate } = useMutation({
    mutationFn: (threadId: string) => emit("message:read", { threadId }),
    onSuccess: applyReceipt,
    retry: 2,
  });

  // A fresh answer, as after a reconnect, is the cue to try again.
  useEffect(() => {
    if (screenInFront && appInFront && unreadSeq) mutate(thread.id);
  }, [mutate, thread.id, screenInFront, appInFront, unreadSeq, messages.dataUpdatedAt]);
}

function addMessage(message: Message): void {
  editPages<Message>(keyOf(message.threadId), (messages, pageIndex) => {
    if (pageIndex > 0) return messages;
    const newestSeq = messages[0]?.seq ?? 0;
    const missedSome = message.seq > newestSeq + 1;
    if (missedSome) refresh(keyOf(message.threadId));
    return message.seq > newestSeq ? [message, ...messages] : messages;
  });
}

export function withReceipt(message: Message, { readerId, upToSeq, readAt }: ReadReceipt): Message {
  const isRead = message.senderId !== readerId && message.seq <= upToSeq;
  return isRead && !message.readAt ? { ...message, readAt } : message;
}

function applyReceipt(receipt: ReadReceipt): void {
  editPages<Message>(keyOf(receipt.threadId), (messages) =>
    messages.map((message) => withReceipt(message, receipt)),
  );
}

onSent("message", addMessage);
onSocketEvent("message:new", addMessage);
onSocketEvent("message:read", applyReceipt);
