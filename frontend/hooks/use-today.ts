import { useNow } from "@/hooks/use-now";
import { today } from "@/utils/calendar-day";

/** Turns over at midnight, also on a screen left open. */
export function useToday(): string {
  const now = useNow();
  return today(new Date(now));
}
