import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, type Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Spans the page, as the status over a ticket. */
  wide?: boolean;
}

export function Pill({ label, tone = "neutral", icon: Icon, wide }: PillProps): ReactElement {
  const { fill, border, text } = useTone(tone);
  return (
    <View style={styles.frame}>
      <View
        style={[styles.pill, wide && styles.wide, { backgroundColor: fill, borderColor: border }]}
      >
        {Icon && (
          <View>
            <Icon size={wide ? 16 : 13} color={text} />
          </View>
        )}
        <Text
          variant={wide ? "label" : "tag"}
          center={wide}
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row around the pill keeps it as narrow as its text, in a row or a column alike.
  frame: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.row,
  },
  wide: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 9 },
  label: { flexShrink: 1 },
});
