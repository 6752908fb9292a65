import { use, type ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { typeScale, type ColorRole, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { TextGrowth } from "./TextGrowth";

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

/** Greek drops its accents in capitals, which `textTransform` does not know. */
const GREEK_LETTER = /[ά-ώ]/;

/** Where titles stop growing: no smaller than the largest body text, and with their words whole. */
const LARGEST_SIZE = typeScale.display.fontSize;

export function Text({ variant = "body", color, center, style, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  const mostGrowth = use(TextGrowth);
  const keepsCase =
    variant === "overline" && typeof rest.children === "string" && GREEK_LETTER.test(rest.children);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(mostGrowth, LARGEST_SIZE / typeScale[variant].fontSize)}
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
