import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { radius } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";
import type { ToggleProps } from "./types";

/** The whole row is the switch, for the thumb and the screen reader alike. */
export function SwitchRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const drawing = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View
        style={{
          transform: [{ translateX: value ? 20 : 0 }],
          transitionProperty: "transform",
          transitionDuration: 150,
        }}
      >
        <View style={[styles.thumb, value && { backgroundColor: colors.onPrimary }]} />
      </Animated.View>
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow {...row} trailing={drawing} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    alignItems: "flex-start",
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  on: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.surface },
}));
