import { EARTH_RADIUS_KM, RADIANS, straightLineKm, type Point } from "./places";

const SHARE_OF_THE_WAY = 0.25;
const LEAST_KM = 30;
const MOST_KM = 300;

/** The most extra straight-line distance at which a load still lies along a vehicle's way. */
export function mostDetourKm(origin: Point, destination: Point): number {
  const share = straightLineKm(origin, destination) * SHARE_OF_THE_WAY;
  return Math.min(MOST_KM, Math.max(LEAST_KM, share));
}

export function unitVector({ lat, lng }: Point): Record<"x" | "y" | "z", number> {
  const fromAxis = Math.cos(lat * RADIANS);
  return {
    x: fromAxis * Math.cos(lng * RADIANS),
    y: fromAxis * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

/** Two corners of a box that holds every such load: none is further from halfway than half the longest way. */
export function reachOf(origin: Point, destination: Point): [Point, Point] {
  const [from, to] = [unitVector(origin), unitVector(destination)];
  const lat = Math.atan2(from.z + to.z, Math.hypot(from.x + to.x, from.y + to.y));
  const lng = Math.atan2(from.y + to.y, from.x + to.x);
  // One kilometre more, as detours are rounded.
  const longestKm = straightLineKm(origin, destination) + mostDetourKm(origin, destination) + 1;
  const height = longestKm / 2 / EARTH_RADIUS_KM;
  const width = Math.asin(Math.min(1, Math.sin(height) / Math.cos(lat)));
  const corner = (side: number): Point => ({
    lat: (lat + side * height) / RADIANS,
    lng: (lng + side * width) / RADIANS,
  });
  return [corner(-1), corner(1)];
}
