import { FILE_LIMITS } from "../fileFormat";
import { setHasHeader } from "./columns";
import { detectCsvLayout, HEADER_SEARCH_LIMITS } from "./csvLayout";
import {
  parseCsvRows,
  unwrapExcelLines,
  type CsvParseResult,
  type CsvRow,
} from "./csvRows";
import { ImportFileError } from "./ImportFileError";
import type { Table } from "./types";

/** Excel hides this line, so removing it keeps row numbers as Excel shows them. */
const SEPARATOR_DIRECTIVE = /^"?sep=."?[,;\t]*\n/i;

/** Parsing stops here: a file with this many rows is over the limit wherever its header is. */
const PARSE_ROW_LIMIT = FILE_LIMITS.rows + HEADER_SEARCH_LIMITS.rows + 1;

function getOtherDelimiter(delimiter: string): string {
  return delimiter === "," ? ";" : ",";
}

function isWrappedByExcel(
  result: CsvParseResult,
  delimiter: string,
  headerRow: CsvRow,
): boolean {
  const columnCount = headerRow.cells.length;
  const isWholeLineInOneCell = ({ cells: [first = ""], cellCount }: CsvRow) =>
    cellCount === 1 && first.split(delimiter).length >= columnCount;
  return (
    result.malformedRowNumber !== undefined ||
    headerRow.cells.at(-1)?.endsWith(getOtherDelimiter(delimiter)) ||
    (columnCount > 2 && result.rows.some(isWholeLineInOneCell))
  );
}

function parseAllRows(text: string, delimiter: string, headerRow: CsvRow) {
  let result = parseCsvRows(text, delimiter, PARSE_ROW_LIMIT);
  if (isWrappedByExcel(result, delimiter, headerRow)) {
    const unwrappedText = unwrapExcelLines(text, getOtherDelimiter(delimiter));
    result = parseCsvRows(unwrappedText, delimiter, PARSE_ROW_LIMIT);
  }
  const { rows, malformedRowNumber } = result;
  if (malformedRowNumber) {
    throw new ImportFileError("malformedQuotes", malformedRowNumber);
  }
  if (rows.length === PARSE_ROW_LIMIT) throw new ImportFileError("tooManyRows");
  return rows;
}

/** An unquoted delimiter shifts every later value of its row. A delimiter that ends every row does not. */
function markExtraCells(rows: readonly CsvRow[], headerRow: CsvRow) {
  const minCellCount = Math.min(...rows.map((row) => row.cellCount));
  const expectedCount = Math.max(headerRow.cellCount, minCellCount);
  for (const row of rows) {
    if (row.cells.length > headerRow.cellCount || row.cellCount > expectedCount)
      row.lengthMismatch = "extraCells";
  }
}

/** Hand-typed rows often omit trailing cells, but a file in which only the last row does is truncated. */
function markTruncatedRow(rows: readonly CsvRow[], headerRow: CsvRow) {
  const shortRow = rows.find((row) => row.cellCount < headerRow.cellCount);
  if (rows.length > 1 && shortRow && shortRow === rows.at(-1)) {
    shortRow.lengthMismatch = "missingCells";
  }
}

/** Files that were concatenated repeat the header row. */
function isRepeatedHeader({ cells }: CsvRow, headerRow: CsvRow): boolean {
  return (
    headerRow.cells.length > 1 &&
    headerRow.cells.every((header, index) => cells[index] === header)
  );
}

export function parseCsvTable(fileText: string): Table {
  const text = fileText
    .replace(/\r\n?/g, "\n")
    .replace(SEPARATOR_DIRECTIVE, "");
  const layout = detectCsvLayout(text);
  if (!layout) throw new ImportFileError("noRows");

  const allRows = parseAllRows(text, layout.delimiter, layout.headerRow);
  const columnCount = Math.max(...allRows.map((row) => row.cells.length));
  if (columnCount > FILE_LIMITS.columns) {
    throw new ImportFileError("tooManyColumns");
  }

  const leadingRows = allRows.filter(
    (row) => row.rowNumber <= layout.headerRow.rowNumber,
  );
  const headerRow = leadingRows.at(-1) ?? layout.headerRow;
  const headers = Array.from(
    { length: columnCount },
    (_, index) => headerRow.cells[index] ?? "",
  );
  const rows = allRows.slice(leadingRows.length);
  const table: Table = {
    format: "csv",
    headers,
    rows,
    leadingRows,
    hasHeader: true,
  };
  if (layout.knownHeaderCount === 0) return setHasHeader(table, false);

  markExtraCells(rows, headerRow);
  if (!text.endsWith("\n")) markTruncatedRow(rows, headerRow);
  return {
    ...table,
    rows: rows.filter((row) => !isRepeatedHeader(row, headerRow)),
  };
}
