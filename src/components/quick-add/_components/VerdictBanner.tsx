import { formatCode } from "@rafta/core/codes";
import { seriesOf } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, space, useTheme, type TintName } from "@/theme";
import { Column, Icon, Row, Text, useAnnouncement, type IconName } from "@/ui";
import type { CheckResult, Verdict } from "../_lib/checkCode";

const VERDICT_STYLES: Record<Verdict, { tint: TintName; icon: IconName }> = {
  owned: { tint: "success", icon: "checkmark-circle" },
  wishlist: { tint: "brand", icon: "heart-circle" },
  probablyOwned: { tint: "warning", icon: "help-circle" },
  probablyWishlist: { tint: "warning", icon: "help-circle" },
  series: { tint: "info", icon: "help-circle" },
  assortment: { tint: "info", icon: "layers" },
  issueMissing: { tint: "neutral", icon: "close-circle" },
  none: { tint: "neutral", icon: "close-circle" },
};

interface Props {
  code: string;
  result: CheckResult;
}

export function VerdictBanner({ code, result: { verdict, product } }: Props) {
  const { t } = useTranslation();
  const { tint, icon } = VERDICT_STYLES[verdict];
  const { fill: backgroundColor, ink: color } = useTheme().tints[tint];
  const heading = t(`quickAdd.check.verdicts.${verdict}`);
  // For these verdicts, the item cards below already show the title.
  const isExactMatch = ["owned", "wishlist", "assortment"].includes(verdict);
  const productName = isExactMatch
    ? null
    : product.title || seriesOf(product)?.name;
  useAnnouncement(heading);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={36} tint={tint} />
      <Column grow gap="none" role="status">
        <Text role="heading" aria-level={2} variant="heading" style={{ color }}>
          {heading}
        </Text>
        <Text variant="small" numberOfLines={2} style={{ color }}>
          {productName || formatCode(code)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.card },
});
