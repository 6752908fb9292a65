import type { Side } from "@incotro/domain/people";
import { ACTIVE_TRIP_STATUSES } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useOutbox } from "@/hooks/outbox";
import { findListed, usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { useNow } from "@/hooks/use-now";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import { queryClient } from "@/services/query-client";
import type { OutboxItem } from "@/store/outbox";

const REVIEW_PROMPT_MS = 7 * 24 * 3_600_000;

const tripKeys = {
  lists: ["trips", "list"],
  list: (side?: Side) => ["trips", "list", side ?? "both"],
  one: (id: string) => ["trips", "one", id],
} as const;

export function refreshTrip(id: string): void {
  void queryClient.invalidateQueries({ queryKey: tripKeys.one(id) });
  void queryClient.invalidateQueries({ queryKey: tripKeys.lists });
}

export function showTrip(trip: Trip): void {
  queryClient.setQueryData(tripKeys.one(trip.id), trip);
  // This also drops a read that began before the change, and would put the old status back.
  refreshTrip(trip.id);
}

onChanged("trip", ({ id }) => refreshTrip(id));
onSent("tripStep", showTrip);

export function useTrips(side?: Side): PagedQuery<Trip> {
  return usePagedList({
    queryKey: tripKeys.list(side),
    fetchPage: (cursor) => api("GET /trips", { query: { side, cursor } }),
  });
}

/** The trips under way, and those just delivered that the user has yet to review. */
export function useCurrentTrips(side?: Side): PagedQuery<Trip> {
  const trips = useTrips(side);
  const now = useNow();
  const awaitsReview = ({ myReview, events }: Trip): boolean =>
    !myReview &&
    events.some(
      ({ status, at }) => status === "delivered" && now - Date.parse(at) < REVIEW_PROMPT_MS,
    );
  const items = trips.items.filter(
    (trip) => ACTIVE_TRIP_STATUSES.includes(trip.status) || awaitsReview(trip),
  );
  return { ...trips, items };
}

export function useTrip(id: string): UseQueryResult<Trip> {
  return useQuery({
    queryKey: tripKeys.one(id),
    queryFn: () => api("GET /trips/:id", { params: { id } }),
    placeholderData: () => findListed<Trip>(tripKeys.lists, (trip) => trip.id === id),
  });
}

export type QueuedStep = OutboxItem<"tripStep">;

/** The steps that the carrier has tapped and the server does not have yet, oldest first. */
export function useQueuedSteps({ id, events }: Trip): QueuedStep[] {
  return useOutbox("tripStep").filter(
    ({ body }) => body.tripId === id && !events.some(({ status }) => status === body.status),
  );
}

export function useCallOffTrip(id: string): UseMutationResult<Trip, Error, { reason: string }> {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api("POST /trips/:id/cancel", { params: { id }, body }),
    onSuccess: showTrip,
  });
}
