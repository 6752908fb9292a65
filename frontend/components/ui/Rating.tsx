import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { Row } from "./Row";
import { StarShape } from "./Stars";
import { Text } from "./Text";

interface RatingProps {
  average: number;
  count: number;
  onHero?: boolean;
}

export function Rating({ average, count, onHero }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const muted = onHero ? "onHeroMuted" : "textMuted";
  if (count === 0)
    return (
      <Text variant="small" color={muted}>
        {t("common.noReviews")}
      </Text>
    );
  return (
    <Row wrap gap={space.xs}>
      <StarShape lit size={15} />
      <Text variant="label" color={onHero ? "onHero" : "text"}>
        {format.rating(average)}
      </Text>
      <Text variant="small" color={muted}>
        ({t("common.reviews", { count })})
      </Text>
    </Row>
  );
}
