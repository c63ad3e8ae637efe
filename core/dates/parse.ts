import { monthNamed } from "./months";

export type DateOrder = "dayFirst" | "monthFirst";

/** Blank text, and the "0000-00-00" that stands for it, give a null date. */
export type ParsedDate =
  | { ok: true; date: string | null }
  | { ok: false; problem: "notADate" | "ambiguous" };

const NOT_A_DATE: ParsedDate = { ok: false, problem: "notADate" };
const LONGEST_TEXT = 40;
const YEARS = { first: 1800, last: 2199 };
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;
const ORDINAL = /(\d)(st|nd|rd|th)\b/i;
const WORDS = /[^\s,./\-–年月日]+/g;
const YEAR = /^\d{4}$/;
const DAY_OR_MONTH = /^\d\d?$/;

/** A date as stored, with a day that every month has. */
const STORED_DATE = /^(19|20)\d\d(-(0[1-9]|1[0-2])(-(0[1-9]|1\d|2[0-8]))?)?$/;

const SHORTEST_MONTH_LENGTH = 28;

function isDayInMonth(year: number, month: number, day: number): boolean {
  return (
    day <= SHORTEST_MONTH_LENGTH ||
    day <= new Date(Date.UTC(year, month, 0)).getUTCDate()
  );
}

function formatDatePart(part: number): string {
  return part ? `-${String(part).padStart(2, "0")}` : "";
}

/** A zero month or day is one that the source does not know. */
function createCalendarDate(year: number, month = 0, day = 0): ParsedDate {
  const isValidDay = month ? isDayInMonth(year, month, day) : !day;
  if (year < YEARS.first || year > YEARS.last || month > 12 || !isValidDay) {
    return NOT_A_DATE;
  }
  return { ok: true, date: year + formatDatePart(month) + formatDatePart(day) };
}

function splitDateWords(text: string): string[] {
  const separatedText = text
    .replace(ORDINAL, "$1")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  return separatedText.match(WORDS) ?? [];
}

/**
 * Reads a year, a month or a day into `1993`, `1993-05` or `1993-05-12`.
 * `order` says how to read two numbers before a year. Without it, dots put the
 * day first, 25/12/2019 reads the one way it can, and 03/04/2019 is ambiguous.
 */
export function parseCalendarDate(
  text: string,
  { order }: { order?: DateOrder } = {},
): ParsedDate {
  if (STORED_DATE.test(text)) return { ok: true, date: text };

  const trimmedText = text.trim();
  if (trimmedText === "" || trimmedText === "0000-00-00")
    return { ok: true, date: null };
  if (trimmedText.length > LONGEST_TEXT) return NOT_A_DATE;

  const dateText = trimmedText.replace(TIME_OF_DAY, "");
  const words = splitDateWords(dateText);
  const isYearFirst = YEAR.test(words[0] ?? "");
  const yearWord = (isYearFirst ? words.shift() : words.pop()) ?? "";
  if (!YEAR.test(yearWord) || words.length > 2) return NOT_A_DATE;

  const year = Number(yearWord);
  const [first, second] = words
    .filter((word) => DAY_OR_MONTH.test(word))
    .map(Number);
  const [name, otherName] = words.filter((word) => !DAY_OR_MONTH.test(word));
  if (name) {
    const month = monthNamed(name);
    return month && !otherName
      ? createCalendarDate(year, month, first)
      : NOT_A_DATE;
  }
  if (isYearFirst || first === undefined || second === undefined) {
    return createCalendarDate(year, first, second);
  }

  const dayFirst = createCalendarDate(year, second, first);
  const monthFirst = createCalendarDate(year, first, second);
  if (order) return order === "dayFirst" ? dayFirst : monthFirst;
  if (dateText.includes(".") || !monthFirst.ok || first === second) {
    return dayFirst;
  }
  return dayFirst.ok ? { ok: false, problem: "ambiguous" } : monthFirst;
}
