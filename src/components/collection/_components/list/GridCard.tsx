import type { Item } from "@rafta/core/records";
import { memo } from "react";
import { View } from "react-native";
import { ConditionPill, ItemCover, ItemPrice } from "@/components/shelf";
import { radius, size, space, themedStyles } from "@/theme";
import { ChoiceMark, Column, Text, Touchable } from "@/ui";
import { useItemCard } from "../../_hooks/useItemCard";
import { FavoriteButton } from "./FavoriteButton";

export const GridCard = memo(function GridCard({ item }: { item: Item }) {
  const styles = useStyles();
  const { isSelecting, isSelected, pressProps, toggleFavorite } =
    useItemCard(item);
  return (
    <View testID="item-card" style={styles.card}>
      <Touchable {...pressProps} style={styles.body}>
        <ItemCover large item={item} />
        <Column gap="xs" style={styles.caption}>
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <ItemPrice item={item} />
          {item.condition && <ConditionPill condition={item.condition} />}
        </Column>
      </Touchable>
      <View style={[styles.corner, isSelecting && styles.nonInteractive]}>
        <View style={styles.cornerBackground} />
        {isSelecting ? (
          <ChoiceMark kind="checkbox" checked={isSelected} />
        ) : (
          <FavoriteButton item={item} onPress={toggleFavorite} />
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    flexGrow: 1,
    margin: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  body: { flexGrow: 1, overflow: "hidden", borderRadius: radius.card },
  caption: { alignItems: "flex-start", padding: space.sm },
  corner: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  cornerBackground: {
    position: "absolute",
    width: size.chip,
    height: size.chip,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    opacity: 0.9,
  },
  nonInteractive: { pointerEvents: "none" },
}));
