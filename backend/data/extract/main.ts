import { writeFileSync } from "node:fs";

import { COUNTRY_CODES, COUNTY_CODES, isCounty } from "@incotro/domain/regions";

import { type GazetteerFile, prominence, writeGazetteer } from "../gazetteer-file";
import { collectLocalities, type SourceLocality } from "./localities";
import { namesOfLocality, namesOfRegion, storeNames } from "./names";
import { readSources } from "./sources";

const USAGE =
  "Usage: npx tsx backend/data/extract/main.ts <folder with the source packages> [RO.txt ...]";

function toGazetteer(unranked: SourceLocality[]): GazetteerFile {
  const localities = unranked.toSorted(
    (a, b) => prominence(b.population, b.region) - prominence(a.population, a.region),
  );
  const regions = [...COUNTY_CODES, ...COUNTRY_CODES];
  const timeZones = [...new Set(localities.map(({ timeZone }) => timeZone))];
  return {
    labels: localities.map(({ label }) => label),
    lats: localities.map(({ lat }) => Number(lat.toFixed(4))),
    lngs: localities.map(({ lng }) => Number(lng.toFixed(4))),
    populations: localities.map(({ population }) => population),
    regionIds: localities.map(({ region }) => regions.indexOf(region)),
    timeZoneIds: localities.map(({ timeZone }) => timeZones.indexOf(timeZone)),
    regions,
    timeZones,
    localityNames: storeNames(localities.map(namesOfLocality)),
    regionNames: storeNames(regions.map(namesOfRegion)),
  };
}

function extract([folder, ...countryFiles]: string[]): string {
  if (!folder) throw new Error(USAGE);
  const sources = readSources(folder, countryFiles);
  const localities = collectLocalities(sources);
  writeGazetteer(toGazetteer(localities));

  const outlines = sources.counties.map(({ code, outline }) => [code, outline.coordinates]);
  writeFileSync(
    new URL("../county-outlines.json", import.meta.url),
    JSON.stringify(Object.fromEntries(outlines)),
  );

  const romanian = localities.filter(({ region }) => isCounty(region));
  return `Wrote ${localities.length} localities, ${romanian.length} of them in Romania.`;
}

try {
  console.log(extract(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
