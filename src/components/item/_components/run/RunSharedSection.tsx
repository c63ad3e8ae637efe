import { MAIN_PRICE_FIELDS } from "@rafta/core/item";
import { formatMoney } from "@rafta/core/money";
import { Chip, Chips, Section } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import type { RunForm } from "../../_hooks/useRunForm";
import { PRICE_MODES } from "../../_lib/run";
import { multiplyAmount } from "../../_lib/valuation";
import { ConditionPicker } from "../inputs/ConditionPicker";
import { PriceAndCurrencyInput } from "../inputs/PriceAndCurrencyInput";
import { TagInput } from "../inputs/TagInput";

/** The condition, price and tags that every item of the run gets. */
export function RunSharedSection({ form }: { form: RunForm }) {
  const { t, language } = useLocale();
  const { values, plan, updateValues, focusInput, getInputProps } = form;
  const priceField = MAIN_PRICE_FIELDS[values.status];

  function getPriceHint() {
    const highest = plan.items[0]?.[priceField];
    const lowest = plan.items.at(-1)?.[priceField];
    if (!highest || !lowest) return undefined;
    const formatAmount = (amount: string) =>
      formatMoney(amount, values.currency, language);
    if (values.priceMode === "each") {
      return t("item.run.priceTotal", {
        amount: formatAmount(multiplyAmount(lowest, plan.items.length)),
      });
    }
    return highest === lowest
      ? t("item.run.priceEach", { amount: formatAmount(lowest) })
      : t("item.run.priceEachUneven", {
          lowest: formatAmount(lowest),
          highest: formatAmount(highest),
        });
  }

  return (
    <Section title={t("item.run.shared")}>
      <ConditionPicker
        type={values.type}
        value={values.condition}
        onChange={(condition) => updateValues({ condition })}
      />
      <PriceAndCurrencyInput
        {...getInputProps("price")}
        label={t(`common.fields.${priceField}`)}
        hint={getPriceHint()}
        value={{ priceText: values.price, currency: values.currency }}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={({ priceText, currency }) =>
          updateValues({ price: priceText, currency })
        }
        onSubmitEditing={() => focusInput("tags")}
      />
      <Chips role="radiogroup" label={t("item.run.priceMode")}>
        {PRICE_MODES.map((priceMode) => (
          <Chip
            key={priceMode}
            label={t(`item.run.priceModes.${priceMode}`)}
            selected={priceMode === values.priceMode}
            onPress={() => updateValues({ priceMode })}
          />
        ))}
      </Chips>
      <TagInput
        {...getInputProps("tags")}
        value={values.tags}
        onChange={(tags) => updateValues({ tags })}
      />
    </Section>
  );
}
