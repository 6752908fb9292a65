import { dayAt, HOME_TIME_ZONE } from "@incotro/domain/days";

/** The day on the user's own calendar. `toISOString` would give UTC's, a day off near midnight. */
export function calendarDay(moment: Date): string {
  return dayAt(moment, "default");
}

export function laterDay(day: string, other?: string | null): string {
  return other && other > day ? other : day;
}

/**
 * The first day that can be planned for. The server goes by the pickup's time zone, so someone
 * abroad late in the evening is not offered a day that has already ended in Romania.
 */
export function today(now: Date = new Date()): string {
  return laterDay(calendarDay(now), dayAt(now, HOME_TIME_ZONE));
}
