import { formatCode } from "@rafta/core/codes";
import { seriesOf } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import type { TintName } from "@/theme";
import {
  Column,
  IconDisc,
  Row,
  Text,
  useAnnouncement,
  type IconName,
} from "@/ui";
import type { CheckResult, Verdict } from "../_lib/checkCode";

const VERDICT_STYLES: Record<Verdict, { tint: TintName; icon: IconName }> = {
  owned: { tint: "success", icon: "checkmark-circle" },
  wishlist: { tint: "brand", icon: "heart" },
  probablyOwned: { tint: "warning", icon: "help-circle" },
  probablyWishlist: { tint: "warning", icon: "heart-half" },
  series: { tint: "info", icon: "albums" },
  assortment: { tint: "info", icon: "albums" },
  issueMissing: { tint: "neutral", icon: "close-circle" },
  none: { tint: "neutral", icon: "close-circle" },
};

interface Props {
  code: string;
  result: CheckResult;
}

export function VerdictBanner({ code, result: { verdict, product } }: Props) {
  const { t } = useTranslation();
  const heading = t(`quickAdd.check.verdicts.${verdict}`);
  // For these verdicts, the item cards below already show the title.
  const isExactMatch = ["owned", "wishlist", "assortment"].includes(verdict);
  const productName = isExactMatch
    ? null
    : product.title || seriesOf(product)?.name;
  useAnnouncement(heading);
  return (
    <Row gap="md">
      <IconDisc size={48} {...VERDICT_STYLES[verdict]} />
      <Column grow gap="none" role="status">
        <Text role="heading" aria-level={2} variant="heading">
          {heading}
        </Text>
        {productName ? (
          <Text variant="small" numberOfLines={2}>
            {productName}
          </Text>
        ) : null}
        <Text tabular variant="caption" color="muted" numberOfLines={1}>
          {formatCode(code)}
        </Text>
      </Column>
    </Row>
  );
}
