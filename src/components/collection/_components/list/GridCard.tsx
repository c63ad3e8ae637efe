import type { Item } from "@rafta/core/records";
import { memo } from "react";
import { View } from "react-native";
import {
  ConditionPill,
  COVER_ASPECT_RATIO,
  ItemCover,
  ItemPrice,
  TYPE_ICONS,
} from "@/components/shelf";
import { radius, size, space, themedStyles } from "@/theme";
import { ChoiceMark, Column, Icon, Row, Text, Touchable } from "@/ui";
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
          <Row wrap gap="xs">
            <Icon name={TYPE_ICONS[item.type]} size={13} tint={item.type} />
            <ItemPrice isCompact item={item} />
          </Row>
          {item.condition && (
            <Row>
              <ConditionPill condition={item.condition} />
            </Row>
          )}
        </Column>
      </Touchable>
      <View style={[styles.coverOverlay, isSelecting && styles.nonInteractive]}>
        <View style={styles.corner}>
          <View style={styles.cornerBackground} />
          {isSelecting ? (
            <ChoiceMark kind="checkbox" checked={isSelected} />
          ) : (
            <FavoriteButton item={item} onPress={toggleFavorite} />
          )}
        </View>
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
  caption: { padding: space.sm },
  // The control sits at the bottom of the cover, because titles are printed at the top.
  coverOverlay: {
    position: "absolute",
    width: "100%",
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  corner: {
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
