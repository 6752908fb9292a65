import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/theme";

interface ColumnProps extends ViewProps {
  gap?: number;
  grow?: boolean;
  center?: boolean;
}

export function Column({
  gap = space.md,
  grow,
  center,
  style,
  ...rest
}: ColumnProps): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, center && styles.center, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 }, center: { alignItems: "center" } });
