import { useNow } from "@/hooks/use-now";
import { today } from "@/utils/calendar-day";

/** Turns over at midnight, also on a screen left open. */
export function useToday(): string {
  return today(new Date(useNow()));
}
