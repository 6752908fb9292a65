import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LiveTripCard } from "@/components/LiveTripCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { HeroPage } from "@/components/ui/HeroPage";
import { QueryView } from "@/components/ui/QueryView";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { refreshStaleDashboard, useCarrierCounts, useMyCarrier } from "@/hooks/carriers";
import { useForYou } from "@/hooks/feeds";
import { useCurrentTrips } from "@/hooks/trips";
import { CarrierIntro } from "./CarrierIntro";
import { DashboardHeader } from "./DashboardHeader";
import { MatchedLoadRow } from "./MatchedLoadRow";
import { NoLoads } from "./NoLoads";
import { SectionTiles } from "./SectionTiles";
import { VerificationBanner } from "./VerificationBanner";
import { WaitingPage } from "./WaitingPage";

const NEWEST_LOADS_SHOWN = 3;

export function CarrierTab(): ReactElement {
  return useMyCarrier().data === null ? <CarrierIntro /> : <CarrierDashboard />;
}

function CarrierDashboard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useMyCarrier();
  const counts = useCarrierCounts();
  const loads = useForYou();
  const trips = useCurrentTrips("carrier");
  useFocusEffect(refreshStaleDashboard);

  const [trip] = trips.items;
  const carrier = profile.data;
  if (!carrier) return <WaitingPage title={t("common.tabs.carrier")} query={profile} />;

  return (
    <HeroPage
      header={
        <DashboardHeader
          carrier={carrier}
          onSettings={() => navigation.navigate("CarrierSettings")}
        />
      }
      hero={
        <>
          {carrier.verification !== "verified" && <VerificationBanner carrier={carrier} />}
          <SectionTiles counts={counts.data} onOpen={(screen) => navigation.navigate(screen)} />
          {trip && (
            <LiveTripCard
              trip={trip}
              onPress={() => navigation.navigate("TripTracker", { tripId: trip.id })}
              onReview={() => navigation.navigate("ReviewForm", { tripId: trip.id })}
            />
          )}
          <Text role="heading" variant="section" color="onHero" style={styles.heading}>
            {t("carrier.forYou.newest")}
          </Text>
        </>
      }
      onRefresh={() => Promise.all([profile, counts, loads, trips].map((query) => query.refetch()))}
    >
      {loads.items.length > 0 ? (
        <Column>
          {loads.items.slice(0, NEWEST_LOADS_SHOWN).map((load) => (
            <MatchedLoadRow key={load.id} load={load} />
          ))}
          {loads.items.length > NEWEST_LOADS_SHOWN && (
            <Button
              label={t("common.seeAll")}
              variant="secondary"
              onPress={() => navigation.navigate("ForYou")}
            />
          )}
        </Column>
      ) : (
        <Card>
          <QueryView query={loads} rows={1}>
            {() => <NoLoads />}
          </QueryView>
        </Card>
      )}
    </HeroPage>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm, marginBottom: -space.sm } });
