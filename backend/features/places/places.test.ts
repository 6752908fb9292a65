import { straightLineKm } from "@incotro/domain/places";
import { COUNTIES, COUNTY_CODES } from "@incotro/domain/regions";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { serverForFile } from "../../test/server-for-file";
import { gazetteer } from "./gazetteer";
import { locate } from "./locate";
import { searchPlaces } from "./search";

const { anonymous } = await serverForFile();

const seeded = { seed: 7, numRuns: 1000 };
const named = (place) => place && `${place.label} ${place.county ?? place.country}`;
const anyOfTheTop = (count) => fc.nat(count - 1).map((id) => gazetteer.placeOf(id));

describe("searching", () => {
  const typings = {
    "Iași RO-IS": ["Iasi", "Iaşi", "Iași", "IAȘI", " iasi, romania "],
    "București RO-B": ["Bucuresti", "Bucharest", "buc", "Sector 3", "gara de nord bucuresti"],
    "Wien AT": ["Viena", "Vienna", "Виена"],
    "London GB": ["Londra"],
    "München DE": ["München", "Muenchen", "Hauptstraße 5, 80331 München, Germania"],
    "Cluj-Napoca RO-CJ": [
      "Kolozsvár",
      "cluj napoca",
      "clujnapoca",
      "cluj",
      "Str. Memorandumului 28, Cluj-Napoca",
      "Cluj, str. Mihai Viteazu 5",
    ],
    "Craiova RO-DJ": [
      "Calea București 12, Craiova",
      "Craiova, Calea Bucuresti",
      "calea bucuresti craiova",
    ],
    "Târgu Mureș RO-MS": ["Tg Mures", "tg m", "Tirgu-Mures"],
    "Râmnicu Vâlcea RO-VL": ["Rm. Vâlcea", "valcea"],
    "Sfântu Gheorghe RO-CV": ["Sf. Gheorghe"],
    "Sfântu Gheorghe RO-TL": ["Sf. Gheorghe, Tulcea"],
    "Drobeta-Turnu Severin RO-MH": ["Dr. Tr. Severin", "Turnu Severin"],
    "Timișoara RO-TM": ["Timisora", "Timisaora", "Timissoara", "Rimisoara"],
    "Mamaia RO-CT": ["Mamaia"],
    "Vama Veche RO-CT": ["Vama Veche"],
    "Poiana Brașov RO-BV": ["Poiana Brașov"],
    "Pipera RO-IF": ["Pipera"],
    "2 Mai RO-CT": ["2 Mai"],
    "Florești RO-CJ": ["Florești Cluj"],
    "Florești RO-PH": ["Floresti, jud. Prahova", "floresti PH", "floresti pra"],
    "Florești MD": ["Floresti Moldova"],
  };
  const cases = Object.entries(typings).flatMap(([place, queries]) =>
    queries.map((q) => [q, place]),
  );

  it.each(cases)("for %j finds %s first", async (q, place) => {
    const { items } = await anonymous.call("GET /places", { query: { q } });
    expect(named(items[0])).toBe(place);
  });

  it("lists places that share a name largest first, until a county narrows them", () => {
    expect(searchPlaces("Satu Mare").slice(0, 3).map(named)).toEqual([
      "Satu Mare RO-SM",
      "Satu Mare RO-SV",
      "Satu Mare RO-HR",
    ]);
    expect(searchPlaces("Satu Mare Harghita").map(named)).toEqual(["Satu Mare RO-HR"]);
  });

  it.each(["", " ,. ", "zzzzqq", "%_\\", "🚚"])("for %j finds nothing", (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  it("finds any locality by its name and county, and shows Romanian ones without cedillas", () => {
    fc.assert(
      fc.property(anyOfTheTop(12_000), (place) => {
        const region = place.county ? COUNTIES[place.county].name : place.country;
        expect(searchPlaces(`${place.label}, ${region}`)).toContainEqual(place);
        if (place.county) expect(place.label).not.toMatch(/[şţ]/i);
      }),
      seeded,
    );
  });

  it("finds a city with any one letter missing", () => {
    const cities = anyOfTheTop(150).filter(({ label }) => label.length > 5);
    fc.assert(
      fc.property(cities, fc.nat(), (city, at) => {
        const typed = [...city.label].toSpliced(at % city.label.length, 1).join("");
        expect(searchPlaces(typed)).toContainEqual(city);
      }),
      seeded,
    );
  });
});

describe("a pin", () => {
  it.each([
    ["București RO-B", 44.4268, 26.1025],
    ["București RO-B", 44.4234, 26.1687],
    ["Voluntari RO-IF", 44.4925, 26.1914],
    ["Otopeni RO-IF", 44.556, 26.072],
    ["Drobeta-Turnu Severin RO-MH", 44.6269, 22.6597],
    ["Giurgiu RO-GR", 43.9037, 25.9699],
    ["Ruse BG", 43.8356, 25.9657],
    ["Chișinău MD", 47.02, 28.84],
    ["Berlin DE", 52.5, 13.42],
    ["Simferopol UA", 44.95, 34.1],
  ])("is in %s at %d, %d", async (place, lat, lng) => {
    const found = await anonymous.call("GET /places/reverse", { query: { lat, lng } });
    expect(named(found)).toBe(place);
    expect(found).toMatchObject({ lat, lng });
  });

  it.each([
    ["New York", 40.7, -74],
    ["Tangier", 35.76, -5.83],
    ["French Guiana", 4.9, -52.3],
    ["Siberia", 55, 83],
    ["the middle of the Black Sea", 43, 33],
  ])("in %s is refused", async (_, lat, lng) => {
    const refusal = await anonymous.attempt("GET /places/reverse", { query: { lat, lng } });
    expect(refusal).toMatchObject({ status: 400, fields: { lat: "outside_europe" } });
  });

  it("has its own time zone, where a country has several", () => {
    expect(locate({ lat: 40.42, lng: -3.69 }).timeZone).toBe("Europe/Madrid");
    expect(locate({ lat: 28.2, lng: -16.5 }).timeZone).toBe("Atlantic/Canary");
  });

  it("at each county's centre is in that county", () => {
    expect(COUNTY_CODES.map((code) => locate(COUNTIES[code].centre).county)).toEqual(COUNTY_CODES);
  });

  it("anywhere in the heart of Romania is named after a locality close by", () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: between(44.7, 47.4), lng: between(23, 27.4) }), (pin) => {
        const { label, county } = locate(pin);
        const namesakes = searchPlaces(`${label}, ${COUNTIES[county].name}`);
        expect(Math.min(...namesakes.map((place) => straightLineKm(place, pin)))).toBeLessThan(40);
      }),
      seeded,
    );
  });
});
