import { COUNTRY_CODES, type CountryCode } from "@incotro/domain/regions";

const DEPENDENCIES = { AX: "FI", FO: "DK", GG: "GB", GI: "GB", IM: "GB", JE: "GB" } as const;

const COVERED = new Map<string, CountryCode>([
  ...COUNTRY_CODES.map((code) => [code, code] as const),
  ...Object.entries(DEPENDENCIES),
]);

/** Russia counts as far as the Urals. */
export const EASTERN_EDGE_LNG = 60;

export function coveredCountry(isoCode: string): CountryCode | undefined {
  return COVERED.get(isoCode);
}

/** How far a locality's streets are taken to reach from its centre. */
export function radiusKm(population: number): number {
  return Math.max(1.5, Math.sqrt(population) / 150);
}

/** Istanbul's, rounded up. */
export const LARGEST_RADIUS_KM = 27;
