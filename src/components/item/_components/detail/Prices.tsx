import type { ItemFields, PriceField, Status } from "@rafta/core/item";
import { formatMoney } from "@rafta/core/money";
import { StyleSheet } from "react-native";
import { space, typeScale } from "@/theme";
import { Column, Row, Text } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import { calculateGain, multiplyAmount } from "../../_lib/valuation";
import { GainBanner } from "./GainBanner";

/** The first price that an item has is emphasised. */
const PRICE_ORDER: Record<Status, PriceField[]> = {
  owned: ["currentValue", "purchasePrice"],
  wishlist: ["targetPrice", "currentValue", "purchasePrice"],
};

/** Each price as the total over all copies, and the gain of an owned item. */
export function Prices({ item }: { item: ItemFields }) {
  const { t, language } = useLocale();
  const { status, quantity, currency } = item;
  const prices = PRICE_ORDER[status].flatMap((name) => {
    const amount = item[name];
    return amount === null ? [] : { name, amount };
  });
  if (prices.length === 0) return null;
  const gain = status === "owned" ? calculateGain(item) : null;
  return (
    <>
      <Row wrap top style={styles.prices}>
        {prices.map(({ name, amount }, index) => (
          <Column key={name} accessible gap="none" style={styles.price}>
            <Text variant="caption" color="muted">
              {t(`common.fields.${name}`)}
            </Text>
            <Text
              tabular
              variant={index === 0 ? "headline" : "heading"}
              color={index === 0 ? "accent" : "text"}
              style={styles.amount}
            >
              {formatMoney(
                multiplyAmount(amount, quantity),
                currency,
                language,
              )}
            </Text>
            {quantity > 1 && (
              <Text tabular variant="caption" color="muted">
                {`${quantity} × ${formatMoney(amount, currency, language)}`}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {gain && <GainBanner gain={gain} currency={currency} />}
    </>
  );
}

const styles = StyleSheet.create({
  prices: { columnGap: space.md },
  price: { minWidth: "45%", maxWidth: "100%", flexGrow: 1 },
  amount: { lineHeight: typeScale.headline.lineHeight },
});
