import type { PriceField } from "@rafta/core/item";
import { useWatch } from "react-hook-form";
import { Section, TextField } from "@/ui";
import { useFormValue, useItemForm } from "../../_hooks/useItemForm";
import { useLocale } from "../../_hooks/useLocale";
import { useTextInputProps } from "../../_hooks/useTextInputProps";
import { listVisiblePriceFields } from "../../_lib/formLayout";
import { selectCurrency } from "../../_lib/formUpdates";
import { FieldRow } from "../FieldRow";
import { ConditionPicker } from "../inputs/ConditionPicker";
import { CurrencyPicker } from "../inputs/CurrencyPicker";
import { PriceInput } from "../inputs/PriceInput";

function FormPriceInput({
  name,
  currency,
}: {
  name: PriceField;
  currency: string;
}) {
  return <PriceInput {...useTextInputProps(name)} currency={currency} />;
}

function QuantityInput() {
  const { t } = useLocale();
  const inputProps = useTextInputProps("quantity");
  return (
    <TextField
      {...inputProps}
      inputMode="numeric"
      hint={
        Number(inputProps.value) > 1 ? t("item.form.pricePerCopy") : undefined
      }
    />
  );
}

export function PriceSection() {
  const locale = useLocale();
  const { form, updateValues } = useItemForm();
  const [type] = useFormValue("type");
  const [condition, setCondition] = useFormValue("condition");
  const [currency] = useFormValue("currency");
  const priceFields = useWatch({
    control: form.control,
    compute: listVisiblePriceFields,
  });
  return (
    <Section title={locale.t("item.sections.conditionAndPrice")}>
      <ConditionPicker type={type} value={condition} onChange={setCondition} />
      <FieldRow>
        {priceFields.map((name) => (
          <FormPriceInput key={name} name={name} currency={currency} />
        ))}
      </FieldRow>
      <FieldRow>
        <QuantityInput />
        <CurrencyPicker
          value={currency}
          onChange={(nextCurrency) =>
            updateValues((values) =>
              selectCurrency(values, nextCurrency, locale),
            )
          }
        />
      </FieldRow>
    </Section>
  );
}
