import { useNow } from "@/hooks/use-now";
import { calendarDay } from "@/utils/calendar-day";

/** Today on the user's calendar. It turns over at midnight, also on a screen left open. */
export function useToday(): string {
  return calendarDay(new Date(useNow()));
}
