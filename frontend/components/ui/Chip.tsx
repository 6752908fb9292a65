import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts as a plain button. */
  selected?: boolean;
  role?: "radio" | "checkbox";
  /** Shows a cross: pressing takes the chip away. */
  removable?: boolean;
  icon?: LucideIcon;
  count?: number;
  onHero?: boolean;
}

const looks = {
  page: {
    idle: { fill: "surface", border: "border", text: "text" },
    selected: { fill: "primary", border: "primary", text: "onPrimary" },
  },
  hero: {
    idle: { fill: "heroRaised", border: "heroRaised", text: "onHero" },
    selected: { fill: "onHero", border: "onHero", text: "hero" },
  },
} as const;

export function Chip({
  label,
  onPress,
  selected,
  role = "checkbox",
  removable,
  icon: Icon,
  count,
  onHero,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, border, text } = looks[onHero ? "hero" : "page"][selected ? "selected" : "idle"];
  const isToggle = selected !== undefined && !removable;
  return (
    <Touchable
      role={isToggle ? role : "button"}
      aria-checked={isToggle ? selected : undefined}
      aria-label={removable ? t("common.removeNamed", { name: label }) : undefined}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {Icon && <Icon size={16} color={colors[text]} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
      {count ? (
        <Text variant="small" color={text}>
          {count}
        </Text>
      ) : null}
      {removable && <X size={16} color={colors[text]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
