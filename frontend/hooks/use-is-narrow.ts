import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

/** Large text makes a wide phone narrow too. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < ROOMY_WIDTH;
}
