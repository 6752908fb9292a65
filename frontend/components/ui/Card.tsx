import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
  /** What a screen reader says for a pressable card, in place of all its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.card, styles.row, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  row: { borderRadius: radius.row },
}));
