import { REVIEW_ASPECTS, type Review } from "@incotro/domain/reviews";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { themedStyles } from "@/hooks/use-theme";

const DETAILED_ASPECTS = REVIEW_ASPECTS.filter((aspect) => aspect !== "overall");

interface ReviewRowProps {
  review: Review;
  /** An icon button for the corner: report, or edit. */
  action?: ReactNode;
}

export function ReviewRow({ review, action }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={review.authorName} />
        <Column grow gap={2}>
          <Text variant="strong" numberOfLines={2}>
            {review.authorName ?? t("common.formerUser")}
          </Text>
          <Row wrap gap={space.sm}>
            <Stars value={review.overall} />
            <Text variant="caption">{format.dayOf(review.createdAt)}</Text>
          </Row>
        </Column>
        {action}
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
      <Column gap={space.xs} style={styles.aspects}>
        {DETAILED_ASPECTS.map((aspect) => (
          <Row key={aspect} spread>
            <Text variant="caption">{t(`terms.aspect.${aspect}`)}</Text>
            <Stars value={review[aspect]} size={12} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.row },
  aspects: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.inset },
}));
