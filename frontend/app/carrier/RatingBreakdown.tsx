import type { CarrierProfile } from "@incotro/domain/carriers";
import { REVIEW_ASPECTS } from "@incotro/domain/reviews";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useIsCramped } from "@/hooks/use-is-cramped";

interface RatingBreakdownProps {
  carrier: CarrierProfile;
}

export function RatingBreakdown({ carrier }: RatingBreakdownProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  if (carrier.ratingCount === 0) return null;
  return (
    <Card>
      {REVIEW_ASPECTS.map((aspect) => (
        <Row key={aspect} spread wrap gap={space.xs}>
          <Text
            variant={aspect === "overall" ? "strong" : "small"}
            style={isCramped && styles.wholeLine}
          >
            {t(`terms.aspect.${aspect}`)}
          </Text>
          <Row gap={space.sm}>
            <Stars value={carrier.ratingByAspect[aspect]} />
            <Text variant="label" aria-hidden style={styles.figure}>
              {format.rating(carrier.ratingByAspect[aspect])}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: "100%" },
  figure: { fontVariant: ["tabular-nums"] },
});
