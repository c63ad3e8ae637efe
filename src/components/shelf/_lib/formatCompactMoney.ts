import { formatMoney } from "@rafta/core/money";
import type { Language } from "@rafta/core/text";
import BigNumber from "bignumber.js";

/** The number of characters that fit on a line of the narrowest grid card. */
const MAX_LENGTH = 11;
const THOUSAND = { exponent: 3, suffix: { en: "K", tr: " B" } };
const MILLION = { exponent: 6, suffix: { en: "M", tr: " Mn" } };
const LAST_DECIMAL = /([.,]\d)\d$/;

/** Abbreviates an amount longer than `MAX_LENGTH` to thousands or millions, truncated to one decimal. */
export function formatCompactMoney(
  amount: string,
  currency: string,
  language: Language,
): string {
  const fullText = formatMoney(amount, currency, language);
  if (fullText.length <= MAX_LENGTH) return fullText;

  const value = new BigNumber(amount);
  const { exponent, suffix } = value.isLessThan(1e6) ? THOUSAND : MILLION;
  const scaledAmount = value
    .shiftedBy(-exponent)
    .toFixed(2, BigNumber.ROUND_DOWN);
  const scaledText = formatMoney(scaledAmount, currency, language);
  return scaledText.replace(LAST_DECIMAL, "$1") + suffix[language];
}
