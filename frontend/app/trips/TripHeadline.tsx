import { editableUntil } from "@incotro/domain/reviews";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReviewRow } from "@/components/ReviewRow";
import { RingedHeading } from "@/components/RingedHeading";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { useTripWords } from "@/hooks/use-trip-words";
import { promisedArrival } from "./promised-arrival";

interface TripHeadlineProps {
  trip: Trip;
}

/** What matters most just now: that it is booked, when help comes, or how the trip ended. */
export function TripHeadline({ trip }: TripHeadlineProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { otherName, statusName } = useTripWords(trip);
  const { cancellation, myReview, status } = trip;

  if (cancellation) {
    return (
      <Column>
        <Banner
          tone="danger"
          title={t(`trips.cancelled.${cancellation.kind}`)}
          message={cancellation.reason}
        />
        {trip.requestReopened && <Banner tone="success" message={t("trips.reopened")} />}
      </Column>
    );
  }
  if (myReview) {
    const edit = (
      <IconButton
        icon={Pencil}
        label={t("common.edit")}
        onPress={() => navigate("ReviewForm", { tripId: trip.id })}
      />
    );
    return (
      <Section title={t("trips.review.title")}>
        <ReviewRow review={myReview} action={now < editableUntil(myReview).getTime() && edit} />
      </Section>
    );
  }
  if (status === "delivered") {
    return (
      <RingedHeading
        icon={Check}
        size={104}
        title={statusName(status)}
        message={t("trips.review.question", { name: otherName })}
      />
    );
  }

  const arrival = promisedArrival(trip);
  if (arrival && (status === "accepted" || status === "departed")) {
    return (
      <Column gap={0}>
        <Text variant="overline" center>
          {t("trips.promisedArrival")}
        </Text>
        <Text variant="price" center>
          {format.time(arrival)}
        </Text>
      </Column>
    );
  }
  if (status !== "accepted" || trip.side === "carrier") return null;
  return (
    <RingedHeading
      icon={Check}
      size={104}
      title={t("terms.requestStatus.accepted")}
      message={t("trips.booked")}
    />
  );
}
