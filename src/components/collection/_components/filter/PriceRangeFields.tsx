import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CurrencyPicker, PriceInput } from "@/components/item";
import { Row } from "@/ui";
import type { usePriceRangeInput } from "../../_hooks/usePriceRangeInput";

export function PriceRangeFields({
  minText,
  maxText,
  currency,
  minError,
  maxError,
  updateInput,
  selectCurrency,
}: ReturnType<typeof usePriceRangeInput>) {
  const { t } = useTranslation();
  return (
    <Row top wrap>
      <PriceInput
        label={t("collection.filter.minPrice")}
        currency={currency}
        value={minText}
        error={minError}
        onChangeText={(text) => updateInput({ minText: text })}
        style={styles.priceField}
      />
      <PriceInput
        label={t("collection.filter.maxPrice")}
        currency={currency}
        value={maxText}
        error={maxError}
        onChangeText={(text) => updateInput({ maxText: text })}
        style={styles.priceField}
      />
      <CurrencyPicker value={currency} onChange={selectCurrency} />
    </Row>
  );
}

const styles = StyleSheet.create({
  priceField: { flexGrow: 1, flexBasis: 110 },
});
