import { numberOf } from "@rafta/core/item";
import { isTombstone } from "@rafta/core/sync";
import { compareKeys, sortKey, type Language } from "@rafta/core/text";
import type { EntryStore } from "../storage/EntryStore";
import {
  encodeCurrency,
  NO_VALUE,
  type ItemTable,
} from "../storage/itemColumns";
import { flatMapInSlices } from "../timeSlicing";
import type { Sort } from "../types";
import { findPartitionPoint, SortedIndex } from "./SortedIndex";

/** Re-sorting a title decodes about 16 records. The other orders compare columns only. */
const MAX_TITLE_LAG = 32;
const MAX_COLUMN_LAG = 2000;

/** The section of the rows that lack the sorted value. It follows every other. */
const LAST_SECTION = Number.MAX_SAFE_INTEGER;

type IndexName = Sort["by"] | "product";

/** The live items in each sort order, and by product key. */
export class ItemOrders {
  private readonly indexes: Record<IndexName, SortedIndex>;
  private readonly titleKeys = new Map<number, string>();

  constructor(
    private readonly table: ItemTable,
    private readonly entryStore: EntryStore,
    storedValues: ReadonlyMap<string, unknown>,
    public language: Language,
  ) {
    const { category, cents, createdAt, released, productKey } = table.columns;
    const createIndex = (
      indexName: IndexName,
      compareRows: (a: number, b: number) => number,
      membership: readonly unknown[] = category,
    ) => {
      const name = `order/${indexName}`;
      const maxSnapshotLag = MAX_COLUMN_LAG;
      const definition = { name, maxSnapshotLag, membership, compareRows };
      return new SortedIndex(table, definition, storedValues.get(name));
    };
    const createSectionedIndex = (by: Sort["by"], values: number[]) =>
      createIndex(
        by,
        (a, b) =>
          this.getSection(by, a) - this.getSection(by, b) ||
          values[a]! - values[b]!,
      );
    this.indexes = {
      title: this.createTitleIndex(storedValues),
      added: createIndex("added", (a, b) => createdAt[a]! - createdAt[b]!),
      price: createSectionedIndex("price", cents),
      released: createSectionedIndex("released", released),
      product: createIndex(
        "product",
        (a, b) => compareKeys(productKey[a]!, productKey[b]!),
        productKey,
      ),
    };
    table.observers.push({ removeRow: (row) => this.titleKeys.delete(row) });
  }

  setLanguage(language: Language): void {
    this.language = language;
    this.titleKeys.clear();
    this.indexes.title = this.createTitleIndex(new Map());
  }

  getSortedRows({ by, descending }: Sort, homeCurrency = ""): number[] {
    const rows = this.indexes[by].getRows();
    const sections: number[][] = [];
    for (let start = 0; start < rows.length;) {
      const section = this.getSection(by, rows[start]!);
      const isInSection = (row: number) => this.getSection(by, row) === section;
      const end = findPartitionPoint(rows, isInSection, start + 1);
      const sectionRows = rows.slice(start, end);
      if (descending && section !== LAST_SECTION) sectionRows.reverse();
      if (section === encodeCurrency(homeCurrency)) {
        sections.unshift(sectionRows);
      } else sections.push(sectionRows);
      start = end;
    }
    return ([] as number[]).concat(...sections);
  }

  findRowsInProductRange(from: string, to: string): number[] {
    const keys = this.table.columns.productKey;
    const rows = this.indexes.product.getRows();
    return rows.slice(
      findPartitionPoint(rows, (rowIndex) => keys[rowIndex]! < from),
      findPartitionPoint(rows, (rowIndex) => keys[rowIndex]! <= to),
    );
  }

  /** Computes the sort keys of changed titles without blocking, so that the next read is quick. */
  async prepareTitleKeys(): Promise<void> {
    if (!this.indexes.title.isSnapshotDue()) return;
    const { unsortedRows } = this.indexes.title.partitionRows();
    await flatMapInSlices(unsortedRows, (row) => this.getTitleKey(row));
  }

  /** Never rejects: a snapshot that could not be written is retried after the next write. */
  async writeDueSnapshots(): Promise<void> {
    for (const index of Object.values(this.indexes)) {
      if (!index.isSnapshotDue()) continue;
      await Promise.allSettled([index.writeSnapshot(this.entryStore)]);
    }
  }

  /** Rows sort by section first, in either direction. Each currency is a section of the price order. */
  private getSection(by: Sort["by"], rowIndex: number): number {
    const { cents, currency, released } = this.table.columns;
    if (by === "price") {
      return cents[rowIndex] === NO_VALUE ? LAST_SECTION : currency[rowIndex]!;
    }
    const isUndated = by === "released" && released[rowIndex] === NO_VALUE;
    return isUndated ? LAST_SECTION : 0;
  }

  private createTitleIndex(storedValues: ReadonlyMap<string, unknown>) {
    const name = `order/title-${this.language}`;
    const definition = {
      name,
      maxSnapshotLag: MAX_TITLE_LAG,
      membership: this.table.columns.category,
      compareRows: (a: number, b: number) =>
        compareKeys(this.getTitleKey(a), this.getTitleKey(b)),
    };
    return new SortedIndex(this.table, definition, storedValues.get(name));
  }

  /** Equal titles sort by number. */
  private getTitleKey(rowIndex: number): string {
    const cachedKey = this.titleKeys.get(rowIndex);
    if (cachedKey !== undefined) return cachedKey;
    const item = this.table.peekRecord(rowIndex);
    if (!item || isTombstone(item)) return "";
    const key = [item.title, numberOf(item) ?? ""]
      .map((text) => sortKey(text, this.language))
      .join("\t");
    this.titleKeys.set(rowIndex, key);
    return key;
  }
}
