import { isPriceField } from "@rafta/core/item";
import type { DecimalMark } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import Papa from "papaparse";
import { JSON_VERSION, LIST_SEPARATOR } from "../fileFormat";
import { escapeCell } from "../spreadsheetEscape";

/** An item as both formats write it. */
export interface ExportEntry extends Omit<Item, "createdAt" | "updatedAt"> {
  userId: string | null;
  createdAt: string;
  updatedAt: string;
  images: string[];
}

const COLUMNS: Exclude<keyof ExportEntry, "edits">[] = [
  "id",
  "userId",
  "title",
  "type",
  "status",
  "series",
  "issueNumber",
  "volume",
  "set",
  "cardNumber",
  "brand",
  "publisher",
  "scale",
  "releaseDate",
  "condition",
  "grade",
  "purchasePrice",
  "currentValue",
  "targetPrice",
  "currency",
  "quantity",
  "notes",
  "tags",
  "favorite",
  "code",
  "codeType",
  "lookupSource",
  "createdAt",
  "updatedAt",
  "deletedAt",
  "images",
];

/** Without it, Excel decodes the file in the system code page and corrupts Turkish letters. */
const BYTE_ORDER_MARK = "\ufeff";
const FULL_DATE = /^\d{4}-\d\d-\d\d$/;

function formatCsvCell(
  entry: ExportEntry,
  column: (typeof COLUMNS)[number],
  decimalMark: DecimalMark,
) {
  const value = entry[column];
  if (Array.isArray(value)) return escapeCell(value.join(LIST_SEPARATOR));
  if (typeof value !== "string") return value;
  // Left unescaped so that a spreadsheet can sum prices and sort dates.
  if (isPriceField(column)) return value.replace(".", decimalMark);
  if (column === "releaseDate" && FULL_DATE.test(value)) return value;
  return escapeCell(value);
}

interface Serializer {
  mimeType: string;
  formatEntry(entry: ExportEntry): string;
  formatFile(lines: string[]): string;
}

export function createCsvSerializer(decimalMark: DecimalMark): Serializer {
  // In regions with a decimal comma, Excel splits a CSV at semicolons only.
  const delimiter = decimalMark === "," ? ";" : ",";
  return {
    mimeType: "text/csv",
    formatEntry(entry) {
      const cells = COLUMNS.map((column) =>
        formatCsvCell(entry, column, decimalMark),
      );
      return Papa.unparse([cells], { delimiter });
    },
    formatFile: (lines) =>
      `${BYTE_ORDER_MARK}${COLUMNS.join(delimiter)}\r\n${lines.join("\r\n")}\r\n`,
  };
}

export const JSON_SERIALIZER: Serializer = {
  mimeType: "application/json",
  formatEntry: (entry) => JSON.stringify(entry, COLUMNS),
  formatFile: (lines) =>
    `{"version":${JSON_VERSION},"items":[\n${lines.join(",\n")}\n]}\n`,
};
