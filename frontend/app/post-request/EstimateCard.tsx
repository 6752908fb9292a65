import type { Cargo } from "@incotro/domain/cargo";
import { estimateFor, MINIMUM_ESTIMATE, RON_PER_ROOM } from "@incotro/domain/estimate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Fact } from "@/components/ui/Fact";
import { Pill } from "@/components/ui/Pill";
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

  return (
    <Card>
      <Column center gap={space.xs}>
        <Text variant="overline">{t("terms.estimate")}</Text>
        <Text variant="price">{ron(total)}</Text>
        <Pill tone="warning" label={t("terms.referenceOnly")} />
      </Column>
      <Column gap={space.sm} style={styles.sum}>
        <Fact label={`${distance} × ${ron(ratePerKm)}`} value={ron(distanceKm * ratePerKm)} />
        {rooms > 0 && (
          <Fact
            label={`${t("common.cargo.rooms", { count: rooms })} × ${ron(RON_PER_ROOM)}`}
            value={ron(rooms * RON_PER_ROOM)}
          />
        )}
        {raisedToMinimum && (
          <Fact label={t("post.estimate.minimum")} value={ron(MINIMUM_ESTIMATE)} />
        )}
      </Column>
      <Text variant="small" center>
        {t("post.estimate.explained")}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  sum: { padding: space.lg, borderRadius: radius.tile, backgroundColor: colors.inset },
}));
