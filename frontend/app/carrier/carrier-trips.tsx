import { ACTIVE_TRIP_STATUSES } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { LiveTripCard } from "@/components/LiveTripCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useTrips } from "@/hooks/trips";
import { GroupHeading } from "./GroupHeading";

export function CarrierTrips({ navigation }: ScreenProps<"CarrierTrips">): ReactElement {
  const { t } = useTranslation();
  const trips = useTrips("carrier");

  function groupOf({ status }: Trip): string | undefined {
    return ACTIVE_TRIP_STATUSES.includes(status) ? undefined : t("carrier.pastTrips");
  }

  return (
    <Page scroll={false} title={t("carrier.section.activeTrips")}>
      <PagedList
        query={trips}
        keyOf={(trip) => trip.id}
        renderItem={(trip, index, all) => (
          <>
            <GroupHeading item={trip} above={all[index - 1]} groupOf={groupOf} />
            <LiveTripCard
              trip={trip}
              onPress={() => navigation.navigate("TripTracker", { tripId: trip.id })}
              onReview={() => navigation.navigate("ReviewForm", { tripId: trip.id })}
            />
          </>
        )}
        empty={
          <EmptyState
            icon={Navigation}
            title={t("carrier.noTrips.title")}
            message={t("carrier.noTrips.message")}
            action={{ label: t("carrier.findLoads"), onPress: () => navigation.replace("ForYou") }}
          />
        }
      />
    </Page>
  );
}
