import type { ItemTable } from "../storage/itemColumns";

/** Maps each key in a column to the rows that have it, and stays current as `table` changes. */
export function createInvertedIndex(
  table: ItemTable,
  columnName: "labels" | "tags",
  getKeys: (value: string) => string[],
): ReadonlyMap<string, ReadonlySet<number>> {
  const column = table.columns[columnName];
  const rowsByKey = new Map<string, Set<number>>();

  function addRow(rowIndex: number) {
    if (!column[rowIndex]) return;
    const keys = getKeys(column[rowIndex]);
    for (let position = 0; position < keys.length; position++) {
      const rows = rowsByKey.get(keys[position]!);
      if (rows) rows.add(rowIndex);
      else rowsByKey.set(keys[position]!, new Set([rowIndex]));
    }
  }

  function removeRow(rowIndex: number) {
    if (!column[rowIndex]) return;
    for (const key of getKeys(column[rowIndex])) {
      const rows = rowsByKey.get(key)!;
      rows.delete(rowIndex);
      if (rows.size === 0) rowsByKey.delete(key);
    }
  }

  for (let rowIndex = 0; rowIndex < column.length; rowIndex++) addRow(rowIndex);
  table.addObserver({ columnNames: [columnName], addRow, removeRow });
  return rowsByKey;
}
