import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  CurrencyPicker,
  PriceAndCurrencyInput,
  usePriceParser,
} from "@/components/item";
import { useDefaultCurrency } from "@/hooks/useKept";
import { Text } from "@/ui";
import { setPrice, type BulkPriceField } from "../../_lib/itemUpdates";
import { ApplyButton } from "./ApplyButton";

export function PriceEditor({ field }: { field: BulkPriceField }) {
  const { t } = useTranslation();
  const parsePrice = usePriceParser();
  const defaultCurrency = useDefaultCurrency();
  const [entry, setEntry] = useState({
    priceText: "",
    currency: defaultCurrency,
  });
  const price = parsePrice(entry.priceText, entry.currency);
  return (
    <>
      <PriceAndCurrencyInput
        autoFocus
        label={t(`common.fields.${field}`)}
        value={entry}
        error={price.ok ? undefined : price.error}
        onChange={setEntry}
      />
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
