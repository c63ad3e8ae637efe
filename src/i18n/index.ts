// Hermes has no Intl.PluralRules, and without it ICU messages show their source text.
import "intl-pluralrules";
import { LANGUAGES, type Language } from "@rafta/core/text";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import ICU from "i18next-icu";
import { initReactI18next, useTranslation } from "react-i18next";
import { en } from "./en";
import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The first of the phone's preferred languages that Rafta speaks. */
export function phoneLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? "en"
  );
}

export const i18n = createInstance();

void i18n
  .use(ICU)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en }, tr: { translation: tr } },
    lng: phoneLanguage(),
    fallbackLng: "en",
    initAsync: false,
  });

export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : "en";
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
