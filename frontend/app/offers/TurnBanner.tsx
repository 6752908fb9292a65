import { LIMITS } from "@incotro/domain/limits";
import { whoseTurn } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import Hand from "lucide-react-native/icons/hand";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useErrorText } from "@/hooks/use-error-text";
import { usePickupHasPassed } from "./offer-dates";

interface TurnBannerProps {
  offer: Offer;
}

/** Says whose turn it is and, where a button is missing, why. */
export function TurnBanner({ offer }: TurnBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const pickupHasPassed = usePickupHasPassed(offer);
  const turn = whoseTurn(offer);
  if (!turn) return null;

  function obstacle(): string | undefined {
    if (offer.stage === "awaiting_confirmation") return t(`offers.requestChanged.${offer.side}`);
    if (pickupHasPassed && offer.side === "carrier") return t("offers.needsNewDates");
    return offer.rounds >= LIMITS.counterRounds ? errorText("too_many_rounds") : undefined;
  }

  return turn === offer.side ? (
    <Banner tone="warning" icon={Hand} title={t("offers.yourTurn")} message={obstacle()} />
  ) : (
    <Banner
      tone="neutral"
      icon={Hourglass}
      title={t(`offers.waitingFor.${turn}`)}
      message={obstacle()}
    />
  );
}
