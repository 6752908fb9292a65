import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { ColorRole } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

interface DashedLineProps {
  vertical?: boolean;
  color?: ColorRole;
}

/** Fills the free length of its row or column. Drawn, since iOS can't dash one side of a border. */
export function DashedLine({ vertical, color = "borderStrong" }: DashedLineProps): ReactElement {
  const colors = useColors();
  const end = vertical ? { x2: 1, y2: "100%" } : { x2: "100%", y2: 1 };
  return (
    <View style={[styles.line, vertical ? styles.vertical : styles.horizontal]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1={1} y1={1} {...end} stroke={colors[color]} strokeWidth={2} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1 },
  vertical: { width: 2 },
  horizontal: { height: 2 },
});
