import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";

const PAGE_SIZE = 60;
const NO_ANCHORING = { disabled: true };

interface Props<Row> extends Omit<
  FlashListProps<Row>,
  "data" | "keyExtractor"
> {
  /** An archive listing, or a plain array. */
  rows: { length: number; slice(start: number, end: number): Row[] };
  /** The list returns to its top when this changes. */
  resetKey?: unknown;
}

/**
 * Passes FlashList only the pages of `rows` scrolled to so far, so that a long
 * list costs what a short one does. Cells are keyed by index: keyed by item,
 * they would keep their old focus order after an insert or a sort.
 */
export function PagedList<Row>({ rows, resetKey, ...props }: Props<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [pagination, setPagination] = useState({
    resetKey,
    rowCount: PAGE_SIZE,
  });
  const rowCount =
    pagination.resetKey === resetKey ? pagination.rowCount : PAGE_SIZE;
  const loadedRows = useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={list}
      data={loadedRows}
      onEndReached={() =>
        rowCount < rows.length &&
        setPagination({ resetKey, rowCount: rowCount + PAGE_SIZE })
      }
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
