import { TRIP_STEPS } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { requestTypeIcons } from "@/constants/icons";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { useTripWords } from "@/hooks/use-trip-words";

const MARKER = 32;

interface LiveTripCardProps {
  trip: Trip;
  onPress: () => void;
  onReview: () => void;
}

/** A trip in a list: with its progress while under way, and quieter once it has ended. */
export function LiveTripCard({ trip, onPress, onReview }: LiveTripCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const { otherName, statusName } = useTripWords(trip);
  const isCramped = useIsCramped();
  const end = isCramped ? styles.wholeName : styles.half;
  const { booking, status } = trip;
  const Icon = requestTypeIcons[booking.type];
  const isLive = status !== "delivered" && status !== "cancelled";
  const percent = isLive ? (100 * TRIP_STEPS.indexOf(status)) / (TRIP_STEPS.length - 1) : 0;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.trip}>
        <Row wrap={isCramped} rowGap={space.xs} style={styles.ends}>
          <Column gap={2} style={end}>
            <Text variant="section">{booking.pickup.label}</Text>
            <Text variant="caption">{format.day(booking.pickupDate)}</Text>
          </Column>
          {booking.dropoff && (
            <Column gap={2} style={end}>
              <Text variant="section" style={styles.right}>
                {booking.dropoff.label}
              </Text>
              <Text variant="caption" style={styles.right}>
                {format.day(booking.deliveryDate)}
              </Text>
            </Column>
          )}
        </Row>
        {isLive && (
          <View style={styles.track}>
            <View style={[styles.line, styles.travelled, { flex: percent }]} />
            <View style={styles.marker}>
              <Icon size={16} color={colors.primary} />
            </View>
            <View style={[styles.line, { flex: 100 - percent }]} />
            <View style={styles.goal} />
          </View>
        )}
        <Row style={[styles.summary, isLive && styles.liveSummary]}>
          <Column grow gap={2}>
            <Text variant="strong" color={isLive ? "onHero" : "text"}>
              {statusName(status)}
            </Text>
            <Text variant="caption" color={isLive ? "onHeroMuted" : "textMuted"} numberOfLines={2}>
              {otherName} · {format.money(booking.price, booking.currency)}
            </Text>
          </Column>
          <ChevronRight size={20} color={isLive ? colors.accent : colors.textMuted} />
        </Row>
      </Touchable>
      {status === "delivered" && !trip.myReview && (
        <Button compact icon={Star} label={t("trips.review.leave")} onPress={onReview} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, padding: space.lg },
  trip: { gap: space.md },
  ends: { alignItems: "flex-start" },
  half: { flex: 1 },
  wholeName: { flexGrow: 1, maxWidth: "100%" },
  right: { textAlign: "right" },
  track: { flexDirection: "row", alignItems: "center" },
  line: { height: 3, borderRadius: radius.full, backgroundColor: colors.border },
  travelled: { backgroundColor: colors.primary },
  marker: {
    width: MARKER,
    height: MARKER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
  },
  goal: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  summary: {
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  liveSummary: { backgroundColor: colors.hero },
}));
