import { REQUEST_TYPES, type RequestType } from "@incotro/domain/cargo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { requestTypeIcons } from "@/constants/icons";
import { radius, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { useTileLayout } from "@/hooks/use-tile-layout";

interface TypeTilesProps {
  onPick: (type: RequestType) => void;
}

export function TypeTiles({ onPick }: TypeTilesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tileLayout = useTileLayout();
  const styles = useStyles();

  return (
    <Column>
      <Text role="heading" variant="overline" color="onHeroMuted">
        {t("home.post")}
      </Text>
      <View style={styles.grid}>
        {REQUEST_TYPES.map((type) => {
          const Icon = requestTypeIcons[type];
          return (
            <Touchable key={type} onPress={() => onPick(type)} style={[styles.tile, tileLayout]}>
              <Icon size={28} color={colors.accent} />
              <Text variant="label" color="onHero" style={styles.label}>
                {t(`terms.requestType.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  label: { flexShrink: 1 },
  tile: {
    justifyContent: "space-between",
    gap: space.md,
    paddingVertical: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.heroRaised,
  },
}));
