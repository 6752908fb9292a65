import fc from "fast-check";
import { draftOf, firstStepWith, isBlank, newDraft, readDraft } from "./request-draft";

const TODAY = "2027-03-10";
const freight = {
  id: "0b0f4f0e-6c1d-4f55-9a57-0d5f6f1f2a11",
  type: "freight",
  details: { weightKg: 800, lengthCm: 120, widthCm: 80, heightCm: 150, pallets: 2 },
  pickup: { lat: 46.77, lng: 23.62 },
  dropoff: { lat: 44.43, lng: 26.1 },
  dateFrom: TODAY,
  dateTo: "2027-03-12",
};

test("opening a request for editing changes none of its numbers", () => {
  const thousandths = fc.integer({ min: 1, max: 3_000_000 }).map((whole) => whole / 1000);
  fc.assert(
    fc.property(thousandths, thousandths, (weightKg, lengthCm) => {
      const details = { ...freight.details, weightKg, lengthCm };
      expect(readDraft(draftOf({ ...freight, details }, []), TODAY).value.details).toEqual(details);
    }),
    { seed: 1 },
  );
});

test("what was typed for another type is neither checked nor sent", () => {
  const draft = draftOf(freight, []);
  const details = { ...draft.details, weightKg: "heavy", problem: "fuel" };
  const { value } = readDraft({ ...draft, type: "assistance", details }, "2027-06-01");
  expect(value).toEqual({
    type: "assistance",
    details: { problem: "fuel", road: "", direction: "" },
    pickup: freight.pickup,
    photos: [],
    description: "",
  });
});

test("a start that has passed sends a draft back to its dates, but an edit may keep it", () => {
  const draft = draftOf(freight, []);
  expect(firstStepWith(readDraft(draft, "2027-03-11").fields)).toBe("where");
  expect(readDraft(draft, "2027-03-11", TODAY).ok).toBe(true);
});

test("picking a type alone leaves no draft behind", () => {
  expect(isBlank(newDraft({ type: "move" }))).toBe(true);
  expect(isBlank(newDraft({ type: "move", description: "A piano" }))).toBe(false);
});
