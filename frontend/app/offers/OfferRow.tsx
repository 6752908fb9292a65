import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OfferStanding } from "@/components/OfferStanding";
import { VerifiedBadge } from "@/components/VerifiedBadge";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Pill } from "@/components/ui/Pill";
import { Rating } from "@/components/ui/Rating";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useOfferWords } from "@/hooks/use-offer-words";

interface OfferRowProps {
  offer: Offer;
  onPress: () => void;
}

export function OfferRow({ offer, onPress }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const words = useOfferWords(offer);
  const isCramped = useIsCramped();
  const { carrier } = offer;
  const hasMoved = offer.status !== "pending" || offer.stage !== "customer_turn";
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        {!isCramped && <Avatar name={words.carrier} size={44} />}
        <Column grow gap={space.xs}>
          <Text variant="strong" numberOfLines={2}>
            {words.carrier}
          </Text>
          <Row wrap gap={6}>
            {carrier.verified && <VerifiedBadge />}
            <Rating average={carrier.ratingAvg} count={carrier.ratingCount} />
          </Row>
        </Column>
      </Row>
      <Text variant="small">{words.timing}</Text>
      <Column gap={0}>
        {offer.history.at(-1)?.by === "customer" && (
          <Text variant="overline">{t("offers.priceOf.you")}</Text>
        )}
        <Row spread wrap gap={space.sm} rowGap={6}>
          <Row wrap gap={space.sm} style={styles.amounts}>
            <Text variant="title">{words.price}</Text>
            <Text variant="small">{words.converted}</Text>
          </Row>
          {(hasMoved || offer.bestBy.length > 0) && (
            <Row wrap gap={6} style={styles.marks}>
              {offer.bestBy.map((sort) => (
                <Pill key={sort} tone="brand" label={t(`offers.best.${sort}`)} />
              ))}
              {hasMoved && <OfferStanding offer={offer} />}
            </Row>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  amounts: { alignItems: "baseline", rowGap: 0, flexShrink: 1 },
  marks: { flexShrink: 1 },
});
