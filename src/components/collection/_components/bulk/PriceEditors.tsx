import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CurrencyPicker, PriceInput, usePriceParser } from "@/components/item";
import { useDefaultCurrency } from "@/hooks/useKept";
import { Row, Text } from "@/ui";
import { setPrice, type BulkPriceField } from "../../_lib/itemUpdates";
import { ApplyButton } from "./ApplyButton";

export function PriceEditor({ field }: { field: BulkPriceField }) {
  const { t } = useTranslation();
  const parsePrice = usePriceParser();
  const [currency, setCurrency] = useState(useDefaultCurrency());
  const [priceText, setPriceText] = useState("");
  const price = parsePrice(priceText, currency);
  return (
    <>
      <Row top>
        <PriceInput
          autoFocus
          label={t(`common.fields.${field}`)}
          currency={currency}
          value={priceText}
          error={price.ok ? undefined : price.error}
          onChangeText={setPriceText}
          style={styles.priceField}
        />
        <CurrencyPicker
          value={price.ok ? price.currency : currency}
          onChange={setCurrency}
        />
      </Row>
      <ApplyButton
        update={(item) =>
          price.ok ? setPrice(item, field, price.amount, price.currency) : null
        }
        skipReason="otherCurrency"
        isClearing={price.ok && price.amount === null}
        disabled={!price.ok}
      />
    </>
  );
}

export function CurrencyEditor() {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState(useDefaultCurrency());
  return (
    <>
      <CurrencyPicker value={currency} onChange={setCurrency} />
      <Text variant="small" color="muted">
        {t("collection.bulk.currencyHint")}
      </Text>
      <ApplyButton update={() => ({ currency })} />
    </>
  );
}

const styles = StyleSheet.create({ priceField: { flex: 1 } });
