import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Field, type FieldProps } from "./Field";
import { useFieldStyles } from "./field-styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SelectFieldProps extends Omit<FieldProps, "children" | "counter"> {
  value?: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  icon: Icon,
  onPress,
  ...frame
}: SelectFieldProps): ReactElement {
  const colors = useColors();
  const field = useFieldStyles();
  const shown = value ?? placeholder;
  return (
    <Field {...frame}>
      <Touchable
        aria-label={shown ? `${frame.label}: ${shown}` : frame.label}
        onPress={() => onPress()}
        style={[field.box, frame.error ? field.invalid : null]}
      >
        {Icon && <Icon size={20} color={colors.primary} />}
        <Text color={value ? "text" : "placeholder"} style={styles.value}>
          {shown}
        </Text>
        <ChevronDown size={20} color={colors.textMuted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.sm } });
