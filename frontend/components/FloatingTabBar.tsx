import { selectionAsync } from "expo-haptics";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge } from "@/components/ui/CountBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TAB_BAR_HEIGHT, TOUCH_TARGET } from "@/constants/theme";
import { useHomeBarClearance } from "@/hooks/use-bottom-clearance";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface Tab {
  key: string;
  label: string;
  icon: LucideIcon;
  selected: boolean;
  /** Unread things behind the tab. */
  count?: number;
  /** Starts something rather than showing a screen of its own. */
  action?: boolean;
  onPress: () => void;
}

interface FloatingTabBarProps {
  tabs: Tab[];
}

export function FloatingTabBar({ tabs }: FloatingTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const bottom = useHomeBarClearance();
  // On a narrow phone, five full-size targets leave no room for a word.
  const hasRoom = !useIsNarrow();
  return (
    <View role="navigation" style={[styles.frame, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ key, label, icon: Icon, selected, count = 0, action, onPress }) => {
          const idleColor = action ? colors.onAccent : colors.onTabIdle;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t("common.withUnread", { label, unread: count }) : label}
              onPress={() => {
                void selectionAsync();
                onPress();
              }}
              style={[
                styles.tab,
                action && styles.action,
                selected ? styles.selected : styles.idle,
              ]}
            >
              <View>
                <Icon size={22} color={selected ? colors.onTabActive : idleColor} />
              </View>
              {selected && hasRoom && (
                <Text
                  variant="label"
                  color="onTabActive"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </Text>
              )}
              <CountBadge count={count} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    maxWidth: "100%",
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    gap: 6,
    padding: 7,
    borderWidth: 1,
    borderColor: colors.tabIdle,
    borderRadius: 28,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 20px ${colors.shadowStrong}`,
  },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radius.row,
    backgroundColor: colors.tabIdle,
  },
  // Idle tabs give way first, so that a long label is the last thing to shrink.
  idle: { width: 52, minWidth: TOUCH_TARGET, flexShrink: 1000 },
  action: { backgroundColor: colors.accent },
  selected: { flexShrink: 1, paddingHorizontal: 14, backgroundColor: colors.tabActive },
  label: { flexShrink: 1 },
}));
