import type { ReactElement } from "react";
import { View } from "react-native";
import { radius } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Text } from "./Text";

interface CountBadgeProps {
  count: number;
}

/** Sits on its parent's top right corner. The parent's label carries the count for screen readers. */
export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
