import { useCallback } from "react";
import { parsePrice, type PriceOptions } from "../_lib/parsePrice";
import { useLocale } from "./useLocale";

/** Returns `parsePrice` bound to the app's language. */
export function usePriceParser() {
  const locale = useLocale();
  return useCallback(
    (text: string, currency: string, options?: PriceOptions) =>
      parsePrice(text, currency, locale, options),
    [locale],
  );
}
