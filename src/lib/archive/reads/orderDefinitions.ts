import { memoizeByKey } from "@rafta/core/memoize";
import { compareKeys, sortKey, type Language } from "@rafta/core/text";
import { NO_VALUE, type ItemTable } from "../storage/itemColumns";
import type { Sort } from "../types";
import type { IndexDefinition } from "./SortedIndex";

/** Re-sorting one title computes about 16 sort keys. The other orders only compare columns. */
const MAX_TITLE_LAG = 32;
const MAX_COLUMN_LAG = 2000;

/** The section of the rows that lack the sorted value. It follows every other. */
export const LAST_SECTION = 2 ** 29;

/** Rows sort by section first, in either direction. Each currency is a section of the price order. */
export function getSection(table: ItemTable, by: Sort["by"], rowIndex: number) {
  const { cents, currency, released } = table.columns;
  if (by === "price") {
    return cents[rowIndex] === NO_VALUE ? LAST_SECTION : currency[rowIndex]!;
  }
  const isUndated = by === "released" && released[rowIndex] === NO_VALUE;
  return isUndated ? LAST_SECTION : 0;
}

export function defineNumericOrder(
  table: ItemTable,
  by: Sort["by"],
  columnName: "createdAt" | "cents" | "released",
): IndexDefinition {
  const values = table.columns[columnName];
  return {
    name: `order/${by}`,
    maxSnapshotLag: MAX_COLUMN_LAG,
    membership: table.columns.category,
    sortColumnNames: by === "price" ? [columnName, "currency"] : [columnName],
    compareRows: (a, b) =>
      getSection(table, by, a) - getSection(table, by, b) ||
      values[a]! - values[b]!,
  };
}

export function defineProductOrder(table: ItemTable): IndexDefinition {
  const { productKey } = table.columns;
  return {
    name: "order/product",
    maxSnapshotLag: MAX_COLUMN_LAG,
    membership: productKey,
    sortColumnNames: ["productKey"],
    compareRows: (a, b) => compareKeys(productKey[a]!, productKey[b]!),
  };
}

/** Equal titles sort by number. */
export function defineTitleOrder(table: ItemTable, language: Language) {
  const { title, number, category } = table.columns;
  const titleKeys = new Map<number, string>();
  table.addObserver({
    columnNames: ["title"],
    removeRows: (rowIndexes) =>
      rowIndexes.forEach((rowIndex) => titleKeys.delete(rowIndex)),
  });

  function getTitleKey(rowIndex: number): string {
    let key = titleKeys.get(rowIndex);
    if (key === undefined) {
      key = sortKey(title[rowIndex]!, language);
      titleKeys.set(rowIndex, key);
    }
    return key;
  }
  const getNumberKey = memoizeByKey((text: string) => sortKey(text, language));

  const definition: IndexDefinition = {
    name: `order/title-${language}`,
    maxSnapshotLag: MAX_TITLE_LAG,
    membership: category,
    sortColumnNames: ["title", "number"],
    compareRows: (a, b) =>
      compareKeys(getTitleKey(a), getTitleKey(b)) ||
      compareKeys(getNumberKey(number[a]!), getNumberKey(number[b]!)),
  };
  return { ...definition, getTitleKey };
}
