import { earliestPickup, type Offer } from "@incotro/domain/offers";
import type { RequestOutline } from "@incotro/domain/requests";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";

/** A carrier may offer a day that the customer didn't ask for, and both should notice. */
export function useOutsideWindowHint(
  pickupDate: string,
  { dateFrom, dateTo }: RequestOutline,
): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (pickupDate >= dateFrom && pickupDate <= dateTo) return undefined;
  return t("offers.outsideWindow", { dates: format.dayRange(dateFrom, dateTo) });
}

export function usePickupHasPassed({ pickupDate, request }: Offer): boolean {
  return pickupDate < earliestPickup(useToday(), request);
}
