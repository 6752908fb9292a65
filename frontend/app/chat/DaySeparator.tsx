import { DateTime } from "luxon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { isSameDay } from "./thread-entries";

interface DaySeparatorProps {
  at: string;
}

export function DaySeparator({ at }: DaySeparatorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  function dayName(): string {
    if (isSameDay(at, now)) return t("chat.today");
    const yesterday = DateTime.fromMillis(now).minus({ days: 1 }).toMillis();
    return isSameDay(at, yesterday) ? t("chat.yesterday") : format.dayOf(at);
  }

  return (
    <Text variant="overline" center style={styles.day}>
      {dayName()}
    </Text>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.sm } });
