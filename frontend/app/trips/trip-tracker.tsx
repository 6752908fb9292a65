import { ACTIVE_TRIP_STATUSES } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WaitingPage } from "@/app/carrier/WaitingPage";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { useTrip } from "@/hooks/trips";
import { useTripWords } from "@/hooks/use-trip-words";
import { BookingTicket, ShareBooking } from "./BookingTicket";
import { ContactCapsule } from "./ContactCapsule";
import { NextStep } from "./NextStep";
import { RefusedStep } from "./RefusedStep";
import { TripFacts } from "./TripFacts";
import { TripHeadline } from "./TripHeadline";
import { TripTimeline } from "./TripTimeline";
import { WaysOut } from "./WaysOut";

interface TrackedTripProps {
  trip: Trip;
  onRefresh: () => unknown;
}

function TrackedTrip({ trip, onRefresh }: TrackedTripProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { statusName } = useTripWords(trip);
  const { id: tripId, requestId, status, side } = trip;

  function openRequest(): void {
    navigate(side === "customer" ? "RequestDetail" : "LoadDetail", { requestId }, { pop: true });
  }

  function mainAction(): ReactElement | null {
    if (status === "delivered") {
      return trip.myReview ? null : (
        <Button
          icon={Star}
          label={t("trips.review.leave")}
          onPress={() => navigate("ReviewForm", { tripId })}
        />
      );
    }
    if (status === "cancelled") {
      return side === "carrier" ? null : (
        <Button label={t("trips.seeRequest")} onPress={openRequest} />
      );
    }
    return side === "carrier" ? <NextStep trip={trip} /> : null;
  }

  return (
    <Page
      // A trip that ends starts the page anew, at the top, where its outcome is.
      key={ACTIVE_TRIP_STATUSES.includes(status) ? "active" : "ended"}
      title={t("trips.title")}
      subtitle={statusName(status)}
      action={status !== "cancelled" && <ShareBooking trip={trip} />}
      footer={mainAction()}
      onRefresh={onRefresh}
    >
      <RefusedStep trip={trip} />
      <TripHeadline trip={trip} />
      <TripFacts trip={trip} />
      <ContactCapsule trip={trip} />
      <TripTimeline trip={trip} />
      <BookingTicket trip={trip} />
      {status !== "cancelled" && (
        <Button variant="secondary" label={t("trips.seeRequest")} onPress={openRequest} />
      )}
      <WaysOut trip={trip} />
    </Page>
  );
}

export function TripTracker({ route }: ScreenProps<"TripTracker">): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  if (!query.data) return <WaitingPage title={t("trips.title")} query={query} />;
  return <TrackedTrip key={query.data.id} trip={query.data} onRefresh={query.refetch} />;
}
