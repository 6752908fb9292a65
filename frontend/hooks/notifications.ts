import type { Notice } from "@incotro/domain/notifications";
import { skipToken, useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { getPermissionsAsync } from "expo-notifications";
import { api } from "@/services/api";
import { onSocketEvent } from "@/services/live-updates";
import type { PushService } from "@/services/push";
import { queryClient } from "@/services/query-client";
import { usePagedList, type PagedQuery } from "./paged-list";
import { refreshUnread } from "./unread";

const queryKey = ["notifications"];

export function useNotices(): PagedQuery<Notice> {
  return usePagedList({
    queryKey,
    fetchPage: (cursor) => api("GET /notifications", { query: { cursor } }),
  });
}

export function refreshNotices(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

export function useMarkNoticesRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api("POST /notifications/read"),
    // The open list keeps its "new" marks until it is next opened.
    onSuccess: () =>
      Promise.all([
        refreshUnread(),
        queryClient.invalidateQueries({ queryKey, refetchType: "none" }),
      ]),
  });
}

async function registerDevice(push: PushService): Promise<boolean> {
  const token = await push.register();
  if (token) await api("PUT /me/push-token", { body: { token } });
  return token !== null;
}

/** Runs at each start, and again after a failure or once notifications are allowed. */
export function usePushRegistration(push: PushService | undefined): void {
  const isDenied = useAreNotificationsDenied();
  useQuery({
    queryKey: ["push-registration", isDenied],
    queryFn: push ? () => registerDevice(push) : skipToken,
    staleTime: Infinity,
    refetchOnMount: "always",
  });
}

/** Read again whenever the app comes back, as it does from the system's settings. */
export function useAreNotificationsDenied(): boolean {
  const { data } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => getPermissionsAsync(),
    networkMode: "always",
    staleTime: 0,
  });
  return data?.status === "denied";
}

onSocketEvent("notification:new", refreshNotices);
