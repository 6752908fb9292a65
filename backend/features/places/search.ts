import type { Place } from "@incotro/domain/places";
import { COUNTY_CODES, type RegionCode } from "@incotro/domain/regions";

import { NAME_KINDS, withInitials } from "../../data/gazetteer-file";
import { gazetteer } from "./gazetteer";
import type { OnMatch } from "./name-index";
import { Shortlist } from "./shortlist";
import { type Phrase, phrasesOf, WEIGHTS } from "./typed-address";

type NamedRegions = Map<RegionCode, Phrase[]>;

// Added to a locality's prominence, where 1 stands for ten times the population.
const BONUS = {
  wholeLabel: 1.5,
  wholeOtherName: 0,
  startOfLabel: 0,
  startOfOtherName: -2,
  slip: -3,
};

const SHORTEST_WITH_SLIP = 4;
/** "Tg", "Rm", "Sf", "St" or a lone initial. */
const ABBREVIATION = /^\p{L}[^aeiou\d]{0,2}$/u;

function matchBonus(kind: number, isWholeName: boolean): number {
  if (kind === NAME_KINDS.label) return isWholeName ? BONUS.wholeLabel : BONUS.startOfLabel;
  return isWholeName ? BONUS.wholeOtherName : BONUS.startOfOtherName;
}

/** A slip in half of a foreign name, or on top of an abbreviation, would match almost anything. */
function isWorthGuessing(kind: number, isWholeName: boolean): boolean {
  return kind === NAME_KINDS.label || (isWholeName && kind !== NAME_KINDS.initials);
}

function isOutsideStreet({ weight }: Phrase): boolean {
  return weight >= WEIGHTS.word;
}

/** Codes such as "CJ" or "DE" count only at the end, as "de" is also a common word. */
function mayNameRegion(phrase: Phrase): boolean {
  return isOutsideStreet(phrase) && (phrase.unfinished || phrase.words.join("").length > 2);
}

function findNamedRegions(phrases: Phrase[]): NamedRegions {
  const named: NamedRegions = new Map();
  for (const phrase of phrases.filter(mayNameRegion)) {
    const found = new Set<RegionCode>();
    gazetteer.regionNames.find(
      { text: phrase.words.join(" "), unfinished: phrase.unfinished },
      (regionId) => found.add(gazetteer.regionNumbered(regionId)),
    );
    for (const region of found.has("RO") ? [...found, ...COUNTY_CODES] : found) {
      named.set(region, [phrase, ...(named.get(region) ?? [])]);
    }
  }
  return named;
}

/** The weight of a locality's name, and of the other words that name its county or country. */
function explainedWeight(name: Phrase, regionPhrases: Phrase[] = []): number {
  if (!isOutsideStreet(name)) return name.weight;
  let { positions, weight } = name;
  for (const phrase of regionPhrases) {
    if (phrase.positions & positions) continue;
    positions |= phrase.positions;
    weight += phrase.weight;
  }
  return weight;
}

/** The localities that best explain a typed name or address, the likeliest first. */
export function searchPlaces(query: string): Place[] {
  const phrases = phrasesOf(query);
  const namedRegions = findNamedRegions(phrases);
  const wholeWeight = phrases.reduce(
    (sum, { words, weight }) => (words.length === 1 ? sum + weight : sum),
    0,
  );
  const shortlist = new Shortlist();

  function consider(phrase: Phrase, isGuess: boolean): OnMatch {
    return (id, kind, isWholeName) => {
      const explained = explainedWeight(phrase, namedRegions.get(gazetteer.regionOf(id)));
      const score = gazetteer.prominenceOf(id) + matchBonus(kind, isWholeName);
      if (!isGuess) return shortlist.add(id, explained, score);
      if (!isWorthGuessing(kind, isWholeName)) return;
      // A guess that still leaves words over must not outweigh a word spelled right.
      const leavesWordsOver = wholeWeight - explained >= WEIGHTS.word;
      shortlist.addGuess(
        id,
        leavesWordsOver ? Math.min(explained, WEIGHTS.word) : explained,
        score + BONUS.slip,
      );
    };
  }

  for (const phrase of phrases) {
    const { words, unfinished } = phrase;
    gazetteer.localityNames.find({ text: words.join(" "), unfinished }, consider(phrase, false));
    if (words.slice(0, -1).some((word) => ABBREVIATION.test(word))) {
      gazetteer.localityNames.find(
        { text: withInitials(words), unfinished },
        consider(phrase, false),
      );
    }
  }
  const regionPhrases = new Set([...namedRegions.values()].flat());
  for (const phrase of phrases.filter(({ weight }) => weight >= WEIGHTS.endOfStreet)) {
    const text = phrase.words.join(" ");
    if (text.length < SHORTEST_WITH_SLIP || regionPhrases.has(phrase)) continue;
    // Four letters with one wrong are the start of too many names to be worth showing.
    const unfinished = phrase.unfinished && text.length > SHORTEST_WITH_SLIP;
    gazetteer.localityNames.findWithSlip({ text, unfinished }, consider(phrase, true));
  }
  return shortlist.ids().map((id) => gazetteer.placeOf(id));
}
