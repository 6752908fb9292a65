import type { Place } from "@incotro/domain/places";
import type { Trip } from "@incotro/domain/trips";
import { setStringAsync } from "expo-clipboard";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { CargoFacts } from "@/components/CargoFacts";
import { Fact } from "@/components/ui/Fact";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { Ticket } from "@/components/ui/Ticket";
import { TicketTear } from "@/components/ui/TicketTear";
import { showToast } from "@/components/ui/Toasts";
import { useCargoWords } from "@/hooks/use-cargo-words";
import { useFormat } from "@/hooks/use-format";
import { useTripWords } from "@/hooks/use-trip-words";

interface BookingProps {
  trip: Trip;
}

function useTerms({ booking }: Trip): { label: string; value: string }[] {
  const { t } = useTranslation();
  const format = useFormat();
  const price = {
    label: t("trips.booking.price"),
    value: format.money(booking.price, booking.currency),
  };
  if (booking.etaMinutes !== null) {
    const value = t("trips.booking.minutes", { value: format.number(booking.etaMinutes) });
    return [price, { label: t("trips.booking.arrival"), value }];
  }
  return [
    price,
    { label: t("trips.booking.pickupDate"), value: format.day(booking.pickupDate) },
    { label: t("trips.booking.deliveryDate"), value: format.day(booking.deliveryDate) },
  ];
}

export function BookingTicket({ trip }: BookingProps): ReactElement {
  const { t } = useTranslation();
  const terms = useTerms(trip);
  return (
    <Section title={t("trips.booking.title")} hint={t("trips.booking.payment")}>
      <Ticket>
        {terms.map((term) => (
          <Fact key={term.label} {...term} />
        ))}
        <TicketTear />
        <CargoFacts cargo={trip.booking} />
      </Ticket>
    </Section>
  );
}

/** Shares the booking as text: for the driver, or whoever waits at the other end. */
export function ShareBooking({ trip }: BookingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { booking, customer, carrier } = trip;
  const { customerName, carrierName } = useTripWords(trip);
  const terms = useTerms(trip);
  const cargo = useCargoWords(booking);

  const listed = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(", ");
  const addressOf = (place: Place): string => listed(place.address, format.place(place));

  async function share(): Promise<void> {
    const groups = [
      [
        {
          label: t(booking.dropoff ? "common.pickup" : "common.location"),
          value: addressOf(booking.pickup),
        },
        { label: t("common.dropoff"), value: booking.dropoff && addressOf(booking.dropoff) },
        ...terms,
      ],
      cargo.facts,
      [
        { label: t("trips.booking.customer"), value: listed(customerName, customer.phone) },
        { label: t("trips.booking.carrier"), value: listed(carrierName, carrier.phone) },
      ],
    ];
    const message = [
      `Incotro · ${t(`terms.requestType.${booking.type}`)}`,
      ...groups.map((facts) =>
        facts.flatMap(({ label, value }) => (value ? `${label}: ${value}` : [])).join("\n"),
      ),
    ].join("\n\n");
    await Share.share({ message }).catch(async () => {
      await setStringAsync(message);
      showToast({ tone: "success", title: t("trips.booking.copied") });
    });
  }

  return <IconButton icon={Share2} label={t("trips.booking.share")} onPress={share} />;
}
