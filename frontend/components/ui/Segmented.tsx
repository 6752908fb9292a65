import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Field } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { ChoiceProps } from "./types";

export function Segmented<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.track}>
        {options.map((option) => {
          const picked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={picked}
              onPress={() => onChange(option.value)}
              style={[styles.segment, picked && styles.picked]}
            >
              <Text variant="label" color={picked ? "onPrimary" : "textMuted"} center>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: space.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  picked: { backgroundColor: colors.primary },
}));
