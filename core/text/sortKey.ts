import { fold } from "./fold";
import type { Language } from "./language";

/** A tilde sorts after z, so each of these follows every word of the letter before it. */
const TURKISH_PLACE: Record<string, string> = {
  ç: "c~",
  Ç: "c~",
  ğ: "g~",
  Ğ: "g~",
  ı: "h~",
  I: "h~",
  ö: "o~",
  Ö: "o~",
  ş: "s~",
  Ş: "s~",
  ü: "u~",
  Ü: "u~",
};
const TURKISH_LETTERS = /[çÇğĞıIöÖşŞüÜ]/g;

const DECIMALS: Record<string, string> = { "¼": ".25", "½": ".5", "¾": ".75" };
const FRACTIONS = /(\d*)([¼½¾])/g;

/** A dash is a minus only where it opens a number: "#-1", but not "X-23". */
const TOKENS =
  /((?:^|[\s#(])-)?(\d+)(?:\.(\d+))?|[a-z~\u00c0-\u1fff\u3040-\uffff]+/g;

/** The count of digits leads, so that 9 sorts before 10. */
function numberKey(whole: string, decimals = "", negative = false): string {
  const digits = whole.replace(/^0+/, "");
  const fraction = decimals && `.${decimals}`.replace(/\.?0*$/, "");
  const size =
    digits.length < 10
      ? digits.length
      : `:${String(digits.length).padStart(3, "0")}`;
  const key = `${size}${digits}${fraction}`;
  return negative
    ? `-${key.replace(/\d/g, (digit) => String(9 - Number(digit)))}/`
    : key;
}

/**
 * Keys compare with `<` in the language's alphabet, with numbers by value:
 * -1, 0, ½, 2, 13, 13a, 100. Case and punctuation make no difference.
 */
export function sortKey(text: string, language: Language): string {
  let spelled = text
    .replace(/['’~]/g, "")
    .replace(
      FRACTIONS,
      (_, whole: string, part: string) => `${whole || 0}${DECIMALS[part]}`,
    );
  if (language === "tr") {
    spelled = spelled
      .normalize("NFC")
      .replace(TURKISH_LETTERS, (letter) => TURKISH_PLACE[letter] ?? letter);
  }
  const folded = fold(spelled);
  const parts: string[] = [];
  for (let token; (token = TOKENS.exec(folded));) {
    parts.push(token[2] ? numberKey(token[2], token[3], !!token[1]) : token[0]);
  }
  return parts.join(" ");
}

/** Orders two keys, for `Array.prototype.sort`. */
export function compareKeys(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
