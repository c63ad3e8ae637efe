import { useMemo } from "react";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { NewItemSettings } from "../_lib/resolveRows";

export function useNewItemSettings(): NewItemSettings {
  const language = useLanguage();
  const currency = useDefaultCurrency();
  return useMemo(() => ({ language, currency }), [language, currency]);
}
