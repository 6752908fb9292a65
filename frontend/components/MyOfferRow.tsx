import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OfferStanding } from "@/components/OfferStanding";
import { RouteLine } from "@/components/RouteLine";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { requestTypeIcons } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useOfferWords } from "@/hooks/use-offer-words";

interface MyOfferRowProps {
  offer: Offer;
  onPress: () => void;
}

export function MyOfferRow({ offer, onPress }: MyOfferRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOfferWords(offer);
  const { type, pickup, dropoff } = offer.request;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconTile icon={requestTypeIcons[type]} size={44} />
        <Column grow gap={2}>
          <Text variant="heading">{words.price}</Text>
          <Text variant="caption">
            {t(`terms.requestType.${type}`)} · {format.age(offer.updatedAt)}
          </Text>
        </Column>
      </Row>
      <RouteLine from={pickup} to={dropoff} />
      <Row spread wrap gap={space.sm}>
        <Text variant="small">{words.timing}</Text>
        <OfferStanding offer={offer} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, padding: space.lg } });
