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
const SEPARATORS = /[\s,./\-–年月日]+/;

/** A zero month or day is one that the source does not know. */
function calendarDate(year: number, month = 0, day = 0): ParsedDate {
  const lastDay = month ? new Date(Date.UTC(year, month, 0)).getUTCDate() : 0;
  if (year < YEARS.first || year > YEARS.last || month > 12 || day > lastDay) {
    return NOT_A_DATE;
  }
  const known = [year, month, day].filter(Boolean);
  return {
    ok: true,
    date: known.map((part) => String(part).padStart(2, "0")).join("-"),
  };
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
  const tidy = text.trim();
  if (tidy === "" || tidy === "0000-00-00") return { ok: true, date: null };
  if (tidy.length > LONGEST_TEXT) return NOT_A_DATE;

  const written = tidy.replace(TIME_OF_DAY, "");
  const words = written
    .replace(ORDINAL, "$1")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .split(SEPARATORS)
    .filter(Boolean);
  const yearAt = words.findIndex((word) => /^\d{4}$/.test(word));
  if (yearAt < 0 || words.length > 3) return NOT_A_DATE;
  if (yearAt !== 0 && yearAt !== words.length - 1) return NOT_A_DATE;

  const year = Number(words[yearAt]);
  const rest = words.filter((_, index) => index !== yearAt);
  const isNumber = (word: string) => /^\d\d?$/.test(word);
  const [first, second] = rest.filter(isNumber).map(Number);
  const [name, otherName] = rest.filter((word) => !isNumber(word));
  if (name) {
    const month = monthNamed(name);
    return month && !otherName ? calendarDate(year, month, first) : NOT_A_DATE;
  }
  if (yearAt === 0 || first === undefined || second === undefined) {
    return calendarDate(year, first, second);
  }

  const dayFirst = calendarDate(year, second, first);
  const monthFirst = calendarDate(year, first, second);
  if (order) return order === "dayFirst" ? dayFirst : monthFirst;
  if (written.includes(".") || !monthFirst.ok || first === second) {
    return dayFirst;
  }
  return dayFirst.ok ? { ok: false, problem: "ambiguous" } : monthFirst;
}
