import { createYielder } from "@/lib/timeSlicing";
import type { ItemTable } from "../storage/itemColumns";

const BATCH_SIZE = 500;

/** Maps each key in a column to the rows that have it, and stays current as `table` changes. */
export function createInvertedIndex(
  table: ItemTable,
  columnName: "labels" | "tags",
  getKeys: (value: string) => string[],
) {
  const column = table.columns[columnName];
  const rowsByKey = new Map<string, Set<number>>();
  /** Rows from this index on have not been added yet. */
  let indexedCount = 0;

  function addRow(rowIndex: number) {
    if (rowIndex >= indexedCount || !column[rowIndex]) return;
    for (const key of getKeys(column[rowIndex])) {
      const rows = rowsByKey.get(key);
      if (rows) rows.add(rowIndex);
      else rowsByKey.set(key, new Set([rowIndex]));
    }
  }

  function removeRow(rowIndex: number) {
    if (rowIndex >= indexedCount || !column[rowIndex]) return;
    for (const key of getKeys(column[rowIndex])) {
      const rows = rowsByKey.get(key);
      rows?.delete(rowIndex);
      if (rows?.size === 0) rowsByKey.delete(key);
    }
  }

  function indexNextRows(maxCount: number) {
    const end = Math.min(indexedCount + maxCount, column.length);
    while (indexedCount < end) addRow(indexedCount++);
  }

  table.addObserver({
    columnNames: [columnName],
    removeRows: (rowIndexes) => rowIndexes.forEach(removeRow),
    addRows: (rowIndexes) => rowIndexes.forEach(addRow),
  });
  return {
    /** Completes the index first, if need be. */
    getRowsByKey(): ReadonlyMap<string, ReadonlySet<number>> {
      indexNextRows(Infinity);
      return rowsByKey;
    },

    async buildInSlices() {
      const yieldIfDue = createYielder();
      while (indexedCount < column.length) {
        indexNextRows(BATCH_SIZE);
        await yieldIfDue();
      }
    },
  };
}
