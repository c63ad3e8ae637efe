import { amountAsTyped, toCents } from "@rafta/core/money";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { removeCurrencySign, usePriceParser } from "@/components/item";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { Filters } from "../_lib/filters";

interface ParsedRange {
  /** Undefined when both fields are empty or either has an error. */
  range?: Filters["price"];
  minError?: string;
  maxError?: string;
}

/** The text of the filter sheet's price fields, and the range parsed from it. */
export function usePriceRangeInput(initialRange: Filters["price"]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const parsePrice = usePriceParser();
  const defaultCurrency = useDefaultCurrency();
  const [input, setInput] = useState({
    minText: amountAsTyped(initialRange?.min ?? null, language),
    maxText: amountAsTyped(initialRange?.max ?? null, language),
    currency: initialRange?.currency ?? defaultCurrency,
  });

  const parsedRange = useMemo((): ParsedRange => {
    const min = parsePrice(input.minText, input.currency);
    if (!min.ok) return { minError: min.error };
    const max = parsePrice(input.maxText, min.currency);
    if (!max.ok) return { maxError: max.error };
    if (min.amount === null && max.amount === null) return {};
    if (min.amount !== null && max.amount !== null) {
      if (min.currency !== max.currency)
        return { maxError: t("collection.filter.mixedCurrencies") };
      if (toCents(min.amount) > toCents(max.amount))
        return { maxError: t("collection.filter.reversedRange") };
    }
    return {
      range: { min: min.amount, max: max.amount, currency: max.currency },
    };
  }, [input, parsePrice, t]);

  function updateInput(changes: Partial<typeof input>) {
    setInput({ ...input, ...changes });
  }

  /** Also removes typed signs, which would override `currency`. */
  function selectCurrency(currency: string) {
    const locale = { language, t };
    setInput({
      currency,
      minText: removeCurrencySign(input.minText, input.currency, locale),
      maxText: removeCurrencySign(input.maxText, input.currency, locale),
    });
  }

  return { ...input, ...parsedRange, updateInput, selectCurrency };
}
