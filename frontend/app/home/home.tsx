import { useNavigation } from "@react-navigation/native";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueuedRequestCard } from "@/app/requests/QueuedRequestCard";
import { LiveTripCard } from "@/components/LiveTripCard";
import { Column } from "@/components/ui/Column";
import { HeroPage } from "@/components/ui/HeroPage";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useOutbox } from "@/hooks/outbox";
import { useMyRequests } from "@/hooks/requests";
import { useCurrentTrips } from "@/hooks/trips";
import { HomeHeader } from "./HomeHeader";
import { MyRequests } from "./MyRequests";
import { TypeTiles } from "./TypeTiles";
import { UnfinishedDraft } from "./UnfinishedDraft";

export function Home(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const requests = useMyRequests();
  const trips = useCurrentTrips("customer");
  const queued = useOutbox("request");

  return (
    <HeroPage
      header={<HomeHeader />}
      hero={<TypeTiles onPick={(type) => navigate("PostRequest", { type })} />}
      onRefresh={() => Promise.all([requests.refetch(), trips.refetch()])}
    >
      <Column>
        {queued.map((item) => (
          <QueuedRequestCard key={item.id} item={item} />
        ))}
        {trips.items.map((trip) => (
          <LiveTripCard
            key={trip.id}
            trip={trip}
            onPress={() => navigate("TripTracker", { tripId: trip.id })}
            onReview={() => navigate("ReviewForm", { tripId: trip.id })}
          />
        ))}
        <UnfinishedDraft />
        <ListGroup>
          <ListRow
            icon={Truck}
            label={t("home.trucks")}
            hint={t("home.trucksHint")}
            onPress={() => navigate("AvailableTrucks")}
          />
        </ListGroup>
      </Column>
      <MyRequests query={requests} />
    </HeroPage>
  );
}
