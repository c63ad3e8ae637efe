import { readCode } from "@rafta/core/codes";
import { memoizeByKey } from "@rafta/core/memoize";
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
const COMPOUND_SEPARATOR = new RegExp(
  `[-.'’&/\\u2010-\\u2015][0-9${CASED_LETTERS}]`,
);
/** Words joined by punctuation, such as "spider-man" and "s.h.i.e.l.d". */
const COMPOUNDS = new RegExp(
  `[0-9${CASED_LETTERS}]+(?:${COMPOUND_SEPARATOR.source}+)*|[${UNCASED_LETTERS}]+`,
  "g",
);
/** A number that starts no word, as in "sv45", or that has leading zeros. */
const INDIRECT_NUMBERS = new RegExp(
  `[${CASED_LETTERS}]\\d+|(?<!\\d)0\\d+`,
  "g",
);
/** Joining these would make "1.5" match "15". */
const SEPARATED_DIGITS = /\d\W\d/;

/** An uncased letter gets no marker and matches anywhere, because Japanese has no spaces between words. */
const markInitial = memoizeByKey((charCode: number) => {
  const initial = String.fromCharCode(charCode);
  return initial <= "9" ? `#${initial}` : initial.toUpperCase();
});

function markWordStart(word: string): string {
  return markInitial(word.charCodeAt(0)) + word.slice(1);
}

function splitWords(foldedText: string): string[] {
  return foldedText.match(WORDS) ?? [];
}

/** "sv-045" is found by "sv", "045", "45" and "sv045". */
function listSpellings(foldedText: string): string[] {
  const spellings = splitWords(foldedText);
  if (COMPOUND_SEPARATOR.test(foldedText)) {
    for (const compound of foldedText.match(COMPOUNDS) ?? []) {
      if (!SEPARATED_DIGITS.test(compound)) {
        spellings.push(splitWords(compound).join(""));
      }
    }
  }
  for (const match of foldedText.match(INDIRECT_NUMBERS) ?? []) {
    const number = match[0] === "0" ? match : match.slice(1);
    spellings.push(number, number.replace(/^0+(?=\d)/, ""));
  }
  return spellings;
}

export function buildSearchText(text: string): string {
  const markedWords: string[] = [];
  new Set(listSpellings(fold(text))).forEach((word) => {
    const markedWord = markWordStart(word);
    markedWords.push(markedWord === word ? ` ${word}` : markedWord);
  });
  return markedWords.join("");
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
