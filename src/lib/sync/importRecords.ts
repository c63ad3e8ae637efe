import type { Version } from "@rafta/core/sync";
import type {
  Archive,
  Progress,
  RecordStore,
  StoredRecord,
} from "@/lib/archive";
import type { KeyValueStore } from "@/services/types";
import { protectImported } from "./imported";

/** Returns undefined if the record's id is live. */
function createImportWrite(
  records: RecordStore,
  { kind, record }: Version,
): StoredRecord | undefined {
  const previous = records.getRecord(kind, record.id)?.record;
  if (!previous) return { kind, record, isDirty: true } as StoredRecord;
  if (previous.deletedAt === null) return undefined;
  const { updatedAt, edits } = records.createEditStamps(record.id, previous);
  const restoredRecord = { ...record, updatedAt, edits };
  return { kind, record: restoredRecord, isDirty: true } as StoredRecord;
}

/**
 * Skips a live id, adds an unknown id with its own `updatedAt`, and restores a
 * deleted id as a new edit. Until the next complete sync, deletes that arrive
 * for any item in `versions` are undone.
 */
export async function importRecords(
  storage: KeyValueStore,
  archive: Archive,
  versions: readonly Version[],
  reportProgress?: Progress,
) {
  const ids = versions.map(({ record }) => record.id);
  await protectImported(storage, archive, ids);
  const skippedIds = new Set<string>();
  const undo = await archive.records.putRecords(() => {
    const writes: StoredRecord[] = [];
    for (const version of versions) {
      const write = createImportWrite(archive.records, version);
      if (write) writes.push(write);
      else skippedIds.add(version.record.id);
    }
    return writes;
  }, reportProgress);
  return { skippedIds, undo };
}
