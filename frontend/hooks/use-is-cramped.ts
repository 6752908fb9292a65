import { useWindowDimensions } from "react-native";

/** A little under the narrowest phone, so that only large text gets below it. */
const LEAST_ROOM = 300;

/** Whether text is so large for this phone that it needs a whole line to keep its words whole. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= LEAST_ROOM;
}
