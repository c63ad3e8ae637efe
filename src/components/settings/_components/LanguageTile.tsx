import { LANGUAGES, type Language } from "@rafta/core/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import { languageSlot } from "@/lib/settings";
import { Choice, Column, MenuTile, Sheet } from "@/ui";

/** Not translated, so that users can find their language from either one. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  tr: "Türkçe",
  en: "English",
};

export function LanguageTile() {
  const { t } = useTranslation();
  const activeLanguage = useLanguage();
  const [languageOverride, setLanguageOverride] = useKept(languageSlot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t("settings.language");
  return (
    <>
      <MenuTile
        icon="language-outline"
        label={label}
        detail={NATIVE_LANGUAGE_NAMES[activeLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Column role="radiogroup" aria-label={label} gap="none">
            {[null, ...LANGUAGES].map((language) => (
              <Choice
                key={language ?? "system"}
                kind="radio"
                label={
                  language
                    ? NATIVE_LANGUAGE_NAMES[language]
                    : t("settings.systemLanguage")
                }
                checked={language === languageOverride}
                onChange={() => {
                  setIsSheetOpen(false);
                  setLanguageOverride(language);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
