import { createLazy } from "@rafta/core/memoize";
import type { ItemTable } from "../storage/itemColumns";
import { getRecords } from "../storage/tables";
import type { ItemListing } from "../types";
import { Subtotals } from "./Subtotals";

/** `sortRows` runs on first access to the items, so `length` and totals never pay for it. */
export function createListing(
  table: ItemTable,
  rows: Uint32Array,
  sortRows = (unsortedRows: Uint32Array) => unsortedRows,
): ItemListing {
  const getSortedRows = createLazy(() => sortRows(rows));
  return {
    length: rows.length,
    slice: (start, end) => getRecords(table, getSortedRows().slice(start, end)),
    getIds: () => Array.from(getSortedRows(), (row) => table.columns.id[row]!),
    getTotals: createLazy(() => new Subtotals(table, rows).getTotals()),
  };
}
