import { TRIP_STEPS, type TripStatus } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoStrip } from "@/components/PhotoStrip";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { radius, space, type ColorRole } from "@/constants/theme";
import { useQueuedSteps } from "@/hooks/trips";
import { useFormat } from "@/hooks/use-format";
import { useIsOnline } from "@/hooks/use-is-online";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { useTripWords } from "@/hooks/use-trip-words";
import type { OutboxPhoto } from "@/store/outbox";
import { promisedArrival } from "./promised-arrival";

const DOT = 22;

type Progress = "reached" | "queued" | "cancelled" | "ahead";

const DOTS: Record<Progress, { fill: ColorRole; ink: ColorRole; Icon?: LucideIcon }> = {
  reached: { fill: "primary", ink: "onPrimary", Icon: Check },
  queued: { fill: "warningBorder", ink: "warningText", Icon: Clock },
  cancelled: { fill: "emergency", ink: "onEmergency", Icon: X },
  ahead: { fill: "border", ink: "textMuted" },
};

interface Entry {
  status: TripStatus;
  progress: Progress;
  when?: string;
  photos: OutboxPhoto[];
}

interface TripTimelineProps {
  trip: Trip;
}

function useEntries(trip: Trip): Entry[] {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const queuedSteps = useQueuedSteps(trip);
  const { booking, events } = trip;

  function promised(status: TripStatus): string | undefined {
    const arrival = promisedArrival(trip);
    if (arrival) return status === "loaded" ? format.time(arrival) : undefined;
    if (status === "loaded") return format.day(booking.pickupDate);
    return status === "delivered" ? format.day(booking.deliveryDate) : undefined;
  }

  const statuses = trip.status === "cancelled" ? events.map((event) => event.status) : TRIP_STEPS;
  return statuses.map((status): Entry => {
    const event = events.find((each) => each.status === status);
    if (event) {
      const progress = status === "cancelled" ? status : "reached";
      return {
        status,
        progress,
        when: format.moment(event.at),
        photos: event.photos.map((url) => ({ url })),
      };
    }
    const queued = queuedSteps.find(({ body, refusal }) => body.status === status && !refusal);
    if (queued) {
      const when = t(isOnline ? "trips.sending" : "trips.waitingForSignal");
      return { status, progress: "queued", when, photos: queued.photos };
    }
    const when = promised(status);
    return { status, progress: "ahead", when: when && t("trips.expected", { when }), photos: [] };
  });
}

export function TripTimeline({ trip }: TripTimelineProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { statusName } = useTripWords(trip);
  const entries = useEntries(trip);

  return (
    <Card>
      <View role="list">
        {entries.map(({ status, progress, when, photos }, index) => {
          const { fill, ink, Icon } = DOTS[progress];
          const next = entries[index + 1];
          return (
            <View key={status} role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: colors[fill] },
                    status === trip.status && next && styles.current,
                  ]}
                >
                  {Icon && <Icon size={13} strokeWidth={3} color={colors[ink]} />}
                </View>
                {next && (
                  <View style={[styles.line, next.progress === "reached" && styles.travelled]} />
                )}
              </View>
              <Column grow gap={space.sm} style={next && styles.spaced}>
                <Row spread wrap gap={0} style={styles.words}>
                  <Text variant="strong" color={progress === "ahead" ? "textMuted" : "heading"}>
                    {statusName(status)}
                  </Text>
                  {when && <Text variant="caption">{when}</Text>}
                </Row>
                <PhotoStrip photos={photos} />
              </Column>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: "row", gap: 14 },
  rail: { width: DOT, alignItems: "center" },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  current: { boxShadow: `0 0 0 5px ${colors.successBorder}`, zIndex: 1 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  travelled: { backgroundColor: colors.primary },
  words: { columnGap: space.sm },
  spaced: { paddingBottom: space.section },
}));
