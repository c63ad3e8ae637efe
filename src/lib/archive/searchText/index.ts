import { readCode } from "@rafta/core/codes";
import { fold } from "@rafta/core/text";
import { isPlainText, markPlainWords } from "./plainText";
import {
  COMPOUND_SEPARATOR,
  markWordStart,
  splitCompounds,
  splitWords,
} from "./words";

/*
 * Search text is a concatenation of folded words, each with its start marked,
 * so that a word-prefix match is a plain substring test: "Saga 12" is stored as
 * "Saga#12", and the query "sa 1" looks for "Sa" and "#1".
 */

/** In marked words, a number that starts no word, as in "Sv45", or that has leading zeros. */
const INDIRECT_NUMBERS = /[^#\d]\d+|#0\d+/g;
/** Joining these would make "1.5" match "15". */
const SEPARATED_DIGITS = /\d\W\d/;

/** "spider-man" is found by "spider", "man" and "spiderman". */
function markWordsAndCompounds(text: string): string {
  const foldedText = fold(text);
  const words = splitWords(foldedText);
  for (const compound of splitCompounds(foldedText)) {
    if (COMPOUND_SEPARATOR.test(compound) && !SEPARATED_DIGITS.test(compound)) {
      words.push(splitWords(compound).join(""));
    }
  }
  const markedWords = [...new Set(words)].map((word) => {
    const markedWord = markWordStart(word);
    return markedWord === word ? ` ${word}` : markedWord;
  });
  return markedWords.join("");
}

/** "sv045" is also found by "045" and "45". */
function appendIndirectNumbers(markedWords: string): string {
  let searchText = markedWords;
  for (const match of markedWords.match(INDIRECT_NUMBERS) ?? []) {
    const number = match.slice(1);
    for (const spelling of [number, number.replace(/^0+(?=\d)/, "")]) {
      const markedNumber = markWordStart(spelling);
      if (!searchText.includes(markedNumber)) searchText += markedNumber;
    }
  }
  return searchText;
}

export function buildSearchText(texts: readonly (string | null)[]): string {
  const plainTexts: string[] = [];
  let otherWords = "";
  for (const text of texts) {
    if (!text) continue;
    if (isPlainText(text)) plainTexts.push(text);
    else otherWords += markWordsAndCompounds(text);
  }
  return appendIndirectNumbers(markPlainWords(plainTexts) + otherWords);
}

/** Alternative readings of a query. Search text matches if it includes every term of one reading. */
export type SearchQuery = readonly (readonly string[])[];

/** "spider-man" reads as two words or as one. A valid barcode also reads as its GTIN-13. */
export function parseSearchQuery(text: string): SearchQuery {
  const foldedText = fold(text);
  const words = splitWords(foldedText);
  const joinedWords = splitCompounds(foldedText).flatMap((compound) =>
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
