import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { radius, TOUCH_TARGET, type ColorRole } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { CountBadge } from "./CountBadge";
import { Touchable } from "./Touchable";

const iconColors = {
  outline: "heading",
  plain: "textMuted",
  primary: "onPrimary",
  accent: "onAccent",
  hero: "onHero",
} satisfies Record<string, ColorRole>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  /** How many unread things wait behind the button. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "outline",
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t("common.withUnread", { label, unread: count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.circle, styles[variant], disabled && styles.disabled]}
    >
      <Icon size={20} color={colors[iconColors[variant]]} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  hero: { backgroundColor: colors.heroRaised },
  disabled: { opacity: 0.4 },
}));
