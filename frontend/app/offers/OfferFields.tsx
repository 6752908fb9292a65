import { LIMITS } from "@incotro/domain/limits";
import { priceSchema } from "@incotro/domain/money";
import { hasPhoneNumber } from "@incotro/domain/phone-masking";
import type { RequestOutline } from "@incotro/domain/requests";
import { readTypedNumber } from "@incotro/domain/typed-number";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DayField } from "@/components/DayField";
import { FormTextField } from "@/components/ui/FormTextField";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useFormat } from "@/hooks/use-format";
import { useOutsideWindowHint } from "./offer-dates";
import type { OfferControl } from "./offer-form";

interface OfferFieldProps {
  control: OfferControl;
}

/** Echoes the amount as it was read, since "1.200" could be meant two ways. */
export function PriceField({ control }: OfferFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, currency] = useWatch({ control, name: ["price", "currency"] });
  const price = priceSchema.safeParse(readTypedNumber(typed)).data;
  return (
    <FormTextField
      control={control}
      name="price"
      label={t("offers.form.price")}
      hint={
        price
          ? t("offers.form.readAs", { price: format.money(price, currency) })
          : t("offers.withVat")
      }
      suffix={currency}
      inputMode="decimal"
      large
    />
  );
}

interface TimingFieldsProps extends OfferFieldProps {
  request: RequestOutline;
}

export function TimingFields({ control, request }: TimingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const pickup = useFormChoice(control, "pickupDate");
  const delivery = useFormChoice(control, "deliveryDate");
  const outsideWindow = useOutsideWindowHint(pickup.value, request);

  function pickUpOn(day: string): void {
    pickup.onChange(day);
    if (delivery.value < day) delivery.onChange(day);
  }

  if (request.type === "assistance") {
    return (
      <FormTextField
        control={control}
        name="etaMinutes"
        label={t("offers.form.eta")}
        inputMode="numeric"
      />
    );
  }
  return (
    <>
      <DayField {...pickup} label={t("common.pickup")} hint={outsideWindow} onChange={pickUpOn} />
      <DayField {...delivery} label={t("offers.delivery")} firstDay={pickup.value} />
    </>
  );
}

export function NoteField({ control }: OfferFieldProps): ReactElement {
  const { t } = useTranslation();
  const note = useWatch({ control, name: "note" }) ?? "";
  return (
    <FormTextField
      control={control}
      name="note"
      label={t("offers.form.note")}
      hint={hasPhoneNumber(note) ? t("chat.numberHidden") : t("common.optional")}
      limit={LIMITS.noteLength}
      multiline
    />
  );
}
