import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space, textGrowth } from "@/constants/theme";
import { useHomeBarClearance } from "@/hooks/use-bottom-clearance";
import { themedStyles } from "@/hooks/use-theme";
import { ConfirmationHost } from "./Confirmation";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Text } from "./Text";
import { TextGrowth } from "./TextGrowth";

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** From `useHiding`, for a sheet that gives way to another. */
  onHidden?: () => void;
  children: ReactNode;
  /** Stays above the scrolling body. With one, the sheet keeps its full height. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

const rise = {
  animationName: { from: { transform: [{ translateY: 120 }] } },
  animationDuration: 180,
  animationTimingFunction: "ease-out",
} as const;

export function Sheet({
  visible,
  title,
  onClose,
  onHidden,
  children,
  toolbar,
  footer,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useHomeBarClearance();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} onHidden={onHidden}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={space.md - clearance}
        style={[styles.frame, { marginTop: insets.top + space.section }]}
      >
        <Animated.View
          style={[styles.sheet, toolbar ? styles.tall : null, { paddingBottom: clearance }, rise]}
        >
          <Row style={styles.titleBar}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={textGrowth.slight}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={styles.bar}>
              <TextGrowth value={textGrowth.slight}>{footer}</TextGrowth>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ConfirmationHost />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: 440,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  tall: { flexGrow: 1 },
  titleBar: { padding: space.gutter, paddingBottom: space.xs },
  title: { flex: 1 },
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
