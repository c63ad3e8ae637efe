import BigNumber from "bignumber.js";
import type { Language } from "../text";
import { currencySign } from "./currencies";
import type { DecimalMark } from "./parse";

export const DECIMAL_MARKS: Record<Language, DecimalMark> = {
  en: ".",
  tr: ",",
};

const WITHOUT_CENTS = ["JPY", "KRW", "CLP"];

/** "$1,234.56" or "₺1.234,56". Exact at any size, which Intl's doubles are not. */
export function formatMoney(
  amount: string,
  currency: string,
  language: Language,
): string {
  const value = new BigNumber(amount);
  const sign = currencySign(currency);
  const decimalSeparator = DECIMAL_MARKS[language];
  const decimals =
    value.isInteger() && WITHOUT_CENTS.includes(currency) ? 0 : 2;
  const figure = value.abs().toFormat(decimals, {
    prefix: sign === currency ? `${sign}\u00a0` : sign,
    decimalSeparator,
    groupSeparator: decimalSeparator === "." ? "," : ".",
    groupSize: 3,
  });
  return value.isLessThan(0) ? `-${figure}` : figure;
}

/** An amount as a person would type it: "12,50", "40", or nothing. */
export function amountAsTyped(
  amount: string | null,
  language: Language,
): string {
  return (amount ?? "")
    .replace(/\.00$/, "")
    .replace(".", DECIMAL_MARKS[language]);
}
