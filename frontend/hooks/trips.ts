import type { Side } from "@incotro/domain/people";
import { ACTIVE_TRIP_STATUSES } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDetail, type DetailQuery } from "@/hooks/detail";
import { useOutbox } from "@/hooks/outbox";
import { usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { useNow } from "@/hooks/use-now";
import { api } from "@/services/api";
import { findListed } from "@/services/cached-lists";
import { announceChange, onChanged } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import { refresh, showAnswer } from "@/services/refresh";
import type { OutboxItem } from "@/store/outbox";

const REVIEW_PROMPT_MS = 7 * 24 * 3_600_000;

export const tripKeys = {
  all: ["trips"],
  lists: ["trips", "list"],
  list: (side: Side) => ["trips", "list", side],
  details: ["trips", "one"],
} as const;

export function refreshTrip(id: string): void {
  const side = findListed<Trip>(tripKeys.lists, id)?.item.side;
  refresh([...tripKeys.details, id]);
  refresh(side ? tripKeys.list(side) : tripKeys.lists);
}

export function showTrip(trip: Trip): void {
  const { id, requestId } = trip;
  showAnswer([...tripKeys.details, id], trip);
  announceChange({ resource: "trip", id, requestId });
  announceChange({ resource: "request", id: requestId });
}

onChanged("trip", ({ id }) => refreshTrip(id));
// A cancelled trip says whether its request is open again.
onChanged("request", ({ id }) =>
  refresh<Trip>(tripKeys.details, (trip) => trip.requestId === id && trip.status === "cancelled"),
);
onSent("tripStep", showTrip);

export function useTrips(side: Side): PagedQuery<Trip> {
  return usePagedList({
    queryKey: tripKeys.list(side),
    fetchPage: (cursor) => api("GET /trips", { query: { side, cursor } }),
  });
}

/** The trips under way, and those just delivered that the user has yet to review. */
export function useCurrentTrips(side: Side): PagedQuery<Trip> {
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

export function useTrip(id: string): DetailQuery<Trip> {
  return useDetail({
    id,
    keys: tripKeys,
    fetchItem: () => api("GET /trips/:id", { params: { id } }),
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
