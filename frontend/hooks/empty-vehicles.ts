import type { Answer } from "@incotro/domain/api/endpoints";
import type { EmptyVehicle, NewEmptyVehicle } from "@incotro/domain/empty-vehicles";
import type { RegionCode } from "@incotro/domain/regions";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { refreshCarrierCounts } from "@/hooks/carriers";
import { refreshFeeds } from "@/hooks/feeds";
import { findListed, usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";

export type PassingTruck = Answer<"GET /requests/:id/trucks">["items"][number];

export interface TruckFilter {
  carrierId?: string;
  origin?: RegionCode;
  destination?: RegionCode;
  date?: string;
}

const vehicleKeys = {
  lists: ["empty-vehicles", "list"],
  passing: (requestId: string) => ["empty-vehicles", "list", "passing", requestId],
  one: (id: string) => ["empty-vehicles", "one", id],
};

export function useEmptyVehicles(filter: TruckFilter): PagedQuery<EmptyVehicle> {
  return usePagedList({
    queryKey: [...vehicleKeys.lists, filter],
    fetchPage: (cursor) => api("GET /empty-vehicles", { query: { ...filter, cursor } }),
  });
}

export function useEmptyVehicle(id: string): UseQueryResult<EmptyVehicle> {
  return useQuery({
    queryKey: vehicleKeys.one(id),
    queryFn: () => api("GET /empty-vehicles/:id", { params: { id } }),
    placeholderData: () =>
      findListed<EmptyVehicle>(vehicleKeys.lists, (vehicle) => vehicle.id === id),
  });
}

export function usePassingTrucks(requestId: string, enabled: boolean): PagedQuery<PassingTruck> {
  return usePagedList({
    queryKey: vehicleKeys.passing(requestId),
    enabled,
    fetchPage: (cursor) =>
      api("GET /requests/:id/trucks", { params: { id: requestId }, query: { cursor } }),
  });
}

function refreshVehicleLists(): void {
  void queryClient.invalidateQueries({ queryKey: vehicleKeys.lists });
  void refreshCarrierCounts();
}

/** Posts a vehicle or, given its id, edits it. */
export function useSaveEmptyVehicle(
  id?: string,
): UseMutationResult<EmptyVehicle, Error, NewEmptyVehicle> {
  return useMutation({
    mutationFn: (body: NewEmptyVehicle) =>
      id
        ? api("PATCH /empty-vehicles/:id", { params: { id }, body })
        : api("POST /empty-vehicles", { body }),
    onSuccess: (vehicle) => {
      queryClient.setQueryData(vehicleKeys.one(vehicle.id), vehicle);
      refreshVehicleLists();
      void refreshFeeds();
    },
  });
}

export function useDeleteEmptyVehicle(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api("DELETE /empty-vehicles/:id", { params: { id } }),
    onSuccess: refreshVehicleLists,
  });
}

/** Invites the carrier of the vehicle whose id it is given. */
export function useInviteTruck(requestId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id: string) =>
      api("POST /empty-vehicles/:id/invite", { params: { id }, body: { requestId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: vehicleKeys.passing(requestId) }),
  });
}

onChanged("request", ({ id }) =>
  queryClient.invalidateQueries({ queryKey: vehicleKeys.passing(id) }),
);
