import type { CountyCode, RegionCode } from "@incotro/domain/regions";

/** The name on the road sign, where GeoNames leads with another. Both are found. */
// prettier-ignore
export const LOCAL_NAMES: Partial<Record<RegionCode, Record<string, string>>> = {
  "RO-B": { Bucharest: "București" },
  "RO-BC": { Onesti: "Onești" },
  "RO-HR": { "Miercurea-Ciuc": "Miercurea Ciuc" },
  "RO-MS": { "Târgu-Mureș": "Târgu Mureș", "Reghin-Sat": "Reghin" },
  AL: { Tirana: "Tiranë" },
  AT: { Vienna: "Wien" },
  BE: { Brussels: "Bruxelles" },
  CZ: { Prague: "Praha", Pilsen: "Plzeň" },
  DE: { Munich: "München" },
  DK: { Copenhagen: "København" },
  GR: { Athens: "Athína" },
  IT: { Rome: "Roma", Milan: "Milano", Naples: "Napoli", Turin: "Torino", Genoa: "Genova", Florence: "Firenze", Venice: "Venezia" },
  MD: { Chisinau: "Chișinău" },
  NL: { "The Hague": "Den Haag" },
  PL: { Warsaw: "Warszawa" },
  PT: { Lisbon: "Lisboa" },
  RS: { Belgrade: "Beograd" },
};

/** Rough sizes of towns that GeoNames counts as villages. They set rank and radius only. */
export const POPULATIONS: Partial<Record<RegionCode, Record<string, number>>> = {
  "RO-AG": { Câmpulung: 30_000 },
  "RO-BC": { Onești: 35_000 },
  "RO-CJ": { Florești: 50_000 },
  "RO-CL": { Călărași: 60_000 },
};

/** Resorts and districts that people name as a destination. The positions are approximate. */
export const EXTRA_PLACES: [label: string, county: CountyCode, lat: number, lng: number][] = [
  ["Mamaia", "RO-CT", 44.245, 28.622],
  ["Olimp", "RO-CT", 43.888, 28.605],
  ["Jupiter", "RO-CT", 43.858, 28.603],
  ["Venus", "RO-CT", 43.846, 28.594],
  ["2 Mai", "RO-CT", 43.785, 28.577],
  ["Vama Veche", "RO-CT", 43.753, 28.573],
  ["Poiana Brașov", "RO-BV", 45.595, 25.553],
  ["Păltiniș", "RO-SB", 45.657, 23.933],
  ["Rânca", "RO-GJ", 45.297, 23.687],
  ["Straja", "RO-HD", 45.323, 23.238],
  ["Băile Felix", "RO-BH", 46.989, 21.98],
  ["Durău", "RO-NT", 46.998, 25.921],
  ["Lacu Roșu", "RO-HR", 46.794, 25.796],
  ["Pipera", "RO-IF", 44.505, 26.13],
];

/** Parts of Bucharest that find the city itself. */
// prettier-ignore
export const BUCHAREST_DISTRICTS = [
  "Sector", "Sectorul", "Militari", "Drumul Taberei", "Titan", "Colentina", "Rahova", "Ferentari", "Floreasca",
  "Crângași", "Giulești", "Ghencea", "Cotroceni", "Dristor", "Vitan", "Obor", "Aviației", "Bucureștii Noi",
];
