import { addDays } from "@incotro/domain/days";
import { newOffer, timingErrors, type Offer } from "@incotro/domain/offers";
import type { RequestOutline } from "@incotro/domain/requests";
import { readTypedNumber } from "@incotro/domain/typed-number";
import type { Control, UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useToday } from "@/hooks/use-today";

/** Only for the first guess at the delivery day. */
const KM_PER_DAY = 500;

// Text that is no number goes on as text, so that the schema refuses it with the right cause.
const typedNumber = z
  .string()
  .transform((text): unknown => readTypedNumber(text) ?? (text.trim() || undefined));

const typedTerms = newOffer.omit({ requestId: true }).extend({
  price: typedNumber.pipe(newOffer.shape.price),
  etaMinutes: typedNumber.pipe(newOffer.shape.etaMinutes),
});

type TypedTerms = z.input<typeof typedTerms>;
type Terms = z.output<typeof typedTerms>;
export type OfferControl = Control<TypedTerms, unknown, Terms>;

interface Start {
  /** The offer being answered. */
  offer?: Offer;
  price?: string;
  truckDay?: string;
}

function suggestedDays(
  request: RequestOutline,
  today: string,
  { offer, truckDay }: Start,
): Pick<Terms, "pickupDate" | "deliveryDate"> {
  if (offer && offer.pickupDate >= today)
    return { pickupDate: offer.pickupDate, deliveryDate: offer.deliveryDate };
  const wanted = truckDay ?? request.dateFrom;
  const pickupDate = wanted > today ? wanted : today;
  return {
    pickupDate,
    deliveryDate: addDays(pickupDate, Math.floor((request.distanceKm ?? 0) / KM_PER_DAY)),
  };
}

/** The one form behind a first offer, a counter and an agreement. Each shows the fields it needs. */
export function useOfferForm(
  request: RequestOutline,
  start: Start,
): UseFormReturn<TypedTerms, unknown, Terms> {
  const { offer, price = "" } = start;
  const today = useToday();
  const schema = typedTerms.superRefine((terms, context) => {
    if (offer?.side === "customer") return;
    for (const [name, message] of Object.entries(timingErrors(terms, today, request))) {
      context.addIssue({ code: "custom", path: [name], message });
    }
  });
  return useSchemaForm(schema, {
    ...suggestedDays(request, today, start),
    price,
    currency: offer?.currency ?? "RON",
    etaMinutes: String(offer?.etaMinutes ?? ""),
    note: "",
  });
}
