import { readFileSync } from "node:fs";

import { z } from "zod";

import { pointSchema } from "@incotro/domain/places";

const COLUMN_COUNT = 19;
const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, "expected a number such as 46.77")
  .transform(Number);

const rowSchema = z.object({
  name: z.string().min(1),
  otherNames: z.string().transform((names) => names.split(",").filter(Boolean)),
  lat: decimal.pipe(pointSchema.shape.lat),
  lng: decimal.pipe(pointSchema.shape.lng),
  feature: z.string().regex(/^[A-Z\d]*$/, "expected a code such as PPL"),
  country: z.string().regex(/^[A-Z]{2}$/, "expected a code such as RO"),
  division: z.string(),
  population: z.string().regex(/^\d+$/, "expected digits only").transform(Number),
  timeZone: z.string(),
});
export type GeoNamesRow = z.infer<typeof rowSchema>;

const COLUMNS = {
  name: 1,
  otherNames: 3,
  lat: 4,
  lng: 5,
  feature: 7,
  country: 8,
  division: 10,
  population: 14,
  timeZone: 17,
};

function readRow(line: string, where: string): GeoNamesRow {
  const cells = line.split("\t");
  if (cells.length !== COLUMN_COUNT) {
    throw new Error(
      `${where}: expected ${COLUMN_COUNT} tab-separated columns, found ${cells.length}.`,
    );
  }
  const fields = Object.entries(COLUMNS).map(([field, column]) => [field, cells[column]?.trim()]);
  const row = rowSchema.safeParse(Object.fromEntries(fields));
  if (!row.success) throw new Error(`${where}: ${z.prettifyError(row.error)}`);
  return row.data;
}

/** The inhabited places in one of GeoNames' dump files. */
export function readGeoNames(path: string): GeoNamesRow[] {
  const places = readFileSync(path, "utf8")
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() ? readRow(line, `${path}, line ${index + 1}`) : []))
    // H, Q, W and CH mark places where nobody lives any more.
    .filter(({ feature }) => /^PPL(?!H|Q|W|CH)/.test(feature));
  if (places.length === 0) throw new Error(`${path} lists no inhabited place.`);
  return places;
}
