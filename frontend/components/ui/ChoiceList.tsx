import type { ReactElement } from "react";
import { View } from "react-native";
import { CheckRow } from "./CheckRow";
import { Field } from "./Field";
import { ListGroup } from "./ListGroup";
import type { ChoiceProps } from "./types";

export function ChoiceList<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label}>
        <ListGroup>
          {options.map((option) => (
            <CheckRow
              key={option.label}
              role="radio"
              option={option}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
