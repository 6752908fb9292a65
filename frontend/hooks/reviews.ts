import type { Side } from "@incotro/domain/people";
import type { NewReview, Review } from "@incotro/domain/reviews";
import type { Trip } from "@incotro/domain/trips";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { refreshTrip, showTrip } from "@/hooks/trips";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";

onChanged("review", () => queryClient.invalidateQueries({ queryKey: ["reviews"] }));

export function useReviews(targetId: string, side: Side): PagedQuery<Review> {
  return usePagedList({
    queryKey: ["reviews", targetId, side],
    fetchPage: (cursor) => api("GET /reviews", { query: { targetId, side, cursor } }),
  });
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
      // A rating shows on profiles, offers, requests and trucks alike.
      void queryClient.invalidateQueries();
    },
    // The review may be stored though its answer was lost. The next try is then an edit.
    onError: () => refreshTrip(trip.id),
  });
}
