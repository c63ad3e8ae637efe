import { formatMoney } from "@rafta/core/money";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { ItemListing } from "@/lib/archive";
import { Column, Text } from "@/ui";

/** The count of `items` and their value per currency, the default currency first. */
export function ResultsTotals({ items }: { items: ItemListing }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const defaultCurrency = useDefaultCurrency();
  const { byCurrency } = useMemo(() => items.getTotals(), [items]);
  const currencies = new Set([
    defaultCurrency,
    ...Object.keys(byCurrency).sort(),
  ]);
  const formattedValues = [...currencies].flatMap((currency) => {
    const total = byCurrency[currency];
    const hasPricedItems = total !== undefined && total.count > total.unpriced;
    return hasPricedItems ? formatMoney(total.value, currency, language) : [];
  });
  return (
    <Column grow gap="none">
      <Text tabular variant="label">
        {t("common.items", { count: items.length })}
      </Text>
      {formattedValues.length > 0 && (
        <Text tabular variant="caption" color="muted" numberOfLines={2}>
          {formattedValues.join(" · ")}
        </Text>
      )}
    </Column>
  );
}
