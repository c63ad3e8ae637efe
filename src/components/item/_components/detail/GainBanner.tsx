import { formatMoney } from "@rafta/core/money";
import { StyleSheet } from "react-native";
import { radius, space, useTheme } from "@/theme";
import { Icon, Row, Text } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import type { Gain } from "../../_lib/valuation";

const APPEARANCES = {
  gain: { tint: "success", icon: "trending-up", sign: "+" },
  loss: { tint: "danger", icon: "trending-down", sign: "-" },
  noChange: { tint: "neutral", icon: "remove", sign: "" },
} as const;

export function GainBanner({
  gain,
  currency,
}: {
  gain: Gain;
  currency: string;
}) {
  const { t, language } = useLocale();
  const { tint, icon, sign } = APPEARANCES[gain.direction];
  const { fill, ink } = useTheme().tints[tint];
  return (
    <Row accessible wrap style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} tint={tint} />
      <Text variant="small" style={[styles.label, { color: ink }]}>
        {t(`item.detail.${gain.direction}`)}
      </Text>
      <Row wrap style={styles.amounts}>
        <Text tabular variant="label" style={{ color: ink }}>
          {sign + formatMoney(gain.amount, currency, language)}
        </Text>
        {gain.ratio !== null && (
          <Text tabular variant="small" style={{ color: ink }}>
            {t("item.detail.ratio", { ratio: gain.ratio })}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.cover,
  },
  label: { flexGrow: 1 },
  amounts: { maxWidth: "100%" },
});
