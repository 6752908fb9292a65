import type { Answer } from "@incotro/domain/api/endpoints";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { onSocketEvent } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { accountIdOf, useSession } from "@/store/session";

const queryKey = ["unread"];
const NONE = { notifications: 0, messages: 0 };

/** The counts on the bell and on the Messages tab. */
export function useUnreadCounts(): Answer<"GET /me/unread"> {
  return useQuery({ queryKey, queryFn: () => api("GET /me/unread") }).data ?? NONE;
}

export function refreshUnread(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

function isMe(userId: string): boolean {
  return userId === accountIdOf(useSession.getState());
}

onSocketEvent("notification:new", refreshUnread);
onSocketEvent("message:new", ({ senderId }) => !isMe(senderId) && refreshUnread());
onSocketEvent("message:read", ({ readerId }) => isMe(readerId) && refreshUnread());
