import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RouteLine } from "@/components/RouteLine";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { vehicleTypeIcons } from "@/constants/icons";
import { useFormat } from "@/hooks/use-format";

interface EmptyVehicleSummaryProps {
  vehicle: EmptyVehicle;
}

/** The inside of a card: what the vehicle is, when it leaves, its way and its free room. */
export function EmptyVehicleSummary({ vehicle }: EmptyVehicleSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isExpired = vehicle.status === "expired";
  return (
    <>
      <Row>
        <IconTile
          icon={vehicleTypeIcons[vehicle.vehicleType]}
          tone={isExpired ? "neutral" : "brand"}
          size={44}
        />
        <Column grow gap={0}>
          <Text variant="section">{t(`terms.vehicleType.${vehicle.vehicleType}`)}</Text>
          <Text variant="small">
            {format.day(vehicle.date)} · {vehicle.capacity}
          </Text>
        </Column>
      </Row>
      <RouteLine from={vehicle.origin} to={vehicle.destination} />
      {vehicle.note !== "" && <Text variant="small">{vehicle.note}</Text>}
      {isExpired && <Pill label={t("carrier.vehicles.expired")} />}
    </>
  );
}
