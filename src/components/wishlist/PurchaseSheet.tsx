import type { Item } from "@rafta/core/records";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CurrencyPicker, PriceInput } from "@/components/item";
import { ItemSummary } from "@/components/shelf";
import { Button, Row, Sheet } from "@/ui";
import { usePurchaseForm } from "./_hooks/usePurchaseForm";
import { TargetPrice } from "./_components/TargetPrice";

/** Asks for the purchase price of a wishlist item and moves it to the collection. */
export function PurchaseSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const form = usePurchaseForm(item, onClose);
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
      <Row top gap="md">
        <PriceInput
          autoFocus
          label={t("common.fields.purchasePrice")}
          hint={t("wishlist.priceHint", { quantity: item.quantity })}
          value={form.priceText}
          currency={form.currency}
          error={form.error}
          onChangeText={form.changePriceText}
          onSubmitEditing={form.submitForm}
          style={styles.price}
        />
        {!form.isCurrencyLocked && (
          <CurrencyPicker value={form.currency} onChange={form.setCurrency} />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ price: { flex: 1 } });
