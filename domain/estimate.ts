import type { Cargo } from "./cargo";

export const MINIMUM_ESTIMATE = 150;
export const RON_PER_ROOM = 40;
const RON_PER_KM = { vehicle: 3, move: 4, freight: 4 } as const;

/** A reference in whole RON, with the parts of its sum. It never binds an offer. */
export interface Estimate {
  total: number;
  ratePerKm: number;
  rooms: number;
  raisedToMinimum: boolean;
}

export function estimateFor(cargo: Cargo, distanceKm: number): Estimate | null {
  if (cargo.type === "assistance") return null;
  const ratePerKm = RON_PER_KM[cargo.type];
  // A room adds its amount once. Added to each km, three rooms to Cluj would cost 40,000 RON.
  const rooms = cargo.type === "move" ? cargo.details.rooms : 0;
  const sum = Math.round(distanceKm * ratePerKm + rooms * RON_PER_ROOM);
  return {
    total: Math.max(MINIMUM_ESTIMATE, sum),
    ratePerKm,
    rooms,
    raisedToMinimum: sum < MINIMUM_ESTIMATE,
  };
}
