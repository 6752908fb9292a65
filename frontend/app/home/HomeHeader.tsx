import { useNavigation } from "@react-navigation/native";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationBell } from "@/app/account/NotificationBell";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { useMe } from "@/hooks/me";
import { useFormat } from "@/hooks/use-format";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { themedStyles, useColors } from "@/hooks/use-theme";

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { displayName, county } = useMe();

  return (
    <Row gap={space.sm}>
      <Column grow gap={0}>
        <Text
          role="heading"
          variant={isNarrow ? "strong" : "heading"}
          color="onHero"
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {t("home.greeting", { name: displayName?.split(" ")[0] ?? "" })}
        </Text>
        {county && (
          <Text variant="small" color="onHeroMuted" numberOfLines={1}>
            {format.region(county)}
          </Text>
        )}
      </Column>
      <Touchable onPress={() => navigation.navigate("Emergency")} style={styles.emergency}>
        <Siren size={18} color={colors.onEmergency} />
        <Text variant="label" color="onEmergency" maxFontSizeMultiplier={1.2}>
          {t("emergency.title")}
        </Text>
      </Touchable>
      <NotificationBell />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  emergency: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.emergency,
  },
}));
