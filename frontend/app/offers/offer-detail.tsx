import { isLiveOffer } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import { useNavigation } from "@react-navigation/native";
import Building2 from "lucide-react-native/icons/building-2";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { requestTypeIcons } from "@/constants/icons";
import { useOffer } from "@/hooks/offers";
import { useFormat } from "@/hooks/use-format";
import { OfferActions } from "./OfferActions";
import { OfferCard } from "./OfferCard";
import { OfferHistory } from "./OfferHistory";
import { OfferState } from "./OfferState";

interface OfferBodyProps {
  offer: Offer;
}

function OfferBody({ offer }: OfferBodyProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { requestId, carrierId } = offer;
  const isCustomer = offer.side === "customer";
  return (
    <>
      <Column>
        <OfferState offer={offer} />
        <OfferCard offer={offer} />
      </Column>
      <OfferHistory offer={offer} />
      <ListGroup>
        {isCustomer && offer.carrier.companyName !== null && (
          <ListRow
            icon={Building2}
            label={t("offers.seeCarrier")}
            onPress={() => navigate("CarrierProfile", { carrierId, summary: offer.carrier })}
          />
        )}
        <ListRow
          icon={requestTypeIcons[offer.request.type]}
          label={t("offers.seeRequest")}
          onPress={() =>
            navigate(isCustomer ? "RequestDetail" : "LoadDetail", { requestId }, { pop: true })
          }
        />
      </ListGroup>
    </>
  );
}

export function OfferDetail({ route, navigation }: ScreenProps<"OfferDetail">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useOffer(route.params.offerId);
  const offer = query.data;

  function giveWayToTrip(tripId: string): void {
    navigation.replace("TripTracker", { tripId });
  }

  function footerFor(shown: Offer): ReactElement | undefined {
    const { tripId } = shown;
    if (isLiveOffer(shown.status))
      return <OfferActions key={shown.id} offer={shown} onBooked={giveWayToTrip} />;
    if (!tripId) return undefined;
    return (
      <Button
        label={t("request.seeTrip")}
        onPress={() => navigation.navigate("TripTracker", { tripId }, { pop: true })}
      />
    );
  }

  return (
    <Page
      title={t("offers.entry.offer")}
      subtitle={offer && format.route(offer.request.pickup, offer.request.dropoff)}
      action={
        offer && (
          <IconButton
            icon={MessageCircle}
            label={t("offers.openChat")}
            onPress={() =>
              navigation.navigate("Thread", { threadId: offer.threadId }, { pop: true })
            }
          />
        )
      }
      footer={offer && footerFor(offer)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(loaded) => <OfferBody offer={loaded} />}</QueryView>
    </Page>
  );
}
