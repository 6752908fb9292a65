import type { ComponentType } from "react";

/** Days are `YYYY-MM-DD`, as on the user's own calendar. */
export interface DayPickerProps {
  title: string;
  day: string;
  firstDay: string;
  lastDay?: string;
  onPick: (day: string) => void;
  onDismiss: () => void;
}

/** A calendar over the screen, shown for as long as it is mounted. */
export type DayPicker = ComponentType<DayPickerProps>;
