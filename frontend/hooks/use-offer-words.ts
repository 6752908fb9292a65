import type { Offer } from "@incotro/domain/offers";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";

interface OfferWords {
  carrier: string;
  price: string;
  converted: string;
  /** When the carrier comes and delivers, in one line. */
  timing: string;
}

export function useOfferWords(offer: Offer): OfferWords {
  const { t } = useTranslation();
  const format = useFormat();
  const unbrokenDay = (day: string): string => format.day(day).replaceAll(" ", "\u00A0");
  return {
    carrier: offer.carrier.companyName ?? offer.carrier.displayName ?? t("common.formerUser"),
    price: format.money(offer.price, offer.currency),
    converted: `≈ ${format.money(offer.converted.price, offer.converted.currency)}`,
    timing:
      offer.etaMinutes === null
        ? t("offers.timing", {
            pickup: unbrokenDay(offer.pickupDate),
            delivery: unbrokenDay(offer.deliveryDate),
          })
        : t("offers.arrivesIn", { minutes: offer.etaMinutes }),
  };
}
