import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, TOUCH_TARGET, type ColorRole } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Look {
  text: ColorRole;
  fill?: ColorRole;
  border?: ColorRole;
}

const looks = {
  primary: { text: "onPrimary", fill: "primary" },
  accent: { text: "onAccent", fill: "accent" },
  secondary: { text: "heading", fill: "surface", border: "borderStrong" },
  ghost: { text: "primary" },
  danger: { text: "onEmergency", fill: "emergency" },
  dangerSoft: { text: "dangerText", fill: "dangerFill", border: "dangerBorder" },
} satisfies Record<string, Look>;

const disabledLook: Look = { text: "textMuted", fill: "inset", border: "border" };

export type ButtonVariant = keyof typeof looks;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  busy?: boolean;
  /** The only way to disable a button, so that it always says why. */
  disabledReason?: string;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  busy = false,
  disabledReason,
  compact,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { text, fill, border }: Look = disabledReason ? disabledLook : looks[variant];
  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-busy={busy}
        accessibilityHint={disabledReason}
        disabled={busy || Boolean(disabledReason)}
        onPress={() => onPress()}
        style={[
          styles.button,
          compact && styles.compact,
          fill && { backgroundColor: colors[fill] },
          border && { borderColor: colors[border], borderWidth: 1 },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[text]} />
        ) : (
          Icon && (
            <View>
              <Icon size={compact ? 18 : 20} color={colors[text]} />
            </View>
          )
        )}
        <Text variant={compact ? "label" : "strong"} color={text} center style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" center>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
