import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readTypedNumber } from "./typed-number";

describe("reading a typed number", () => {
  it.each([
    ["1.200,50", 1200.5],
    ["1,200.50", 1200.5],
    ["1 200,5", 1200.5],
    ["1.200", 1200],
    ["1,200", 1200],
    [" 1200 ", 1200],
    ["1.000.000", 1_000_000],
    ["12,5", 12.5],
    ["0,500", 0.5],
    [",5", 0.5],
    ["1200,", 1200],
    ["1.200,", 1200],
    ["1200.505", 1200.505],
    ["-1", -1],
    ["１２", 12],
  ])("reads %j as %d", (text, value) => {
    expect(readTypedNumber(text)).toBe(value);
  });

  it.each([
    "",
    " ",
    "-",
    ",",
    "abc",
    "1,2,3",
    "12 5",
    "1.200.50",
    "1e3",
    "0x10",
    "50 eur",
    "9".repeat(400),
  ])("does not guess at %j", (text) => {
    expect(readTypedNumber(text)).toBeNull();
  });

  it("reads back a price as any European locale writes it", () => {
    const locales = fc.constantFrom("ro", "en", "de", "de-CH", "fr", "pl", "bg", "hu", "es");
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e8 }), locales, (cents, locale) => {
        expect(readTypedNumber((cents / 100).toLocaleString(locale))).toBe(cents / 100);
      }),
      { seed: 1200, numRuns: 1000 },
    );
  });
});
