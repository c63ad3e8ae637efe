import type { Table } from "./types";

/** The first `limit` distinct non-empty values of a column. */
export function getSampleValues(
  table: Table,
  columnIndex: number,
  limit: number,
): string[] {
  const values = new Set<string>();
  for (const { cells } of table.rows) {
    const cell = cells[columnIndex];
    if (cell) values.add(cell);
    if (values.size === limit) break;
  }
  return [...values];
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
