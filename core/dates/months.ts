import { fold, LANGUAGES, type Language } from "../text";

export const MONTH_NAMES: Record<Language, readonly string[]> = {
  en: "January February March April May June July August September October November December".split(
    " ",
  ),
  tr: "Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık".split(
    " ",
  ),
};

const SHORTEST_NAME = 3;
const FOLDED_NAMES = LANGUAGES.flatMap((language) =>
  MONTH_NAMES[language].map((name) => fold(name)),
);

/** 1 to 12 for a month's name or its beginning, in either language. */
export function monthNamed(word: string): number | null {
  const folded = fold(word);
  if (folded.length < SHORTEST_NAME) return null;
  const index = FOLDED_NAMES.findIndex((name) => name.startsWith(folded));
  return index < 0 ? null : (index % 12) + 1;
}
