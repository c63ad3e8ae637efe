import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrencySheet } from "@/components/shelf";
import { useKept } from "@/hooks/useKept";
import { defaultCurrencySlot } from "@/lib/settings";
import { MenuTile } from "@/ui";

export function DefaultCurrencyTile() {
  const { t } = useTranslation();
  const [currency, setCurrency] = useKept(defaultCurrencySlot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuTile
        icon="cash-outline"
        label={t("settings.defaultCurrency")}
        detail={currency}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          value={currency}
          onPick={setCurrency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
