import { Refusal } from "@incotro/domain/errors";
import type { Place, PlaceInput } from "@incotro/domain/places";

import { isTownCentre, locate } from "./locate";

/** Names a client's pin, keeping its street line and its correction of the county. */
export function resolvePlace(
  { lat, lng, county, address }: PlaceInput,
  field: string,
): { place: Place; timeZone: string } {
  const found = locate({ lat, lng });
  if (!found) throw new Refusal("invalid", { [field]: "outside_europe" });
  const { label, country, timeZone } = found;
  const place = { lat, lng, label, country, county: found.county && (county ?? found.county) };
  const street = address && { address, ...(isTownCentre(place) && { pinIsTownCentre: true }) };
  return { place: { ...place, ...street }, timeZone };
}
