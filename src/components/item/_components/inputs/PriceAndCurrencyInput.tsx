import type { TextFieldProps } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import {
  parsePrice,
  removeCurrencySign,
  type PriceOptions,
} from "../../_lib/parsePrice";
import { FieldRow } from "../FieldRow";
import { CurrencyPicker } from "./CurrencyPicker";
import { PriceInput } from "./PriceInput";

export interface PriceEntry {
  priceText: string;
  currency: string;
}

interface Props
  extends
    PriceOptions,
    Omit<TextFieldProps, "value" | "onChange" | "onChangeText"> {
  value: PriceEntry;
  onChange(value: PriceEntry): void;
}

/** A typed sign selects its currency, and selecting a currency removes a typed sign. */
export function PriceAndCurrencyInput({
  value: { priceText, currency },
  onChange,
  isCurrencyLocked,
  ...inputProps
}: Props) {
  const locale = useLocale();

  function handleChangeText(text: string) {
    const price = parsePrice(text, currency, locale, { isCurrencyLocked });
    onChange({
      priceText: text,
      currency: price.ok ? price.currency : currency,
    });
  }

  function handleChangeCurrency(nextCurrency: string) {
    onChange({
      priceText: removeCurrencySign(priceText, currency, locale),
      currency: nextCurrency,
    });
  }

  return (
    <FieldRow>
      <PriceInput
        {...inputProps}
        value={priceText}
        currency={currency}
        onChangeText={handleChangeText}
      />
      {!isCurrencyLocked && (
        <CurrencyPicker value={currency} onChange={handleChangeCurrency} />
      )}
    </FieldRow>
  );
}
