import type { Version } from "@rafta/core/sync";
import type {
  Archive,
  Progress,
  RecordStore,
  StoredRecord,
} from "@/lib/archive";
import type { KeyValueStore } from "@/services/types";
import { protectImported } from "./imported";

function createImportWrites(
  records: RecordStore,
  version: Version,
): StoredRecord[] {
  const { kind, record } = version;
  const previous = records.getRecord(kind, record.id)?.record;
  if (!previous) return [{ ...version, isDirty: true }];
  if (previous.deletedAt === null) return [];
  const { updatedAt, edits } = records.createEditStamps(record.id, previous);
  const restoredRecord = { ...record, updatedAt, edits };
  return [{ kind, record: restoredRecord, isDirty: true } as StoredRecord];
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
  let writes: StoredRecord[] = [];
  const undo = await archive.records.putRecords(() => {
    writes = versions.flatMap((version) =>
      createImportWrites(archive.records, version),
    );
    return writes;
  }, reportProgress);
  return { storedIds: new Set(writes.map(({ record }) => record.id)), undo };
}
