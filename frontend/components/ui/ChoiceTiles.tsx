import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { Field } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { ChoiceProps } from "./types";

export function ChoiceTiles<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.grid}>
        {options.map(({ icon: Icon, ...option }) => {
          const picked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={picked}
              onPress={() => onChange(option.value)}
              style={[styles.tile, picked && styles.picked]}
            >
              {Icon && <Icon size={26} color={picked ? colors.primary : colors.textMuted} />}
              <Text variant="label" color={picked ? "heading" : "text"} center>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="caption" center>
                  {option.hint}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: space.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  picked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
