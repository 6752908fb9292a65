import type { TransportRequest } from "@incotro/domain/requests";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";

/** Once it has moved, the price may be the customer's or the offer lost, so its status leads. */
export function useMyOfferLabel(): (offer: NonNullable<TransportRequest["myOffer"]>) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (offer) => {
    const price = format.money(offer.price, offer.currency);
    return offer.status === "pending"
      ? t("carrier.load.offered", { price })
      : `${t(`terms.offerStatus.${offer.status}`)} · ${price}`;
  };
}
