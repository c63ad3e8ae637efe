import type { Archive, Progress, Undo } from "@/lib/archive";
import {
  markImportedBefore,
  type ImportContext,
  type ImportPlan,
} from "./planImport";
import type { ParsedRow } from "./rows/rowParser";
import type { Diagnostic, SkipReason, WarningReason } from "./rows/types";
import { storeItems } from "./storeItems";

export interface ImportResult {
  addedCount: number;
  skipped: Diagnostic<SkipReason>[];
  /** Of the added rows only. */
  warnings: Diagnostic<WarningReason>[];
  missingPhotoCount: number;
  undo: Undo;
}

interface ImportOptions {
  /** If set, rows that were imported before are added again under ids from this function. */
  createDuplicateId?: () => string;
  onProgress?: Progress;
}

function duplicateRow(
  row: ParsedRow,
  archive: Archive,
  createId: () => string,
) {
  if (!row.item || row.skip?.reason !== "importedBefore") return row;
  const stamps = archive.records.createEditStamps(createId());
  return { ...row, item: { ...row.item, ...stamps } };
}

export async function runImport(
  context: ImportContext,
  plan: ImportPlan,
  { createDuplicateId, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const rows = createDuplicateId
    ? plan.rows.map((row) =>
        duplicateRow(row, context.archive, createDuplicateId),
      )
    : plan.rows;
  const items = rows.map((row) => row.item).filter((item) => item !== null);
  const { skippedIds, undo } = await storeItems(context, items, onProgress);

  const result: ImportResult = {
    addedCount: items.length - skippedIds.size,
    skipped: [],
    warnings: [],
    missingPhotoCount: 0,
    undo,
  };
  for (const row of rows) {
    if (row.item && !skippedIds.has(row.item.id)) {
      result.warnings.push(...row.warnings);
      result.missingPhotoCount += row.missingPhotoCount;
    } else {
      const { skip } = row.item ? markImportedBefore(row) : row;
      if (skip) result.skipped.push(skip);
    }
  }
  return result;
}
