import type { Answer } from "@incotro/domain/api/endpoints";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { onSocketEvent } from "@/services/live-updates";
import { refresh } from "@/services/refresh";
import { accountIdOf, useSession } from "@/store/session";

const queryKey = ["unread"];
const NONE = { notifications: 0, messages: 0 };

/** The counts on the bell and on the Messages tab. */
export function useUnreadCounts(): Answer<"GET /me/unread"> {
  const { data } = useQuery({
    queryKey,
    queryFn: () => api("GET /me/unread"),
    // The tab bar keeps them fresh, so a bell that shows later has nothing to ask.
    refetchOnMount: ({ state }) => state.isInvalidated,
  });
  return data ?? NONE;
}

export function refreshUnread(): void {
  refresh(queryKey);
}

function isMe(userId: string): boolean {
  return userId === accountIdOf(useSession.getState());
}

onSocketEvent("message:new", ({ senderId }) => !isMe(senderId) && refreshUnread());
onSocketEvent("message:read", ({ readerId }) => isMe(readerId) && refreshUnread());
