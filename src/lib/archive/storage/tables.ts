import type { RecordKind, Records } from "@rafta/core/records";
import { isTombstone } from "@rafta/core/sync";
import type { StoredRecord } from "../types";
import type { EntryStore, StoredValues } from "./EntryStore";
import { ITEM_COLUMNS } from "./itemColumns";
import { Table } from "./Table";

export type Tables = { [K in RecordKind]: Table<K> };

/** In write order: an item follows its photos, and a reminder its item. */
export const RECORD_KINDS = ["photo", "item", "reminder"] as const;

const NO_COLUMNS = { emptyValues: {}, deriveValues: () => ({}) };

export function createTables(
  entryStore: EntryStore,
  storedValues: StoredValues,
) {
  return {
    item: new Table("item", ITEM_COLUMNS, entryStore, storedValues),
    photo: new Table("photo", NO_COLUMNS, entryStore, storedValues),
    reminder: new Table("reminder", NO_COLUMNS, entryStore, storedValues),
  };
}

/** The indexes at which `column` holds `value`. */
export function* findRows<Value>(
  column: Pick<readonly Value[], "indexOf">,
  value: Value,
) {
  let rowIndex = column.indexOf(value);
  while (rowIndex !== -1) {
    yield rowIndex;
    rowIndex = column.indexOf(value, rowIndex + 1);
  }
}

/** The live and deleted records in `rowIndexes`. */
export function getRecords<K extends RecordKind>(
  table: Table<K>,
  rowIndexes: Iterable<number>,
): Records[K][] {
  const records: Records[K][] = [];
  for (const rowIndex of rowIndexes) {
    const record = table.getRecord(rowIndex);
    if (record && !isTombstone(record)) records.push(record);
  }
  return records;
}

/** A live or deleted record. */
export function getRecordById<K extends RecordKind>(
  table: Table<K>,
  id: string,
): Records[K] | undefined {
  const rowIndex = table.getRowIndex(id);
  return rowIndex === undefined ? undefined : getRecords(table, [rowIndex])[0];
}

export function* iterateStoredRecords<K extends RecordKind>(
  table: Table<K>,
  rowIndexes: Iterable<number>,
): Iterable<StoredRecord<K>> {
  for (const rowIndex of rowIndexes) {
    const stored = getStoredRecord(table, rowIndex);
    if (stored) yield stored;
  }
}

function getStoredRecord<K extends RecordKind>(
  table: Table<K>,
  rowIndex: number,
): StoredRecord<K> | undefined {
  const record = table.peekRecord(rowIndex);
  const isDirty = table.columns.dirty[rowIndex] === 1;
  return record && { kind: table.kind, record, isDirty };
}

export function getStoredRecordById<K extends RecordKind>(
  table: Table<K>,
  id: string,
): StoredRecord<K> | undefined {
  const rowIndex = table.getRowIndex(id);
  return rowIndex === undefined ? undefined : getStoredRecord(table, rowIndex);
}
