import { LIMITS } from "@incotro/domain/limits";
import type { TransportRequest } from "@incotro/domain/requests";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { useInviteTruck, usePassingTrucks, type PassingTruck } from "@/hooks/empty-vehicles";
import { useFailureToast } from "@/hooks/use-failure-toast";
import { TruckCard } from "./TruckCard";

const FIRST_SHOWN = 3;

interface PassingTrucksProps {
  request: TransportRequest;
}

/** Empty vehicles that pass by the customer's open request. With none, nothing shows. */
export function PassingTrucks({ request }: PassingTrucksProps): ReactElement | null {
  const { t } = useTranslation();
  const isOpen = request.status === "open";
  const trucks = usePassingTrucks(request.id, isOpen);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!isOpen || trucks.items.length === 0) return null;

  function showMore(): void {
    setShown(shown + LIMITS.pageSize);
    if (trucks.hasNextPage) void trucks.fetchNextPage();
  }

  return (
    <Section title={t("carrier.trucks.passing")} hint={t("carrier.trucks.passingHint")}>
      {trucks.items.slice(0, shown).map((truck) => (
        <TruckCard key={truck.id} truck={truck}>
          <Invitation truck={truck} requestId={request.id} />
        </TruckCard>
      ))}
      {(shown < trucks.items.length || trucks.hasNextPage) && (
        <Button label={t("carrier.trucks.more")} variant="ghost" onPress={showMore} />
      )}
    </Section>
  );
}

interface InvitationProps {
  truck: PassingTruck;
  requestId: string;
}

function Invitation({ truck, requestId }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const onError = useFailureToast();
  const invite = useInviteTruck(requestId);
  if (truck.invited)
    return <Pill wide tone="success" icon={Check} label={t("carrier.trucks.invited")} />;

  return (
    <Button
      label={t("carrier.trucks.invite")}
      compact
      busy={invite.isPending}
      onPress={() => invite.mutate(truck.id, { onError })}
    />
  );
}
