import { isEmergency } from "@incotro/domain/cargo";
import type { TransportRequest } from "@incotro/domain/requests";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLine } from "@/components/RouteLine";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { requestTypeIcons } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useCargoWords } from "@/hooks/use-cargo-words";
import { useFormat } from "@/hooks/use-format";
import { themedStyles } from "@/hooks/use-theme";

interface RequestRowProps {
  request: TransportRequest;
  onPress: () => void;
  /** Pills for the row's foot: its status, its offers, why it matched. */
  children?: ReactNode;
}

export function RequestRow({ request, onPress, children }: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { title } = useCargoWords(request);
  const isTow = request.type === "vehicle" && isEmergency(request);
  const when = request.urgent
    ? format.moment(request.createdAt)
    : format.dayRange(request.dateFrom, request.dateTo);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconTile
          icon={requestTypeIcons[request.type]}
          tone={isEmergency(request) ? "danger" : "brand"}
          size={44}
        />
        <Column grow gap={2}>
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">
            {t(isTow ? "terms.service.tow" : `terms.requestType.${request.type}`)} ·{" "}
            {format.age(request.createdAt)}
          </Text>
        </Column>
      </Row>
      <RouteLine from={request.pickup} to={request.dropoff} />
      <Row spread wrap gap={space.sm} style={styles.foot}>
        <Text variant="small" style={styles.shrink}>
          {request.distanceKm ? `${when} · ${format.km(request.distanceKm)}` : when}
        </Text>
        {children ? (
          <Row wrap gap={6} style={styles.shrink}>
            {children}
          </Row>
        ) : null}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 14, padding: space.lg },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.inset },
  shrink: { flexShrink: 1 },
}));
