import { readThreadId, type Thread } from "@incotro/domain/chat";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/services/api";
import { onChanged, onSocketEvent } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { findListed, usePagedList, type PagedQuery } from "./paged-list";

const threadKeys = {
  list: ["threads", "list"],
  each: ["threads", "one"],
  one: (threadId: string) => ["threads", "one", threadId],
};

export function useThreads(): PagedQuery<Thread> {
  return usePagedList({
    queryKey: threadKeys.list,
    fetchPage: (cursor) => api("GET /threads", { query: { cursor } }),
  });
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: threadKeys.one(threadId),
    queryFn: () => api("GET /threads/:threadId", { params: { threadId } }),
    initialData: () => findListed<Thread>(threadKeys.list, ({ id }) => id === threadId),
    initialDataUpdatedAt: 0,
  });
}

function refreshList(): void {
  void queryClient.invalidateQueries({ queryKey: threadKeys.list });
}

function refreshThreadsAbout(postId: string): void {
  refreshList();
  void queryClient.invalidateQueries({
    queryKey: threadKeys.each,
    predicate: ({ queryKey }) => readThreadId(String(queryKey.at(-1))).postId === postId,
  });
}

onSocketEvent("message:new", refreshList);
onSocketEvent("message:read", refreshList);
onChanged("thread", ({ id }) => refreshThreadsAbout(readThreadId(id).postId));
onChanged("request", ({ id }) => refreshThreadsAbout(id));
onChanged("offer", ({ requestId }) => refreshThreadsAbout(requestId));
onChanged("trip", ({ requestId }) => refreshThreadsAbout(requestId));
