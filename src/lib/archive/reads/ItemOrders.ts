import type { Language } from "@rafta/core/text";
import { createYielder, flatMapInSlices } from "@/lib/timeSlicing";
import type { EntryStore, StoredValues } from "../storage/EntryStore";
import { encodeCurrency, type ItemTable } from "../storage/itemColumns";
import type { Sort } from "../types";
import {
  defineNumericOrder,
  defineProductOrder,
  defineTitleOrder,
  getSection,
  LAST_SECTION,
} from "./orderDefinitions";
import {
  findPartitionPoint,
  SortedIndex,
  type IndexDefinition,
} from "./SortedIndex";

interface TitleOrder {
  index: SortedIndex;
  getTitleKey(rowIndex: number): string;
}

function moveRangeToFront(rows: Uint32Array, start: number, end: number) {
  const range = rows.slice(start, end);
  rows.set(rows.slice(0, start), range.length);
  rows.set(range);
}

/** The live items in each sort order, and by product key. */
export class ItemOrders {
  private readonly indexes: Record<Sort["by"] | "product", SortedIndex>;
  private readonly titleOrders: Record<Language, TitleOrder>;

  constructor(
    private readonly table: ItemTable,
    private readonly entryStore: EntryStore,
    storedValues: StoredValues,
    public language: Language,
  ) {
    function createIndex(definition: IndexDefinition) {
      const snapshotLines = storedValues.get(definition.name) ?? [];
      return new SortedIndex(table, definition, snapshotLines);
    }
    function createTitleOrder(titleLanguage: Language): TitleOrder {
      const { getTitleKey, ...definition } = defineTitleOrder(
        table,
        titleLanguage,
      );
      return { index: createIndex(definition), getTitleKey };
    }
    this.titleOrders = {
      en: createTitleOrder("en"),
      tr: createTitleOrder("tr"),
    };
    this.indexes = {
      title: this.titleOrders[language].index,
      added: createIndex(defineNumericOrder(table, "added", "createdAt")),
      price: createIndex(defineNumericOrder(table, "price", "cents")),
      released: createIndex(defineNumericOrder(table, "released", "released")),
      product: createIndex(defineProductOrder(table)),
    };
  }

  setLanguage(language: Language): void {
    this.language = language;
    this.indexes.title = this.titleOrders[language].index;
  }

  getSortedRows({ by, descending }: Sort, homeCurrency?: string): Uint32Array {
    const rows = this.indexes[by].getRows().slice();
    const homeSection = homeCurrency && encodeCurrency(homeCurrency);
    for (let start = 0; start < rows.length;) {
      const section = getSection(this.table, by, rows[start]!);
      const isInSection = (rowIndex: number) =>
        getSection(this.table, by, rowIndex) === section;
      const end = findPartitionPoint(rows, isInSection, start + 1);
      if (descending && section !== LAST_SECTION) {
        rows.subarray(start, end).reverse();
      }
      if (section === homeSection) moveRangeToFront(rows, start, end);
      start = end;
    }
    return rows;
  }

  findRowsInProductRange(from: string, to: string): Uint32Array {
    const keys = this.table.columns.productKey;
    const rows = this.indexes.product.getRows();
    return rows.slice(
      findPartitionPoint(rows, (rowIndex) => keys[rowIndex]! < from),
      findPartitionPoint(rows, (rowIndex) => keys[rowIndex]! <= to),
    );
  }

  /** Computes the sort keys of changed titles without blocking, so that the next read is quick. */
  async prepareTitleKeys(): Promise<void> {
    const { index, getTitleKey } = this.titleOrders[this.language];
    if (!index.isSnapshotDue()) return;
    await flatMapInSlices(index.partitionRows().unsortedRows, getTitleKey);
  }

  /** Loads each snapshot ahead of its first use. An order whose snapshot is due is sorted when that is written. */
  async warmUpIndexes(): Promise<void> {
    const yieldIfDue = createYielder();
    for (const index of Object.values(this.indexes)) {
      if (!index.isSnapshotDue()) index.getRows();
      await yieldIfDue();
    }
  }

  hasDueSnapshots(): boolean {
    return Object.values(this.indexes).some((index) => index.isSnapshotDue());
  }

  /** Never rejects: a snapshot that could not be written is retried after the next write. */
  async writeDueSnapshots(): Promise<void> {
    const yieldIfDue = createYielder();
    await this.prepareTitleKeys();
    for (const index of Object.values(this.indexes)) {
      if (!index.isSnapshotDue()) continue;
      await yieldIfDue();
      await Promise.allSettled([index.writeSnapshot(this.entryStore)]);
    }
  }
}
