import { DateTime } from "luxon";

import { LIMITS } from "./limits";
import type { FieldError } from "./validation";

export const HOME_TIME_ZONE = "Europe/Bucharest";

const DAY_FORMAT = "yyyy-MM-dd";
// A phone's own locale could otherwise bring other digits or another calendar.
const PLAIN = { locale: "en-US" };

/** The calendar day at that instant in a time zone; `"local"` is the device's. */
export function dayAt(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { ...PLAIN, zone: timeZone }).toFormat(DAY_FORMAT);
}

export function addDays(day: string, days: number): string {
  return DateTime.fromISO(day, { ...PLAIN, zone: "utc" })
    .plus({ days })
    .toFormat(DAY_FORMAT);
}

/** The first instant that no longer belongs to the day. */
export function endOfDay(day: string, timeZone: string): Date {
  return DateTime.fromISO(addDays(day, 1), { zone: timeZone }).toJSDate();
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}

export function addHours(instant: Date, hours: number): Date {
  return addMinutes(instant, hours * 60);
}

/** Why a day can't be planned for, if it can't. */
export function plannedDayError(day: string, today: string): FieldError | undefined {
  if (day < today) return "in_the_past";
  return day > addDays(today, LIMITS.daysAhead) ? "too_far_ahead" : undefined;
}
