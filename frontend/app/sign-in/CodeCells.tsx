import { LIMITS } from "@incotro/domain/limits";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { Field } from "@/components/ui/Field";
import { useFieldStyles } from "@/components/ui/field-styles";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";

interface CodeCellsProps {
  label: string;
  hint: string;
  error?: string;
  value: string;
  onChange: (digits: string) => void;
}

/** Leaves room for a code that is pasted with spaces around or inside it. */
const PASTE_LENGTH = 40;

export function CodeCells({ value, onChange, ...frame }: CodeCellsProps): ReactElement {
  const field = useFieldStyles();
  return (
    <Field {...frame}>
      <CodeField
        aria-label={frame.label}
        value={value}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, "").slice(0, LIMITS.codeDigits))}
        cellCount={LIMITS.codeDigits}
        maxLength={PASTE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              field.box,
              styles.cell,
              frame.error ? field.invalid : null,
              isFocused && field.focused,
            ]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The real input lies over the cells, which draw its digits.
  input: { color: "transparent" },
  cells: { gap: space.sm },
  cell: { flex: 1, minHeight: 64, justifyContent: "center", paddingHorizontal: 0 },
});
