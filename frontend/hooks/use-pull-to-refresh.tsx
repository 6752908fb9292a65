import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import type { ColorRole } from "@/constants/theme";
import { useIsOnline } from "./use-is-online";
import { useColors } from "./use-theme";

/** Spins only for a refresh that the user pulled for, not for those in the background. */
export function usePullToRefresh(
  onRefresh: (() => unknown) | undefined,
  tint: ColorRole = "primary",
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing && isOnline}
      tintColor={colors[tint]}
      colors={[colors.hero]}
      onRefresh={() => {
        setRefreshing(true);
        void Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
      }}
    />
  );
}
