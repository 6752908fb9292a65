import type { Answer } from "@incotro/domain/api/endpoints";
import type { EmptyVehicle, NewEmptyVehicle } from "@incotro/domain/empty-vehicles";
import type { RegionCode } from "@incotro/domain/regions";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { refreshCarrierCounts } from "@/hooks/carriers";
import { useDetail, type DetailQuery } from "@/hooks/detail";
import { refreshReturnLoads } from "@/hooks/feeds";
import { usePagedList, type ListSource, type PagedQuery } from "@/hooks/paged-list";
import { api } from "@/services/api";
import { editPages } from "@/services/cached-lists";
import { onChanged } from "@/services/live-updates";
import { refresh, showAnswer } from "@/services/refresh";

export type PassingTruck = Answer<"GET /requests/:id/trucks">["items"][number];

export interface TruckFilter {
  carrierId?: string;
  origin?: RegionCode;
  destination?: RegionCode;
  date?: string;
}

export const vehicleKeys = {
  lists: ["empty-vehicles", "list"],
  passing: (requestId: string) => ["empty-vehicles", "list", "passing", requestId],
  details: ["empty-vehicles", "one"],
};

export function useEmptyVehicles(filter: TruckFilter): PagedQuery<EmptyVehicle> {
  return usePagedList({
    queryKey: [...vehicleKeys.lists, filter],
    fetchPage: (cursor) => api("GET /empty-vehicles", { query: { ...filter, cursor } }),
  });
}

export function useEmptyVehicle(id: string): DetailQuery<EmptyVehicle> {
  return useDetail({
    id,
    keys: vehicleKeys,
    fetchItem: () => api("GET /empty-vehicles/:id", { params: { id } }),
  });
}

export function trucksPassing(requestId: string): ListSource<PassingTruck> {
  return {
    queryKey: vehicleKeys.passing(requestId),
    fetchPage: (cursor) =>
      api("GET /requests/:id/trucks", { params: { id: requestId }, query: { cursor } }),
  };
}

export function usePassingTrucks(requestId: string, enabled: boolean): PagedQuery<PassingTruck> {
  return usePagedList({ ...trucksPassing(requestId), enabled });
}

function refreshVehicleLists(): void {
  refresh(vehicleKeys.lists);
  refreshCarrierCounts();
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
      showAnswer([...vehicleKeys.details, vehicle.id], vehicle);
      refreshVehicleLists();
      refreshReturnLoads(vehicle.id);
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
    onSuccess: (_, id) =>
      editPages<PassingTruck>(vehicleKeys.passing(requestId), (trucks) =>
        trucks.map((truck) => (truck.id === id ? { ...truck, invited: true } : truck)),
      ),
  });
}

onChanged("request", ({ id }) => refresh(vehicleKeys.passing(id)));
