import { productKey } from "@rafta/core/codes";
import { CONDITIONS, ITEM_TYPES } from "@rafta/core/item";
import { createLazy, memoizeByKey } from "@rafta/core/memoize";
import type { Item } from "@rafta/core/records";
import { caseless } from "@rafta/core/text";
import type { Category } from "../storage/categories";
import { hashTitle, splitList, type ItemTable } from "../storage/itemColumns";
import { ROW_STATE } from "../storage/Table";
import { findRows, getRecordById, getRecords } from "../storage/tables";
import type { Archive, Query, Sort, Summary, Totals } from "../types";
import { filterRows, isCategoryMatch } from "./filters";
import type { ItemOrders } from "./ItemOrders";
import { createLabelIndexes } from "./labels";
import { createListing } from "./listing";
import { memoizeByRevision } from "./memoizeByRevision";
import { PrefixIndex } from "./PrefixIndex";
import { createSearch } from "./search";
import { createSeriesReads } from "./seriesReads";
import { Subtotals } from "./Subtotals";
import { createUsedValueLister } from "./usedValues";

const DEFAULT_SORT: Sort = { by: "title", descending: false };

/** In a smaller table, building an index on first use is not noticeable. */
const WARM_UP_MIN_ROWS = 2000;
/** Keeps the warm-up from competing with the first screen. */
const WARM_UP_DELAY_MS = 1500;

function summarizeOwnedItems(subtotals: Subtotals): Summary {
  function groupTotals<Key extends string>(
    keys: readonly Key[],
    getKey: (category: Category) => Key,
  ) {
    const entries = keys.map((key) => [
      key,
      subtotals.getTotals(
        (category) => category.status === "owned" && getKey(category) === key,
      ),
    ]);
    return Object.fromEntries(entries) as Record<Key, Totals>;
  }
  return {
    ...subtotals.getTotals(({ status }) => status === "owned"),
    byType: groupTotals(ITEM_TYPES, ({ type }) => type),
    byCondition: groupTotals(
      [...CONDITIONS, "none"],
      ({ condition }) => condition ?? "none",
    ),
  };
}

export function createItemReads(table: ItemTable, orders: ItemOrders) {
  const labelIndexes = createLabelIndexes(table);
  const prefixIndex = new PrefixIndex(table);

  /** Of all rows. Computed once, then updated by each write. */
  const getSubtotals = createLazy(() => {
    const allRows = table.columns.id.map((_, rowIndex) => rowIndex);
    const subtotals = new Subtotals(table, allRows);
    table.addObserver(subtotals);
    return subtotals;
  });

  // The language is an argument only to be part of the cache key.
  const getSearch = memoizeByRevision(table, (query: Query, _language) => {
    const sort = query.sort ?? DEFAULT_SORT;
    const rows = orders.getSortedRows(sort, query.homeCurrency);
    return createSearch(
      table,
      prefixIndex,
      filterRows(table, labelIndexes, rows, query),
    );
  });

  function findMatchingRows({ text = "", ...filters }: Query) {
    return getSearch(filters, orders.language)(text);
  }

  function sortByLatestDeletion(rows: Uint32Array) {
    const getDeletedAt = memoizeByKey(
      (rowIndex: number) => table.peekRecord(rowIndex)?.deletedAt ?? 0,
    );
    return rows.sort((a, b) => getDeletedAt(b) - getDeletedAt(a) || a - b);
  }

  const { warmUpSeries, ...seriesReads } = createSeriesReads(
    table,
    labelIndexes,
    findMatchingRows,
    () => orders.language,
  );

  const warmUpIndexes = createLazy(async () => {
    await orders.warmUpIndexes();
    await labelIndexes.warmUpIndexes();
    await warmUpSeries();
    await prefixIndex.buildInSlices();
  });
  if (table.columns.id.length >= WARM_UP_MIN_ROWS) {
    setTimeout(warmUpIndexes, WARM_UP_DELAY_MS);
  }

  return {
    ...seriesReads,
    warmUpIndexes,
    listUsedValues: createUsedValueLister(table, labelIndexes),

    getItem: (id) => getRecordById(table, id),

    findItems(query) {
      const listing = createListing(table, findMatchingRows(query));
      if (query.text || query.tags?.length || query.price) return listing;
      // The query selects whole categories, whose subtotals are already known.
      const getTotals = createLazy(() =>
        getSubtotals().getTotals((each) => isCategoryMatch(each, query)),
      );
      return { ...listing, getTotals };
    },

    listDeletedItems() {
      const rows = new Uint32Array([
        ...findRows(table.columns.state, ROW_STATE.deleted),
      ]);
      return createListing(table, rows, sortByLatestDeletion);
    },

    getSummary: memoizeByRevision(table, () =>
      summarizeOwnedItems(getSubtotals()),
    ),

    countItems: (status) =>
      getSubtotals().getTotals((category) => category.status === status).count,

    findItemsByProduct(code) {
      const key = productKey(code);
      return getRecords(table, orders.findRowsInProductRange(key, key));
    },

    findItemsInProductRange: (from, to) =>
      createListing(table, orders.findRowsInProductRange(from, to)),

    findItemsByTitle: (title) =>
      getRecords(
        table,
        findRows(table.columns.titleHash, hashTitle(title)),
      ).filter((item) => caseless(item.title) === caseless(title)),

    async listItemsWithPhotos() {
      const items: Pick<Item, "id" | "photoIds">[] = [];
      table.columns.photoIds.forEach((photoIds, rowIndex) => {
        if (!photoIds) return;
        const id = table.columns.id[rowIndex]!;
        items.push({ id, photoIds: splitList(photoIds) });
      });
      return items;
    },
  } satisfies Partial<Archive>;
}
