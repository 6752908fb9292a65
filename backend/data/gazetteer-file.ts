import { readFileSync, writeFileSync } from "node:fs";
import { gunzipSync, gzipSync } from "node:zlib";

import type { RegionCode } from "@incotro/domain/regions";

/** How a searchable name relates to the thing it names. */
export const NAME_KINDS = { label: 0, otherName: 1, lastWords: 2, initials: 3 } as const;
export type NameKind = (typeof NAME_KINDS)[keyof typeof NAME_KINDS];

/** Folded names in order, each ended by a line break, with what each one names and how. */
export interface StoredNames {
  text: string;
  ids: number[];
  kinds: NameKind[];
}

/**
 * Localities in columns, the most prominent first; a locality's id is its position. Names are
 * folded and sorted by the extract script, so that the server has little to do at start.
 */
export interface GazetteerFile {
  labels: string[];
  lats: number[];
  lngs: number[];
  populations: number[];
  regionIds: number[];
  timeZoneIds: number[];
  regions: RegionCode[];
  timeZones: string[];
  localityNames: StoredNames;
  regionNames: StoredNames;
}

const FILE = new URL("gazetteer.json.gz", import.meta.url);

export function readGazetteer(): GazetteerFile {
  return JSON.parse(gunzipSync(readFileSync(FILE)).toString()) as GazetteerFile;
}

export function writeGazetteer(gazetteer: GazetteerFile): void {
  writeFileSync(FILE, gzipSync(JSON.stringify(gazetteer), { level: 9 }));
}

/** On a scale where one step is ten times the people. Our users mostly mean Romanian places. */
export function prominence(population: number, region: RegionCode): number {
  return Math.log10(Math.max(population, 300)) + (region.startsWith("RO") ? 1.5 : 0);
}

/** "targu mures" and "tg mures" are both "t mures". */
export function withInitials(words: string[]): string {
  return words.map((word, index) => (index < words.length - 1 ? word[0] : word)).join(" ");
}
