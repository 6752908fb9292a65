import { dayAt } from "@incotro/domain/days";

/** The day on the user's own calendar. `toISOString` would give UTC's, a day off near midnight. */
export function calendarDay(moment: Date): string {
  return dayAt(moment, "default");
}

export function today(): string {
  return calendarDay(new Date());
}
