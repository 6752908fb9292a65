import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import FunnelX from "lucide-react-native/icons/funnel-x";
import Truck from "lucide-react-native/icons/truck";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useEmptyVehicles, type TruckFilter } from "@/hooks/empty-vehicles";
import { TruckCard } from "./TruckCard";
import { TruckFilters } from "./TruckFilters";

export function AvailableTrucks({ navigation }: ScreenProps<"AvailableTrucks">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TruckFilter>({});
  const trucks = useEmptyVehicles(filter);
  const isFiltered = Object.values(filter).some(Boolean);

  function requestTruck({ id, origin, destination, date }: EmptyVehicle): void {
    navigation.navigate("PostRequest", {
      prefill: { pickup: origin, dropoff: destination, date, emptyVehicleId: id },
    });
  }

  return (
    <Page
      scroll={false}
      title={t("carrier.trucks.title")}
      action={
        isFiltered && (
          <IconButton
            icon={FunnelX}
            label={t("carrier.trucks.clear")}
            onPress={() => setFilter({})}
          />
        )
      }
    >
      <PagedList
        query={trucks}
        header={<TruckFilters filter={filter} onChange={setFilter} />}
        keyOf={(truck) => truck.id}
        renderItem={(truck) => (
          <TruckCard truck={truck}>
            <Button
              label={t("carrier.trucks.request")}
              compact
              onPress={() => requestTruck(truck)}
            />
          </TruckCard>
        )}
        empty={
          <EmptyState
            icon={Truck}
            title={t("carrier.trucks.empty.title")}
            message={t("carrier.trucks.empty.message")}
            action={{
              label: t("carrier.trucks.empty.action"),
              onPress: () => navigation.navigate("PostRequest"),
            }}
          />
        }
      />
    </Page>
  );
}
