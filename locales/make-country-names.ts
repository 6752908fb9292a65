// Writes country-names.json, because Hermes has no Intl.DisplayNames.
// The names are from the Unicode CLDR (Unicode License v3), as it ships in Node.
// Run `npm run country-names -w locales` after adding a language or a country.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES, type Language } from "@incotro/domain/languages";
import { COUNTRY_CODES } from "@incotro/domain/regions";
import { localeTag } from "./locale-tags";

function namesIn(language: Language): Record<string, string | undefined> {
  const names = new Intl.DisplayNames(localeTag(language), { type: "region" });
  return Object.fromEntries(COUNTRY_CODES.map((code) => [code, names.of(code)]));
}

const names = Object.fromEntries(LANGUAGES.map((language) => [language, namesIn(language)]));
writeFileSync(
  join(import.meta.dirname, "country-names.json"),
  `${JSON.stringify(names, null, 2)}\n`,
);
