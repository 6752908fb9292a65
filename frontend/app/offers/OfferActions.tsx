import { allowedActions, type OfferAction } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { confirm } from "@/components/ui/Confirmation";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { space } from "@/constants/theme";
import { useAcceptOffer, useEndOffer } from "@/hooks/offers";
import { useErrorText } from "@/hooks/use-error-text";
import { useFailureToast } from "@/hooks/use-failure-toast";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useOfferWords } from "@/hooks/use-offer-words";
import { AgreeSheet } from "./AgreeSheet";
import { CounterSheet } from "./CounterSheet";
import { usePickupHasPassed } from "./offer-dates";

const VARIANTS: Record<OfferAction, ButtonVariant> = {
  accept: "primary",
  agree: "primary",
  counter: "secondary",
  decline: "dangerSoft",
  withdraw: "dangerSoft",
};

interface OfferActionsProps {
  offer: Offer;
  /** One short row, for the top of a chat. */
  compact?: boolean;
  onBooked: (tripId: string) => void;
}

/** A button for each move that the negotiation allows the viewer now. */
export function OfferActions({ offer, compact, onBooked }: OfferActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const words = useOfferWords(offer);
  const errorText = useErrorText();
  const showFailure = useFailureToast();
  const pickupHasPassed = usePickupHasPassed(offer);
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const accept = useAcceptOffer();
  const end = useEndOffer(offer);
  const [sheet, setSheet] = useState<"agree" | "counter" | null>(null);

  async function take(action: OfferAction): Promise<void> {
    if (action === "agree" || action === "counter") return setSheet(action);
    const confirmed = await confirm({
      title: t(`offers.${action}.title`, { price: words.price }),
      message: t(`offers.${action}.message`, { carrier: words.carrier }),
      confirmLabel: t(`offers.action.${action}`),
      destructive: action !== "accept",
    });
    if (!confirmed) return;
    if (action === "accept") {
      const trip = await accept.mutateAsync(offer);
      onBooked(trip.id);
    } else {
      await end.mutateAsync(action);
    }
  }

  const actions = allowedActions(offer, offer.side);
  if (actions.length === 0) return null;
  // Large text takes a second line anyway, and that has room for the word.
  const isCrowded = compact && isNarrow && !isCramped && actions.length > 2;
  return (
    <>
      <Row wrap gap={compact ? space.xs : space.sm} style={styles.buttons}>
        {actions.map((action) => {
          const button = {
            label: t(`offers.action.${action}`),
            onPress: () => void take(action).catch(showFailure),
          };
          if (isCrowded && VARIANTS[action] === "dangerSoft")
            return <IconButton key={action} {...button} icon={X} disabled={end.isPending} />;
          const isTooLate = action === "accept" && pickupHasPassed;
          const hasOwnLine = isTooLate || (!compact && VARIANTS[action] === "primary");
          return (
            <Button
              key={action}
              {...button}
              variant={VARIANTS[action]}
              compact={compact ?? !hasOwnLine}
              busy={
                action === "accept" ? accept.isPending : end.isPending && end.variables === action
              }
              disabledReason={isTooLate ? errorText("offer_dates_passed") : undefined}
              style={hasOwnLine ? styles.wholeLine : styles.share}
            />
          );
        })}
      </Row>
      {sheet === "agree" && <AgreeSheet offer={offer} onClose={() => setSheet(null)} />}
      {sheet === "counter" && <CounterSheet offer={offer} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  wholeLine: { width: "100%" },
  share: { flexGrow: 1, maxWidth: "100%" },
});
