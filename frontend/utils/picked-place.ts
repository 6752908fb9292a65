import { foldText } from "@incotro/domain/fold-text";
import type { Place, Point } from "@incotro/domain/places";

/** A search result is a whole Place. A pin is only a point, so that it can be set offline. */
export type PickedPlace = Point & Partial<Place>;

/** To about a metre, and with decimal points in every language, as dispatchers and maps expect. */
export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

const HOUSE_NUMBER = /\b\d{1,3}[a-z]?\b/i;

/** Search finds only localities. This is the rest of a typed address, if it has a house number. */
export function streetIn(typed: string, { label }: Pick<Place, "label">): string | undefined {
  const words = typed.split(/[\s,]+/).filter(Boolean);
  const isOfStreet = words.map((word) => {
    const folded = foldText(word);
    // The "B" of "12 B" is not the start of "Brașov".
    const name = folded.length > 2 ? ` ${folded}` : ` ${folded} `;
    return !` ${foldText(label)} `.includes(name);
  });
  const street = words.slice(isOfStreet.indexOf(true), isOfStreet.lastIndexOf(true) + 1).join(" ");
  return HOUSE_NUMBER.test(street) ? street : undefined;
}
