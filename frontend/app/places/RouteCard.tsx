import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { DashedLine } from "@/components/ui/DashedLine";
import { IconButton } from "@/components/ui/IconButton";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { RouteStop, type RouteStopProps } from "./RouteStop";

interface RouteCardProps {
  from: RouteStopProps;
  /** Left out where there is only one place to give. */
  to?: RouteStopProps;
  onSwap?: () => void;
}

export function RouteCard({ from, to, onSwap }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {to && (
        <View style={[styles.stop, styles.first, onSwap && styles.besideSwap]}>
          <View style={[styles.rail, styles.railToNext]}>
            <View style={styles.dot} />
            <DashedLine vertical />
          </View>
          <RouteStop {...from} />
          {onSwap && (
            <View style={styles.swap}>
              <IconButton icon={ArrowDownUp} label={t("post.place.swap")} onPress={onSwap} />
            </View>
          )}
        </View>
      )}
      <View style={[styles.stop, onSwap && styles.besideSwap]}>
        <View style={styles.rail}>
          <MapPin size={18} color={colors.highlight} />
        </View>
        <RouteStop {...(to ?? from)} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0 },
  stop: { flexDirection: "row", gap: space.md },
  first: { paddingBottom: space.section, zIndex: 1 },
  besideSwap: { paddingRight: TOUCH_TARGET + space.sm },
  rail: { width: 18, alignItems: "center", gap: space.xs },
  railToNext: { marginBottom: space.xs - space.section },
  dot: {
    width: 14,
    height: 14,
    marginTop: 1,
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
  swap: { position: "absolute", right: 0, bottom: (space.section - TOUCH_TARGET) / 2 },
}));
