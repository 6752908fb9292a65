import type { ViewStyle } from "react-native";
import { space } from "@/constants/theme";
import { useIsCramped } from "./use-is-cramped";

const halfLine: ViewStyle = { flexBasis: "40%", flexGrow: 1 };
const wholeLine: ViewStyle = {
  width: "100%",
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "flex-start",
  gap: space.md,
  paddingHorizontal: space.lg,
};

/** For a wrapping row: two tiles to a line, or a list where large text would break their words. */
export function useTileLayout(): ViewStyle {
  return useIsCramped() ? wholeLine : halfLine;
}
