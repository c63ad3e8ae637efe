import type { Table } from "./types";

/** Yields the first `limit` distinct non-empty values of a column. */
function* iterateDistinctValues(
  table: Table,
  columnIndex: number,
  limit: number,
) {
  const seenValues = new Set<string>();
  for (const { cells } of table.rows) {
    const cell = cells[columnIndex];
    if (!cell || seenValues.has(cell)) continue;
    yield cell;
    seenValues.add(cell);
    if (seenValues.size === limit) return;
  }
}

export function getSampleValues(
  table: Table,
  columnIndex: number,
  limit: number,
): string[] {
  return [...iterateDistinctValues(table, columnIndex, limit)];
}

/** Whether one of a column's first `limit` distinct values satisfies `isMatch`. Reads no row past the match. */
export function hasMatchingValue(
  table: Table,
  columnIndex: number,
  isMatch: (value: string) => unknown,
  limit = Infinity,
): boolean {
  for (const value of iterateDistinctValues(table, columnIndex, limit)) {
    if (isMatch(value)) return true;
  }
  return false;
}

export function listNonEmptyColumns(table: Table): number[] {
  return table.headers
    .map((_, columnIndex) => columnIndex)
    .filter((columnIndex) => table.rows.some((row) => row.cells[columnIndex]));
}

/** Treats `table.leadingRows` as a header or as data. */
export function setHasHeader(table: Table, hasHeader: boolean): Table {
  if (hasHeader === table.hasHeader) return table;
  const { leadingRows } = table;
  const rows = hasHeader
    ? table.rows.slice(leadingRows.length)
    : [...leadingRows, ...table.rows];
  const names = hasHeader ? leadingRows.at(-1)?.cells : [];
  const headers = table.headers.map((_, index) => names?.[index] ?? "");
  return { ...table, headers, rows, hasHeader };
}
