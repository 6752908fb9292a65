import type { TransportRequest } from "@incotro/domain/requests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CargoFacts } from "@/components/CargoFacts";
import { PhotoStrip } from "@/components/PhotoStrip";
import { RouteLine } from "@/components/RouteLine";
import { Fact } from "@/components/ui/Fact";
import { Text } from "@/components/ui/Text";
import { Ticket } from "@/components/ui/Ticket";
import { TicketTear } from "@/components/ui/TicketTear";
import { useFormat } from "@/hooks/use-format";

interface RequestTicketProps {
  request: TransportRequest;
}

/** All that a price depends on: the way, the dates, the cargo, the words and the photos. */
export function RequestTicket({ request }: RequestTicketProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceKm, estimateRef, description, photos } = request;
  return (
    <Ticket>
      <RouteLine from={request.pickup} to={request.dropoff} detailed />
      <TicketTear />
      <Fact
        label={t("terms.when")}
        value={request.urgent ? t("terms.now") : format.dayRange(request.dateFrom, request.dateTo)}
      />
      {distanceKm !== null && distanceKm > 0 && (
        <Fact
          label={t("terms.distance")}
          value={format.km(distanceKm)}
          hint={t("terms.straightLine")}
        />
      )}
      <CargoFacts cargo={request} />
      {estimateRef !== null && (
        <Fact
          label={t("terms.estimate")}
          value={format.money(estimateRef, request.currency)}
          hint={t("terms.referenceOnly")}
        />
      )}
      {(description !== "" || photos.length > 0) && <TicketTear />}
      {description !== "" && <Text selectable>{description}</Text>}
      <PhotoStrip urls={photos} />
    </Ticket>
  );
}
