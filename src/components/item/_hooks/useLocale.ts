import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/i18n";
import type { Locale } from "../_lib/parsePrice";

export function useLocale(): Locale {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => ({ language, t }), [language, t]);
}
