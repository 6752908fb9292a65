import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIELD_HEIGHT, space, textGrowth } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { themedStyles } from "@/hooks/use-theme";
import { OfflineNotice } from "./OfflineNotice";
import { TextGrowth } from "./TextGrowth";
import { TopBar, type TopBarProps } from "./TopBar";

interface PageProps extends TopBarProps {
  children: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Cream, for sign-in and Account. */
  warm?: boolean;
  /** Turn off when the child scrolls by itself. The child then gets the whole body, unpadded. */
  scroll?: boolean;
  onRefresh?: () => unknown;
}

export function Page({
  children,
  footer,
  warm,
  scroll = true,
  onRefresh,
  ...topBar
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // An open keyboard covers the home bar, so the footer gives that room back.
  const spareRoom = clearance - space.md;

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: clearance }]}
    >
      <TextGrowth value={textGrowth.slight}>{footer}</TextGrowth>
    </View>
  ) : null;

  return (
    <View role="main" style={[styles.page, warm && styles.warm, { paddingTop: insets.top }]}>
      <TextGrowth value={textGrowth.slight}>
        <TopBar {...topBar} />
        <OfflineNotice />
      </TextGrowth>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + FIELD_HEIGHT}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.body,
              { paddingBottom: space.section + (footer ? 0 : clearance) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: spareRoom }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -spareRoom : 0}
          style={styles.fill}
        >
          <View style={styles.fill}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  warm: { backgroundColor: colors.pageWarm },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.section, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
