import type { Side } from "@incotro/domain/people";
import type { NewReview, Review } from "@incotro/domain/reviews";
import type { Trip } from "@incotro/domain/trips";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { carrierKeys } from "@/hooks/carriers";
import { vehicleKeys } from "@/hooks/empty-vehicles";
import { offerKeys } from "@/hooks/offers";
import { usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { requestKeys } from "@/hooks/requests";
import { refreshTrip, showTrip, tripKeys } from "@/hooks/trips";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { refresh } from "@/services/refresh";

onChanged("review", () => refresh(["reviews"]));

export function useReviews(targetId: string, side: Side): PagedQuery<Review> {
  return usePagedList({
    queryKey: ["reviews", targetId, side],
    fetchPage: (cursor) => api("GET /reviews", { query: { targetId, side, cursor } }),
  });
}

/** A rating shows on profiles, offers, requests, trips and trucks alike. */
function refreshRatingOf(userId: string): void {
  refresh(["reviews", userId]);
  refresh([...carrierKeys.details, userId]);
  for (const key of [offerKeys.all, requestKeys.all, tripKeys.all, vehicleKeys.lists]) refresh(key);
}

/** Sends the user's review of a trip, or their changes to it. */
export function useSaveReview(trip: Trip): UseMutationResult<Review, Error, NewReview> {
  return useMutation({
    mutationFn: ({ tripId, ...verdict }: NewReview) =>
      trip.myReview
        ? api("PATCH /reviews/:id", { params: { id: trip.myReview.id }, body: verdict })
        : api("POST /reviews", { body: { ...verdict, tripId } }),
    onSuccess(myReview) {
      showTrip({ ...trip, myReview });
      refreshRatingOf(myReview.targetId);
    },
    // The review may be stored though its answer was lost. The next try is then an edit.
    onError: () => refreshTrip(trip.id),
  });
}
