import type { RecordKind, Records, Tombstone } from "@rafta/core/records";
import { compareVersions, isTombstone } from "@rafta/core/sync";
import type { StoredRecord } from "../types";
import {
  CHUNK_SIZE,
  copyChunk,
  decodeChunk,
  encodeChunk,
  getRow,
  isChunk,
  joinChunks,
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

/** Columns computed from a record on save and stored in the same entry. */
export interface DerivedColumns<K extends RecordKind, Derived> {
  emptyValues: Derived;
  deriveValues(record: Records[K]): Derived;
}

/** `removeRow` is called before, and `addRow` after, a row changes in any of `columnNames`. */
interface RowObserver<ColumnName> {
  columnNames: readonly ColumnName[];
  removeRow(rowIndex: number): void;
  addRow?(rowIndex: number): void;
}

/** The part of a write that falls in one chunk. */
export interface ChunkWrite {
  records: StoredRecord[];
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

  /** Returns a function that decodes the record as it is now, even after later writes. */
  captureRecord(id: string): () => Records[K] | Tombstone | undefined {
    const rowIndex = this.getRowIndex(id);
    if (rowIndex === undefined) return () => undefined;
    const encodedRecord = this.columns.record[rowIndex]!;
    return () => decodeRecord(this.kind, id, encodedRecord);
  }

  /**
   * Groups `records` by chunk, highest chunk first, so that new records are
   * stored no later than replaced ones. Of two records with one id, the last wins.
   */
  planWrites(records: readonly StoredRecord<K>[]): ChunkWrite[] {
    const chunks = new Map<number, Map<number, StoredRecord<K>>>();
    const recordsById = new Map(records.map((each) => [each.record.id, each]));
    let nextRowIndex = this.columns.id.length;
    for (const [id, stored] of recordsById) {
      const rowIndex = this.getRowIndex(id) ?? nextRowIndex++;
      const chunkIndex = Math.floor(rowIndex / CHUNK_SIZE);
      const recordsByRow = chunks.get(chunkIndex) ?? new Map();
      chunks.set(chunkIndex, recordsByRow.set(rowIndex, stored));
    }
    return [...chunks]
      .sort(([a], [b]) => b - a)
      .map(([index, recordsByRow]) => this.planChunkWrite(index, recordsByRow));
  }

  private planChunkWrite(
    chunkIndex: number,
    recordsByRow: Map<number, StoredRecord<K>>,
  ): ChunkWrite {
    const name = `${this.kind}/${chunkIndex}`;
    const rows = new Map<number, BaseRow & Derived>();
    return {
      records: [...recordsByRow.values()] as StoredRecord[],
      writeToStorage: () => {
        const chunk = copyChunk(this.columns, chunkIndex);
        recordsByRow.forEach((stored, rowIndex) => {
          const row = this.createRow(rowIndex, stored);
          rows.set(rowIndex, row);
          setRow(chunk, rowIndex % CHUNK_SIZE, row);
        });
        return this.entryStore.writeValue(name, encodeChunk(chunk));
      },
      revertStorage: () => {
        const chunk = copyChunk(this.columns, chunkIndex);
        return chunk.id.length > 0
          ? this.entryStore.writeValue(name, encodeChunk(chunk))
          : this.entryStore.removeValue(name);
      },
      applyToMemory: () =>
        rows.forEach((row, rowIndex) => this.replaceRow(rowIndex, row)),
    };
  }

  private createRow(
    rowIndex: number,
    { record, isDirty }: StoredRecord<K>,
  ): BaseRow & Derived {
    const dirty = isDirty ? 1 : 0;
    const encodedRecord = encodeRecord<K>(this.kind, record);
    if (encodedRecord === this.columns.record[rowIndex]) {
      return { ...getRow(this.columns, rowIndex), dirty };
    }
    this.lastIssuedRevision =
      Math.max(this.lastIssuedRevision, this.revision) + 1;
    const row: BaseRow = {
      id: record.id,
      record: encodedRecord,
      state: record.deletedAt === null ? ROW_STATE.live : ROW_STATE.deleted,
      dirty,
      revision: this.lastIssuedRevision,
    };
    return isTombstone(record)
      ? { ...this.emptyRow, ...row, state: ROW_STATE.purged }
      : Object.assign(row, this.derivedColumns.deriveValues(record));
  }

  private replaceRow(rowIndex: number, row: BaseRow & Derived): void {
    const { columns } = this;
    while (columns.id.length <= rowIndex) {
      setRow(columns, columns.id.length, this.emptyRow);
    }
    const dirtyFlags: number[] = columns.dirty;
    this.dirtyCount += row.dirty - dirtyFlags[rowIndex]!;
    dirtyFlags[rowIndex] = row.dirty;
    if (row.revision === columns.revision[rowIndex]) return;

    const observers = this.observers.filter(({ columnNames }) =>
      (columnNames as (keyof typeof row)[]).some(
        (name) => columns[name][rowIndex] !== row[name],
      ),
    );
    for (const observer of observers) observer.removeRow(rowIndex);
    setRow(columns, rowIndex, row);
    this.rowIndexById.set(row.id, rowIndex);
    this.recordCache.delete(rowIndex);
    this.revision = Math.max(this.revision, row.revision);
    for (const observer of observers) observer.addRow?.(rowIndex);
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
      this.replaceRow(isLater ? otherIndex : rowIndex, this.emptyRow);
      if (isLater) this.rowIndexById.set(id, rowIndex);
    });
  }
}
