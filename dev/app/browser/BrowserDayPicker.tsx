import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { DateTime, Info } from "luxon";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextGrowth } from "@/components/ui/TextGrowth";
import { Touchable } from "@/components/ui/Touchable";
import { radius, textGrowth, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import type { DayPickerProps } from "@/services/day-picker";
import { useLanguage } from "@/store/preferences";
import { localeTag } from "@incotro/locales/locale-tags";

// Always six weeks, so that the arrows stay under the finger from month to month.
const CELLS = Array.from({ length: 42 }, (_, index) => index);

export function BrowserDayPicker({
  title,
  day,
  firstDay,
  lastDay,
  onPick,
  onDismiss,
}: DayPickerProps): ReactElement {
  const styles = useStyles();
  const locale = localeTag(useLanguage());
  const [month, setMonth] = useState(DateTime.fromISO(day, { locale }).startOf("month"));
  const monthName = (months: number): string =>
    month.plus({ months }).toLocaleString({ month: "long", year: "numeric" });

  function cell(index: number): ReactElement {
    const date = month.startOf("week").plus({ days: index });
    const value = date.toFormat("yyyy-MM-dd");
    if (!date.hasSame(month, "month")) return <View key={value} style={styles.cell} />;
    const barred = value < firstDay || (lastDay !== undefined && value > lastDay);
    return (
      <Touchable
        key={value}
        role="button"
        aria-label={date.toLocaleString(DateTime.DATE_FULL)}
        disabled={barred}
        onPress={() => onPick(value)}
        style={[styles.cell, value === day && styles.picked, barred && styles.barred]}
      >
        <Text variant="strong" color={value === day ? "onPrimary" : "text"}>
          {date.day}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet visible title={title} onClose={onDismiss}>
      <View style={styles.months}>
        <IconButton
          icon={ChevronLeft}
          label={monthName(-1)}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Text variant="strong" center style={styles.month}>
          {monthName(0)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={monthName(1)}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </View>
      <TextGrowth value={textGrowth.slight}>
        <View style={styles.grid}>
          {Info.weekdays("short", { locale }).map((weekday) => (
            <View key={weekday} style={styles.cell}>
              <Text variant="caption" color="textMuted">
                {weekday}
              </Text>
            </View>
          ))}
          {CELLS.map(cell)}
        </View>
      </TextGrowth>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  months: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: "14.28%",
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  picked: { backgroundColor: colors.primary },
  barred: { opacity: 0.3 },
}));
