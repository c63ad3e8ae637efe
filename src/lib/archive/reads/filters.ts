import { toCents } from "@rafta/core/money";
import { caseless } from "@rafta/core/text";
import { CATEGORIES, type Category } from "../storage/categories";
import { encodeCurrency, type ItemTable } from "../storage/itemColumns";
import type { Query } from "../types";
import type { LabelIndexes } from "./labels";

function isAllowed<Value>(value: Value, allowed: readonly Value[] = []) {
  return allowed.length === 0 || allowed.includes(value);
}

export function isCategoryMatch(category: Category, query: Query): boolean {
  return (
    category.status === query.status &&
    isAllowed(category.type, query.types) &&
    isAllowed(category.condition, query.conditions) &&
    (category.favorite || !query.favorite)
  );
}

function filterByCategory(table: ItemTable, rows: Uint32Array, query: Query) {
  const isMatchByCategory = CATEGORIES.map(
    (category) => category !== null && isCategoryMatch(category, query),
  );
  const { category } = table.columns;
  const rowCount = rows.length;
  const matches = new Uint32Array(rowCount);
  let matchCount = 0;
  for (let position = 0; position < rowCount; position++) {
    const rowIndex = rows[position]!;
    if (isMatchByCategory[category[rowIndex]!]) {
      matches[matchCount++] = rowIndex;
    }
  }
  return matches.subarray(0, matchCount);
}

/** A range with a bound excludes unpriced items and other currencies. */
function filterByPrice(table: ItemTable, rows: Uint32Array, { price }: Query) {
  if (!price || (price.min === null && price.max === null)) return rows;
  const { cents, currency } = table.columns;
  const priceCurrency = encodeCurrency(price.currency);
  const min = price.min === null ? 0 : toCents(price.min);
  const max = price.max === null ? Infinity : toCents(price.max);
  return rows.filter(
    (row) =>
      currency[row] === priceCurrency &&
      cents[row]! >= min &&
      cents[row]! <= max,
  );
}

/** The `rows` that match every condition of `query` except its text, in the same order. */
export function filterRows(
  table: ItemTable,
  { getRowsByTag }: LabelIndexes,
  rows: Uint32Array,
  query: Query,
): Uint32Array {
  let matches = filterByCategory(table, rows, query);
  for (const requiredTag of query.tags?.map(caseless) ?? []) {
    const hasTag = new Uint8Array(table.columns.id.length);
    getRowsByTag().forEach((taggedRows, tag) => {
      if (caseless(tag) !== requiredTag) return;
      for (const rowIndex of taggedRows) hasTag[rowIndex] = 1;
    });
    matches = matches.filter((rowIndex) => hasTag[rowIndex]);
  }
  return filterByPrice(table, matches, query);
}
