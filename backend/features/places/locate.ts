import { isIn, iso1A2Code } from "@rapideditor/country-coder";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import { type Place, type Point, straightLineKm } from "@incotro/domain/places";
import {
  type CountryCode,
  COUNTY_CODES,
  type CountyCode,
  type RegionCode,
} from "@incotro/domain/regions";

import outlines from "../../data/county-outlines.json" with { type: "json" };
import { coveredCountry, EASTERN_EDGE_LNG, LARGEST_RADIUS_KM, radiusKm } from "../../data/coverage";
import { gazetteer } from "./gazetteer";

export interface Locality extends Pick<Place, "label" | "county" | "country"> {
  timeZone: string;
}

/** Beyond this from any of a country's localities, a pin is overseas or far out at sea. */
const FARTHEST_KM = 150;
/** Borders are drawn roughly, so this close to a locality's centre we trust the locality. */
const AT_THE_CENTRE_KM = 0.1;
const SAME_POINT_KM = 0.002;

function countryAt({ lat, lng }: Point): CountryCode | undefined {
  if (lng > EASTERN_EDGE_LNG) return undefined;
  const code = iso1A2Code([lng, lat]);
  // The library files Crimea under Russia.
  if (code === "RU" && isIn([lng, lat], "Crimea")) return "UA";
  return coveredCountry(code ?? "");
}

function countyOutlineAt({ lat, lng }: Point): CountyCode | undefined {
  return COUNTY_CODES.find((county) =>
    booleanPointInPolygon([lng, lat], { type: "Polygon", coordinates: outlines[county] }),
  );
}

function isWithin(region: RegionCode): (id: number) => boolean {
  return (id) => {
    const own = gazetteer.regionOf(id);
    return own === region || own.startsWith(`${region}-`);
  };
}

/** Of the localities whose streets reach the pin, the one that it lies deepest in. */
function surroundingLocality(pin: Point, country: CountryCode): number | undefined {
  let deepest: number | undefined;
  let lowestShare = 1;
  for (const id of gazetteer.near(pin, LARGEST_RADIUS_KM, Infinity).filter(isWithin(country))) {
    const share = straightLineKm(pin, gazetteer.placeOf(id)) / radiusKm(gazetteer.populationOf(id));
    if (share < lowestShare) [deepest, lowestShare] = [id, share];
  }
  return deepest;
}

function localityAt(pin: Point): number | undefined {
  const [underThePin] = gazetteer.near(pin, AT_THE_CENTRE_KM, 1);
  if (underThePin !== undefined) return underThePin;

  const country = countryAt(pin);
  if (!country) return undefined;
  // Towns come before outlines, which are rough enough to put Voluntari in Bucharest.
  const surrounding = surroundingLocality(pin, country);
  if (surrounding !== undefined) return surrounding;

  const county = country === "RO" ? countyOutlineAt(pin) : undefined;
  return gazetteer.near(pin, FARTHEST_KM, 1, isWithin(county ?? country))[0];
}

/** Names the place under a pin; null outside Europe. */
export function locate(pin: Point): Locality | null {
  const id = localityAt(pin);
  if (id === undefined) return null;
  const { label, county, country } = gazetteer.placeOf(id);
  return { label, county, country, timeZone: gazetteer.timeZoneOf(id) };
}

/** Whether this is the very point that search gives for a locality, and so nobody's door. */
export function isTownCentre(pin: Point): boolean {
  return gazetteer.near(pin, SAME_POINT_KM, 1).length > 0;
}
