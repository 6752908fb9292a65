import { streetIn } from "./picked-place";

test.each([
  ["drumul taberei 30 bucuresti", "București", "drumul taberei 30"],
  ["Königstraße 5, Stuttg", "Stuttgart", "Königstraße 5"],
  ["cluj napoca,str. Horea 4A", "Cluj-Napoca", "str. Horea 4A"],
  ["Brasov, Calea Brașov 12 B", "Brașov", "Calea Brașov 12 B"],
  ["sat marginea jud suceava", "Marginea", undefined],
  ["70173 stuttgart", "Stuttgart", undefined],
  ["23 august", "23 August", undefined],
])("searching for %s finds %s and keeps the street %s", (typed, label, street) => {
  expect(streetIn(typed, { label })).toBe(street);
});
