import { createLazy, memoizeByKey } from "@rafta/core/memoize";
import type {
  RecordKind,
  Records,
  Stamps,
  Tombstone,
} from "@rafta/core/records";
import { compareVersions, isTombstone } from "@rafta/core/sync";
import type { StoredRecord } from "../types";
import {
  CHUNK_SIZE,
  copyChunk,
  decodeChunk,
  encodeChunk,
  findChangedRows,
  isChunk,
  joinChunks,
  replaceChunk,
  setRow,
  type Columns,
} from "./columns";
import type { EntryStore, StoredValues } from "./EntryStore";
import { decodeRecord, encodeRecord } from "./recordCodec";

export const ROW_STATE = { empty: 0, live: 1, deleted: 2, purged: 3 } as const;

interface BaseRow {
  id: string;
  /** Encoded, and decoded only when the record is read. */
  record: string;
  state: (typeof ROW_STATE)[keyof typeof ROW_STATE];
  dirty: 0 | 1;
  /** The table's revision when `record` last changed. */
  revision: number;
}

const EMPTY_BASE_ROW: BaseRow = {
  id: "",
  record: "",
  state: ROW_STATE.empty,
  dirty: 0,
  revision: 0,
};

function getRowState(record: Stamps): BaseRow["state"] {
  if (isTombstone(record)) return ROW_STATE.purged;
  return record.deletedAt === null ? ROW_STATE.live : ROW_STATE.deleted;
}

/** Columns computed from a record on save and stored in the same entry. */
export interface DerivedColumns<K extends RecordKind, Derived> {
  emptyValues: Derived;
  deriveValues(record: Records[K]): Derived;
}

/**
 * `removeRows` is called before, and `addRows` after, rows change in any of
 * `columnNames`. New rows are passed to `addRows` only.
 */
interface RowObserver<ColumnName> {
  columnNames: readonly ColumnName[];
  removeRows?(rowIndexes: readonly number[]): void;
  addRows?(rowIndexes: readonly number[]): void;
}

interface RowWrite<K extends RecordKind> {
  /** The row's index within its chunk. */
  offset: number;
  stored: StoredRecord<K>;
}

/** The part of a write that falls in one chunk. */
export interface ChunkWrite {
  recordCount: number;
  writeToStorage(): Promise<void>;
  revertStorage(): Promise<void>;
  applyToMemory(): void;
}

/** All records of one kind, held in memory as columns and stored in chunks. */
export class Table<K extends RecordKind, Derived extends object = object> {
  readonly columns: Columns<BaseRow & Derived>;
  readonly unreadableChunks = new Set<number>();
  /** At least the highest revision of any row. */
  revision = 0;
  dirtyCount = 0;

  private lastIssuedRevision = 0;
  private readonly observers: RowObserver<PropertyKey>[] = [];
  private readonly emptyRow: BaseRow & Derived;
  private readonly rowIndexById = new Map<string, number>();
  private readonly recordCache = new Map<number, Records[K] | Tombstone>();

  constructor(
    readonly kind: K,
    private readonly derivedColumns: DerivedColumns<K, Derived>,
    private readonly entryStore: EntryStore,
    storedValues: StoredValues,
  ) {
    this.emptyRow = { ...EMPTY_BASE_ROW, ...derivedColumns.emptyValues };
    const chunkName = new RegExp(`^${kind}/(\\d+)$`);
    const chunks: (Columns<BaseRow & Derived> | undefined)[] = [];
    for (const [name, lines] of storedValues) {
      const chunkIndex = Number(chunkName.exec(name)?.[1]);
      if (Number.isNaN(chunkIndex)) continue;
      const chunk = decodeChunk(lines);
      chunks[chunkIndex] = isChunk(chunk, this.emptyRow) ? chunk : undefined;
      if (!chunks[chunkIndex]) this.unreadableChunks.add(chunkIndex);
    }
    this.columns = joinChunks(chunks, this.emptyRow);
    this.indexRows();
  }

  addObserver(observer: RowObserver<keyof (BaseRow & Derived)>): void {
    this.observers.push(observer);
  }

  getRowIndex(id: string): number | undefined {
    return this.rowIndexById.get(id);
  }

  /** Returns the same object until the record changes, so that React can skip unchanged rows. */
  getRecord(rowIndex: number): Records[K] | Tombstone | undefined {
    const record = this.peekRecord(rowIndex);
    if (record) this.recordCache.set(rowIndex, record);
    return record;
  }

  /** Like `getRecord`, but does not add to the cache. For full scans. */
  peekRecord(rowIndex: number): Records[K] | Tombstone | undefined {
    const id = this.columns.id[rowIndex];
    if (!id) return undefined;
    const record =
      this.recordCache.get(rowIndex) ??
      decodeRecord(this.kind, id, this.columns.record[rowIndex]!);
    if (!record) this.unreadableChunks.add(Math.floor(rowIndex / CHUNK_SIZE));
    return record;
  }

  /** For `decodeRecord`. Unlike a row index, the text stays valid after later writes. */
  getEncodedRecord(id: string): string | undefined {
    const rowIndex = this.getRowIndex(id);
    return rowIndex === undefined ? undefined : this.columns.record[rowIndex];
  }

  /**
   * Groups `records` by chunk, highest chunk first, so that new records are
   * stored no later than replaced ones. Of two records with one id, the last wins.
   */
  planWrites(records: readonly StoredRecord<K>[]): ChunkWrite[] {
    const rowsByChunk = new Map<number, RowWrite<K>[]>();
    let rowCount = this.columns.id.length;
    const allocateRow = memoizeByKey((_id: string) => rowCount++);
    for (const stored of records) {
      const { id } = stored.record;
      const rowIndex = this.getRowIndex(id) ?? allocateRow(id);
      const chunkIndex = Math.floor(rowIndex / CHUNK_SIZE);
      const row = { offset: rowIndex % CHUNK_SIZE, stored };
      const rows = rowsByChunk.get(chunkIndex);
      if (rows) rows.push(row);
      else rowsByChunk.set(chunkIndex, [row]);
    }
    return [...rowsByChunk]
      .sort(([a], [b]) => b - a)
      .map(([chunkIndex, rows]) => this.planChunkWrite(chunkIndex, rows));
  }

  private planChunkWrite(chunkIndex: number, rows: RowWrite<K>[]): ChunkWrite {
    const name = `${this.kind}/${chunkIndex}`;
    const getUpdatedChunk = createLazy(() => {
      const chunk = copyChunk(this.columns, chunkIndex);
      for (const { offset, stored } of rows) {
        this.setRecord(chunk, offset, stored);
      }
      return chunk;
    });
    return {
      recordCount: rows.length,
      writeToStorage: () =>
        this.entryStore.writeValue(name, encodeChunk(getUpdatedChunk())),
      revertStorage: () => {
        const chunk = copyChunk(this.columns, chunkIndex);
        return chunk.id.length > 0
          ? this.entryStore.writeValue(name, encodeChunk(chunk))
          : this.entryStore.removeValue(name);
      },
      applyToMemory: () => this.applyChunk(chunkIndex, getUpdatedChunk()),
    };
  }

  private setRecord(
    chunk: Columns<BaseRow & Derived>,
    offset: number,
    { record, isDirty }: StoredRecord<K>,
  ): void {
    const baseColumns: Columns<BaseRow> = chunk;
    const encodedRecord = encodeRecord<K>(this.kind, record);
    baseColumns.dirty[offset] = isDirty ? 1 : 0;
    if (encodedRecord === baseColumns.record[offset]) return;

    this.lastIssuedRevision =
      Math.max(this.lastIssuedRevision, this.revision) + 1;
    baseColumns.id[offset] = record.id;
    baseColumns.record[offset] = encodedRecord;
    baseColumns.state[offset] = getRowState(record);
    baseColumns.revision[offset] = this.lastIssuedRevision;
    const derivedValues = isTombstone(record)
      ? this.derivedColumns.emptyValues
      : this.derivedColumns.deriveValues(record);
    setRow<Derived>(chunk, offset, derivedValues);
  }

  private applyChunk(chunkIndex: number, chunk: Columns<BaseRow & Derived>) {
    const { columns } = this;
    const newRows: number[] = [];
    const editedRows: number[] = [];
    chunk.revision.forEach((revision, offset) => {
      const rowIndex = chunkIndex * CHUNK_SIZE + offset;
      this.revision = Math.max(this.revision, revision);
      this.dirtyCount += chunk.dirty[offset]! - (columns.dirty[rowIndex] ?? 0);
      if (rowIndex >= columns.id.length) {
        newRows.push(rowIndex);
        this.rowIndexById.set(chunk.id[offset]!, rowIndex);
      } else if (revision !== columns.revision[rowIndex]) {
        editedRows.push(rowIndex);
        this.recordCache.delete(rowIndex);
      }
    });
    const changes = this.observers.map((observer) => ({
      observer,
      changedRows: findChangedRows(
        columns,
        chunk,
        editedRows,
        observer.columnNames as (keyof Derived)[],
      ),
    }));
    for (const { observer, changedRows } of changes) {
      observer.removeRows?.(changedRows);
    }
    replaceChunk(columns, chunkIndex, chunk, this.emptyRow);
    for (const { observer, changedRows } of changes) {
      const addedRows = changedRows.concat(newRows);
      if (addedRows.length > 0) observer.addRows?.(addedRows);
    }
  }

  private indexRows(): void {
    const { id: ids, dirty, revision } = this.columns;
    let rowCount = 0;
    for (let rowIndex = 0; rowIndex < ids.length; rowIndex++) {
      const id = ids[rowIndex];
      if (!id) continue;
      rowCount++;
      this.rowIndexById.set(id, rowIndex);
      this.dirtyCount += dirty[rowIndex]!;
      if (revision[rowIndex]! > this.revision) {
        this.revision = revision[rowIndex]!;
      }
    }
    if (this.rowIndexById.size < rowCount) this.removeDuplicateRows();
  }

  /** A record that was stored again while its chunk was unreadable has two rows. The later version stays. */
  private removeDuplicateRows(): void {
    this.columns.id.forEach((id, rowIndex) => {
      const otherIndex = this.getRowIndex(id) ?? rowIndex;
      if (!id || otherIndex === rowIndex) return;
      const record = this.peekRecord(rowIndex);
      const other = this.peekRecord(otherIndex);
      const isLater = record && (!other || compareVersions(record, other) > 0);
      const removedIndex = isLater ? otherIndex : rowIndex;
      this.dirtyCount -= this.columns.dirty[removedIndex]!;
      setRow(this.columns, removedIndex, this.emptyRow);
      if (isLater) this.rowIndexById.set(id, rowIndex);
    });
  }
}
