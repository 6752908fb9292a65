import { useWindowDimensions, type ViewStyle } from "react-native";

/** Holds a tile's longest word at the usual text size. */
const LEAST_WIDTH = 120;

/** For a wrapping row: two tiles to a line, or one where large text would break their words. */
export function useTileWidth(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: "40%", flexGrow: 1, minWidth: LEAST_WIDTH * Math.min(fontScale, 2) };
}
