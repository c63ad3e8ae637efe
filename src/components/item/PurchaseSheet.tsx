import type { Item } from "@rafta/core/records";
import { useTranslation } from "react-i18next";
import { ItemSummary, TargetPrice } from "@/components/shelf";
import { Button, Sheet } from "@/ui";
import { PriceAndCurrencyInput } from "./_components/inputs/PriceAndCurrencyInput";
import { usePurchaseForm } from "./_hooks/usePurchaseForm";

interface Props {
  item: Item;
  /** `itemId` is that of the existing item if the user added another copy. */
  onSaved?(itemId: string): void;
  onClose(): void;
}

/** Asks for the purchase price of a wishlist item and moves it to the collection. */
export function PurchaseSheet({ item, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const form = usePurchaseForm(item, (itemId) => {
    onClose();
    onSaved?.(itemId);
  });
  return (
    <Sheet
      title={t("wishlist.purchaseTitle")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          busy={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <ItemSummary item={item}>
        <TargetPrice item={item} />
      </ItemSummary>
      <PriceAndCurrencyInput
        autoFocus
        label={t("common.fields.purchasePrice")}
        hint={t("wishlist.priceHint", { quantity: item.quantity })}
        value={form.entry}
        isCurrencyLocked={form.isCurrencyLocked}
        error={form.error}
        onChange={form.changeEntry}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
