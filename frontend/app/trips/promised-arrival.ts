import { addMinutes } from "@incotro/domain/days";
import type { Trip } from "@incotro/domain/trips";

/** When roadside help said that it would be there. A haul promises days instead. */
export function promisedArrival({ booking, createdAt }: Trip): string | undefined {
  if (booking.etaMinutes === null) return undefined;
  return addMinutes(new Date(createdAt), booking.etaMinutes).toISOString();
}
