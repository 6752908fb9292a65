import { LANGUAGES } from "@incotro/domain/languages";
import { COUNTRY_CODES } from "@incotro/domain/regions";
import { afterAll, expect, test, vi } from "vitest";
import { formatsFor } from "./formats";
import { translatorFor } from "./translator";

vi.setSystemTime("2027-03-01T12:00:00Z");
afterAll(() => vi.useRealTimers());

const plainSpaces = (text) => text.replace(/\s/g, " ");

test.each([
  ["ro", 1200, "RON", "1.200 RON"],
  ["ro", 1200.5, "RON", "1.200,50 RON"],
  ["en", 1200.5, "EUR", "€1,200.50"],
  ["de", 250, "EUR", "250 €"],
])("in %s, %d %s reads %s", (language, amount, currency, text) => {
  expect(plainSpaces(formatsFor(language).money(amount, currency))).toBe(text);
});

test("a day names its year only when that is another one", () => {
  const { day, dayRange } = formatsFor("en");
  expect(day("2027-03-10")).toBe("Wed 10 Mar");
  expect(day("2025-03-10")).toBe("10 Mar 2025");
  expect(dayRange("2027-03-10", "2027-03-10")).toBe("Wed 10 Mar");
  expect(dayRange("2027-12-30", "2028-01-02")).toBe("30 Dec – 2 Jan 2028");
});

test("a place shows its county at home and its country abroad, never its own name twice", () => {
  const { place } = formatsFor("ro");
  expect(place({ label: "Florești", county: "RO-CJ", country: "RO" })).toBe("Florești, Cluj");
  expect(place({ label: "Verona", county: null, country: "IT" })).toBe("Verona, Italia");
  expect(place({ label: "Iași", county: "RO-IS", country: "RO" })).toBe("Iași");
});

test.each(LANGUAGES)("every country has a name in %s", (language) => {
  expect(COUNTRY_CODES.filter((code) => formatsFor(language).region(code) === code)).toEqual([]);
});

test("the server's translators keep their own language, side by side", () => {
  const [romanian, english] = [translatorFor("ro"), translatorFor("en")];
  expect(romanian("terms.offers", { count: 20 })).toBe("20 de oferte");
  expect(english("terms.offers", { count: 20 })).toBe("20 offers");
});
