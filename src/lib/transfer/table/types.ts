import type { FileFormat } from "../fileFormat";

export interface Row {
  /** 1-based: the spreadsheet row number in CSV, the item's position in JSON. */
  rowNumber: number;
  /** Trimmed and unescaped. Trailing empty cells may be absent. */
  cells: string[];
  /** Set when the number of cells suggests a stray delimiter or a truncated file. */
  lengthMismatch?: "extraCells" | "missingCells";
}

/** A file of either format as rows of strings, without blank rows. */
export interface Table {
  format: FileFormat;
  /** One per column. Empty for an unnamed column. */
  headers: string[];
  rows: Row[];
  /** The detected CSV header row, last, and the rows above it. */
  leadingRows: Row[];
  /** When false, `leadingRows` are data and are also the first of `rows`. */
  hasHeader: boolean;
}
