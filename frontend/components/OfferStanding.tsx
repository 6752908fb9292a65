import { whoseTurn } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "@/components/StatusPill";
import { Pill } from "@/components/ui/Pill";

interface OfferStandingProps {
  offer: Offer;
}

/** Whose turn it is on a live offer, or how the offer ended. */
export function OfferStanding({ offer }: OfferStandingProps): ReactElement {
  const { t } = useTranslation();
  const turn = whoseTurn(offer);
  if (!turn) return <StatusPill of="offer" status={offer.status} />;
  if (turn === offer.side) return <Pill tone="warning" label={t("offers.yourTurn")} />;
  return <Pill tone="neutral" label={t(`offers.waitingFor.${turn}`)} />;
}
