import Papa from "papaparse";
import { unescapeCell } from "../spreadsheetEscape";
import type { Row } from "./types";

// Always passed to Papa: its own newline detection takes about a minute on
// Hermes for 5,000 quoted rows.
const NEWLINE = "\n";

export interface CsvRow extends Row {
  /** The number of cells as written, trailing empty ones included. */
  cellCount: number;
}

export interface CsvParseResult {
  rows: CsvRow[];
  /** The first row with an unbalanced quote. */
  malformedRowNumber: number | undefined;
}

/** Parses at most `rowLimit` non-blank rows. Lines of `text` must end in LF. */
export function parseCsvRows(
  text: string,
  delimiter: string,
  rowLimit: number,
): CsvParseResult {
  const rows: CsvRow[] = [];
  let malformedRowNumber: number | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: NEWLINE,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) malformedRowNumber ??= rowNumber;
      const cellCount = cells.length;
      cleanCells(cells);
      if (cells.length > 0) rows.push({ rowNumber, cells, cellCount });
      if (rows.length === rowLimit) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** Trims and unescapes `cells` in place, and removes the trailing empty ones. */
function cleanCells(cells: string[]) {
  let usedLength = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (!cell) continue;
    cells[index] = unescapeCell(cell.trim());
    if (cells[index]) usedLength = index + 1;
  }
  cells.length = usedLength;
}

/** Accepts hand-typed `a, "b, c"`: Papa recognises a quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const spacedDelimiter = `${delimiter} `;
  if (!text.includes(`${spacedDelimiter}"`)) return text;
  return text
    .split('"')
    .map((segment, index) => {
      const isOutsideQuotes = index % 2 === 0;
      return isOutsideQuotes && segment.endsWith(spacedDelimiter)
        ? segment.slice(0, -1)
        : segment;
    })
    .join('"');
}

/**
 * When Excel's `listSeparator` is not the file's delimiter, it loads a whole
 * line as one cell and quotes it on saving. Returns the original lines, or
 * `text` if it is not valid CSV under `listSeparator`.
 */
export function unwrapExcelLines(text: string, listSeparator: string): string {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: listSeparator,
    newline: NEWLINE,
  });
  if (errors.length > 0) return text;
  return data
    .map((cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1))
    .map((cells) => cells.join(listSeparator))
    .join(NEWLINE);
}
