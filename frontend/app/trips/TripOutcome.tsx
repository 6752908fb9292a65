import { editableUntil } from "@incotro/domain/reviews";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReviewRow } from "@/components/ReviewRow";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { RingedIcon } from "@/components/ui/RingedIcon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useRequest } from "@/hooks/requests";
import { useNow } from "@/hooks/use-now";
import { useTripWords } from "@/hooks/use-trip-words";

interface TripOutcomeProps {
  trip: Trip;
}

function ReopenedNote({ trip }: TripOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: request } = useRequest(trip.requestId);
  return request?.status === "open" ? (
    <Banner tone="success" message={t("trips.reopened")} />
  ) : null;
}

/** How the trip ended, once it has. */
export function TripOutcome({ trip }: TripOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const { otherName, statusName } = useTripWords(trip);
  const { cancellation, myReview } = trip;

  if (cancellation) {
    return (
      <Column>
        <Banner
          tone="danger"
          title={t(`trips.cancelled.${cancellation.kind}`)}
          message={cancellation.reason}
        />
        {trip.side === "customer" && <ReopenedNote trip={trip} />}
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
  if (trip.status !== "delivered") return null;
  return (
    <Column gap={space.xs}>
      <RingedIcon icon={Check} size={124} />
      <Text role="heading" variant="title" center>
        {statusName("delivered")}
      </Text>
      <Text color="textMuted" center>
        {t("trips.review.question", { name: otherName })}
      </Text>
    </Column>
  );
}
