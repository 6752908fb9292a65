import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  hint?: string;
  error?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, onChange, ...frame }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { label } = frame;

  function stepTo(next: number): void {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(String(next));
  }

  return (
    <Field {...frame} hideLabel>
      <Row role="group" aria-label={label} wrap={isCramped} gap={space.xs}>
        <Text variant="label" color="heading" style={isCramped ? styles.above : styles.beside}>
          {label}
        </Text>
        <IconButton
          icon={Minus}
          label={t("common.decrease", { label })}
          disabled={value <= min}
          onPress={() => stepTo(value - 1)}
        />
        <Text aria-live="polite" variant="section" center style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={t("common.increase", { label })}
          disabled={value >= max}
          onPress={() => stepTo(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
  above: { width: "100%" },
  value: { minWidth: 40 },
});
