import { formatMoney } from "@rafta/core/money";
import { useTranslation } from "react-i18next";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { Totals } from "@/lib/archive";
import { space, themedStyles } from "@/theme";
import { Card, Column, Icon, Row, Text } from "@/ui";
import { getTotalValue } from "../_lib/snapshots";
import { TotalValue } from "./TotalValue";

/** The non-zero counts that qualify the total value in `currency`. */
function listFootnotes(totals: Totals, currency: string) {
  const {
    count = 0,
    atPurchasePrice = 0,
    unpriced = 0,
  } = totals.byCurrency[currency] ?? {};
  const footnotes = [
    {
      name: "atPurchasePrice",
      icon: "receipt-outline",
      count: atPurchasePrice,
    },
    { name: "unpriced", icon: "help-circle-outline", count: unpriced },
    {
      name: "otherCurrencies",
      icon: "swap-horizontal",
      count: totals.count - count,
    },
  ] as const;
  return footnotes.filter((footnote) => footnote.count > 0);
}

export function TotalsCard({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const currency = useDefaultCurrency();
  const footnotes = listFootnotes(totals, currency);
  return (
    <Card>
      <Row wrap gap="lg" style={styles.figures}>
        <Column gap="none" style={styles.figure}>
          <Text variant="small" color="muted">
            {t("stats.totalValue")}
          </Text>
          <TotalValue
            text={formatMoney(
              getTotalValue(totals, currency),
              currency,
              language,
            )}
          />
        </Column>
        <Column gap="none" style={styles.figure}>
          <Text variant="small" color="muted">
            {t("stats.totalItems")}
          </Text>
          <Text tabular testID="total-items" variant="display">
            {t("stats.count", { count: totals.count })}
          </Text>
        </Column>
      </Row>
      {footnotes.length > 0 && (
        <Column gap="xs" style={styles.footnotes}>
          {footnotes.map(({ name, icon, count }) => (
            <Row key={name}>
              <Icon name={icon} size={16} />
              <Text grow variant="small" color="muted">
                {t(`stats.${name}`, { count })}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: { justifyContent: "space-between" },
  figure: { maxWidth: "100%" },
  footnotes: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
