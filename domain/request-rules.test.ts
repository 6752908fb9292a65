import fc from "fast-check";
import { expect, test } from "vitest";

import { dayAt } from "./days";
import { expiryOf, windowErrors } from "./request-rules";

test.each([
  ["2027-03-10", "2027-03-10", {}],
  ["2027-03-09", "2027-03-11", { dateFrom: "in_the_past" }],
  ["2027-03-12", "2027-03-11", { dateTo: "ends_before_start" }],
  ["2027-03-12", "2029-03-11", { dateTo: "too_far_ahead" }],
])("on 10 March, a window from %s to %s gives %o", (dateFrom, dateTo, errors) => {
  expect(windowErrors({ dateFrom, dateTo }, "2027-03-10")).toEqual(errors);
});

test("a request expires at the very end of its last day at the pickup, across clock changes", () => {
  const instant = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2029-01-01"),
    noInvalidDate: true,
  });
  const zone = fc.constantFrom(
    "Europe/Bucharest",
    "Europe/Lisbon",
    "Europe/Berlin",
    "Europe/Istanbul",
  );
  fc.assert(
    fc.property(instant, zone, (now, timeZone) => {
      const dateTo = dayAt(now, timeZone);
      const expiry = expiryOf({ type: "freight", dateTo, timeZone }, now);
      expect(dayAt(new Date(expiry.getTime() - 1), timeZone)).toBe(dateTo);
      expect(dayAt(expiry, timeZone) > dateTo).toBe(true);
    }),
    {
      seed: 1,
      examples: [
        [new Date("2027-03-28T00:30Z"), "Europe/Bucharest"],
        [new Date("2027-10-31T00:30Z"), "Europe/Bucharest"],
      ],
    },
  );
});
