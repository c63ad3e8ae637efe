import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";

const PAGE = 60;
const NO_ANCHORING = { disabled: true };

interface Props<Row> extends Omit<FlashListProps<Row>, "data"> {
  /** An archive listing, or a plain array. */
  rows: { length: number; slice(start: number, end: number): Row[] };
  /** The list returns to its top when this changes. */
  resetKey?: unknown;
}

/** Hands FlashList only the rows scrolled to so far, so a long list costs what a short one does. */
export function PagedList<Row>({ rows, resetKey, ...props }: Props<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [reach, setReach] = useState({ resetKey, count: PAGE });
  const count = reach.resetKey === resetKey ? reach.count : PAGE;
  const shown = useMemo(() => rows.slice(0, count), [rows, count]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={list}
      data={shown}
      onEndReached={() =>
        count < rows.length && setReach({ resetKey, count: count + PAGE })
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
