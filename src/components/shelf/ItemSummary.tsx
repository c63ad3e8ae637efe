import { priceOf, type ItemFields } from "@rafta/core/item";
import { formatMoney } from "@rafta/core/money";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLanguage } from "@/i18n";
import { Column, Icon, Row, Text } from "@/ui";
import { formatCompactMoney } from "./_lib/formatCompactMoney";
import { formatSubtitle } from "./_lib/formatSubtitle";
import { TYPE_ICONS } from "./_lib/appearance";
import { ConditionPill } from "./ConditionPill";
import { ItemCover } from "./ItemCover";

/** `isCompact` abbreviates a price that is too long for a grid card. */
export function ItemPrice({
  item,
  isCompact,
}: {
  item: ItemFields;
  isCompact?: boolean;
}) {
  const language = useLanguage();
  const price = priceOf(item);
  if (price === null && item.quantity === 1) return null;
  const formatPrice = isCompact ? formatCompactMoney : formatMoney;
  return (
    <Text tabular variant="label" color="accent" style={styles.price}>
      {price !== null && formatPrice(price, item.currency, language)}
      {item.quantity > 1 && (
        <Text variant="caption" color="muted">{` ×${item.quantity}`}</Text>
      )}
    </Text>
  );
}

/** An item at a glance. `children` take the place of its price and condition. */
export function ItemSummary({
  item,
  children,
}: {
  item: ItemFields;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.summary}>
      <ItemCover item={item} />
      <Column grow gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Row gap="xs">
          <Icon name={TYPE_ICONS[item.type]} size={13} tint={item.type} />
          <Text grow variant="caption" color="muted" numberOfLines={1}>
            {formatSubtitle(item) || t(`common.types.${item.type}`)}
          </Text>
        </Row>
        {children ?? (
          <Row wrap style={styles.facts}>
            <ItemPrice item={item} />
            {item.condition && <ConditionPill condition={item.condition} />}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  facts: { rowGap: 2 },
  price: { maxWidth: "100%" },
});
