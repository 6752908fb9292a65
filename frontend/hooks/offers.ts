import type { AgreeInput, CounterInput, NewOffer, Offer, OfferSort } from "@incotro/domain/offers";
import type { Trip } from "@incotro/domain/trips";
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { findListed, usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { requestKeys } from "@/hooks/requests";
import { showTrip } from "@/hooks/trips";
import { refreshUnread } from "@/hooks/unread";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";

const offerKeys = {
  all: ["offers"],
  lists: ["offers", "list"],
  mine: ["offers", "list", "mine"],
  onRequest: (requestId: string) => ["offers", "list", requestId],
  one: (id: string | null) => ["offers", "one", id],
} as const;

function refreshOffer({ id, requestId }: Pick<Offer, "id" | "requestId">): void {
  for (const queryKey of [offerKeys.one(id), offerKeys.onRequest(requestId), offerKeys.mine]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** After a move of our own, or its refusal, without counting on the socket being up. */
function refreshDeals(): void {
  void queryClient.invalidateQueries({ queryKey: offerKeys.all });
  void queryClient.invalidateQueries({ queryKey: requestKeys.all });
  void refreshUnread();
}

onChanged("offer", refreshOffer);

export function useOffers(requestId: string, sort: OfferSort): PagedQuery<Offer> {
  const offers = usePagedList({
    queryKey: [...offerKeys.onRequest(requestId), sort],
    keepPrevious: true,
    fetchPage: (cursor) => api("GET /offers", { query: { requestId, sort, cursor } }),
  });
  // The rows kept while loading may be from another sort, but never from another request.
  return { ...offers, items: offers.items.filter((offer) => offer.requestId === requestId) };
}

export function useMyOffers(): PagedQuery<Offer> {
  return usePagedList({
    queryKey: offerKeys.mine,
    fetchPage: (cursor) => api("GET /offers", { query: { cursor } }),
  });
}

export function useOffer(id: string | null): UseQueryResult<Offer> {
  return useQuery({
    queryKey: offerKeys.one(id),
    queryFn: id ? () => api("GET /offers/:id", { params: { id } }) : skipToken,
    placeholderData: () => findListed<Offer>(offerKeys.lists, (offer) => offer.id === id),
  });
}

type OfferMutation<Input> = UseMutationResult<Offer, Error, Input>;

function useOfferMutation<Input>(
  mutationFn: (input: Input) => Promise<Offer>,
): OfferMutation<Input> {
  return useMutation({
    mutationFn,
    onSuccess: (offer) => queryClient.setQueryData(offerKeys.one(offer.id), offer),
    onSettled: refreshDeals,
  });
}

export function useMakeOffer(requestId: string): OfferMutation<Omit<NewOffer, "requestId">> {
  return useOfferMutation((terms) => api("POST /offers", { body: { ...terms, requestId } }));
}

export function useCounterOffer({ id }: Offer): OfferMutation<CounterInput> {
  return useOfferMutation((body) => api("POST /offers/:id/counter", { params: { id }, body }));
}

export function useAgreeToOffer({ id }: Offer): OfferMutation<AgreeInput> {
  return useOfferMutation((body) => api("POST /offers/:id/agree", { params: { id }, body }));
}

export function useEndOffer({ id }: Offer): OfferMutation<"decline" | "withdraw"> {
  return useOfferMutation((action) => api(`POST /offers/:id/${action}`, { params: { id } }));
}

/** Takes the offer as the customer saw it, so that a price changed since is never booked. */
export function useAcceptOffer(): UseMutationResult<Trip, Error, Offer> {
  return useMutation({
    mutationFn: ({ id, version }: Offer) =>
      api("POST /offers/:id/accept", { params: { id }, body: { version } }),
    onSuccess: showTrip,
    onSettled: refreshDeals,
  });
}
