import { formatMoney } from "@rafta/core/money";
import { Chip, Chips, Section } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import type { RunForm } from "../../_hooks/useRunForm";
import { MAIN_PRICE_FIELDS } from "../../_lib/formLayout";
import { removeCurrencySign } from "../../_lib/formUpdates";
import { parsePrice } from "../../_lib/parsePrice";
import { PRICE_MODES } from "../../_lib/run";
import { multiplyAmount } from "../../_lib/valuation";
import { FieldRow } from "../FieldRow";
import { ConditionPicker } from "../inputs/ConditionPicker";
import { CurrencyPicker } from "../inputs/CurrencyPicker";
import { PriceInput } from "../inputs/PriceInput";
import { TagInput } from "../inputs/TagInput";

/** The condition, price and tags that every item of the run gets. */
export function RunSharedSection({ form }: { form: RunForm }) {
  const locale = useLocale();
  const { t, language } = locale;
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

  function enterPrice(price: string) {
    const parsed = parsePrice(price, values.currency, locale);
    updateValues({
      price,
      currency: parsed.ok ? parsed.currency : values.currency,
    });
  }

  return (
    <Section title={t("item.run.shared")}>
      <ConditionPicker
        type={values.type}
        value={values.condition}
        onChange={(condition) => updateValues({ condition })}
      />
      <FieldRow>
        <PriceInput
          {...getInputProps("price")}
          label={t(`common.fields.${priceField}`)}
          hint={getPriceHint()}
          value={values.price}
          currency={values.currency}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={enterPrice}
          onSubmitEditing={() => focusInput("tags")}
        />
        <CurrencyPicker
          value={values.currency}
          onChange={(currency) =>
            updateValues({
              currency,
              price: removeCurrencySign(values.price, values.currency, locale),
            })
          }
        />
      </FieldRow>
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
