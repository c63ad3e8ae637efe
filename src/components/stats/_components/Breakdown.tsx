import { formatMoney } from "@rafta/core/money";
import type { Language } from "@rafta/core/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDefaultCurrency } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import type { Totals } from "@/lib/archive";
import { radius, themedStyles, useTheme, type TintName } from "@/theme";
import { Column, IconDisc, Row, Section, Text, type IconName } from "@/ui";

export interface SubtotalRow {
  label: string;
  tint: TintName;
  icon?: IconName;
  totals: Totals;
}

/** Returns a dash when no item is priced in `currency`, to distinguish that from a value of zero. */
function formatSubtotal(totals: Totals, currency: string, language: Language) {
  const subtotal = totals.byCurrency[currency];
  if (!subtotal || subtotal.unpriced === subtotal.count) return "—";
  return formatMoney(subtotal.value, currency, language);
}

/** Lists the non-empty `rows`. A bar's length is the row's share of the item count. */
export function Breakdown({
  title,
  rows,
}: {
  title: string;
  rows: SubtotalRow[];
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const language = useLanguage();
  const currency = useDefaultCurrency();
  const itemCount = rows.reduce((sum, { totals }) => sum + totals.count, 0);
  return (
    <Section title={title}>
      {rows
        .filter(({ totals }) => totals.count > 0)
        .map(({ label, tint, icon, totals }) => (
          <Row accessible key={label} testID="breakdown-row" gap="md">
            {icon && <IconDisc icon={icon} tint={tint} />}
            <Column grow gap="xs">
              <Row wrap style={styles.labels}>
                <Column gap="none">
                  <Text variant="label">{label}</Text>
                  <Text variant="caption" color="muted">
                    {t("common.items", { count: totals.count })}
                  </Text>
                </Column>
                <Text tabular variant="label">
                  {formatSubtotal(totals, currency, language)}
                </Text>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * totals.count) / itemCount}%`,
                      backgroundColor: tints[tint].ink,
                    },
                  ]}
                />
              </View>
            </Column>
          </Row>
        ))}
    </Section>
  );
}

const BAR_HEIGHT = 4;

const useStyles = themedStyles(({ colors }) => ({
  labels: { justifyContent: "space-between", rowGap: 0 },
  track: { borderRadius: radius.pill, backgroundColor: colors.sunken },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
}));
