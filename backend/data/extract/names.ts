import { foldText } from "@incotro/domain/fold-text";
import { LANGUAGES } from "@incotro/domain/languages";
import { COUNTIES, isCounty, type RegionCode } from "@incotro/domain/regions";

import { NAME_KINDS, type NameKind, type StoredNames, withInitials } from "../gazetteer-file";
import type { SourceLocality } from "./localities";

type Name = [folded: string, kind: NameKind];

/** Smaller places abroad are known by one name. */
const WELL_KNOWN_POPULATION = 10_000;

// Capitalised words in our languages' scripts: not airport codes or machine transliterations.
const WRITTEN_NAME = /^(?=\p{Lu}.*\p{Ll})[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\P{L}]+$/u;

export function namesOfLocality({ label, otherNames, region, population }: SourceLocality): Name[] {
  const words = foldText(label).split(" ");
  const isWellKnown = isCounty(region) || region === "MD" || population >= WELL_KNOWN_POPULATION;
  const others = isWellKnown ? otherNames.filter((name) => WRITTEN_NAME.test(name)) : [];
  return [
    [words.join(" "), NAME_KINDS.label],
    ...others.map((name): Name => [foldText(name), NAME_KINDS.otherName]),
    // "Severin" finds Drobeta-Turnu Severin; "de" and "Jos" are no use alone.
    ...words.flatMap((word, index): Name[] =>
      word.length > 3 ? [[words.slice(index).join(" "), NAME_KINDS.lastWords]] : [],
    ),
    [withInitials(words), NAME_KINDS.initials],
  ];
}

export function namesOfRegion(code: RegionCode): Name[] {
  const names = isCounty(code)
    ? [COUNTIES[code].name, code.replace("RO-", "")]
    : (["long", "short"] as const)
        .flatMap((style) =>
          LANGUAGES.map(
            (language) =>
              new Intl.DisplayNames(language, { type: "region", style }).of(code) ?? code,
          ),
        )
        .concat(code);
  return names.map((name) => [foldText(name), NAME_KINDS.label]);
}

/** Sorts the names of many things. Where one thing has a name twice, the first kind stands. */
export function storeNames(namesById: Name[][]): StoredNames {
  const entries = namesById
    .flatMap((names, id) =>
      [...new Map(names.toReversed())].map(([name, kind]) => ({ name, id, kind })),
    )
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
  return {
    text: entries.map(({ name }) => `${name}\n`).join(""),
    ids: entries.map(({ id }) => id),
    kinds: entries.map(({ kind }) => kind),
  };
}
