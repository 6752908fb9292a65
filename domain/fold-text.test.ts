import { expect, it } from "vitest";

import { foldText } from "./fold-text";

it.each([
  ["Iaşi", "iasi"],
  ["IAȘI", "iasi"],
  ["  Cluj–Napoca, ", "cluj napoca"],
  ["Łódź", "lodz"],
  ["Gießen", "giessen"],
  ["İSTANBUL", "istanbul"],
  ["Βόλος", "βολοσ"],
  ["S.C. Trans&Co", "s c trans co"],
])("folds %j to %j", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
