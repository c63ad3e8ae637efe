import { readCode } from "@rafta/core/codes";
import { fold } from "@rafta/core/text";

/*
 * Search text is a concatenation of folded words, each with its start marked,
 * so that a word-prefix match is a plain substring test: "Saga 12" is stored as
 * "Saga#12", and the query "sa 1" looks for "Sa" and "#1".
 */

/** Latin, Greek and Cyrillic. */
const CASED_LETTERS = "a-z\\u00f8-\\u052f";
/** Scripts without case, and emoji. U+30FB, the katakana middle dot, is punctuation. */
const UNCASED_LETTERS = "\\u0530-\\u1fff\\u3040-\\u30fa\\u30fc-\\ufdff";

const WORD = `[0-9${CASED_LETTERS}]+|[${UNCASED_LETTERS}]+`;
const WORDS = new RegExp(WORD, "g");
/** Words joined by punctuation, such as "spider-man" and "s.h.i.e.l.d". */
const COMPOUNDS = new RegExp(
  `[0-9${CASED_LETTERS}]+(?:[-.'’&/\\u2010-\\u2015][0-9${CASED_LETTERS}]+)*|[${UNCASED_LETTERS}]+`,
  "g",
);
const SIMPLE_WORD = /^(?:[a-z]+|[1-9]\d*)$/;
const NUMBERS = /\d+/g;
/** Joining these would make "1.5" match "15". */
const SEPARATED_DIGITS = /\d\W\d/;

/** An uncased word gets no marker and matches anywhere, because Japanese has no spaces between words. */
function markWordStart(word: string): string {
  const first = word.charAt(0);
  return first <= "9" ? `#${word}` : first.toUpperCase() + word.slice(1);
}

function splitWords(foldedText: string): string[] {
  return foldedText.match(WORDS) ?? [];
}

/** "sv-045" is found by "sv", "045", "45" and "sv045". */
function listSpellings(compound: string): string[] {
  const words = splitWords(compound);
  const numbers = compound.match(NUMBERS) ?? [];
  return [
    ...words,
    ...(SEPARATED_DIGITS.test(compound) ? [] : [words.join("")]),
    ...numbers,
    ...numbers.map((number) => number.replace(/^0+(?=\d)/, "")),
  ];
}

export function buildSearchText(text: string): string {
  const words = new Set<string>();
  for (const compound of fold(text).match(COMPOUNDS) ?? []) {
    if (SIMPLE_WORD.test(compound)) words.add(compound);
    else for (const spelling of listSpellings(compound)) words.add(spelling);
  }
  let searchText = "";
  for (const word of words) {
    const markedWord = markWordStart(word);
    searchText += markedWord === word ? ` ${word}` : markedWord;
  }
  return searchText;
}

const CHAR_CODE_A = 65;
const ALPHABET_LENGTH = 26;

/** A bit for each of the letters A to Z that starts a word in `searchText`. */
export function getInitialsMask(searchText: string): number {
  let mask = 0;
  for (let index = 0; index < searchText.length; index++) {
    const bit = searchText.charCodeAt(index) - CHAR_CODE_A;
    if (bit < ALPHABET_LENGTH && bit >= 0) mask |= 1 << bit;
  }
  return mask;
}

/** Alternative readings of a query. Search text matches if it includes every term of one reading. */
export type SearchQuery = readonly (readonly string[])[];

/** "spider-man" reads as two words or as one. A valid barcode also reads as its GTIN-13. */
export function parseSearchQuery(text: string): SearchQuery {
  const foldedText = fold(text);
  const words = splitWords(foldedText);
  const joinedWords = (foldedText.match(COMPOUNDS) ?? []).flatMap((compound) =>
    SEPARATED_DIGITS.test(compound) && !/^97[89]-/.test(compound)
      ? splitWords(compound)
      : splitWords(compound).join(""),
  );
  const readings = [words];
  if (joinedWords.length < words.length) readings.push(joinedWords);
  const { gtin13 } = readCode(text);
  if (gtin13 && gtin13 !== text) readings.push([gtin13]);
  return readings.map((reading) => reading.map(markWordStart));
}

export function isSearchMatch(searchText: string, query: SearchQuery): boolean {
  return query.some((terms) =>
    terms.every((term) => searchText.includes(term)),
  );
}
