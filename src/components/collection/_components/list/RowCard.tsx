import type { Item } from "@rafta/core/records";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { ItemRow } from "@/components/shelf";
import { size } from "@/theme";
import { ChoiceMark, Touchable } from "@/ui";
import { useItemCard } from "../../_hooks/useItemCard";
import { FavoriteButton } from "./FavoriteButton";

export const RowCard = memo(function RowCard({ item }: { item: Item }) {
  const { isSelecting, isSelected, pressProps, toggleFavorite } =
    useItemCard(item);
  const trailingControl = isSelecting ? (
    // Hidden from screen readers, because the row itself is the checkbox.
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={pressProps.onPress}
      style={styles.checkbox}
    >
      <ChoiceMark kind="checkbox" checked={isSelected} />
    </Touchable>
  ) : (
    <FavoriteButton item={item} onPress={toggleFavorite} />
  );
  return <ItemRow item={item} end={trailingControl} {...pressProps} />;
});

const styles = StyleSheet.create({
  checkbox: {
    width: size.touch,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
