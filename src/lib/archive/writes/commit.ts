import type { RecordKind } from "@rafta/core/records";
import { createYielder } from "@/lib/timeSlicing";
import type { ChunkWrite } from "../storage/Table";
import { RECORD_KINDS, type Tables } from "../storage/tables";
import type { Progress, StoredRecord } from "../types";

function planWrites<K extends RecordKind>(
  tables: Tables,
  kind: K,
  records: readonly StoredRecord[],
): ChunkWrite[] {
  const recordsOfKind = records.filter((stored) => stored.kind === kind);
  return tables[kind].planWrites(recordsOfKind as StoredRecord<K>[]);
}

/** Reverts `writes` from last to first, up to the first failure. Returns those still stored. */
async function revertWrites(writes: ChunkWrite[]): Promise<ChunkWrite[]> {
  for (let count = writes.length; count > 0; count--) {
    try {
      await writes[count - 1]!.revertStorage();
    } catch {
      return writes.slice(0, count);
    }
  }
  return [];
}

/**
 * Stores `records` chunk by chunk, then makes them visible to reads all at
 * once. If a chunk fails, the earlier ones are reverted. Any that cannot be
 * reverted become visible too, so memory always equals storage.
 */
export async function commitRecords(
  tables: Tables,
  records: readonly StoredRecord[],
  onApplied: () => void,
  progress?: Progress,
): Promise<void> {
  const yieldIfDue = createYielder();
  const writes = RECORD_KINDS.flatMap((kind) =>
    planWrites(tables, kind, records),
  );
  const totalCount = writes.reduce((sum, each) => sum + each.recordCount, 0);
  let storedWrites: ChunkWrite[] = [];
  let storedCount = 0;
  try {
    for (const write of writes) {
      await yieldIfDue();
      await write.writeToStorage();
      storedWrites.push(write);
      storedCount += write.recordCount;
      progress?.(storedCount, totalCount);
    }
  } catch (error) {
    storedWrites = await revertWrites(storedWrites);
    throw error;
  } finally {
    // Lowest chunk first, so that new rows are appended without gaps.
    for (const write of storedWrites.reverse()) write.applyToMemory();
    if (storedWrites.length > 0) onApplied();
  }
}
