import { formatIncompletePhoneNumber } from "libphonenumber-js/min";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dial } from "@/app/trips/other-apps";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, textGrowth, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface CallBarProps {
  phone: string;
}

export function CallBar({ phone }: CallBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const spaced = formatIncompletePhoneNumber(phone);
  return (
    <Touchable
      aria-label={t("chat.call", { phone: spaced })}
      onPress={() => dial(phone)}
      style={styles.capsule}
    >
      <Phone size={18} color={colors.accent} />
      <Text variant="strong" color="onHero" maxFontSizeMultiplier={textGrowth.slight}>
        {spaced}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  capsule: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.hero,
  },
}));
