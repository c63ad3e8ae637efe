const FORMULA = /^\s*[=+\-@]/;
const BOOLEAN = /^(true|false|doğru|yanl[ıi]ş)$/i;

const MONTH_NAME = [
  "jan(uary)?|feb(ruary)?|mar(ch|t)?|apr(il)?|may(ıs)?|june?|july?|aug(ust)?",
  "sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|ocak?|şub(at)?|nis(an)?",
  "haz(iran)?|tem(muz)?|ağu(stos)?|eyl(ül)?|ekim?|kas(ım)?|ara(lık)?",
].join("|");
/** Text that a spreadsheet converts to a number, date or time: 045, 1/7, 1:43, May 1993. */
const NUMBER_OR_DATE = new RegExp(
  `^(?=\\D*\\d)([\\d\\s.,:/+%$€£₺()e-]|[ap]m\\b|${MONTH_NAME}){1,30}$`,
  "i",
);
/** The only numbers that Excel saves unchanged: no leading zero, at most 11 digits. */
const SHORT_INTEGER = /^(0|[1-9]\d{0,10})$/;

/** A spreadsheet that expects another delimiter starts a new cell after one of these characters. */
const INNER_FORMULA = /([,;\t\r\n])(?='*[ "]*[=+\-@])/g;
const ESCAPED_INNER_FORMULA = /([,;\t\r\n])'(?='*[ "]*[=+\-@])/g;

const STRING_FORMULA = /^="([^"]*)"$/;

/** Ignores leading apostrophes, so that escaping stays reversible for text that has its own. */
function isEscapeRequired(text: string): boolean {
  const content = text.replace(/^'+/, "");
  return (
    (NUMBER_OR_DATE.test(content) && !SHORT_INTEGER.test(content)) ||
    FORMULA.test(content) ||
    BOOLEAN.test(content)
  );
}

/** Inserts an apostrophe before anything that a spreadsheet would evaluate or convert. */
export function escapeCell(text: string): string {
  const escaped = text.replace(INNER_FORMULA, "$1'");
  return isEscapeRequired(escaped) ? `'${escaped}` : escaped;
}

/** Reverses `escapeCell`, and unwraps the `="045"` that other apps write for the same purpose. */
export function unescapeCell(cell: string): string {
  if (cell[0] === "=") return cell.replace(STRING_FORMULA, "$1").trim();
  const hasPrefix = cell[0] === "'" && isEscapeRequired(cell);
  const text = hasPrefix ? cell.slice(1) : cell;
  return text.includes("'") ? text.replace(ESCAPED_INNER_FORMULA, "$1") : text;
}
