import type { TripStatus } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import { useTranslation } from "react-i18next";

interface TripWords {
  customerName: string;
  carrierName: string;
  /** The name of the side that the viewer is dealing with. */
  otherName: string;
  /** Roadside help has the same statuses as a haul, in words that fit a repair. */
  statusName: (status: TripStatus) => string;
}

export function useTripWords({ customer, carrier, side, booking }: Trip): TripWords {
  const { t } = useTranslation();
  const customerName = customer.displayName ?? t("common.formerUser");
  const carrierName = carrier.companyName ?? carrier.displayName ?? t("common.formerUser");
  return {
    customerName,
    carrierName,
    otherName: side === "customer" ? carrierName : customerName,
    statusName: (status) =>
      booking.type === "assistance" && status !== "accepted" && status !== "cancelled"
        ? t(`trips.roadsideStatus.${status}`)
        : t(`terms.tripStatus.${status}`),
  };
}
