import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { Chip } from "./Chip";
import type { Option } from "./types";

interface ChipsProps<Value> {
  /** Heard by a screen reader, not shown. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  onHero?: boolean;
}

/** A filter that scrolls sideways, out through the page's gutters. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  onHero,
}: ChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={chip.label}
          {...chip}
          role="radio"
          selected={own === value}
          onHero={onHero}
          onPress={() => onChange(own)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
