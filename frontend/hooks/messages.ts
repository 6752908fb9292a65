import type { Message, Thread } from "@incotro/domain/chat";
import type { ReadReceipt } from "@incotro/domain/socket-events";
import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { api } from "@/services/api";
import { onSocketEvent } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import { queryClient } from "@/services/query-client";
import { emit } from "@/services/socket";
import { usePagedList, type PagedQuery, type Pages } from "./paged-list";

function keyOf(threadId: string): string[] {
  return ["messages", threadId];
}

function refreshMessages(threadId: string): void {
  void queryClient.invalidateQueries({ queryKey: keyOf(threadId) });
}

/** A thread's messages, newest first. */
export function useMessages({ id: threadId, booked }: Thread): PagedQuery<Message> {
  // Booking shows the phone numbers that were hidden in earlier messages.
  const wasBooked = useRef(booked);
  useEffect(() => {
    if (wasBooked.current !== booked) refreshMessages(threadId);
    wasBooked.current = booked;
  }, [threadId, booked]);

  // Events reach each of a user's sockets, joined or not, so a failed join loses nothing.
  useEffect(() => void emit("join", threadId).catch(() => undefined), [threadId]);

  return usePagedList({
    queryKey: keyOf(threadId),
    fetchPage: (cursor) =>
      api("GET /threads/:threadId/messages", { params: { threadId }, query: { cursor } }),
  });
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

/** Edits the loaded pages. `edit` must be harmless to repeat. */
async function editPages(
  threadId: string,
  edit: (messages: Message[], pageIndex: number) => Message[],
): Promise<void> {
  const queryKey = keyOf(threadId);
  function apply(): void {
    const state = queryClient.getQueryState<Pages<Message>>(queryKey);
    if (!state?.data) return;
    const pages = state.data.pages.map((page, i) => ({ ...page, items: edit(page.items, i) }));
    // One event says nothing of the others that a stale copy has missed.
    const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...state.data, pages }, { updatedAt });
  }

  apply();
  if (queryClient.isFetching({ queryKey }) === 0) return;
  // An answer already on its way would overwrite the edit, so wait for it and edit again.
  await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  apply();
}

async function addMessage(message: Message): Promise<void> {
  let missedSome = false;
  await editPages(message.threadId, (messages, pageIndex) => {
    if (pageIndex > 0) return messages;
    const newestSeq = messages[0]?.seq ?? 0;
    missedSome = message.seq > newestSeq + 1;
    return message.seq > newestSeq ? [message, ...messages] : messages;
  });
  if (missedSome) refreshMessages(message.threadId);
}

function applyReceipt({ threadId, readerId, upToSeq, readAt }: ReadReceipt): Promise<void> {
  return editPages(threadId, (messages) =>
    messages.map((message) =>
      message.senderId !== readerId && message.seq <= upToSeq && !message.readAt
        ? { ...message, readAt }
        : message,
    ),
  );
}

onSent("message", addMessage);
onSocketEvent("message:new", addMessage);
onSocketEvent("message:read", applyReceipt);
