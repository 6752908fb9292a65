import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Field } from "./Field";
import { Touchable } from "./Touchable";
import type { ChoiceProps, Option } from "./types";

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  styles: Record<"group" | "option" | "picked", ViewStyle>;
  children: (option: Option<Value>, picked: boolean) => ReactNode;
}

/** The behaviour that segments and tiles share. They bring the look. */
export function RadioGroup<Value>({
  options,
  value,
  onChange,
  styles,
  children,
  ...frame
}: RadioGroupProps<Value>): ReactElement {
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.group}>
        {options.map((option) => {
          const picked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={picked}
              onPress={() => onChange(option.value)}
              style={[styles.option, picked && styles.picked]}
            >
              {children(option, picked)}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
