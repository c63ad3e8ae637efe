import type { ItemTable } from "../storage/itemColumns";

export function appendToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Maps each key to the rows that have it, and stays current as `table` changes. */
export function createInvertedIndex(
  table: ItemTable,
  getKeys: (rowIndex: number) => string[],
): ReadonlyMap<string, readonly number[]> {
  const rowsByKey = new Map<string, number[]>();
  function addRow(rowIndex: number) {
    for (const key of getKeys(rowIndex)) {
      appendToGroup(rowsByKey, key, rowIndex);
    }
  }
  function removeRow(rowIndex: number) {
    for (const key of getKeys(rowIndex)) {
      const rows = rowsByKey.get(key) ?? [];
      rows.splice(rows.indexOf(rowIndex), 1);
      if (rows.length === 0) rowsByKey.delete(key);
    }
  }
  table.columns.id.forEach((_, rowIndex) => addRow(rowIndex));
  table.observers.push({ addRow, removeRow });
  return rowsByKey;
}
