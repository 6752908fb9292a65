import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { radius, space, type Tone } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Column } from "./Column";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { toneIcons } from "./tone-icons";
import { Touchable } from "./Touchable";

interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: "card", props: content });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join("\n"));
}

function ToastCard({ title, message, tone = "success", onPress }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.frame}>
      <Touchable
        onPress={() => {
          Toast.hide();
          onPress?.();
        }}
        style={styles.toast}
      >
        <IconTile icon={toneIcons[tone]} tone={tone} />
        <Column grow gap={0}>
          <Text variant="label">{title}</Text>
          {message ? (
            <Text variant="small" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  // A hidden toast only moves off screen, where a screen reader would still find it.
  card: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
  // The library draws this type, empty, until the first toast.
  success: () => null,
};

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const useStyles = themedStyles((colors) => ({
  frame: { width: "100%", maxWidth: 440, paddingHorizontal: space.md },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadowStrong}`,
  },
}));
