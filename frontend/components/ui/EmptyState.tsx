import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/constants/theme";
import { Button } from "./Button";
import { Column } from "./Column";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Action } from "./types";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactElement {
  return (
    <Column center gap={space.lg} style={styles.frame}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Column gap={6} style={styles.words}>
        <Text role="heading" variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text variant="small" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.section,
  },
  words: { width: "100%", maxWidth: 300 },
  action: { minWidth: 180, maxWidth: "100%" },
});
