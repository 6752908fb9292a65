import type {
  CarrierProfile,
  CompanyInput,
  CoverageChanges,
  DashboardCounts,
} from "@incotro/domain/carriers";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { feedsKey, refreshFeeds } from "@/hooks/feeds";
import { refreshMe, useMe } from "@/hooks/me";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";

const carrierKeys = {
  all: ["carriers"],
  mine: ["carriers", "mine"],
  counts: ["carriers", "counts"],
  one: (carrierId: string) => ["carriers", "one", carrierId],
};

interface MyCarrierQuery extends Pick<UseQueryResult<CarrierProfile>, "error" | "refetch"> {
  /** Null for an account without a carrier profile. */
  data: CarrierProfile | null | undefined;
}

export function useMyCarrier(): MyCarrierQuery {
  const isCarrier = useMe().roles.includes("carrier");
  const { data, error, refetch } = useQuery({
    queryKey: carrierKeys.mine,
    queryFn: () => api("GET /carriers/me", {}),
    enabled: isCarrier,
  });
  return { data: data ?? (isCarrier ? undefined : null), error, refetch };
}

export function useCarrier(userId: string): UseQueryResult<CarrierProfile> {
  return useQuery({
    queryKey: carrierKeys.one(userId),
    queryFn: () => api("GET /carriers/:userId", { params: { userId } }),
  });
}

export function useCarrierCounts(): UseQueryResult<DashboardCounts> {
  return useQuery({
    queryKey: carrierKeys.counts,
    queryFn: () => api("GET /carriers/me/counts", {}),
  });
}

export function refreshCarrierCounts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: carrierKeys.counts });
}

/** A tab stays mounted, and loads close without a word, so coming back to it has to ask again. */
export function refreshStaleDashboard(): void {
  for (const queryKey of [carrierKeys.counts, feedsKey]) {
    void queryClient.refetchQueries(
      { queryKey, type: "active", stale: true },
      { cancelRefetch: false },
    );
  }
}

function refreshCarriers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: carrierKeys.all });
}

function showSavedProfile(profile: CarrierProfile): void {
  queryClient.setQueryData(carrierKeys.mine, profile);
  // The check's result may have overtaken this answer, so ask once more.
  void refreshCarriers();
  void refreshMe();
  void refreshFeeds();
}

export function useVerifyCompany(): UseMutationResult<CarrierProfile, Error, CompanyInput> {
  return useMutation({
    mutationFn: (body: CompanyInput) => api("POST /carriers/verify", { body }),
    onSuccess: showSavedProfile,
  });
}

export function useSaveCoverage(): UseMutationResult<CarrierProfile, Error, CoverageChanges> {
  return useMutation({
    mutationFn: (body: CoverageChanges) => api("PATCH /carriers/me", { body }),
    onSuccess: showSavedProfile,
  });
}

onChanged("carrier", refreshCarriers);
onChanged("review", refreshCarriers);
onChanged("trip", refreshCarriers);
onChanged("offer", refreshCarrierCounts);
onChanged("feed", refreshCarrierCounts);
