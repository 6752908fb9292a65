import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Fact } from "@/components/ui/Fact";
import { Sheet } from "@/components/ui/Sheet";
import { useCounterOffer } from "@/hooks/offers";
import { useOfferWords } from "@/hooks/use-offer-words";
import { confirmDiscard } from "@/hooks/use-unsaved-guard";
import { useOfferForm } from "./offer-form";
import { NoteField, PriceField, TimingFields } from "./OfferFields";

interface CounterSheetProps {
  offer: Offer;
  onClose: () => void;
}

export function CounterSheet({ offer, onClose }: CounterSheetProps): ReactElement {
  const { t } = useTranslation();
  const words = useOfferWords(offer);
  const { control, handleSubmit } = useOfferForm(offer.request, { offer });
  const { isDirty } = useFormState({ control });
  const counter = useCounterOffer(offer);
  const send = handleSubmit((terms) => counter.mutate(terms, { onSuccess: onClose }));

  async function leave(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t("offers.entry.counter")}
      onClose={leave}
      footer={
        <>
          <ErrorBanner error={counter.error} />
          <Button label={t("offers.form.sendCounter")} busy={counter.isPending} onPress={send} />
        </>
      }
    >
      <Fact label={t("chat.currentOffer")} value={words.price} />
      <PriceField control={control} />
      {offer.side === "carrier" && <TimingFields control={control} request={offer.request} />}
      <NoteField control={control} />
    </Sheet>
  );
}
