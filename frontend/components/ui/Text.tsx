import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { typeScale, type ColorRole, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  center?: boolean;
}

const defaultColors: Record<TextVariant, ColorRole> = {
  display: "heading",
  title: "heading",
  heading: "heading",
  section: "heading",
  price: "heading",
  body: "text",
  strong: "text",
  label: "text",
  tag: "text",
  small: "textMuted",
  caption: "textMuted",
  overline: "textMuted",
};

const LARGE_FONT_SIZE = 20;
/** Greek drops its accents in capitals, which `textTransform` does not know. */
const GREEK_LETTER = /[ά-ώ]/;

export function Text({ variant = "body", color, center, style, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  const keepsCase =
    variant === "overline" && typeof rest.children === "string" && GREEK_LETTER.test(rest.children);
  return (
    <NativeText
      // Titles are large already; growing them as much as body text would break words.
      maxFontSizeMultiplier={typeScale[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        styles[variant],
        keepsCase && styles.ownCase,
        center && styles.center,
        { color: colors[color ?? defaultColors[variant]] },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: "center" },
  ownCase: { textTransform: "none", fontSize: 12, letterSpacing: 0 },
});
