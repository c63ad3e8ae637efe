import type { Language } from "../text";
import { MONTH_NAMES } from "./months";

/** "1993", "May 1993" or "12 May 1993". No instant is involved, so no time zone can move it. */
export function formatCalendarDate(date: string, language: Language): string {
  const [year, month, day] = date.split("-");
  return [
    day && Number(day),
    month && MONTH_NAMES[language][Number(month) - 1],
    year,
  ]
    .filter(Boolean)
    .join(" ");
}
