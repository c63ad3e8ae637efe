import { STORED_AMOUNT } from "./amounts";
import { currencyOfSign } from "./currencies";

export type DecimalMark = "." | ",";

export type AmountProblem =
  "notANumber" | "negative" | "tooManyDecimals" | "tooLarge";

/** Blank text gives a null amount. The currency is null unless one was written. */
export type ParsedAmount =
  | { ok: true; amount: string | null; currency: string | null }
  | { ok: false; problem: AmountProblem };

interface AmountOptions {
  /** Only settles "1.250" and "1,250". Anywhere else either mark is understood. */
  decimalMark: DecimalMark;
  /** The currency in use, which a shared sign such as "$" is taken to mean. */
  currency?: string;
}

const LONGEST_TEXT = 40;
const WHOLE_DIGITS = 9;
const SIGN_FIGURE_SIGN = /^([^\d.,]*)([\d.,' ]+)([^\d.,]*)\.?$/;
/** Captures the whole part, its group mark, the decimal mark and the fraction. */
const FIGURE = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/;
/** Full-width forms, which Japanese keyboards type, a curly apostrophe, or whitespace other than a space. */
const IRREGULAR_CHARACTER = /[\uff00-\uffef’]|[^\S ]/;

function normalizeCharacters(text: string): string {
  if (!IRREGULAR_CHARACTER.test(text)) return text;
  return text
    .replace(/[\uff00-\uffef]/g, (wide) => wide.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replaceAll("’", "'");
}

/** The digits on each side of the decimal mark, or null when the marks make no sense. */
function splitFigure(figure: string, decimalMark: DecimalMark) {
  const [, whole = "", groupMark, mark, fraction = ""] =
    FIGURE.exec(figure) ?? [];
  if (!whole && !fraction) return null;
  if (!groupMark) return { whole, fraction };
  if (groupMark === mark) return null;
  const groups = whole.split(groupMark);
  const isDecimal = groupMark === decimalMark && groups.length === 2 && !mark;
  return isDecimal
    ? { whole: groups[0]!, fraction: groups[1]! }
    : { whole: groups.join(""), fraction };
}

/** Reads a price as people write it. It never rounds and never guesses. */
export function parseAmount(
  text: string,
  { decimalMark, currency: inUse }: AmountOptions,
): ParsedAmount {
  if (STORED_AMOUNT.test(text))
    return { ok: true, amount: text, currency: null };

  const normalizedText = normalizeCharacters(text).trim();
  if (normalizedText === "") return { ok: true, amount: null, currency: null };
  if (normalizedText.length > LONGEST_TEXT)
    return { ok: false, problem: "notANumber" };

  const unsigned = normalizedText.replace(/^(\D*)[-−]/, "$1");
  const [, before = "", figure = "", after = ""] =
    SIGN_FIGURE_SIGN.exec(unsigned) ?? [];
  const parts = splitFigure(figure.trim(), decimalMark);
  // In "$20 CAD" the code says which dollar is meant.
  const [last, first] = [after.trim(), before.trim()].filter(Boolean);
  const currency = last ? currencyOfSign(last, inUse) : null;
  const signsAgree = currency
    ? !first || currencyOfSign(first, currency) === currency
    : !last;
  if (!parts || !signsAgree) return { ok: false, problem: "notANumber" };
  if (unsigned !== normalizedText) return { ok: false, problem: "negative" };
  if (parts.fraction.length > 2) {
    return { ok: false, problem: "tooManyDecimals" };
  }

  const whole = parts.whole.replace(/^0+/, "") || "0";
  if (whole.length > WHOLE_DIGITS) return { ok: false, problem: "tooLarge" };
  const amount = `${whole}.${parts.fraction.padEnd(2, "0")}`;
  return { ok: true, amount, currency };
}
