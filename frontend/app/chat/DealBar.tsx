import type { Thread } from "@incotro/domain/chat";
import { isLiveOffer } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OfferActions } from "@/app/offers/OfferActions";
import { OfferStanding } from "@/components/OfferStanding";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextGrowth } from "@/components/ui/TextGrowth";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, textGrowth, TOUCH_TARGET } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useColors } from "@/hooks/use-theme";

interface DealBarProps {
  thread: Thread;
  offer?: Offer;
}

/** Where the deal stands and what can be done about it, pinned above the messages. */
export function DealBar({ thread, offer }: DealBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const colors = useColors();
  const { requestId, offerId, side, booked, readOnly } = thread;

  const hasNoLiveOffer = offer ? !isLiveOffer(offer.status) : !offerId;
  if (requestId && side === "carrier" && !booked && !readOnly && hasNoLiveOffer) {
    return (
      <Button
        compact
        label={t("chat.makeOffer")}
        onPress={() => navigation.navigate("MakeOffer", { requestId })}
      />
    );
  }
  if (!offer) return null;

  const { id, tripId } = offer;
  function openDeal(): void {
    if (tripId) navigation.navigate("TripTracker", { tripId }, { pop: true });
    else navigation.navigate("OfferDetail", { offerId: id }, { pop: true });
  }

  return (
    <TextGrowth value={textGrowth.slight}>
      <Card style={styles.card}>
        <Touchable onPress={openDeal} style={styles.summary}>
          <Row grow spread wrap gap={space.xs}>
            <Column gap={0}>
              <Text variant="caption">
                {booked ? t("chat.agreedPrice") : t("chat.currentOffer")}
              </Text>
              <Text variant="heading">{format.money(offer.price, offer.currency)}</Text>
            </Column>
            {tripId ? (
              <Text variant="label" color="primary">
                {t("request.seeTrip")}
              </Text>
            ) : (
              <OfferStanding offer={offer} />
            )}
          </Row>
          <ChevronRight size={20} color={colors.textMuted} />
        </Touchable>
        <OfferActions
          offer={offer}
          compact
          onBooked={(booked) => navigation.navigate("TripTracker", { tripId: booked })}
        />
      </Card>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm, borderRadius: radius.row },
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
  },
});
