import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { FlatList, StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SourceCredit } from "@/components/item";
import { space } from "@/theme";
import type { PlannedRow } from "../_lib/planBatch";
import { DuplicateChoice } from "./DuplicateChoice";
import { TrayRowCard } from "./TrayRowCard";

/** Keeps a focused Issue field clear of the footer, which sits on the keyboard. */
const KEYBOARD_OFFSET = 128;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

interface RowProps {
  plannedRow: PlannedRow;
  onEdit(rowId: string): void;
}

function ReviewListRow({ plannedRow, onEdit }: RowProps) {
  return (
    <View style={styles.row}>
      <TrayRowCard plannedRow={plannedRow} onEdit={onEdit}>
        <DuplicateChoice plannedRow={plannedRow} />
      </TrayRowCard>
    </View>
  );
}

/** Every keystroke rebuilds the plan, so props are compared by value. */
const MemoizedReviewRow = memo(
  ReviewListRow,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

interface Props {
  rows: PlannedRow[];
  header: ReactElement;
  onEditRow(rowId: string): void;
}

/** Uses FlatList, because a recycling list would move a focused Issue field to another row. */
export function ReviewList({ rows, header, onEditRow }: Props) {
  const sources = new Set(rows.flatMap(({ row }) => row.match?.source ?? []));
  return (
    <FlatList
      data={rows}
      keyExtractor={({ row }) => row.id}
      windowSize={3}
      // On Android, clipping a row takes the focus from its text input.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={renderScrollView}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {[...sources].map((source) => (
            <SourceCredit key={source} source={source} />
          ))}
        </>
      }
      renderItem={({ item }) => (
        <MemoizedReviewRow plannedRow={item} onEdit={onEditRow} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { paddingBottom: space.sm },
});
