import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, expect, it } from "vitest";

import { readGeoNames } from "./geonames";
import { collectLocalities } from "./localities";

const folder = mkdtempSync(join(tmpdir(), "incotro-geonames-"));
afterAll(() => rmSync(folder, { recursive: true }));

const row = (name, lat, feature = "PPL", population = 0) =>
  `1\t${name}\t\t\t${lat}\t23.5\tP\t${feature}\tRO\t\t13\t\t\t\t${population}\t\t0\tEurope/Bucharest\t2020-01-01`;

function read(...lines) {
  const file = join(folder, "RO.txt");
  writeFileSync(file, lines.join("\r\n"));
  return readGeoNames(file);
}

it("takes each hamlet of a country file once, and no peak or abandoned village", () => {
  const fullRows = read(
    row("Floreşti", 46.745, "PPLA2", 7000),
    row("Floresti", 46.747),
    row("Şomtelec", 46.9),
    row("Vârful Mare", 46.6, "PK"),
    row("Satul Vechi", 46.5, "PPLQ"),
  );
  const counties = [{ code: "RO-CJ", division: 13 }];
  expect(collectLocalities({ counties, fullRows, bareRows: [] })).toMatchObject([
    { label: "Florești", region: "RO-CJ" },
    { label: "Șomtelec", region: "RO-CJ" },
  ]);
});

it("stops at a damaged or empty file, and says where", () => {
  expect(() => read(row("Aiton", 46.7), row("Baciu", "46,8"))).toThrow(/line 2.*lat/s);
  expect(() => read("1;Aiton;46.7")).toThrow(/line 1: expected 19 tab-separated columns/);
  expect(() => read("")).toThrow(/no inhabited place/);
});
