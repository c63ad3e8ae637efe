import {
  findHeaderMatches,
  parseItemType,
  parseStatus,
} from "../mapping/vocabulary";
import { parseCsvRows, type CsvRow } from "./csvRows";

const DELIMITERS = [",", ";", "\t", "|"];

/** How much of the start of a file is searched for the header row. */
export const HEADER_SEARCH_LIMITS = { rows: 30, characters: 32_000 };

interface CsvLayout {
  delimiter: string;
  headerRow: CsvRow;
  /** Zero when `headerRow` is only a guess. */
  knownHeaderCount: number;
  /** The fraction of sampled rows that the delimiter splits like `headerRow`. */
  consistency: number;
}

/** "Card" and "Owned" are headers and also values, so they do not identify a header row. */
function countKnownHeaders({ cells }: CsvRow): number {
  return cells.filter(
    (cell) =>
      findHeaderMatches(cell).length > 0 &&
      !parseItemType(cell) &&
      !parseStatus(cell),
  ).length;
}

/** Skips title lines, which fill few columns. */
function findFirstWideRow(rows: readonly CsvRow[]) {
  const maxLength = Math.max(...rows.map((row) => row.cells.length));
  return rows.find((row) => row.cells.length > maxLength / 2);
}

function evaluateDelimiter(sample: string, delimiter: string) {
  const { rows } = parseCsvRows(sample, delimiter, HEADER_SEARCH_LIMITS.rows);
  const counts = rows.map(countKnownHeaders);
  const knownHeaderCount = Math.max(0, ...counts);
  const headerRow =
    knownHeaderCount > 0
      ? rows[counts.indexOf(knownHeaderCount)]
      : findFirstWideRow(rows);
  if (!headerRow) return undefined;
  const consistentRows = rows.filter(
    ({ cellCount }) => cellCount === headerRow.cellCount,
  );
  // Any absent delimiter gives one consistent column, so that result counts half.
  const weight = headerRow.cellCount > 1 ? 1 : 0.5;
  const consistency = (weight * consistentRows.length) / rows.length;
  return { delimiter, headerRow, knownHeaderCount, consistency };
}

/** Detects the delimiter and the header row. Returns undefined if every row is blank. */
export function detectCsvLayout(text: string): CsvLayout | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LIMITS.characters);
  const layouts = DELIMITERS.map((delimiter) =>
    evaluateDelimiter(sample, delimiter),
  );
  if (!layouts.every((layout) => layout !== undefined)) return undefined;
  return layouts.sort(
    (a, b) =>
      b.knownHeaderCount - a.knownHeaderCount ||
      b.consistency - a.consistency ||
      b.headerRow.cellCount - a.headerRow.cellCount,
  )[0];
}
