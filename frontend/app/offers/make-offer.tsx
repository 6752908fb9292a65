import { CURRENCIES } from "@incotro/domain/money";
import type { Offer } from "@incotro/domain/offers";
import type { TransportRequest } from "@incotro/domain/requests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { RequestUnavailable } from "@/app/requests/RequestUnavailable";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Fact } from "@/components/ui/Fact";
import { Page } from "@/components/ui/Page";
import { Segmented } from "@/components/ui/Segmented";
import { useMakeOffer } from "@/hooks/offers";
import { useRequest } from "@/hooks/requests";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useFormat } from "@/hooks/use-format";
import { useOfferForm } from "./offer-form";
import { NoteField, PriceField, TimingFields } from "./OfferFields";

interface NewOfferFormProps {
  request: TransportRequest;
  truckDay?: string;
  onSent: (offer: Offer) => void;
}

function NewOfferForm({ request, truckDay, onSent }: NewOfferFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useOfferForm(request, { truckDay });
  const makeOffer = useMakeOffer(request.id);
  const send = useFormSaving(form, makeOffer, onSent);
  const { control } = form;
  const currency = useFormChoice(control, "currency");
  return (
    <Page
      title={t("offers.form.title")}
      subtitle={format.route(request.pickup, request.dropoff)}
      footer={
        <>
          <ErrorBanner error={makeOffer.error} />
          <Button label={t("offers.form.send")} busy={makeOffer.isPending} onPress={send} />
        </>
      }
    >
      <Card>
        <PriceField control={control} />
        <Segmented
          {...currency}
          label={t("offers.form.currency")}
          hideLabel
          options={CURRENCIES.map((value) => ({ value, label: value }))}
        />
        {request.estimateRef !== null && (
          <Fact
            label={t("terms.estimate")}
            value={format.money(request.estimateRef, request.currency)}
            hint={t("terms.referenceOnly")}
          />
        )}
      </Card>
      <Card>
        <TimingFields control={control} request={request} />
        <NoteField control={control} />
      </Card>
    </Page>
  );
}

export function MakeOffer({ route, navigation }: ScreenProps<"MakeOffer">): ReactElement {
  const query = useRequest(route.params.requestId);
  if (!query.data) return <RequestUnavailable query={query} />;
  return (
    <NewOfferForm
      key={query.data.id}
      request={query.data}
      truckDay={route.params.truckDay}
      onSent={({ id }) => navigation.replace("OfferDetail", { offerId: id })}
    />
  );
}
