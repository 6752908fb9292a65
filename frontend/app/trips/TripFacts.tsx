import type { Place } from "@incotro/domain/places";
import type { Trip } from "@incotro/domain/trips";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RouteLine } from "@/components/RouteLine";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { requestTypeIcons } from "@/constants/icons";
import { useCargoWords } from "@/hooks/use-cargo-words";
import { useFormat } from "@/hooks/use-format";
import { showInMaps } from "./other-apps";

interface TripFactsProps {
  trip: Trip;
}

export function TripFacts({ trip: { booking, status } }: TripFactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title } = useCargoWords(booking);

  const mapButton = (place: Place): ReactElement => (
    <IconButton
      icon={Navigation}
      label={t("trips.openInMaps", { place: place.label })}
      onPress={() => showInMaps(place)}
    />
  );

  return (
    <Card>
      <Row>
        <IconTile icon={requestTypeIcons[booking.type]} size={44} />
        <Column grow gap={0}>
          <Text variant="heading">{format.money(booking.price, booking.currency)}</Text>
          <Text variant="small">{title}</Text>
        </Column>
      </Row>
      <RouteLine
        from={booking.pickup}
        to={booking.dropoff}
        detailed
        // A cancelled trip's pins are rounded again, and would lead to the wrong door.
        renderAction={status === "cancelled" ? undefined : mapButton}
      />
    </Card>
  );
}
