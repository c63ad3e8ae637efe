import type { EntryStore } from "../storage/EntryStore";
import type { ItemTable } from "../storage/itemColumns";

export interface IndexDefinition {
  /** The name of the stored snapshot. */
  name: string;
  /** How many row changes the snapshot may lack before it is rewritten. Each is re-sorted after a launch. */
  maxSnapshotLag: number;
  /** A column that is truthy for exactly the rows in the index. */
  membership: readonly unknown[];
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
  private current: Snapshot;
  private storedRevision: number;
  private isVerified = false;

  constructor(
    private readonly table: ItemTable,
    private readonly definition: IndexDefinition,
    storedValue: unknown,
  ) {
    this.current = isSnapshot(storedValue)
      ? storedValue
      : { revision: 0, rows: [] };
    this.storedRevision = this.current.revision;
    // The snapshot is ahead if the newest chunk is unreadable. New edits must still count as later.
    table.revision = Math.max(table.revision, this.storedRevision);
  }

  getRows(): readonly number[] {
    const { revision } = this.table;
    if (!this.isVerified || this.current.revision !== revision) {
      const { sortedRows, unsortedRows } = this.partitionRows();
      this.current = {
        revision,
        rows: this.mergeRows(sortedRows, unsortedRows),
      };
      this.isVerified = true;
    }
    return this.current.rows;
  }

  isSnapshotDue(): boolean {
    const lag = this.table.revision - this.storedRevision;
    return lag > this.definition.maxSnapshotLag;
  }

  async writeSnapshot(entryStore: EntryStore): Promise<void> {
    const snapshot = { revision: this.table.revision, rows: this.getRows() };
    await entryStore.writeValue(this.definition.name, snapshot);
    this.storedRevision = snapshot.revision;
  }

  /** Splits the member rows into those whose position is still valid, and the rest. */
  partitionRows(): { sortedRows: number[]; unsortedRows: number[] } {
    const { membership } = this.definition;
    const { rows, revision } = this.current;
    const rowRevisions = this.table.columns.revision;
    const isSorted = new Uint8Array(membership.length);
    const sortedRows: number[] = [];
    for (let position = 0; position < rows.length; position++) {
      const rowIndex = rows[position]!;
      const isUnchanged = rowRevisions[rowIndex]! <= revision;
      if (isUnchanged && membership[rowIndex] && !isSorted[rowIndex]) {
        isSorted[rowIndex] = 1;
        sortedRows.push(rowIndex);
      }
    }
    const unsortedRows: number[] = [];
    for (let rowIndex = 0; rowIndex < membership.length; rowIndex++) {
      if (!isSorted[rowIndex] && membership[rowIndex]) {
        unsortedRows.push(rowIndex);
      }
    }
    return { sortedRows, unsortedRows };
  }

  /** Uses binary search, because comparing titles decodes records. */
  private mergeRows(sortedRows: number[], unsortedRows: number[]): number[] {
    if (unsortedRows.length === 0) return sortedRows;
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
