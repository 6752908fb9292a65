import fc from "fast-check";
import { expect, test } from "vitest";

import { emailSchema, phoneSchema } from "./accounts";
import { daySchema, text } from "./fields";
import { priceSchema, toMinorUnits } from "./money";
import { check } from "./validation";

function read(schema, typed) {
  const checked = check(schema, typed);
  return checked.ok ? checked.value : checked.fields.body;
}

test.each([
  ["0722 123 456", "+40722123456"],
  ["0040 722-123-456", "+40722123456"],
  ["(0264) 591 234", "+40264591234"],
  ["+49 151 23456789", "+4915123456789"],
  ["0722 123", "invalid_phone"],
  ["  ", "required"],
])("the phone number %j reads as %s", (typed, result) => {
  expect(read(phoneSchema, typed)).toBe(result);
});

test.each([
  [" Ana.Pop@Example.RO ", "ana.pop@example.ro"],
  ["ana@example", "invalid_email"],
  ["ana@example.ro\r\nBcc: x@example.ro", "invalid_email"],
])("the address %j reads as %s", (typed, result) => {
  expect(read(emailSchema, typed)).toBe(result);
});

test.each([
  [0, "not_positive"],
  [1_000_000.01, "too_big:1000000"],
  [10.005, "too_many_decimals"],
  ["900 lei", "not_a_number"],
])("the price %j is refused as %s", (price, cause) => {
  expect(read(priceSchema, price)).toBe(cause);
});

test("every price in bani is taken, and stored without loss", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), (bani) => {
      expect(toMinorUnits(read(priceSchema, Number((bani / 100).toFixed(2))))).toBe(bani);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("what the database can't hold is refused by its cause", () => {
  expect(read(text(10), "a\0b")).toBe("bad_characters");
  expect(read(text(10), "a\ud83d")).toBe("bad_characters");
  expect(read(text(10), "🚚 șț")).toBe("🚚 șț");
  expect(read(daySchema, "2027-02-30")).toBe("invalid_date");
  expect(read(daySchema, "0000-01-01")).toBe("invalid_date");
});
