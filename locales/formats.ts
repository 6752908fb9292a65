import type { Language } from "@incotro/domain/languages";
import { COUNTIES, isCounty } from "@incotro/domain/regions";
import { DateTime } from "luxon";
import countryNames from "./country-names.json" with { type: "json" };
import { localeTag } from "./locale-tags";

interface NamedPlace {
  label: string;
  county?: string | null;
  country: string;
}

export interface Formats {
  money: (amount: number, currency: string) => string;
  number: (value: number) => string;
  /** Always with one decimal: "4.0". */
  rating: (value: number) => string;
  /** A `YYYY-MM-DD` day as "Wed 10 Mar", or as "10 Mar 2025" in another year. */
  day: (day: string) => string;
  dayRange: (from: string, to: string) => string;
  /** The name of a county (`RO-CJ`) or a country (`DE`). */
  region: (code: string) => string;
  /** "Florești, Cluj" or "Verona, Italy". */
  place: (place: NamedPlace) => string;
  route: (from: NamedPlace, to?: NamedPlace | null) => string;
}

function createFormats(language: Language): Formats {
  const locale = localeTag(language);
  const countries: Record<string, string> = countryNames[language];
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const tenths = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const region = (code: string): string =>
    isCounty(code) ? COUNTIES[code].name : (countries[code] ?? code);

  function calendarDay(day: string, thisYear: Intl.DateTimeFormatOptions): string {
    const date = DateTime.fromISO(day, { locale });
    const more = date.hasSame(DateTime.now(), "year") ? thisYear : ({ year: "numeric" } as const);
    return date.toLocaleString({ day: "numeric", month: "short", ...more });
  }

  const day = (value: string): string => calendarDay(value, { weekday: "short" });

  return {
    money: (amount, currency) =>
      amount.toLocaleString(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
      }),
    number: (value) => plain.format(value),
    rating: (value) => tenths.format(value),
    day,
    // Hermes has no `DateTimeFormat.formatRange`.
    dayRange: (from, to) =>
      from === to ? day(from) : `${calendarDay(from, {})} – ${calendarDay(to, {})}`,
    region,
    place: ({ label, county, country }) => {
      const area = region(county ?? country);
      return area === label ? label : `${label}, ${area}`;
    },
    route: (from, to) => routeText(from.label, to?.label),
  };
}

const created: Partial<Record<Language, Formats>> = {};

export function formatsFor(language: Language): Formats {
  return (created[language] ??= createFormats(language));
}

/** "Verona → Cluj-Napoca", or one name alone when there is no other. */
export function routeText(from?: string | null, to?: string | null): string {
  return [from, to].filter(Boolean).join(" → ");
}
