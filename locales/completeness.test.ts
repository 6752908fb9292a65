import { LANGUAGES } from "@incotro/domain/languages";
import { describe, expect, test } from "vitest";
import { localeTag } from "./locale-tags";
import { readWords } from "./read-words";

const COUNT = /\{\{count\b/;
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersOf(text) {
  return [...new Set(text.match(/\{\{.*?\}\}|<\/?\w+>/g))].sort();
}

const english = new Map(flatten(readWords("en")));

// By its suffix alone, the error code `too_many` would pass for a plural.
function isPlural(key) {
  return PLURAL_SUFFIX.test(key) && english.has(key.replace(PLURAL_SUFFIX, "_other"));
}

describe.each(LANGUAGES)("%s", (language) => {
  const words = new Map(flatten(readWords(language)));
  const plurals = new Intl.PluralRules(localeTag(language));
  const forms = plurals.resolvedOptions().pluralCategories;

  test("has every key in each of its plural forms, and no other key", () => {
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        isPlural(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
      ),
    );
    expect({
      missing: [...wanted].filter((key) => !words.get(key)?.trim()),
      extra: [...words.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("keeps the placeholders of the English text", () => {
    // "One offer" may spell its number out, unless that form also serves 0 (French) or 21 (Ukrainian).
    const oneMeansOne = plurals.select(0) !== "one" && plurals.select(21) !== "one";
    const differing = [...words].filter(([key, text]) => {
      const source = english.get(key.replace(PLURAL_SUFFIX, "_other")) ?? text;
      const spelledOut = oneMeansOne && key.endsWith("_one");
      const required = (name) => !(spelledOut && COUNT.test(name));
      return (
        String(placeholdersOf(text).filter(required)) !==
        String(placeholdersOf(source).filter(required))
      );
    });
    expect(differing).toEqual([]);
  });
});

test("every English text that shows a count has plural forms", () => {
  const counted = [...english].filter(([, text]) => COUNT.test(text));
  expect(counted.filter(([key]) => !isPlural(key))).toEqual([]);
});

test("Romanian is written with comma letters, never cedillas", () => {
  expect(flatten(readWords("ro")).filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});
