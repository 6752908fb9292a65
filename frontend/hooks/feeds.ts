import type { Answer } from "@incotro/domain/api/endpoints";
import type { RequestType } from "@incotro/domain/cargo";
import type { TransportRequest } from "@incotro/domain/requests";
import { usePagedList, type ListSource, type PagedQuery } from "@/hooks/paged-list";
import { requestKeys } from "@/hooks/requests";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { refresh } from "@/services/refresh";

export type MatchedLoad = Answer<"GET /requests/for-you">["items"][number];
export type ReturnLoad = Answer<"GET /empty-vehicles/:id/loads">["items"][number];

const feedsKey = [...requestKeys.lists, "feeds"];
const emergenciesKey = [...feedsKey, "emergencies"];
const returnLoadsKey = [...feedsKey, "return-loads"];

// The socket tells a carrier only of emergencies nearby, while the list shows them all.
queryClient.setQueryDefaults(emergenciesKey, { refetchInterval: 30_000 });

export function loadsForMe(type?: RequestType): ListSource<MatchedLoad> {
  return {
    queryKey: [...feedsKey, "for-you", { type }],
    fetchPage: (cursor) => api("GET /requests/for-you", { query: { type, cursor } }),
  };
}

export function useForYou(type?: RequestType): PagedQuery<MatchedLoad> {
  return usePagedList(loadsForMe(type));
}

export function useEmergencies(): PagedQuery<TransportRequest> {
  return usePagedList({
    queryKey: emergenciesKey,
    fetchPage: (cursor) => api("GET /requests/emergencies", { query: { cursor } }),
  });
}

export function useReturnLoads(vehicleId: string): PagedQuery<ReturnLoad> {
  return usePagedList({
    queryKey: [...returnLoadsKey, vehicleId],
    fetchPage: (cursor) =>
      api("GET /empty-vehicles/:id/loads", { params: { id: vehicleId }, query: { cursor } }),
  });
}

export function refreshReturnLoads(vehicleId: string): void {
  refresh([...returnLoadsKey, vehicleId]);
}

export function refreshFeeds(): void {
  refresh(feedsKey);
}

onChanged("feed", refreshFeeds);
// The profile's county, regions and routes decide what the feeds hold.
onChanged("carrier", refreshFeeds);
