import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  counter?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={space.sm} style={style}>
      {!hideLabel && (
        <Text variant="label" color="heading">
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <Row style={styles.notes}>
          <Column grow gap={space.xs}>
            {error ? (
              <Text role="alert" aria-live="polite" variant="small" color="dangerText">
                {error}
              </Text>
            ) : null}
            {hint ? <Text variant="caption">{hint}</Text> : null}
          </Column>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { alignItems: "flex-start" } });
