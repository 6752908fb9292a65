import type { Message, Thread } from "@incotro/domain/chat";
import type { ReadReceipt } from "@incotro/domain/socket-events";
import { api } from "@/services/api";
import { editPages, holding, itemsOf, putFirst } from "@/services/cached-lists";
import { onChanged, onSocketEvent } from "@/services/live-updates";
import { refresh } from "@/services/refresh";
import { useDetail, type DetailQuery } from "./detail";
import { withReceipt } from "./messages";
import { rememberOffer } from "./offers";
import { usePagedList, type PagedQuery } from "./paged-list";

const threadKeys = {
  lists: ["threads", "list"],
  details: ["threads", "one"],
};

export function useThreads(): PagedQuery<Thread> {
  return usePagedList({
    queryKey: threadKeys.lists,
    fetchPage: (cursor) => api("GET /threads", { query: { cursor } }),
  });
}

/** Takes the signal so that an answer after signing out leaves no offer behind. */
async function fetchThread(threadId: string, { signal }: { signal: AbortSignal }): Promise<Thread> {
  const { offer, ...thread } = await api(
    "GET /threads/:threadId",
    { params: { threadId } },
    { signal },
  );
  if (offer) rememberOffer(offer);
  return thread;
}

export function useThread(id: string): DetailQuery<Thread> {
  return useDetail({ id, keys: threadKeys, fetchItem: fetchThread });
}

function lastSeqOf({ lastMessage }: Thread): number {
  return lastMessage?.seq ?? 0;
}

/** A message brings all that its row needs, unless the list lacks that row or an earlier message. */
function listMessage(message: Message): void {
  editPages<Thread>(threadKeys.lists, (threads, pageIndex, list) => {
    const thread = itemsOf(list).find(({ id }) => id === message.threadId);
    if (thread && message.seq <= lastSeqOf(thread)) return threads;
    if (!thread || message.seq > lastSeqOf(thread) + 1) {
      refresh(threadKeys.lists);
      return threads;
    }
    const unreadCount = thread.unreadCount + Number(message.senderId === thread.other.id);
    const latest = { ...thread, lastMessage: message, updatedAt: message.sentAt, unreadCount };
    return putFirst<Thread>(latest)(threads, pageIndex, list);
  });
}

function listReceipt(receipt: ReadReceipt): void {
  editPages<Thread>(threadKeys.lists, (threads) =>
    threads.map((thread) => {
      if (thread.id !== receipt.threadId || !thread.lastMessage) return thread;
      const lastMessage = withReceipt(thread.lastMessage, receipt);
      if (receipt.readerId === thread.other.id) return { ...thread, lastMessage };
      // Messages that came after the receipt may still be unread.
      if (lastSeqOf(thread) > receipt.upToSeq) refresh(threadKeys.lists);
      return { ...thread, lastMessage, unreadCount: 0 };
    }),
  );
}

function refreshThreads(isChanged: (thread: Thread) => boolean): void {
  refresh(threadKeys.details, isChanged);
  refresh(threadKeys.lists, holding(isChanged));
}

onSocketEvent("message:new", listMessage);
onSocketEvent("message:read", listReceipt);
onChanged("thread", ({ id }) => {
  refresh([...threadKeys.details, id]);
  refresh(threadKeys.lists);
});
onChanged("offer", ({ id }) => refreshThreads(({ offerId }) => offerId === id));
// An edit can change a thread's towns. A booked request changes only in status, which they don't show.
onChanged("request", ({ id }) =>
  refreshThreads(({ requestId, booked }) => requestId === id && !booked),
);
