import { foldText } from "@incotro/domain/fold-text";

/** Neighbouring words of a query that might be one name. */
export interface Phrase {
  words: string[];
  /** Which of the query's words it takes up, one bit each. */
  positions: number;
  /** How much of the query a match on it explains. */
  weight: number;
  /** It ends the query, so the user may still be typing it. */
  unfinished: boolean;
}

interface Word {
  text: string;
  weight: number;
  /** Words on two sides of a comma never form one name. */
  clause: number;
}

const MOST_WORDS = 12;
const LONGEST_NAME_WORDS = 6;

// Streets are often named after towns, so their words count only when nothing else matches.
export const WEIGHTS = { word: 1, endOfStreet: 1 / 2, street: 1 / 32 };

const STREET_WORD =
  /^(str|strada|bd|bdul|dul|blvd|bulevardul|calea|sos|soseaua|aleea|piata|splaiul|intrarea|via|viale|corso|piazza|rue|avenue|calle|avenida|rua|ul|ulica)$/;
const ADDRESS_LABEL =
  /^(jud|judet|judetul|com|comuna|sat|satul|oras|orasul|mun|municipiul|loc|localitatea|nr|bl|sc|ap|km)$/;
const HOUSE_NUMBER = /^\d{1,3}[a-z]?$/;

function readClause(texts: string[], clause: number): Word[] {
  const streetStart = texts.findIndex((text) => STREET_WORD.test(text));
  const houseNumber = texts.findIndex(
    (text, at) => at > streetStart + 1 && HOUSE_NUMBER.test(text),
  );

  function weightAt(at: number): number {
    if (houseNumber !== -1)
      return at >= streetStart && at <= houseNumber ? WEIGHTS.street : WEIGHTS.word;
    if (streetStart === -1 || at < streetStart) return WEIGHTS.word;
    // With no number to end the street, its last word may be the town: "strada Lungă Brașov".
    return at === texts.length - 1 ? WEIGHTS.endOfStreet : WEIGHTS.street;
  }

  return texts.map((text, at) => ({
    text,
    clause,
    weight: ADDRESS_LABEL.test(text) || /\d/.test(text) ? WEIGHTS.street : weightAt(at),
  }));
}

/** Every run of words in a typed place or address that could name a locality or a region. */
export function phrasesOf(query: string): Phrase[] {
  const typed = query
    .split(/[,;]/)
    .flatMap((clause, index) => readClause(foldText(clause).split(" ").filter(Boolean), index));
  const weightiest = new Set(typed.toSorted((a, b) => a.weight - b.weight).slice(-MOST_WORDS));
  const words = typed.filter((word) => weightiest.has(word));

  return words.flatMap((first, start) => {
    const run = words
      .slice(start, start + LONGEST_NAME_WORDS)
      .filter(({ clause }) => clause === first.clause);
    return run.map((last, index) => {
      const taken = run.slice(0, index + 1);
      return {
        words: taken.map(({ text }) => text),
        positions: (2 ** taken.length - 1) << start,
        weight: taken.reduce((sum, { weight }) => sum + weight, 0),
        unfinished: last === typed.at(-1),
      };
    });
  });
}
