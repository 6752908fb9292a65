import DateTimePicker from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useColors } from "@/hooks/use-theme";
import type { DayPickerProps } from "@/services/day-picker";
import { calendarDay } from "@/utils/calendar-day";

const startOfDay = (day: string): Date => DateTime.fromISO(day).toJSDate();

export function PhoneDayPicker({
  title,
  day,
  firstDay,
  lastDay,
  onPick,
  onDismiss,
}: DayPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [marked, setMarked] = useState(day);
  const dates = {
    value: startOfDay(marked),
    minimumDate: startOfDay(firstDay),
    maximumDate: lastDay ? startOfDay(lastDay) : undefined,
  };

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...dates}
        onValueChange={(_event, date) => onPick(calendarDay(date))}
        onDismiss={onDismiss}
      />
    );
  }

  // iOS has no dialog of its own, and reports a change for every turn of the month wheel.
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t("common.done")} onPress={() => onPick(marked)} />}
    >
      <DateTimePicker
        {...dates}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, date) => setMarked(calendarDay(date))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
