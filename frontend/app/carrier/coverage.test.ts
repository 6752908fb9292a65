import fc from "fast-check";
import { lanesOf, withLane, withoutLane } from "./coverage";

const region = fc.constantFrom("RO-CJ", "RO-B", "RO", "DE");
const lane = fc.record({ from: region, to: region, andBack: fc.boolean() });
const routeList = fc.array(lane).map((lanes) => lanes.reduce(withLane, []));
const names = (routes) => routes.map(({ from, to }) => `${from}>${to}`).sort();
const seeded = { seed: 1 };

test("the lanes shown stand for exactly the routes stored", () => {
  fc.assert(
    fc.property(routeList, (routes) => {
      const shown = lanesOf(routes).flatMap((each) => withLane([], each));
      expect(names(shown)).toEqual([...new Set(names(routes))]);
    }),
    seeded,
  );
});

test("removing a lane leaves every other lane as it was", () => {
  fc.assert(
    fc.property(routeList, (routes) => {
      const lanes = lanesOf(routes);
      for (const removed of lanes) {
        expect(lanesOf(withoutLane(routes, removed))).toEqual(
          lanes.filter((each) => each !== removed),
        );
      }
    }),
    seeded,
  );
});
