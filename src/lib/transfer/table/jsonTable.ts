import { parseJson } from "@/lib/parseJson";
import { FILE_LIMITS, JSON_VERSION, LIST_SEPARATOR } from "../fileFormat";
import { ImportFileError } from "./ImportFileError";
import type { Table } from "./types";

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function getEntries(root: unknown): unknown[] {
  if (root === undefined) throw new ImportFileError("malformedJson");
  if (Array.isArray(root)) return root;
  if (!isObject(root)) throw new ImportFileError("unknownJson");
  const version = Number(formatValue(root.version ?? JSON_VERSION));
  if (version > JSON_VERSION) throw new ImportFileError("newerVersion");
  if (version !== JSON_VERSION || !Array.isArray(root.items)) {
    throw new ImportFileError("unknownJson");
  }
  return root.items;
}

function formatValue(value: unknown): string {
  if (typeof value === "string") return value.trim();
  if (value === null) return "";
  // JSON.parse has rounded such a number. Exponent notation makes the code parser report that.
  if (typeof value === "number" && value > Number.MAX_SAFE_INTEGER) {
    return value.toExponential();
  }
  return JSON.stringify(value);
}

function formatCell(value: unknown): string {
  return Array.isArray(value)
    ? value.map(formatValue).join(LIST_SEPARATOR)
    : formatValue(value);
}

/** Each key becomes a column, so that one row parser serves both formats. */
export function parseJsonTable(text: string): Table {
  const entries = getEntries(parseJson(text));
  if (entries.length > FILE_LIMITS.rows) {
    throw new ImportFileError("tooManyRows");
  }

  const columnIndexes = new Map<string, number>();
  function getColumnIndex(key: string): number {
    const knownIndex = columnIndexes.get(key);
    if (knownIndex !== undefined) return knownIndex;
    if (columnIndexes.size === FILE_LIMITS.columns) {
      throw new ImportFileError("tooManyColumns");
    }
    columnIndexes.set(key, columnIndexes.size);
    return columnIndexes.size - 1;
  }

  const rows = entries.map((entry, index) => {
    const cells = Array<string>(columnIndexes.size).fill("");
    const values = isObject(entry) ? entry : {};
    for (const key of Object.keys(values)) {
      cells[getColumnIndex(key)] = formatCell(values[key]);
    }
    return { rowNumber: index + 1, cells };
  });
  const headers = [...columnIndexes.keys()];
  return { format: "json", headers, rows, leadingRows: [], hasHeader: true };
}
