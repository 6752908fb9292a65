import type { CarrierProfile } from "@incotro/domain/carriers";
import { threadIdOf } from "@incotro/domain/chat";
import { isLiveOffer } from "@incotro/domain/negotiation";
import type { TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { Action } from "@/components/ui/types";
import { useMe } from "@/hooks/me";
import { useMyOfferLabel } from "./use-my-offer-label";

interface LoadActionsProps {
  load: TransportRequest;
  /** The viewer's profile: null if they have none, undefined while it loads. */
  carrier: CarrierProfile | null | undefined;
  truckDay?: string;
}

export function LoadActions({ load, carrier, truckDay }: LoadActionsProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = useMyOfferLabel();
  const navigation = useNavigation();
  const me = useMe();
  const { id: requestId, myOffer, tripId } = load;
  const offer = {
    label: t("carrier.load.offer"),
    onPress: () => navigation.navigate("MakeOffer", { requestId, truckDay }),
  };

  function besideChat(main: Action): ReactElement {
    return (
      <Row>
        <IconButton
          icon={MessageCircle}
          label={t("carrier.load.ask")}
          onPress={() => navigation.navigate("Thread", { threadId: threadIdOf(requestId, me.id) })}
        />
        <Button {...main} style={styles.main} />
      </Row>
    );
  }

  if (tripId) {
    return besideChat({
      label: t("carrier.load.trip"),
      onPress: () => navigation.navigate("TripTracker", { tripId }),
    });
  }
  if (myOffer && (isLiveOffer(myOffer.status) || load.status !== "open")) {
    return besideChat({
      label: labelOf(myOffer),
      onPress: () => navigation.navigate("OfferDetail", { offerId: myOffer.id }),
    });
  }
  // While the profile is still loading the button stays usable: the server has the last word.
  if (carrier === undefined || carrier?.verification === "verified") return besideChat(offer);

  const obstacle = carrier?.verification ?? "noProfile";
  return (
    <>
      <Button {...offer} disabledReason={t(`carrier.load.cannotOffer.${obstacle}`)} />
      {(obstacle === "noProfile" || obstacle === "rejected") && (
        <Button
          label={t("carrier.company.verify")}
          variant="ghost"
          compact
          onPress={() => navigation.navigate("CarrierOnboarding")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
