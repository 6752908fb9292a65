import { LIMITS } from "@incotro/domain/limits";
import { whoseTurn } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "@/components/StatusPill";
import { Banner } from "@/components/ui/Banner";
import { Pill } from "@/components/ui/Pill";
import { useErrorText } from "@/hooks/use-error-text";
import { usePickupHasPassed } from "./offer-dates";

interface OfferStateProps {
  offer: Offer;
}

/** The status, whose turn it is and, where a button is missing, why. */
export function OfferState({ offer }: OfferStateProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const pickupHasPassed = usePickupHasPassed(offer);
  const { status, stage, side, rounds } = offer;
  const turn = whoseTurn(offer);
  if (!turn) return <StatusPill of="offer" status={status} wide />;

  const whose = turn === side ? t("offers.yourTurn") : t(`offers.waitingFor.${turn}`);
  return (
    <>
      <Pill
        wide
        tone={turn === side ? "warning" : "brand"}
        label={`${t(`terms.offerStatus.${status}`)} · ${whose}`}
      />
      {stage === "awaiting_confirmation" && <Banner message={t(`offers.requestChanged.${side}`)} />}
      {pickupHasPassed && side === "carrier" && <Banner message={t("offers.needsNewDates")} />}
      {rounds >= LIMITS.counterRounds && <Banner message={errorText("too_many_rounds")} />}
    </>
  );
}
