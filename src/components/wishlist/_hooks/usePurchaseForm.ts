import { itemFieldsSchema } from "@rafta/core/item";
import { amountAsTyped } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { submitItem, usePriceParser } from "@/components/item";
import { useArchive } from "@/hooks/useArchive";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useLanguage } from "@/i18n";
import { getPurchaseFields } from "../_lib/purchase";

export function usePurchaseForm(item: Item, onSaved: () => void) {
  const { t } = useTranslation();
  const language = useLanguage();
  const archive = useArchive();
  const parsePrice = usePriceParser();
  const [priceText, setPriceText] = useState(
    amountAsTyped(item.purchasePrice, language),
  );
  const [currency, setCurrency] = useState(item.currency);
  const [error, setError] = useState<string>();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const isCurrencyLocked = item.currentValue !== null;

  function changePriceText(text: string) {
    setPriceText(text);
    setError(undefined);
  }

  async function savePurchase() {
    const price = parsePrice(priceText, currency, { isCurrencyLocked });
    if (!price.ok) return setError(price.error);
    const original = itemFieldsSchema.parse(item);
    const fields = { ...original, ...getPurchaseFields(original, price) };
    const savedId = await submitItem(
      archive,
      { itemId: item.id, original, fields, newPhotos: [] },
      t("wishlist.moved", { title: item.title }),
    );
    if (savedId !== null) onSaved();
  }

  return {
    priceText,
    changePriceText,
    currency,
    setCurrency,
    isCurrencyLocked,
    error,
    isSaving,
    submitForm: () => runTask(savePurchase),
  };
}
