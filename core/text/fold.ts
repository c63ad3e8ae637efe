import { memoizeByKey } from "../memoize";

const BEYOND_ASCII = /[\u0080-\uffff]/;
const EXTENDED_LATIN = /[\u0080-\u024f]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_SPELLING: Record<string, string> = {
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ς: "σ",
};
const SPELLED_OUT = new RegExp(
  `[${Object.keys(PLAIN_SPELLING).join("")}]`,
  "g",
);

function foldUnicode(text: string): string {
  return text
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toLowerCase()
    .replace(SPELLED_OUT, (letter) => PLAIN_SPELLING[letter] ?? letter);
}

/** Spares Turkish and English text the slow call to `normalize`. */
const foldLatinCharacter = memoizeByKey(foldUnicode);

/** Text for matching, without case, accents or the difference between the four Turkish i's. */
export function fold(text: string): string {
  const partlyFolded = text.replace(EXTENDED_LATIN, foldLatinCharacter);
  return BEYOND_ASCII.test(partlyFolded)
    ? foldUnicode(partlyFolded)
    : partlyFolded.toLowerCase();
}
