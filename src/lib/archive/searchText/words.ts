import { memoizeByKey } from "@rafta/core/memoize";

/** Latin, Greek and Cyrillic. */
const CASED_LETTERS = "a-z\\u00f8-\\u052f";
/** Scripts without case, and emoji. U+30FB, the katakana middle dot, is punctuation. */
const UNCASED_LETTERS = "\\u0530-\\u1fff\\u3040-\\u30fa\\u30fc-\\ufdff";

const WORDS = new RegExp(`[0-9${CASED_LETTERS}]+|[${UNCASED_LETTERS}]+`, "g");
export const COMPOUND_SEPARATOR = /[-.'’&/\u2010-\u2015]/;
const COMPOUNDS = new RegExp(
  `[0-9${CASED_LETTERS}]+(?:${COMPOUND_SEPARATOR.source}[0-9${CASED_LETTERS}]+)*|[${UNCASED_LETTERS}]+`,
  "g",
);

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORDS) ?? [];
}

/** Like `splitWords`, but does not split words joined by punctuation, such as "spider-man". */
export function splitCompounds(foldedText: string): string[] {
  return foldedText.match(COMPOUNDS) ?? [];
}

/** An uncased letter gets no marker and matches anywhere, because Japanese has no spaces between words. */
const markInitial = memoizeByKey((charCode: number) => {
  const initial = String.fromCharCode(charCode);
  return initial <= "9" ? `#${initial}` : initial.toUpperCase();
});

export function markWordStart(word: string): string {
  return markInitial(word.charCodeAt(0)) + word.slice(1);
}
