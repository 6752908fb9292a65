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
import { loadsForMe } from "@/hooks/feeds";
import { useWhileInFront } from "@/hooks/in-front";
import { useMe } from "@/hooks/me";
import { readFirstPage } from "@/hooks/paged-list";
import { api } from "@/services/api";
import { announceChange, onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { refresh, showAnswer } from "@/services/refresh";

export const carrierKeys = {
  all: ["carriers"],
  mine: ["carriers", "mine"],
  counts: ["carriers", "counts"],
  details: ["carriers", "one"],
};

interface MyCarrierQuery extends Pick<UseQueryResult<CarrierProfile>, "error" | "refetch"> {
  /** Null for an account without a carrier profile. */
  data: CarrierProfile | null | undefined;
}

export function useMyCarrier(): MyCarrierQuery {
  const isCarrier = useMe().roles.includes("carrier");
  const { data, error, refetch } = useQuery({
    ...useWhileInFront(),
    queryKey: carrierKeys.mine,
    queryFn: () => api("GET /carriers/me", {}),
    enabled: isCarrier,
    // Many screens use it, and the socket tells of each change.
    staleTime: Infinity,
  });
  return { data: data ?? (isCarrier ? undefined : null), error, refetch };
}

export function useCarrier(userId: string): UseQueryResult<CarrierProfile> {
  return useQuery({
    ...useWhileInFront(),
    queryKey: [...carrierKeys.details, userId],
    queryFn: () => api("GET /carriers/:userId", { params: { userId } }),
    placeholderData() {
      const mine = queryClient.getQueryData<CarrierProfile>(carrierKeys.mine);
      return mine?.userId === userId ? mine : undefined;
    },
  });
}

export function useCarrierCounts(): UseQueryResult<DashboardCounts> {
  return useQuery({
    ...useWhileInFront(),
    queryKey: carrierKeys.counts,
    queryFn: () => api("GET /carriers/me/counts", {}),
  });
}

export function refreshCarrierCounts(): void {
  refresh(carrierKeys.counts);
}

/** A tab stays mounted, and loads close without a word, so coming back to it has to ask again. */
export function refreshStaleDashboard(): void {
  void queryClient.refetchQueries(
    { queryKey: carrierKeys.counts, stale: true },
    { cancelRefetch: false },
  );
  readFirstPage(loadsForMe());
}

function showSavedProfile(profile: CarrierProfile): void {
  showAnswer(carrierKeys.mine, profile);
  // The check's result may have overtaken this answer, so ask once more.
  announceChange({ resource: "carrier" });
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

onChanged("carrier", () => refresh(carrierKeys.all));
onChanged("review", () => refresh(carrierKeys.all));
// Only the public profile shows how many trips were completed.
onChanged("trip", () => refresh(carrierKeys.details));
onChanged("trip", refreshCarrierCounts);
onChanged("offer", refreshCarrierCounts);
onChanged("feed", refreshCarrierCounts);
