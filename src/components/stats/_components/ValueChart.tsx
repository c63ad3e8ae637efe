import { formatCalendarDate } from "@rafta/core/dates";
import { formatMoney } from "@rafta/core/money";
import BigNumber from "bignumber.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLanguage } from "@/i18n";
import { Column, Row, Section, Text } from "@/ui";
import { useChartLayout } from "../_hooks/useChartLayout";
import type { ChartLayout } from "../_lib/chartLayout";
import { ChartPlot } from "./ChartPlot";

const ZERO_DECIMALS = /[.,]00$/;

function getTrend({ first, last }: ChartLayout, change: BigNumber) {
  if (first === last) return "firstDay";
  if (change.isZero()) return "unchanged";
  return change.isPositive() ? "up" : "down";
}

export function ValueChart() {
  const { t } = useTranslation();
  const language = useLanguage();
  const layout = useChartLayout();
  if (!layout) return null;

  const { first, last, ticks } = layout;
  const change = new BigNumber(last.totalValue).minus(first.totalValue);
  const formatAmount = (amount: string) =>
    formatMoney(amount, last.currency, language);

  return (
    <Section title={t("stats.chart.title")}>
      <Text variant="small">
        {t(`stats.chart.${getTrend(layout, change)}`, {
          change: formatAmount(change.abs().toFixed(2)),
          from: formatAmount(first.totalValue),
          to: formatAmount(last.totalValue),
          date: formatCalendarDate(first.date, language),
        })}
      </Text>
      <Column aria-hidden gap="xs">
        <Row>
          <Column gap="none" style={styles.valueAxis}>
            {ticks.map(({ value }) => (
              <Text
                tabular
                key={value}
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.3}
              >
                {formatAmount(value.toFixed(2)).replace(ZERO_DECIMALS, "")}
              </Text>
            ))}
          </Column>
          <ChartPlot layout={layout} />
        </Row>
        <Row style={styles.dateAxis}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {first !== last && formatCalendarDate(first.date, language)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {formatCalendarDate(last.date, language)}
          </Text>
        </Row>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  dateAxis: { flexWrap: "wrap", justifyContent: "space-between" },
});
