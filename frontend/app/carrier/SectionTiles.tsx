import { MOST_COUNTED, type DashboardCounts } from "@incotro/domain/carriers";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Navigation from "lucide-react-native/icons/navigation";
import Route from "lucide-react-native/icons/route";
import Siren from "lucide-react-native/icons/siren";
import Star from "lucide-react-native/icons/star";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, type ColorRole } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useColors } from "@/hooks/use-theme";
import { useTileLayout } from "@/hooks/use-tile-layout";

const SECTIONS = [
  { name: "forYou", screen: "ForYou", icon: Route },
  { name: "emergencies", screen: "Emergencies", icon: Siren },
  { name: "myOffers", screen: "MyOffers", icon: HandCoins },
  { name: "activeTrips", screen: "CarrierTrips", icon: Navigation },
  { name: "emptyVehicles", screen: "EmptyVehicles", icon: Truck },
  { name: "reviews", screen: "CarrierReviews", icon: Star },
] as const;

function lookOf(name: keyof DashboardCounts, count = 0): { fill: ColorRole; ink: ColorRole } {
  if (name === "forYou") return { fill: "accent", ink: "onAccent" };
  if (name === "emergencies" && count > 0) return { fill: "emergency", ink: "onEmergency" };
  return { fill: "heroRaised", ink: "onHero" };
}

function countText(count: number | undefined): string {
  if (count === undefined) return "–";
  return count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`;
}

interface SectionTilesProps {
  counts: DashboardCounts | undefined;
  onOpen: (screen: (typeof SECTIONS)[number]["screen"]) => void;
}

export function SectionTiles({ counts, onOpen }: SectionTilesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tileLayout = useTileLayout();
  const isListed = useIsCramped();
  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ name, screen, icon: Icon }) => {
        const { fill, ink } = lookOf(name, counts?.[name]);
        const title = t(`carrier.section.${name}`);
        const count = countText(counts?.[name]);
        return (
          <Touchable
            key={name}
            aria-label={counts ? `${title}: ${count}` : title}
            onPress={() => onOpen(screen)}
            style={[styles.tile, tileLayout, { backgroundColor: colors[fill] }]}
          >
            <Row spread>
              <Text variant="title" color={ink} style={isListed && styles.aligned}>
                {count}
              </Text>
              {!isListed && <Icon size={22} color={colors[ink]} />}
            </Row>
            <Text variant="label" color={ink} style={isListed && styles.besideCount}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  aligned: { fontVariant: ["tabular-nums"] },
  besideCount: { flex: 1 },
  tile: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
  },
});
