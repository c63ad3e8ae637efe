import { describeRuns } from "@rafta/core/numbering";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ItemCover } from "@/components/shelf";
import type { SeriesGroup } from "@/lib/archive";
import { space } from "@/theme";
import { Card, Column, Icon, Row, Text, Touchable } from "@/ui";
import { MissingNumberChips } from "./MissingNumberChips";

interface Props {
  group: SeriesGroup;
  isExpanded: boolean;
  onToggle(): void;
}

export function SeriesCard({ group, isExpanded, onToggle }: Props) {
  const { t } = useTranslation();
  const { series, items } = group;
  const [firstItem] = items.slice(0, 1);
  const ownedNumbers = useMemo(() => group.listNumbers("owned"), [group]);
  const countText = t("common.items", { count: items.length });
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row gap="md">
          {firstItem && <ItemCover item={firstItem} />}
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={2}>
              {series?.name ?? t("collection.series.none")}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {series?.maker ? `${countText} · ${series.maker}` : countText}
            </Text>
            {series && ownedNumbers.length > 0 && (
              <Text
                variant="label"
                color="accent"
                numberOfLines={isExpanded ? undefined : 2}
                style={styles.numbers}
              >
                {describeRuns(ownedNumbers)}
              </Text>
            )}
          </Column>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
        </Row>
      </Touchable>
      {series && (
        <MissingNumberChips
          key={group.key}
          series={series}
          ownedNumbers={ownedNumbers}
          wishlistNumbers={group.listNumbers("wishlist")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.sm, padding: space.md },
  numbers: { marginTop: 2 },
});
