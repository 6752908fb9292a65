import fc from "fast-check";
import { expect, test } from "vitest";

import { estimateFor } from "./estimate";
import { routeKm } from "./places";

test.each([
  ["vehicle", {}, 324, 972],
  ["freight", {}, 324, 1296],
  ["freight", {}, 37.4, 150],
  ["move", { rooms: 3 }, 324, 1416],
  ["move", { rooms: 1 }, 5, 150],
  ["assistance", {}, 100, undefined],
])("a %s %o over %d km is estimated at %s RON", (type, details, km, total) => {
  expect(estimateFor({ type, details }, km)?.total).toBe(total);
});

test("an estimate is whole, at least 150, and never lower for a longer way", () => {
  const km = fc.double({ min: 0, max: 5000, noNaN: true });
  const cargo = fc.record({
    type: fc.constantFrom("vehicle", "move", "freight"),
    details: fc.record({ rooms: fc.integer({ min: 1, max: 20 }) }),
  });
  fc.assert(
    fc.property(cargo, km, km, (moved, distance, more) => {
      const { total } = estimateFor(moved, distance);
      expect(Number.isInteger(total) && total >= 150).toBe(true);
      expect(estimateFor(moved, distance + more).total).toBeGreaterThanOrEqual(total);
    }),
    { seed: 1 },
  );
});

test("Bucharest is about 324 km from Cluj in a straight line", () => {
  expect(routeKm({ lat: 44.4268, lng: 26.1025 }, { lat: 46.7712, lng: 23.6236 })).toBeCloseTo(
    324,
    0,
  );
});
