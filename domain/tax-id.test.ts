import fc from "fast-check";
import { expect, test } from "vitest";

import { readTaxId } from "./tax-id";

test.each(["14399840", "1590082", "361820", "4264242"])("%s is read however it is typed", (id) => {
  for (const typed of [id, `RO${id}`, ` ro ${id} `, `Ro ${id.slice(0, 3)} ${id.slice(3)}`]) {
    expect(readTaxId(typed)).toBe(id);
  }
});

test.each(["14399841", "1590083", "1234", "12345678", "", "RO", "00", "DE14399840", "12345678901"])(
  "%j is no tax ID",
  (typed) => {
    expect(readTaxId(typed)).toBeUndefined();
  },
);

test("every number has exactly one check digit", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), (number) => {
      expect([..."0123456789"].filter((digit) => readTaxId(`${number}${digit}`))).toHaveLength(1);
    }),
    { seed: 4 },
  );
});
