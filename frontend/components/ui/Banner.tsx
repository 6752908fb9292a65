import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, tones, TOUCH_TARGET, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTone } from "@/hooks/use-theme";
import { Column } from "./Column";
import { Text } from "./Text";
import { toneIcons } from "./tone-icons";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = "warning",
  title,
  message,
  icon,
  action,
  children,
}: BannerProps): ReactElement {
  const { fill, border, text } = useTone(tone);
  const color = tones[tone].text;
  const Icon = icon ?? toneIcons[tone];
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? [title, message].join("\n") : undefined);
  return (
    <View
      role={isAlert ? "alert" : undefined}
      aria-live={isAlert ? undefined : "polite"}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon size={20} color={text} />
      <Column grow gap={2}>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={color}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={color} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  link: { textDecorationLine: "underline" },
});
