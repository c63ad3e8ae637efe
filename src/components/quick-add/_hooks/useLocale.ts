import { useMemo } from "react";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { Locale } from "../_lib/resolveRows";

export function useLocale(): Locale {
  const language = useLanguage();
  const currency = useDefaultCurrency();
  return useMemo(() => ({ language, currency }), [language, currency]);
}
