import type { Place, Point } from "@incotro/domain/places";

/** A search result is a whole Place. A pin is only a point, so that it can be set offline. */
export type PickedPlace = Point & Partial<Place>;

/** To about a metre, and with decimal points in every language, as dispatchers and maps expect. */
export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
