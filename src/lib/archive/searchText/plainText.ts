import { createLazy } from "@rafta/core/memoize";
import { fold } from "@rafta/core/text";
import { COMPOUND_SEPARATOR, markWordStart } from "./words";

/*
 * Most Turkish and English text has no compound, and each of its characters
 * folds to one. Such text is folded, split and marked in a single pass.
 */

const ACCENTED_LETTERS = "âçéğıîöşûüÂÇÉĞİÎÖŞÛÜ";

const LETTER_OR_DIGIT = new RegExp(`[0-9a-zA-Z${ACCENTED_LETTERS}]`);
const OTHER_CHARACTER_OR_COMPOUND = new RegExp(
  `[^\\0-\\x7f${ACCENTED_LETTERS}]|${COMPOUND_SEPARATOR.source}\\S`,
);

/** A word's key is a number with one digit from 1 to 36 per character. It is exact for up to 10 characters. */
const KEY_RADIX = 37;

/** How a letter or digit is written inside a word, at the start of one, and in a word's key. */
interface Spelling {
  innerCode: number;
  initialCodes: number[];
  keyDigit: number;
}

function createSpelling(character: string): Spelling | null {
  if (!LETTER_OR_DIGIT.test(character)) return null;
  const letter = fold(character);
  return {
    innerCode: letter.charCodeAt(0),
    initialCodes: Array.from(markWordStart(letter), (marked) =>
      marked.charCodeAt(0),
    ),
    keyDigit: parseInt(letter, 36) + 1,
  };
}

/** Indexed by character code, up to the end of Latin Extended-A. Null for a separator. */
const getSpellings = createLazy(() =>
  Array.from({ length: 0x180 }, (_, charCode) =>
    createSpelling(String.fromCharCode(charCode)),
  ),
);

export function isPlainText(text: string): boolean {
  return !OTHER_CHARACTER_OR_COMPOUND.test(text);
}

/** The marked words of `plainTexts`, concatenated. Repeats of a word with an exact key are omitted. */
export function markPlainWords(plainTexts: readonly string[]): string {
  const spellings = getSpellings();
  const charCodes: number[] = [];
  const usedKeys: number[] = [];
  let codeCount = 0;
  for (const text of plainTexts) {
    const { length } = text;
    for (let index = 0; index < length; index++) {
      const initial = spellings[text.charCodeAt(index)];
      if (!initial) continue;

      const wordStart = codeCount;
      let key = initial.keyDigit;
      for (const code of initial.initialCodes) charCodes[codeCount++] = code;
      while (++index < length) {
        const spelling = spellings[text.charCodeAt(index)];
        if (!spelling) break;
        charCodes[codeCount++] = spelling.innerCode;
        key = key * KEY_RADIX + spelling.keyDigit;
      }

      if (usedKeys.includes(key)) codeCount = wordStart;
      else if (key <= Number.MAX_SAFE_INTEGER) usedKeys.push(key);
    }
  }
  charCodes.length = codeCount;
  return String.fromCharCode.apply(null, charCodes);
}
