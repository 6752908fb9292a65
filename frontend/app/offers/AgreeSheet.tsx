import type { Offer } from "@incotro/domain/offers";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useAgreeToOffer } from "@/hooks/offers";
import { useErrorText } from "@/hooks/use-error-text";
import { AmountBox } from "./AmountBox";
import { useOfferForm } from "./offer-form";
import { TimingFields } from "./OfferFields";

interface AgreeSheetProps {
  offer: Offer;
  onClose: () => void;
}

export function AgreeSheet({ offer, onClose }: AgreeSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // Held from the moment of opening, so that the price can't change under the carrier's thumb.
  const [seen] = useState(offer);
  const { control, handleSubmit } = useOfferForm(seen.request, {
    offer: seen,
    price: String(seen.price),
  });
  const agree = useAgreeToOffer(seen);
  return (
    <Sheet
      visible
      title={t("offers.agree.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("offers.action.agree")}
          busy={agree.isPending}
          disabledReason={
            offer.version === seen.version || agree.isPending
              ? undefined
              : errorText("offer_changed")
          }
          onPress={handleSubmit((timing) =>
            agree.mutate({ ...timing, version: seen.version }, { onSuccess: onClose }),
          )}
        />
      }
    >
      <AmountBox offer={seen} />
      <TimingFields control={control} request={seen.request} />
      <Text variant="small">{t("offers.agree.message")}</Text>
      <ErrorBanner error={agree.error} />
    </Sheet>
  );
}
