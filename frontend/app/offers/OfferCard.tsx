import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { VerifiedBadge } from "@/components/VerifiedBadge";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Fact } from "@/components/ui/Fact";
import { Rating } from "@/components/ui/Rating";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useOfferWords } from "@/hooks/use-offer-words";
import { AmountBox } from "./AmountBox";
import { useOutsideWindowHint } from "./offer-dates";

interface OfferCardProps {
  offer: Offer;
}

export function OfferCard({ offer }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOfferWords(offer);
  const outsideWindow = useOutsideWindowHint(offer.pickupDate, offer.request);
  const { ratingAvg, ratingCount, verified } = offer.carrier;
  return (
    <Card>
      {offer.side === "customer" && (
        <Column center gap={space.sm}>
          <Avatar name={words.carrier} size={56} />
          <Text variant="heading" center>
            {words.carrier}
          </Text>
          <Row wrap gap={space.sm} style={styles.credentials}>
            {verified && <VerifiedBadge />}
            <Rating average={ratingAvg} count={ratingCount} />
          </Row>
        </Column>
      )}
      <AmountBox offer={offer} />
      {offer.etaMinutes === null ? (
        <Column>
          <Fact
            label={t("common.pickup")}
            value={format.day(offer.pickupDate)}
            hint={outsideWindow}
          />
          <Fact label={t("offers.delivery")} value={format.day(offer.deliveryDate)} />
        </Column>
      ) : (
        <Text variant="section" center>
          {words.timing}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ credentials: { justifyContent: "center" } });
