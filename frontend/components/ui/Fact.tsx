import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

interface FactProps {
  label: string;
  value: string;
  hint?: string;
}

export function Fact({ label, value, hint }: FactProps): ReactElement {
  return (
    <Row accessible style={styles.fact}>
      <Text variant="small" style={styles.label}>
        {label}
      </Text>
      <Column grow gap={0}>
        <Text variant="label" style={styles.value}>
          {value}
        </Text>
        {hint ? (
          <Text variant="caption" style={styles.value}>
            {hint}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: "flex-start" },
  label: { maxWidth: "55%" },
  value: { textAlign: "right" },
});
