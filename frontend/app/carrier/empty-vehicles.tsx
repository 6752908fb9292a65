import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useMyCarrier } from "@/hooks/carriers";
import { useEmptyVehicles } from "@/hooks/empty-vehicles";
import { useMe } from "@/hooks/me";
import { MyVehicleRow } from "./MyVehicleRow";

export function EmptyVehicles({ navigation }: ScreenProps<"EmptyVehicles">): ReactElement {
  const { t } = useTranslation();
  const vehicles = useEmptyVehicles({ carrierId: useMe().id });
  const carrier = useMyCarrier().data;
  const browsesOnly = carrier && carrier.verification !== "verified";

  return (
    <Page
      scroll={false}
      title={t("carrier.section.emptyVehicles")}
      footer={
        <Button
          label={t("carrier.vehicles.post")}
          disabledReason={browsesOnly ? t("errors.carrier_not_verified") : undefined}
          onPress={() => navigation.navigate("EmptyVehicleEditor")}
        />
      }
    >
      <PagedList
        query={vehicles}
        keyOf={(vehicle) => vehicle.id}
        renderItem={(vehicle) => (
          <MyVehicleRow
            vehicle={vehicle}
            onPress={() => navigation.navigate("EmptyVehicleLoads", { vehicleId: vehicle.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Truck}
            title={t("carrier.vehicles.empty.title")}
            message={t("carrier.vehicles.empty.message")}
          />
        }
      />
    </Page>
  );
}
