import type { EntryStore } from "../storage/EntryStore";
import type { ItemColumnName, ItemTable } from "../storage/itemColumns";
import { parseJson } from "../storage/parseJson";
import { findRows } from "../storage/tables";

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
  rows: readonly number[],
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

interface Snapshot {
  /** The table revision at which `rows` was in order. */
  revision: number;
  rows: readonly number[];
}

const EMPTY_SNAPSHOT: Snapshot = { revision: 0, rows: [] };

function isSnapshot(value: unknown): value is Snapshot {
  const { revision, rows }: Partial<Snapshot> = Object(value);
  return Number.isInteger(revision) && Array.isArray(rows);
}

/**
 * Row indexes in sorted order. It starts from a stored snapshot and re-sorts
 * only the rows that changed since, so a stale or missing snapshot costs time
 * and never correctness.
 */
export class SortedIndex {
  private rows: readonly number[];
  private snapshotRevision: number;
  /** 1 for each row whose position in `rows` is valid. Null until the snapshot is first used. */
  private sortedFlags: Uint8Array | null = null;
  private isStale = true;

  constructor(
    private readonly table: ItemTable,
    private readonly definition: IndexDefinition,
    [snapshotText = ""]: readonly string[],
  ) {
    const storedValue = parseJson(snapshotText);
    const snapshot = isSnapshot(storedValue) ? storedValue : EMPTY_SNAPSHOT;
    this.rows = snapshot.rows;
    this.snapshotRevision = snapshot.revision;
    // The snapshot is ahead if the newest chunk is unreadable. New edits must still count as later.
    table.revision = Math.max(table.revision, snapshot.revision);
    table.addObserver({
      columnNames: ["state", ...definition.sortColumnNames],
      removeRow: (rowIndex) => {
        this.sortedFlags?.fill(0, rowIndex, rowIndex + 1);
        this.isStale = true;
      },
    });
  }

  getRows(): readonly number[] {
    if (this.isStale) {
      const unsortedRows = this.extractUnsortedRows();
      this.rows = this.mergeRows(this.rows, unsortedRows);
      for (const rowIndex of unsortedRows) this.sortedFlags![rowIndex] = 1;
      this.isStale = false;
    }
    return this.rows;
  }

  isSnapshotDue(): boolean {
    const lag = this.table.revision - this.snapshotRevision;
    return lag > this.definition.maxSnapshotLag;
  }

  async writeSnapshot(entryStore: EntryStore): Promise<void> {
    const snapshot = { revision: this.table.revision, rows: this.getRows() };
    await entryStore.writeValue(this.definition.name, [
      JSON.stringify(snapshot),
    ]);
    this.snapshotRevision = snapshot.revision;
  }

  /** Drops the rows whose position is no longer valid, and returns the members that then have none. */
  extractUnsortedRows(): number[] {
    const { rows, snapshotRevision, sortedFlags: previousFlags } = this;
    const { membership } = this.definition;
    const rowRevisions = this.table.columns.revision;
    const sortedFlags = new Uint8Array(membership.length);
    const sortedRows: number[] = [];
    for (let position = 0; position < rows.length; position++) {
      const rowIndex = rows[position]!;
      const isValid = previousFlags
        ? previousFlags[rowIndex]
        : membership[rowIndex] && rowRevisions[rowIndex]! <= snapshotRevision;
      if (!isValid) continue;
      sortedFlags[rowIndex] = 1;
      sortedRows.push(rowIndex);
    }
    this.rows = sortedRows;
    this.sortedFlags = sortedFlags;
    return [...findRows(sortedFlags, 0)].filter((row) => membership[row]);
  }

  /** Uses binary search, because comparing titles computes their sort keys. */
  private mergeRows(sortedRows: readonly number[], unsortedRows: number[]) {
    const { compareRows } = this.definition;
    const compare = (a: number, b: number) => compareRows(a, b) || a - b;
    const mergedRows: number[] = [];
    let position = 0;
    for (const rowIndex of unsortedRows.sort(compare)) {
      const end = findPartitionPoint(
        sortedRows,
        (other) => compare(other, rowIndex) < 0,
        position,
      );
      while (position < end) mergedRows.push(sortedRows[position++]!);
      mergedRows.push(rowIndex);
    }
    return mergedRows.concat(sortedRows.slice(position));
  }
}
