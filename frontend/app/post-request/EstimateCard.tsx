import type { Cargo } from "@incotro/domain/cargo";
import { estimateFor, MINIMUM_ESTIMATE, RON_PER_ROOM } from "@incotro/domain/estimate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { themedStyles } from "@/hooks/use-theme";

interface EstimateCardProps {
  cargo: Cargo;
  distanceKm: number;
}

export function EstimateCard({ cargo, distanceKm }: EstimateCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const estimate = estimateFor(cargo, distanceKm);
  if (!estimate) return null;

  const { total, ratePerKm, rooms, raisedToMinimum } = estimate;
  const ron = (amount: number): string => format.money(Math.round(amount), "RON");
  const distance = t("terms.km", { value: format.number(distanceKm) });
  const sum = [
    { term: `${distance} × ${ron(ratePerKm)}`, amount: distanceKm * ratePerKm },
    {
      term: `${t("common.cargo.rooms", { count: rooms })} × ${ron(RON_PER_ROOM)}`,
      amount: rooms * RON_PER_ROOM,
    },
    { term: t("post.estimate.minimum"), amount: raisedToMinimum ? MINIMUM_ESTIMATE : 0 },
  ].filter(({ amount }) => amount > 0);

  return (
    <Card>
      <Column center gap={space.xs}>
        <Text variant="overline">{t("terms.estimate")}</Text>
        <Text variant="price">{ron(total)}</Text>
        <Pill tone="warning" label={t("terms.referenceOnly")} />
      </Column>
      <Column gap={space.sm} style={styles.sum}>
        {sum.map(({ term, amount }) => (
          <Row key={term} wrap gap={space.sm} rowGap={0}>
            <Text variant="small" style={styles.term}>
              {term}
            </Text>
            <Text variant="label" style={styles.amount}>
              {ron(amount)}
            </Text>
          </Row>
        ))}
      </Column>
      <Text variant="small" center>
        {t("post.estimate.explained")}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  sum: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.inset },
  term: { flexShrink: 1 },
  amount: { flexGrow: 1, textAlign: "right" },
}));
