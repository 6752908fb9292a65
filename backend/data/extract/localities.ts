import { around } from "geokdbush";
import KDBush from "kdbush";

import { foldText } from "@incotro/domain/fold-text";
import { type Point, straightLineKm } from "@incotro/domain/places";
import { isCounty, type RegionCode } from "@incotro/domain/regions";

import { coveredCountry, EASTERN_EDGE_LNG, LARGEST_RADIUS_KM, radiusKm } from "../coverage";
import { BUCHAREST_DISTRICTS, EXTRA_PLACES, LOCAL_NAMES, POPULATIONS } from "./corrections";
import type { GeoNamesRow } from "./geonames";
import type { CountySource, Sources } from "./sources";

export interface SourceLocality extends Point {
  label: string;
  otherNames: string[];
  region: RegionCode;
  population: number;
  timeZone: string;
  /** Possibly just a quarter of the city around it. */
  mayBeDistrict: boolean;
}

const NEIGHBOURS = 500;
const SAME_PLACE_KM = 3;
const RESORT_POPULATION = 5000;

function regionOf(row: GeoNamesRow, counties: CountySource[]): RegionCode | undefined {
  if (row.country !== "RO") return coveredCountry(row.country);
  return counties.find(({ division }) => division === Number(row.division))?.code;
}

function withCommaLetters(name: string): string {
  return name.normalize("NFD").replaceAll("\u0327", "\u0326").normalize();
}

function toLocality(row: GeoNamesRow, counties: CountySource[]): SourceLocality[] {
  const region = regionOf(row, counties);
  if (!region || Math.abs(row.lng) > EASTERN_EDGE_LNG) return [];
  const name = isCounty(region) || region === "MD" ? withCommaLetters(row.name) : row.name;
  const label = LOCAL_NAMES[region]?.[name] ?? name;
  // In Romania's counties, GeoNames also marks as districts the villages that a town governs.
  const mayBeDistrict = isCounty(region)
    ? region === "RO-B"
    : row.feature === "PPLX" || row.population === 0;
  const districts = label === "București" ? BUCHAREST_DISTRICTS : [];
  return [
    {
      label,
      otherNames: [name, ...row.otherNames, ...districts],
      lat: row.lat,
      lng: row.lng,
      region,
      population: POPULATIONS[region]?.[label] ?? row.population,
      timeZone: row.timeZone,
      mayBeDistrict,
    },
  ];
}

function belongsTo(locality: SourceLocality, larger: SourceLocality): boolean {
  if (locality.region !== larger.region) return false;
  const km = straightLineKm(locality, larger);
  const radius = radiusKm(larger.population);
  if (locality.mayBeDistrict && radius > radiusKm(0) && km < radius) return true;
  return (
    km < Math.max(SAME_PLACE_KM, radius) && foldText(locality.label) === foldText(larger.label)
  );
}

/** One entry for each locality: repeats and districts become other names of the larger place. */
export function collectLocalities({ counties, fullRows, bareRows }: Sources): SourceLocality[] {
  const candidates = [...fullRows, ...bareRows]
    .flatMap((row) => toLocality(row, counties))
    .concat(
      EXTRA_PLACES.map(([label, region, lat, lng]) => ({
        label,
        otherNames: [],
        lat,
        lng,
        region,
        population: RESORT_POPULATION,
        timeZone: "",
        mayBeDistrict: false,
      })),
    )
    .sort((a, b) => b.population - a.population);

  const positions = new KDBush(candidates.length);
  for (const { lng, lat } of candidates) positions.add(lng, lat);
  positions.finish();

  const kept = new Set<SourceLocality>();
  function keptNear({ lng, lat }: Point, km: number): SourceLocality[] {
    return around(positions, lng, lat, NEIGHBOURS, km)
      .flatMap((index) => candidates[index] ?? [])
      .filter((other) => kept.has(other));
  }

  for (const locality of candidates) {
    const whole = keptNear(locality, LARGEST_RADIUS_KM).find((other) => belongsTo(locality, other));
    if (whole) {
      whole.otherNames.push(locality.label);
      continue;
    }
    locality.timeZone ||=
      keptNear(locality, Infinity).find(({ region }) => region === locality.region)?.timeZone ?? "";
    if (locality.timeZone) kept.add(locality);
  }
  return [...kept];
}
