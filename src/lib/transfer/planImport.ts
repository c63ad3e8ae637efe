import type { Language } from "@rafta/core/text";
import type { Archive } from "@/lib/archive";
import { flatMapInSlices } from "@/lib/timeSlicing";
import type { KeyValueStore } from "@/services/types";
import { resolveNotations, type Ambiguity } from "./mapping/notation";
import type { Mapping } from "./mapping/types";
import { isPhotoAvailable } from "./photoReferences";
import { createRowIdGenerator } from "./rows/rowIds";
import { createRowParser, type ParsedRow } from "./rows/rowParser";
import type { Table } from "./table/types";

export interface ImportContext {
  archive: Archive;
  storage: KeyValueStore;
  /** The names of the photo files on the device. */
  photoFileNames: ReadonlySet<string>;
  language: Language;
}

/** The result that an import would have. */
export interface ImportPlan {
  rows: ParsedRow[];
  ambiguities: Ambiguity[];
  /** Includes the rows that were imported before. */
  validCount: number;
  invalidCount: number;
  importedBeforeCount: number;
}

export function markImportedBefore(row: ParsedRow): ParsedRow {
  const { rowNumber, title: value } = row;
  return {
    ...row,
    skip: { reason: "importedBefore", rowNumber, columnIndex: null, value },
  };
}

/** Converts every row of `table` to an item. Writes nothing. */
export async function planImport(
  { archive, photoFileNames, language }: ImportContext,
  table: Table,
  mapping: Mapping,
): Promise<ImportPlan> {
  const { notations, ambiguities } = resolveNotations(table, mapping);
  const parseRow = createRowParser({
    table,
    mapping,
    notations,
    language,
    isPhotoAvailable: (reference) =>
      isPhotoAvailable(reference, archive, photoFileNames),
  });
  const generateId = createRowIdGenerator(table);
  const usedIds = new Set<string>();
  // One millisecond apart, so that sorting by date added keeps the file's order.
  let createdAt = Date.now() - table.rows.length;

  const rows = await flatMapInSlices(table.rows, (tableRow) => {
    createdAt += 1;
    const row = parseRow(tableRow, createdAt);
    const { item } = row;
    if (!item) return row;
    // A row copied in a spreadsheet repeats the id of its original.
    while (!item.id || usedIds.has(item.id)) {
      item.id = generateId(tableRow);
      item.updatedAt = 0;
    }
    usedIds.add(item.id);
    const isLive = archive.getItem(item.id)?.deletedAt === null;
    return isLive ? markImportedBefore(row) : row;
  });

  const validRows = rows.filter((row) => row.item);
  return {
    rows,
    ambiguities,
    validCount: validRows.length,
    invalidCount: rows.length - validRows.length,
    importedBeforeCount: validRows.filter((row) => row.skip).length,
  };
}
