import { trucksPassing } from "@/hooks/empty-vehicles";
import { offersOn } from "@/hooks/offers";
import { useFirstPage } from "@/hooks/paged-list";

/** Asks for the offers and trucks of the user's own request, without waiting for the request. */
export function useRequestLists(requestId: string, enabled: boolean): void {
  useFirstPage(offersOn(requestId), enabled);
  useFirstPage(trucksPassing(requestId), enabled);
}
