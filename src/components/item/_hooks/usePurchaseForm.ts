import { amountAsTyped } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useLanguage } from "@/i18n";
import type { PriceEntry } from "../_components/inputs/PriceAndCurrencyInput";
import { getPurchaseFields } from "../_lib/purchase";
import { createEditSubmission } from "../_lib/saveItem";
import { submitItem } from "../_lib/submitItem";
import { usePriceParser } from "./usePriceParser";

export function usePurchaseForm(item: Item, onSaved: (itemId: string) => void) {
  const { t } = useTranslation();
  const language = useLanguage();
  const archive = useArchive();
  const parsePrice = usePriceParser();
  const [entry, setEntry] = useState({
    priceText: amountAsTyped(item.purchasePrice, language),
    currency: item.currency,
  });
  const [error, setError] = useState<string>();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const isCurrencyLocked = item.currentValue !== null;

  function changeEntry(nextEntry: PriceEntry) {
    setEntry(nextEntry);
    setError(undefined);
  }

  async function savePurchase() {
    const price = parsePrice(entry.priceText, entry.currency, {
      isCurrencyLocked,
    });
    if (!price.ok) return setError(price.error);
    const savedId = await submitItem(
      archive,
      createEditSubmission(item, getPurchaseFields(item, price)),
      t("wishlist.moved", { title: item.title }),
    );
    if (savedId !== null) onSaved(savedId);
  }

  return {
    entry,
    changeEntry,
    isCurrencyLocked,
    error,
    isSaving,
    submitForm: () => runTask(savePurchase),
  };
}
