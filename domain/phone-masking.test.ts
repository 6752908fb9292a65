import fc from "fast-check";
import { getExampleNumber } from "libphonenumber-js";
import examples from "libphonenumber-js/mobile/examples";
import { describe, expect, it } from "vitest";

import { hasPhoneNumber, HIDDEN_NUMBER, hidePhoneNumbers } from "./phone-masking";
import cases from "./phone-masking.cases.json";
import { COUNTRY_CODES } from "./regions";

const seeded = { seed: 40, numRuns: 3000 };
const two = (value) => String(value).padStart(2, "0");
const between = (min, max) => fc.integer({ min, max });

const mobileNumber = fc
  .tuple(
    fc.constantFrom("0", "+40", "+40 ", "0040 ", "+4 0", "+40 (0)"),
    fc.stringMatching(/^7[2-9]\d{7}$/),
    fc.constantFrom("#########", "### ### ###", "### ## ## ##", "# ## ## ## ##", "### ######"),
    fc.constantFrom(" ", ".", "-", "/", "_", " - ", "\n"),
  )
  .map(([prefix, number, layout, mark]) => {
    const digits = [...number];
    return prefix + layout.replaceAll(" ", mark).replace(/#/g, () => digits.shift());
  });

const figure = fc.oneof(
  fc
    .tuple(between(1, 1e6), fc.constantFrom("ro", "en"), fc.constantFrom("lei", "EUR", "kg", "km"))
    .map(([amount, locale, unit]) => `${amount.toLocaleString(locale)} ${unit}`),
  fc
    .tuple(between(1, 28), between(1, 12), between(2026, 2035), fc.constantFrom(".", "/", "-"))
    .map(([day, month, year, mark]) => [two(day), two(month), year].join(mark)),
  fc.tuple(between(0, 23), between(0, 59)).map((time) => time.map(two).join(":")),
  fc
    .tuple(between(1, 1360), between(1, 250), between(1, 300), fc.constantFrom("x", " x ", "/"))
    .map(([length, width, height, mark]) => `${[length, width, height].join(mark)} cm`),
);

describe("hiding phone numbers", () => {
  it.each(cases.hide)("hides the number in %j", (text) => {
    expect(hasPhoneNumber(text)).toBe(true);
    expect(hidePhoneNumbers(text).replace(/ora 5|1200 |24\/7|07\.01\.2027|08:00/, "")).not.toMatch(
      /\p{N}/u,
    );
  });

  it.each(cases.keep)("leaves %j as it is", (text) => {
    expect(hidePhoneNumbers(text)).toBe(text);
  });

  it.each(COUNTRY_CODES)("hides a mobile number from %s", (country) => {
    const number = getExampleNumber(country, examples);
    expect(hidePhoneNumbers(number.formatInternational())).toBe(HIDDEN_NUMBER);
    expect(hidePhoneNumbers(number.number)).toBe(HIDDEN_NUMBER);
  });

  it("hides a mobile number in any layout, and keeps the figures on both sides of it", () => {
    fc.assert(
      fc.property(figure, mobileNumber, figure, (before, number, after) => {
        expect(hidePhoneNumbers(`${before}, ${number} sau ${after}`)).toBe(
          `${before}, ${HIDDEN_NUMBER} sau ${after}`,
        );
      }),
      seeded,
    );
  });

  it("keeps any list of prices, dates, times and sizes", () => {
    fc.assert(
      fc.property(fc.array(figure, { maxLength: 5 }), (figures) => {
        expect(hidePhoneNumbers(figures.join(", "))).toBe(figures.join(", "));
      }),
      seeded,
    );
  });

  it("never lets nine digits in a row through, whatever surrounds them", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), fc.string(), (before, after) => {
        expect(hidePhoneNumbers(`${before}0722123456${after}`)).not.toContain("722123456");
      }),
      seeded,
    );
  });

  it.each(["1", "0 ", "1, ", "1.000", "+(", "zero ", "12:", "ro12 "])(
    "gets through %j repeated 100,000 times",
    (piece) => {
      expect(hidePhoneNumbers(`${piece.repeat(100_000)} tel 0722123456`)).toMatch(/tel •••$/);
    },
  );
});
