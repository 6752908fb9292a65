import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { Pill } from "./Pill";

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Pill tone="warning" icon={WifiOff} label={t("common.offline.notice")} wide />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
