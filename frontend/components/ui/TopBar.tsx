import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { use, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { useIsTabScreen } from "@/hooks/use-bottom-clearance";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  /** An IconButton for the right corner. */
  action?: ReactNode;
  /** Replaces going back to the previous screen; `null` hides the button. */
  onBack?: (() => void) | null;
}

export function TopBar({ title, subtitle, action, onBack }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const isTabScreen = useIsTabScreen();
  const titleVariant = useIsNarrow() ? "section" : "heading";
  const leave = !isTabScreen && navigation?.canGoBack() ? () => navigation.goBack() : null;
  const goBack = onBack === undefined ? leave : onBack;
  return (
    <Row gap={space.sm} style={styles.bar}>
      <View style={styles.corner}>
        {goBack && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />}
      </View>
      <Column grow gap={0}>
        {title ? (
          <Text role="heading" variant={titleVariant} center numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" center numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={space.sm} style={styles.corner}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  corner: { minWidth: TOUCH_TARGET },
});
