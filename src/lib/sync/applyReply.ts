import { isTombstone, itemIn, merge, type Version } from "@rafta/core/sync";
import type { RecordStore, StoredRecord } from "@/lib/archive";
import type { Imported } from "./imported";

interface ReplyChanges {
  /** The request's versions that the server has merged. */
  confirmedVersions: readonly Version[];
  receivedVersions: readonly Version[];
  serverTime: number;
}

/** Merges a reply into `records`, including edits made while the request was in flight. */
export async function applyReply(
  records: RecordStore,
  importedIds: Imported,
  { confirmedVersions, receivedVersions, serverTime }: ReplyChanges,
): Promise<void> {
  function getStored({ kind, record }: Version) {
    return records.getRecord(kind, record.id);
  }

  /** If `winner` deletes a live, recently imported item, returns an edit that restores it. */
  function restoreImportedItem(winner: Version): StoredRecord | null {
    const { record } = winner;
    if (record.deletedAt === null || !importedIds.has(record.id)) return null;
    const item = itemIn(getStored(winner));
    if (!item || item.deletedAt !== null) return null;
    const edits = { ...item.edits, ...record.edits };
    const stamps = records.createEditStamps(item.id, { ...record, edits });
    return { kind: "item", record: { ...item, ...stamps }, isDirty: true };
  }

  /** A local change either raises `updatedAt` or purges the record. */
  function markConfirmed(version: Version): StoredRecord[] {
    const stored = getStored(version);
    const isUnchanged =
      stored?.record.updatedAt === version.record.updatedAt &&
      isTombstone(stored.record) === isTombstone(version.record);
    return isUnchanged ? [{ ...stored, isDirty: false }] : [];
  }

  /** Of two writes to one record, the archive stores the last. */
  function createWrites(winners: readonly Version[]): StoredRecord[] {
    return [
      ...confirmedVersions.flatMap(markConfirmed),
      ...winners.map(
        (winner) =>
          restoreImportedItem(winner) ?? { ...winner, isDirty: false },
      ),
    ];
  }

  // A write of several records is not atomic. Conflict copies are therefore
  // stored by an earlier write than the one that replaces their originals.
  let isApplied = confirmedVersions.length + receivedVersions.length === 0;
  while (!isApplied) {
    await records.putRecords(() => {
      const { winners, copies } = merge(
        receivedVersions,
        getStored,
        serverTime,
      );
      isApplied = copies.length === 0;
      return isApplied
        ? createWrites(winners)
        : copies.map((copy) => ({ ...copy, isDirty: true }));
    });
  }
}
