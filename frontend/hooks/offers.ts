import type { AgreeInput, CounterInput, NewOffer, Offer, OfferSort } from "@incotro/domain/offers";
import type { Trip } from "@incotro/domain/trips";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDetail, type DetailQuery } from "@/hooks/detail";
import { usePagedList, type ListSource, type PagedQuery } from "@/hooks/paged-list";
import { showTrip } from "@/hooks/trips";
import { refreshUnread } from "@/hooks/unread";
import { api } from "@/services/api";
import { announceChange, onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { refresh, showAnswer } from "@/services/refresh";

export const offerKeys = {
  all: ["offers"],
  lists: ["offers", "list"],
  mine: ["offers", "list", "mine"],
  onRequest: (requestId: string) => ["offers", "list", requestId],
  details: ["offers", "one"],
} as const;

onChanged("offer", ({ id, requestId }) => {
  refresh([...offerKeys.details, id]);
  refresh(offerKeys.onRequest(requestId));
  refresh(offerKeys.mine);
});

/** After a move of our own, or its refusal, which means that the screen was out of date. */
function announceMove({ id, requestId, threadId }: Offer): void {
  announceChange({ resource: "offer", id, requestId });
  announceChange({ resource: "thread", id: threadId });
  // Answering an offer marks its notices as read.
  refreshUnread();
}

/** With no sort, the server takes the usual one for the request's type. */
export function offersOn(requestId: string, sort?: OfferSort): ListSource<Offer> {
  return {
    queryKey: [...offerKeys.onRequest(requestId), { sort }],
    fetchPage: (cursor) => api("GET /offers", { query: { requestId, sort, cursor } }),
  };
}

export function useOffers(requestId: string, sort?: OfferSort): PagedQuery<Offer> {
  return usePagedList({ ...offersOn(requestId, sort), siblings: offerKeys.onRequest(requestId) });
}

export function useMyOffers(): PagedQuery<Offer> {
  return usePagedList({
    queryKey: offerKeys.mine,
    fetchPage: (cursor) => api("GET /offers", { query: { cursor } }),
  });
}

function fetchOffer(id: string): Promise<Offer> {
  return api("GET /offers/:id", { params: { id } });
}

export function useOffer(id: string): DetailQuery<Offer> {
  return useDetail({ id, keys: offerKeys, fetchItem: fetchOffer });
}

/** Keeps an offer that came inside another answer, unless a later move has overtaken it. */
export function rememberOffer(offer: Offer): void {
  queryClient.setQueryData<Offer>([...offerKeys.details, offer.id], (known) =>
    known && known.version > offer.version ? undefined : offer,
  );
}

/** An offer as the app last saw it, with no call of its own. */
export function useRememberedOffer(id: string | null): Offer | undefined {
  return useDetail({ id: id ?? "", keys: offerKeys, fetchItem: fetchOffer, enabled: false }).data;
}

function showOffer(offer: Offer): void {
  showAnswer([...offerKeys.details, offer.id], offer);
  announceMove(offer);
}

type OfferMutation<Input> = UseMutationResult<Offer, Error, Input>;

export function useMakeOffer(requestId: string): OfferMutation<Omit<NewOffer, "requestId">> {
  return useMutation({
    mutationFn: (terms) => api("POST /offers", { body: { ...terms, requestId } }),
    onSuccess: showOffer,
    onError: () => announceChange({ resource: "request", id: requestId }),
  });
}

function useMove<Input>(
  offer: Offer,
  send: (params: { id: string }, input: Input) => Promise<Offer>,
): OfferMutation<Input> {
  return useMutation({
    mutationFn: (input: Input) => send({ id: offer.id }, input),
    onSuccess: showOffer,
    onError: () => announceMove(offer),
  });
}

export function useCounterOffer(offer: Offer): OfferMutation<CounterInput> {
  return useMove(offer, (params, body) => api("POST /offers/:id/counter", { params, body }));
}

export function useAgreeToOffer(offer: Offer): OfferMutation<AgreeInput> {
  return useMove(offer, (params, body) => api("POST /offers/:id/agree", { params, body }));
}

export function useEndOffer(offer: Offer): OfferMutation<"decline" | "withdraw"> {
  return useMove(offer, (params, action) => api(`POST /offers/:id/${action}`, { params }));
}

/** Takes the offer as the customer saw it, so that a price changed since is never booked. */
export function useAcceptOffer(): UseMutationResult<Trip, Error, Offer> {
  return useMutation({
    mutationFn: ({ id, version }: Offer) =>
      api("POST /offers/:id/accept", { params: { id }, body: { version } }),
    onSuccess: showTrip,
    onSettled: (_trip, _error, offer) => announceMove(offer),
  });
}
