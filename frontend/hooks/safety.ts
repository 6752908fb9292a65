import type { Block, NewReport } from "@incotro/domain/safety";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/services/api";
import { queryClient } from "@/services/query-client";
import { usePagedList, type PagedQuery } from "./paged-list";

/** A block changes offers, chats and feeds alike. */
function refreshEverything(): void {
  void queryClient.invalidateQueries();
}

export function useReport(): UseMutationResult<unknown, Error, NewReport> {
  return useMutation({ mutationFn: (body) => api("POST /reports", { body }) });
}

export function useBlocks(): PagedQuery<Block> {
  return usePagedList({
    queryKey: ["blocks"],
    fetchPage: (cursor) => api("GET /blocks", { query: { cursor } }),
  });
}

export function useBlock(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => api("PUT /blocks/:userId", { params: { userId } }),
    onSuccess: refreshEverything,
  });
}

export function useUnblock(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => api("DELETE /blocks/:userId", { params: { userId } }),
    onSuccess: refreshEverything,
  });
}
