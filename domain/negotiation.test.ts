import fc from "fast-check";
import { expect, test } from "vitest";

import { allowedActions, tryMove } from "./negotiation";

const FRESH = { status: "pending", stage: "customer_turn", rounds: 0 };

test.each([
  [{}, ["accept", "counter", "decline"], ["counter", "withdraw"]],
  [{ stage: "carrier_turn" }, ["counter", "decline"], ["agree", "counter", "withdraw"]],
  [{ stage: "awaiting_confirmation" }, ["decline"], ["agree", "counter", "withdraw"]],
  [{ rounds: 10 }, ["accept", "decline"], ["withdraw"]],
  [{ rounds: 10, stage: "carrier_turn" }, ["decline"], ["agree", "withdraw"]],
  [{ status: "withdrawn" }, [], []],
])("at %o the customer may %o and the carrier %o", (state, customer, carrier) => {
  expect(allowedActions({ ...FRESH, ...state }, "customer")).toEqual(customer);
  expect(allowedActions({ ...FRESH, ...state }, "carrier")).toEqual(carrier);
});

test("whatever the two try, a booking follows the carrier's word and at most ten counters", () => {
  const attempt = fc.tuple(
    fc.constantFrom("customer", "carrier"),
    fc.constantFrom("counter", "counter", "counter", "agree", "accept"),
  );
  fc.assert(
    fc.property(fc.array(attempt, { maxLength: 40, size: "max" }), (attempts) => {
      let offer = FRESH;
      let lastSpeaker = "carrier";
      for (const [by, action] of attempts) {
        const { next } = tryMove(offer, by, action);
        if (!next) continue;
        if (action === "accept") expect([by, lastSpeaker]).toEqual(["customer", "carrier"]);
        [offer, lastSpeaker] = [next, by];
      }
      expect(offer.rounds).toBeLessThanOrEqual(10);
    }),
    { seed: 1 },
  );
});
