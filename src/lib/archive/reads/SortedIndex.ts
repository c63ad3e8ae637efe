import { parseJson } from "@/lib/parseJson";
import type { EntryStore } from "../storage/EntryStore";
import type { ItemColumnName, ItemTable } from "../storage/itemColumns";

export interface IndexDefinition {
  /** The name of the stored snapshot. */
  name: string;
  /** How many row changes the snapshot may lack before it is rewritten. Each is re-sorted after a launch. */
  maxSnapshotLag: number;
  /** A column that is truthy for exactly the rows in the index. */
  membership: readonly unknown[];
  /** The columns that `compareRows` reads. */
  sortColumnNames: readonly ItemColumnName[];
  compareRows(a: number, b: number): number;
}

/** The length of the prefix of `rows` that satisfies `isBefore`, by binary search from `start`. */
export function findPartitionPoint(
  rows: Uint32Array,
  isBefore: (rowIndex: number) => boolean,
  start = 0,
): number {
  let low = start;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(rows[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function parseRows(text: string): Uint32Array {
  const rows = parseJson(text);
  return new Uint32Array(Array.isArray(rows) ? rows : []);
}

/**
 * Row indexes in sorted order. It starts from a stored snapshot and re-sorts
 * only the rows that changed since, so a stale or missing snapshot costs time
 * and never correctness.
 */
export class SortedIndex {
  /** Null until the snapshot is first used, like `sortedFlags`. */
  private rows: Uint32Array | null = null;
  /** 1 for each row whose position in `rows` is valid. */
  private sortedFlags: Uint8Array | null = null;
  private isStale = true;
  /** The table revision at which the stored snapshot was in order. */
  private snapshotRevision: number;
  private readonly snapshotText: string;

  constructor(
    private readonly table: ItemTable,
    private readonly definition: IndexDefinition,
    [revisionText, rowsText = ""]: readonly string[],
  ) {
    this.snapshotRevision = Number(revisionText) || 0;
    this.snapshotText = rowsText;
    // The snapshot is ahead if the newest chunk is unreadable. New edits must still count as later.
    table.revision = Math.max(table.revision, this.snapshotRevision);
    table.addObserver({
      columnNames: ["state", ...definition.sortColumnNames],
      addRows: (rowIndexes) => {
        // A new row is beyond the end of the flags, where it already reads as unsorted.
        for (const rowIndex of rowIndexes) {
          this.sortedFlags?.fill(0, rowIndex, rowIndex + 1);
        }
        this.isStale = true;
      },
    });
  }

  getRows(): Uint32Array {
    if (this.rows && !this.isStale) return this.rows;
    const { sortedRows, unsortedRows, sortedFlags } = this.partitionRows();
    for (const rowIndex of unsortedRows) sortedFlags[rowIndex] = 1;
    this.rows = this.mergeRows(sortedRows, unsortedRows);
    this.sortedFlags = sortedFlags;
    this.isStale = false;
    return this.rows;
  }

  isSnapshotDue(): boolean {
    const lag = this.table.revision - this.snapshotRevision;
    return lag > this.definition.maxSnapshotLag;
  }

  async writeSnapshot(entryStore: EntryStore): Promise<void> {
    const { revision } = this.table;
    const lines = [String(revision), `[${this.getRows().join()}]`];
    await entryStore.writeValue(this.definition.name, lines);
    this.snapshotRevision = revision;
  }

  /** Splits the member rows into those whose position is still valid, and the rest. */
  partitionRows() {
    const { snapshotRevision, sortedFlags: previousFlags } = this;
    const { membership } = this.definition;
    const rowRevisions = this.table.columns.revision;
    const rows = this.rows ?? parseRows(this.snapshotText);
    const rowCount = rows.length;
    const sortedFlags = new Uint8Array(membership.length);
    const sortedRows = new Uint32Array(rowCount);
    let sortedCount = 0;
    for (let position = 0; position < rowCount; position++) {
      const rowIndex = rows[position]!;
      const isValid = previousFlags
        ? previousFlags[rowIndex]
        : membership[rowIndex] && rowRevisions[rowIndex]! <= snapshotRevision;
      if (!isValid || sortedFlags[rowIndex]) continue;
      sortedFlags[rowIndex] = 1;
      sortedRows[sortedCount++] = rowIndex;
    }
    const unsortedRows: number[] = [];
    for (let rowIndex = 0; rowIndex < membership.length; rowIndex++) {
      if (!sortedFlags[rowIndex] && membership[rowIndex]) {
        unsortedRows.push(rowIndex);
      }
    }
    return {
      sortedFlags,
      sortedRows: sortedRows.subarray(0, sortedCount),
      unsortedRows,
    };
  }

  /** Uses binary search, because comparing titles computes their sort keys. */
  private mergeRows(sortedRows: Uint32Array, unsortedRows: number[]) {
    const { compareRows } = this.definition;
    const compareStably = (a: number, b: number) => compareRows(a, b) || a - b;
    const mergedRows = new Uint32Array(sortedRows.length + unsortedRows.length);
    let start = 0;
    unsortedRows.sort(compareStably).forEach((rowIndex, insertedCount) => {
      const isBefore = (other: number) => compareStably(other, rowIndex) < 0;
      const end = findPartitionPoint(sortedRows, isBefore, start);
      mergedRows.set(sortedRows.subarray(start, end), start + insertedCount);
      mergedRows[end + insertedCount] = rowIndex;
      start = end;
    });
    mergedRows.set(sortedRows.subarray(start), start + unsortedRows.length);
    return mergedRows;
  }
}
