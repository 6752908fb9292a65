import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { Row } from "./Row";
import { Text } from "./Text";

interface FactProps {
  label: string;
  value: string;
  hint?: string;
}

export function Fact({ label, value, hint }: FactProps): ReactElement {
  if (useIsCramped()) {
    return (
      <View accessible>
        <Text variant="small">{label}</Text>
        <Text variant="label">{value}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    );
  }
  return (
    <View accessible>
      <Row style={styles.fact}>
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" style={styles.value}>
          {value}
        </Text>
      </Row>
      {hint ? (
        <Text variant="caption" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: "flex-start" },
  label: { maxWidth: "55%" },
  value: { flex: 1, textAlign: "right" },
  hint: { textAlign: "right" },
});
