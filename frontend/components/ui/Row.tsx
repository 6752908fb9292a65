import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/theme";

interface RowProps extends ViewProps {
  gap?: number;
  /** Between wrapped lines, where it differs from `gap`. */
  rowGap?: number;
  grow?: boolean;
  spread?: boolean;
  wrap?: boolean;
}

export function Row({
  gap = space.md,
  rowGap = gap,
  grow,
  spread,
  wrap,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, rowGap },
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
