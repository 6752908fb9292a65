import { around } from "geokdbush";
import KDBush from "kdbush";

import type { Place, Point } from "@incotro/domain/places";
import { isCounty, type RegionCode } from "@incotro/domain/regions";

import { type GazetteerFile, prominence, readGazetteer } from "../../data/gazetteer-file";
import { NameIndex } from "./name-index";

function cell<Value>(column: ArrayLike<Value>, id: number): Value {
  const value = column[id];
  if (value === undefined) throw new RangeError(`The gazetteer has no row ${id}.`);
  return value;
}

/** The bundled localities, each known by its number. A lower number is a more prominent place. */
class Gazetteer {
  readonly localityNames: NameIndex;
  readonly regionNames: NameIndex;
  private readonly columns: Omit<GazetteerFile, "localityNames" | "regionNames">;
  private readonly prominences: Float32Array;
  private readonly positions: KDBush;

  constructor({ localityNames, regionNames, ...columns }: GazetteerFile) {
    this.localityNames = new NameIndex(localityNames);
    this.regionNames = new NameIndex(regionNames);
    this.columns = columns;
    this.prominences = new Float32Array(columns.labels.length);
    this.positions = new KDBush(columns.labels.length, 16, Float32Array);
    columns.populations.forEach((population, id) => {
      this.prominences[id] = prominence(population, this.regionOf(id));
      this.positions.add(cell(columns.lngs, id), cell(columns.lats, id));
    });
    this.positions.finish();
  }

  /** The region behind an id that `regionNames` found. */
  regionNumbered(regionId: number): RegionCode {
    return cell(this.columns.regions, regionId);
  }

  /** The county in Romania, and the country elsewhere. */
  regionOf(id: number): RegionCode {
    return this.regionNumbered(cell(this.columns.regionIds, id));
  }

  placeOf(id: number): Place {
    const region = this.regionOf(id);
    return {
      lat: cell(this.columns.lats, id),
      lng: cell(this.columns.lngs, id),
      label: cell(this.columns.labels, id),
      county: isCounty(region) ? region : null,
      country: isCounty(region) ? "RO" : region,
    };
  }

  populationOf(id: number): number {
    return cell(this.columns.populations, id);
  }

  prominenceOf(id: number): number {
    return this.prominences[id] ?? 0;
  }

  timeZoneOf(id: number): string {
    return cell(this.columns.timeZones, cell(this.columns.timeZoneIds, id));
  }

  /** Nearest first. */
  near({ lat, lng }: Point, km: number, most: number, wanted?: (id: number) => boolean): number[] {
    return around(this.positions, lng, lat, most, km, wanted);
  }
}

export const gazetteer = new Gazetteer(readGazetteer());
