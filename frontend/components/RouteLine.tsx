import type { Place } from "@incotro/domain/places";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "@/components/ui/Column";
import { DashedLine } from "@/components/ui/DashedLine";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface RouteLineProps {
  from: Place;
  to?: Place | null;
  /** Names each end, and adds its street line where the viewer may see it. */
  detailed?: boolean;
  /** A control beside each end. */
  renderAction?: (place: Place) => ReactNode;
}

export function RouteLine({ from, to, detailed, renderAction }: RouteLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const stops = to
    ? [
        { place: from, name: t("common.pickup"), isLast: false },
        { place: to, name: t("common.dropoff"), isLast: true },
      ]
    : [{ place: from, name: t("common.location"), isLast: true }];
  return (
    <View>
      {stops.map(({ place, name, isLast }) => (
        <View key={name} style={styles.stop}>
          <View style={styles.rail}>
            <View style={styles.marker}>
              {isLast ? (
                <MapPin size={18} strokeWidth={2.25} color={colors.highlight} />
              ) : (
                <View style={styles.dot} />
              )}
            </View>
            {!isLast && <DashedLine vertical />}
          </View>
          <Column grow gap={0} style={!isLast && { paddingBottom: detailed ? space.lg : space.md }}>
            {detailed && (
              <Text variant="overline" style={styles.name}>
                {name}
              </Text>
            )}
            <Text variant="strong">{format.place(place)}</Text>
            {detailed && place.address ? <Text variant="small">{place.address}</Text> : null}
          </Column>
          {renderAction?.(place)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { flexDirection: "row", gap: space.md },
  rail: { width: 18, alignItems: "center" },
  marker: { height: 22, justifyContent: "center" },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
  name: { marginTop: 3 },
}));
