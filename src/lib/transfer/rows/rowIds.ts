import { memoizeByKey } from "@rafta/core/memoize";
import { compareKeys } from "@rafta/core/text";
import { parse as parseUuid, v5 as createUuidV5 } from "uuid";
import { normalizeTerm } from "../mapping/vocabulary";
import type { Row, Table } from "../table/types";

// A file imported by one release must be recognised by the next, so neither
// the namespace nor the hashed text may change.
const NAMESPACE = parseUuid("5c0f6f0e-8d5b-4c56-9a53-3f6b1d7a42e9");
const DECIMAL_NUMBER = /^\d+[.,]\d\d?$/;

/** Gives 12.50 and 12,5 one spelling, since a spreadsheet rewrites one as the other. */
function normalizeNumber(cell = ""): string {
  return DECIMAL_NUMBER.test(cell) ? `${Number(cell.replace(",", "."))}` : cell;
}

/** Per row content, its ids by occurrence. Hashing is slow, and each edit of the mapping plans the same table again. */
const idCachesByTable = new WeakMap<Table, (content: string) => string[]>();

/**
 * Returns a function that derives an id from a row's cells and its occurrence
 * index among identical rows. The id does not depend on the mapping or on the
 * column order.
 */
export function createRowIdGenerator(table: Table): (row: Row) => string {
  const columnOrder = table.headers
    .map((header, columnIndex) => ({
      term: normalizeTerm(header),
      columnIndex,
    }))
    .sort((a, b) => compareKeys(a.term, b.term));
  const encoder = new TextEncoder();
  const getCachedIds =
    idCachesByTable.get(table) ?? memoizeByKey<string, string[]>(() => []);
  idCachesByTable.set(table, getCachedIds);
  const occurrenceCounts = new Map<string, number>();
  return ({ cells }) => {
    const content = columnOrder
      .map(({ columnIndex }) => normalizeNumber(cells[columnIndex]))
      .join("\t");
    const occurrence = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrence + 1);
    return (getCachedIds(content)[occurrence] ??= createUuidV5(
      encoder.encode(`${occurrence}\t${content}`),
      NAMESPACE,
    ));
  };
}
