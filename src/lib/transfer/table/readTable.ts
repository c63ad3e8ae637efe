import { FILE_LIMITS } from "../fileFormat";
import { parseCsvTable } from "./csvTable";
import { ImportFileError } from "./ImportFileError";
import { parseJsonTable } from "./jsonTable";
import type { Table } from "./types";

interface ImportFile {
  name: string;
  /** In bytes. Some Android document providers do not report it. */
  size?: number;
  readBytes(): Promise<Uint8Array>;
}

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const JSON_EXTENSION = /\.json$/i;
const JSON_START = /^(\{\s*["}]|\[\s*[{\]])/;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError("notUtf8");
  }
}

/** Rejects with `ImportFileError` if no row of `file` can be imported. */
export async function readTable(file: ImportFile): Promise<Table> {
  if (WORKBOOK_EXTENSION.test(file.name)) throw new ImportFileError("workbook");
  if ((file.size ?? 0) > FILE_LIMITS.bytes) {
    throw new ImportFileError("tooLarge");
  }
  const bytes = await file.readBytes();
  if (bytes.length > FILE_LIMITS.bytes) throw new ImportFileError("tooLarge");
  // UTF-16 without a byte-order mark can be valid UTF-8 in which every other byte is NUL.
  if (bytes.subarray(0, 4).includes(0)) throw new ImportFileError("notUtf8");

  const text = decodeUtf8(bytes);
  const start = text.trimStart().slice(0, 100);
  if (start === "") throw new ImportFileError("noRows");

  const isJson = JSON_EXTENSION.test(file.name) || JSON_START.test(start);
  const table = isJson ? parseJsonTable(text) : parseCsvTable(text);
  if (table.rows.length === 0) throw new ImportFileError("noRows");
  if (table.rows.length > FILE_LIMITS.rows) {
    throw new ImportFileError("tooManyRows");
  }
  return table;
}
