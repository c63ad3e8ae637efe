import type { ItemFields } from "@rafta/core/item";
import { formatMoney } from "@rafta/core/money";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/i18n";
import { Text } from "@/ui";

export function TargetPrice({ item }: { item: ItemFields }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (item.targetPrice === null) {
    return (
      <Text variant="caption" color="muted">
        {t("wishlist.noTarget")}
      </Text>
    );
  }
  return (
    <Text tabular variant="label" color="accent">
      {t("wishlist.target", {
        price: formatMoney(item.targetPrice, item.currency, language),
      })}
    </Text>
  );
}
