import { StyleSheet, useColorScheme } from "react-native";
import { palettes, tones, type Palette, type Tone } from "@/constants/theme";

export function useThemeName(): keyof typeof palettes {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Palette {
  return palettes[useThemeName()];
}

export function useTone(tone: Tone): { fill: string; border: string; text: string } {
  const colors = useColors();
  const { fill, border, text } = tones[tone];
  return { fill: colors[fill], border: colors[border], text: colors[text] };
}

/** Builds a StyleSheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useThemeName()];
  };
}
