import { straightLineKm, type Point } from "./places";

const SHARE_OF_THE_WAY = 0.25;
const LEAST_KM = 30;
const MOST_KM = 300;

/** The most extra straight-line distance at which a load still lies along a vehicle's way. */
export function mostDetourKm(origin: Point, destination: Point): number {
  const share = straightLineKm(origin, destination) * SHARE_OF_THE_WAY;
  return Math.min(MOST_KM, Math.max(LEAST_KM, share));
}
