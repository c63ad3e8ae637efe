import { sameCodeItem } from "@rafta/core/item";
import { amountAsTyped } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askSameCode, usePriceParser } from "@/components/item";
import { useArchive } from "@/hooks/useArchive";
import { write } from "@/hooks/write";
import { useLanguage } from "@/i18n";
import { getPurchaseFields, mergePurchase } from "../_lib/purchase";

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
  const [isSaving, setIsSaving] = useState(false);
  const isCurrencyLocked = item.currentValue !== null;

  function changePriceText(text: string) {
    setPriceText(text);
    setError(undefined);
  }

  /** Resolves to whether the purchase was stored. */
  async function savePurchase(fields: ReturnType<typeof getPurchaseFields>) {
    const purchased = { ...item, ...fields };
    const duplicate =
      item.code &&
      sameCodeItem(archive.findItemsByProduct(item.code), purchased);
    if (duplicate) {
      const choice = await askSameCode(duplicate, purchased);
      if (choice === null) return false;
      if (choice === "addCopy") {
        return write(
          () => mergePurchase(archive, purchased, duplicate.id),
          t("wishlist.copyAdded", { title: duplicate.title }),
        );
      }
    }
    return write(
      () => archive.updateItems([item.id], () => fields),
      t("wishlist.moved", { title: item.title }),
    );
  }

  async function submitForm() {
    if (isSaving) return;
    const price = parsePrice(priceText, currency, { isCurrencyLocked });
    if (!price.ok) return setError(price.error);
    setIsSaving(true);
    const isSaved = await savePurchase(getPurchaseFields(item, price));
    setIsSaving(false);
    if (isSaved) onSaved();
  }

  return {
    priceText,
    changePriceText,
    currency,
    setCurrency,
    isCurrencyLocked,
    error,
    isSaving,
    submitForm,
  };
}
