import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useColors } from "@/hooks/use-theme";
import type { DayPicker, DayPickerProps } from "@/services/day-picker";
import { calendarDay } from "@/utils/calendar-day";

interface Dates {
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
}

const startOfDay = (day: string): Date => DateTime.fromISO(day).toJSDate();

function datesOf({ day, firstDay, lastDay }: DayPickerProps): Dates {
  return {
    value: startOfDay(day),
    minimumDate: startOfDay(firstDay),
    maximumDate: lastDay ? startOfDay(lastDay) : undefined,
  };
}

/** Opened by a call: the library's component would undo the user's choice at each new render. */
function DayDialog(props: DayPickerProps): null {
  const [dates] = useState(() => datesOf(props));
  const pick = useEffectEvent((date: Date) => props.onPick(calendarDay(date)));
  const dismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [dates]);

  return null;
}

/** iOS has no dialog of its own, and reports a change for every turn of the month wheel. */
function DaySheet(props: DayPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [day, setDay] = useState(props.day);
  return (
    <Sheet
      visible
      title={props.title}
      onClose={props.onDismiss}
      footer={<Button label={t("common.done")} onPress={() => props.onPick(day)} />}
    >
      <DateTimePicker
        {...datesOf({ ...props, day })}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, date) => setDay(calendarDay(date))}
      />
    </Sheet>
  );
}

export const PhoneDayPicker: DayPicker = Platform.OS === "android" ? DayDialog : DaySheet;

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
