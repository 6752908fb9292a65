import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { textGrowth, typefaces, typeScale } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useColors } from "@/hooks/use-theme";
import { Field, type FieldProps } from "./Field";
import { useFieldStyles } from "./field-styles";
import { Text } from "./Text";

export interface TextFieldProps
  extends Omit<TextInputProps, "style" | "children">, Omit<FieldProps, "children" | "counter"> {
  /** Shows a counter. Longer text is kept, so that a paste isn't cut short; the form refuses it. */
  limit?: number;
  suffix?: string;
  icon?: LucideIcon;
  /** Turns the field green. */
  valid?: boolean;
  /** For one large typed amount. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  limit,
  suffix,
  icon: Icon,
  valid,
  large,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const counter = limit
    ? `${format.number(input.value?.length ?? 0)} / ${format.number(limit)}`
    : undefined;
  return (
    <Field {...{ label, hideLabel, hint, error, counter, style }}>
      <View
        style={[
          field.box,
          focused && field.focused,
          valid && field.valid,
          error ? field.invalid : null,
        ]}
      >
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={large ? 1 : textGrowth.full}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            large && styles.large,
            { color: large ? colors.heading : colors.text },
          ]}
          {...input}
        />
        {suffix ? (
          <Text variant={large ? "section" : "small"} color="textMuted">
            {suffix}
          </Text>
        ) : null}
        {valid && <CircleCheck size={20} color={colors.successText} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: typefaces.regular,
    fontSize: typeScale.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: "top" },
  large: { fontFamily: typefaces.heavy, fontSize: typeScale.price.fontSize },
});
