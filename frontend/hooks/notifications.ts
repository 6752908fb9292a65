import type { Notice } from "@incotro/domain/notifications";
import { skipToken, useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { getPermissionsAsync, type NotificationPermissionsStatus } from "expo-notifications";
import { api } from "@/services/api";
import { onSocketEvent } from "@/services/live-updates";
import type { PushService } from "@/services/push";
import { queryClient } from "@/services/query-client";
import { refresh } from "@/services/refresh";
import { usePagedList, type PagedQuery } from "./paged-list";
import { useServices } from "./services";
import { refreshUnread } from "./unread";

const queryKey = ["notifications"];

export function useNotices(): PagedQuery<Notice> {
  return usePagedList({
    queryKey,
    fetchPage: (cursor) => api("GET /notifications", { query: { cursor } }),
  });
}

export function refreshNotices(): void {
  refresh(queryKey);
  refreshUnread();
}

export function useMarkNoticesRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api("POST /notifications/read"),
    onSuccess() {
      refreshUnread();
      // The open list keeps its "new" marks until it is next opened.
      queryClient.setQueryData(queryKey, (list: unknown) => list, { updatedAt: 0 });
    },
  });
}

async function registerDevice(push: PushService): Promise<boolean> {
  const token = await push.register();
  if (token) await api("PUT /me/push-token", { body: { token } });
  return token !== null;
}

/** Read again whenever the app comes back, as it does from the system's settings. */
function usePermission(): NotificationPermissionsStatus | undefined {
  return useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => getPermissionsAsync(),
    networkMode: "always",
    staleTime: 0,
  }).data;
}

/** Runs at each start, and again after a failure or once notifications are allowed. */
export function usePushRegistration(push: PushService | undefined): void {
  const permission = usePermission();
  useQuery({
    queryKey: ["push-registration", permission?.granted],
    queryFn: push && permission ? () => registerDevice(push) : skipToken,
    staleTime: Infinity,
    refetchOnMount: "always",
  });
}

export function useAreNotificationsDenied(): boolean {
  const { push } = useServices();
  const permission = usePermission();
  // Android says "denied" even before the user is asked, and only a push service ever asks.
  return permission?.status === "denied" && (push !== undefined || !permission.canAskAgain);
}

onSocketEvent("notification:new", refreshNotices);
