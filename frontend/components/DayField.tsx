import { addDays } from "@incotro/domain/days";
import { LIMITS } from "@incotro/domain/limits";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectField, type SelectFieldProps } from "@/components/ui/SelectField";
import { useServices } from "@/hooks/services";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";
import { laterDay } from "@/utils/calendar-day";

interface DayFieldProps extends Omit<SelectFieldProps, "onPress"> {
  onChange: (day: string) => void;
  /** The earliest day on offer, if that is later than today. */
  firstDay?: string | null;
}

export function DayField({ value, onChange, firstDay, ...field }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DayPicker } = useServices();
  const [isOpen, setOpen] = useState(false);
  const today = useToday();
  const earliest = laterDay(today, firstDay);

  return (
    <>
      <SelectField
        icon={CalendarDays}
        value={value ? format.day(value) : undefined}
        placeholder={t("common.choose")}
        onPress={() => setOpen(true)}
        {...field}
      />
      {isOpen && (
        <DayPicker
          title={field.label}
          day={laterDay(earliest, value)}
          firstDay={earliest}
          lastDay={addDays(today, LIMITS.daysAhead)}
          onDismiss={() => setOpen(false)}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
