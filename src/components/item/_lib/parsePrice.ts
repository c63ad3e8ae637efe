import { amountAsTyped, DECIMAL_MARKS, parseAmount } from "@rafta/core/money";
import type { Language } from "@rafta/core/text";
import type { TFunction } from "i18next";

export interface Locale {
  language: Language;
  t: TFunction;
}

/** `amount` is null for blank text. `error` is a translated message. */
export type ParsedPrice =
  | { ok: true; amount: string | null; currency: string }
  | { ok: false; error: string };

export interface PriceOptions {
  /** Rejects the sign of any currency other than `currency`. */
  isCurrencyLocked?: boolean;
}

/** The result's currency is that of the sign in `text`, else `currency`. */
export function parsePrice(
  text: string,
  currency: string,
  { language, t }: Locale,
  { isCurrencyLocked }: PriceOptions = {},
): ParsedPrice {
  const decimalMark = DECIMAL_MARKS[language];
  const parsed = parseAmount(text, { decimalMark, currency });
  if (!parsed.ok) {
    return { ok: false, error: t(`item.errors.${parsed.problem}`) };
  }
  const typedCurrency = parsed.currency ?? currency;
  if (isCurrencyLocked && typedCurrency !== currency) {
    return {
      ok: false,
      error: t("item.errors.currencyMismatch", { currency }),
    };
  }
  return { ok: true, amount: parsed.amount, currency: typedCurrency };
}

export function removeCurrencySign(
  text: string,
  currency: string,
  locale: Locale,
): string {
  const price = parsePrice(text, currency, locale);
  return price.ok ? amountAsTyped(price.amount, locale.language) : text;
}
