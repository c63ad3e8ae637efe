import type { Item } from "@rafta/core/records";
import { StyleSheet, useWindowDimensions } from "react-native";
import { size, space } from "@/theme";
import { PagedList } from "@/ui";
import { GridCard } from "./GridCard";
import type { ListProps } from "./types";

const MIN_COLUMN_WIDTH = 124;
const MIN_COLUMN_COUNT = 2;

function renderGridCard({ item }: { item: Item }) {
  return <GridCard item={item} />;
}

export function GridList({ query, items }: ListProps) {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = Math.min(width, size.column);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(listWidth / (MIN_COLUMN_WIDTH * fontScale)),
  );
  return (
    <PagedList
      key={columnCount}
      numColumns={columnCount}
      rows={items}
      resetKey={query}
      renderItem={renderGridCard}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
