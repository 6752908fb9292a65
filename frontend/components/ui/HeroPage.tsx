import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { heroFades, space, textGrowth } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { themedStyles, useThemeName } from "@/hooks/use-theme";
import { OfflineNotice } from "./OfflineNotice";
import { TextGrowth } from "./TextGrowth";

interface HeroPageProps {
  /** Stays in view, on green. */
  header: ReactNode;
  /** Scrolls, on solid green. */
  hero?: ReactNode;
  /** The green fades out behind the first child, so start with a card and not with bare text. */
  children: ReactNode;
  onRefresh?: () => unknown;
}

export function HeroPage({ header, hero, children, onRefresh }: HeroPageProps): ReactElement {
  const fade = heroFades[useThemeName()];
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const isFocused = useIsFocused();
  const refreshControl = usePullToRefresh(onRefresh, "onHero");
  return (
    <View role="main" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.overscroll} />
      <TextGrowth value={textGrowth.slight}>
        <View style={[styles.header, { paddingTop: insets.top + space.lg }]}>{header}</View>
        <OfflineNotice />
      </TextGrowth>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {hero ? <View style={styles.hero}>{hero}</View> : null}
        <View style={[styles.body, { paddingBottom: clearance + space.md }]}>
          <LinearGradient colors={fade} style={styles.fade} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  // Shows behind the content while it is pulled down.
  overscroll: { position: "absolute", width: "100%", height: "50%", backgroundColor: colors.hero },
  header: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    backgroundColor: colors.hero,
  },
  content: { flexGrow: 1, backgroundColor: colors.page },
  hero: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.hero,
  },
  body: { flexGrow: 1, gap: space.section, paddingHorizontal: space.gutter, paddingTop: space.md },
  fade: { position: "absolute", top: -1, left: 0, right: 0, height: 160 },
}));
