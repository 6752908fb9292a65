import fc from "fast-check";
import { expect, test } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();

const region = fc.constantFrom("RO", "RO-CJ", "RO-IS", "RO-B", "IT", "DE", "HU");
const coverage = fc.record({
  regions: fc.array(region, { maxLength: 3 }),
  routes: fc.array(fc.record({ from: region, to: region }), { maxLength: 5 }),
});
const pin = fc.constantFrom(PINS.cluj, PINS.iasi, PINS.bucharest, PINS.milan, PINS.stuttgart);
const load = fc.oneof(
  { weight: 5, arbitrary: fc.record({ pickup: pin, dropoff: pin }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("assistance"), pickup: pin }) },
);
const some = (item, count) => fc.array(item, { minLength: count, maxLength: count });

/** The rule in the specification's own words, with no keys. */
function matches({ regions, routes }, { pickup, dropoff }) {
  const isIn = (place, area) => place !== null && (place.county === area || place.country === area);
  return (
    regions.some((area) => isIn(pickup, area)) ||
    routes.some(({ from, to }) => isIn(pickup, from) && isIn(dropoff, to))
  );
}

const idsOf = (requests) => requests.map(({ id }) => id);

test("the feed, page by page, and the carriers told both follow the matching rule", async () => {
  const market = [];
  let pagesTurned = 0;

  async function scenario(coverages, loads, arrival) {
    const customer = await server.customer();
    const carriers = await Promise.all(coverages.map((covered) => server.carrier(covered)));
    const postedBefore = market.length;
    for (const content of loads) market.push(await customer.post(content));

    for (const [at, carrier] of carriers.entries()) {
      const expected = market.filter((request) => matches(coverages[at], request)).reverse();
      const seen = [];
      let cursor;
      do {
        const page = await carrier.call("GET /requests/for-you", { query: { cursor } });
        seen.push(...page.items);
        cursor = page.nextCursor;
        if (cursor) pagesTurned++;
        if (cursor) market.push(await customer.post(arrival));
      } while (cursor);
      expect(idsOf(seen)).toEqual(idsOf(expected));
    }

    await server.settle();
    for (const [at, carrier] of carriers.entries()) {
      const expected = market
        .slice(postedBefore)
        .filter((posted) => matches(coverages[at], posted));
      const told = (await carrier.list("GET /notifications")).map(({ requestId }) => requestId);
      expect(told.sort()).toEqual(idsOf(expected).sort());
    }
  }

  await fc.assert(fc.asyncProperty(some(coverage, 5), some(load, 20), load, scenario), {
    seed: 4,
    numRuns: 5,
    endOnFailure: true,
  });
  expect(pagesTurned).toBeGreaterThan(10);
});
