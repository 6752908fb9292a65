import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, TAB_BAR_HEIGHT } from "@/constants/theme";

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The distance from the screen's lower edge that is clear of the home bar. */
export function useHomeBarClearance(): number {
  // iOS counts a gap into its inset. Android's ends at the very edge of the system's buttons.
  const gap = Platform.OS === "android" ? space.sm : 0;
  return Math.max(useSafeAreaInsets().bottom + gap, space.md);
}

/** The same, and on a tab's screen clear of the floating tab bar too. */
export function useBottomClearance(): number {
  const homeBar = useHomeBarClearance();
  return useIsTabScreen() ? homeBar + TAB_BAR_HEIGHT + space.md : homeBar;
}
