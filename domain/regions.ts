import { z } from "zod";

/** ISO 3166-2. Bucharest counts as a county. */
// prettier-ignore
export const COUNTY_CODES = [
  "RO-AB", "RO-AR", "RO-AG", "RO-BC", "RO-BH", "RO-BN", "RO-BT", "RO-BV", "RO-BR", "RO-B", "RO-BZ",
  "RO-CS", "RO-CL", "RO-CJ", "RO-CT", "RO-CV", "RO-DB", "RO-DJ", "RO-GL", "RO-GR", "RO-GJ", "RO-HR",
  "RO-HD", "RO-IL", "RO-IS", "RO-IF", "RO-MM", "RO-MH", "RO-MS", "RO-NT", "RO-OT", "RO-PH", "RO-SM",
  "RO-SJ", "RO-SB", "RO-SV", "RO-TR", "RO-TM", "RO-TL", "RO-VS", "RO-VL", "RO-VN",
] as const;

/** ISO 3166-1, with the customary XK for Kosovo. */
// prettier-ignore
export const COUNTRY_CODES = [
  "AD", "AL", "AT", "BA", "BE", "BG", "BY", "CH", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR",
  "GB", "GR", "HR", "HU", "IE", "IS", "IT", "LI", "LT", "LU", "LV", "MC", "MD", "ME", "MK", "MT",
  "NL", "NO", "PL", "PT", "RO", "RS", "RU", "SE", "SI", "SK", "SM", "TR", "UA", "VA", "XK",
] as const;

export type CountyCode = (typeof COUNTY_CODES)[number];
export type CountryCode = (typeof COUNTRY_CODES)[number];
export type RegionCode = CountyCode | CountryCode;

export const countySchema = z.enum(COUNTY_CODES);
export const countrySchema = z.enum(COUNTRY_CODES);
export const regionSchema = z.enum([...COUNTY_CODES, ...COUNTRY_CODES]);

export interface County {
  name: string;
  centre: { lat: number; lng: number };
}

export const COUNTIES: Record<CountyCode, County> = {
  "RO-AB": { name: "Alba", centre: { lat: 46.13, lng: 23.53 } },
  "RO-AR": { name: "Arad", centre: { lat: 46.27, lng: 21.79 } },
  "RO-AG": { name: "Argeș", centre: { lat: 45.0, lng: 24.87 } },
  "RO-BC": { name: "Bacău", centre: { lat: 46.42, lng: 26.78 } },
  "RO-BH": { name: "Bihor", centre: { lat: 46.99, lng: 22.19 } },
  "RO-BN": { name: "Bistrița-Năsăud", centre: { lat: 47.22, lng: 24.52 } },
  "RO-BT": { name: "Botoșani", centre: { lat: 47.86, lng: 26.76 } },
  "RO-BV": { name: "Brașov", centre: { lat: 45.78, lng: 25.29 } },
  "RO-BR": { name: "Brăila", centre: { lat: 45.11, lng: 27.68 } },
  "RO-B": { name: "București", centre: { lat: 44.43, lng: 26.1 } },
  "RO-BZ": { name: "Buzău", centre: { lat: 45.27, lng: 26.76 } },
  "RO-CS": { name: "Caraș-Severin", centre: { lat: 45.14, lng: 22.05 } },
  "RO-CL": { name: "Călărași", centre: { lat: 44.33, lng: 26.99 } },
  "RO-CJ": { name: "Cluj", centre: { lat: 46.83, lng: 23.53 } },
  "RO-CT": { name: "Constanța", centre: { lat: 44.2, lng: 28.22 } },
  "RO-CV": { name: "Covasna", centre: { lat: 45.92, lng: 26.0 } },
  "RO-DB": { name: "Dâmbovița", centre: { lat: 44.89, lng: 25.48 } },
  "RO-DJ": { name: "Dolj", centre: { lat: 44.16, lng: 23.59 } },
  "RO-GL": { name: "Galați", centre: { lat: 45.79, lng: 27.76 } },
  "RO-GR": { name: "Giurgiu", centre: { lat: 44.17, lng: 25.92 } },
  "RO-GJ": { name: "Gorj", centre: { lat: 44.97, lng: 23.32 } },
  "RO-HR": { name: "Harghita", centre: { lat: 46.55, lng: 25.57 } },
  "RO-HD": { name: "Hunedoara", centre: { lat: 45.77, lng: 22.92 } },
  "RO-IL": { name: "Ialomița", centre: { lat: 44.63, lng: 27.24 } },
  "RO-IS": { name: "Iași", centre: { lat: 47.21, lng: 27.33 } },
  "RO-IF": { name: "Ilfov", centre: { lat: 44.55, lng: 26.16 } },
  "RO-MM": { name: "Maramureș", centre: { lat: 47.68, lng: 23.98 } },
  "RO-MH": { name: "Mehedinți", centre: { lat: 44.6, lng: 22.84 } },
  "RO-MS": { name: "Mureș", centre: { lat: 46.6, lng: 24.66 } },
  "RO-NT": { name: "Neamț", centre: { lat: 46.97, lng: 26.39 } },
  "RO-OT": { name: "Olt", centre: { lat: 44.29, lng: 24.43 } },
  "RO-PH": { name: "Prahova", centre: { lat: 45.1, lng: 26.02 } },
  "RO-SM": { name: "Satu Mare", centre: { lat: 47.7, lng: 22.88 } },
  "RO-SJ": { name: "Sălaj", centre: { lat: 47.17, lng: 23.13 } },
  "RO-SB": { name: "Sibiu", centre: { lat: 45.87, lng: 24.25 } },
  "RO-SV": { name: "Suceava", centre: { lat: 47.56, lng: 25.77 } },
  "RO-TR": { name: "Teleorman", centre: { lat: 44.07, lng: 25.2 } },
  "RO-TM": { name: "Timiș", centre: { lat: 45.76, lng: 21.36 } },
  "RO-TL": { name: "Tulcea", centre: { lat: 45.03, lng: 28.84 } },
  "RO-VS": { name: "Vaslui", centre: { lat: 46.5, lng: 27.78 } },
  "RO-VL": { name: "Vâlcea", centre: { lat: 45.08, lng: 24.12 } },
  "RO-VN": { name: "Vrancea", centre: { lat: 45.79, lng: 26.96 } },
};

export function isCounty(code: string): code is CountyCode {
  return Object.hasOwn(COUNTIES, code);
}
