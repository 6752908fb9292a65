import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, role = "button", ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
