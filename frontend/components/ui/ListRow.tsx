import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space, type Tone } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useColors } from "@/hooks/use-theme";
import { Column } from "./Column";
import { IconTile } from "./IconTile";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the chevron's place. Put a control here only on a row without `onPress`. */
  trailing?: ReactNode;
  busy?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  hint,
  value,
  icon,
  tone,
  trailing,
  busy,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  // On a row with no chevron, the icon is all that shows it to be a button.
  const keepsIcon = !useIsCramped() || trailing === null;
  const end =
    trailing === undefined && onPress ? (
      <ChevronRight size={20} color={colors.borderStrong} />
    ) : (
      trailing
    );
  const content = (
    <Row style={styles.row}>
      {icon && keepsIcon && <IconTile icon={icon} tone={tone} />}
      <Column grow gap={0}>
        <Row spread wrap rowGap={0}>
          <Text
            variant="strong"
            color={tone === "danger" ? "dangerText" : "text"}
            style={styles.text}
          >
            {label}
          </Text>
          {value ? (
            <Text variant="small" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </Row>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      {busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : end}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-busy={busy} disabled={busy} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: space.md },
  text: { flexShrink: 1 },
});
