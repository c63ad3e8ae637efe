import type { Item } from "@rafta/core/records";
import { itemIn, type Version } from "@rafta/core/sync";
import type { Archive, Progress, StoredRecord } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { protectImported } from "./imported";

/** The live items of `source` that are not live in `target`. */
export function listCopyableItems(source: Archive, target: Archive): Item[] {
  return [...source.records.listRecords("item")]
    .flatMap((stored) => itemIn(stored) ?? [])
    .filter(({ deletedAt }) => deletedAt === null)
    .filter(({ id }) => target.getItem(id)?.deletedAt !== null);
}

/** Applies the import rule: skip a live id, add an unknown id, restore a deleted id as a new edit. */
function createImportWrites(target: Archive, { kind, record }: Version) {
  const previous = target.records.getRecord(kind, record.id)?.record;
  if (previous?.deletedAt === null) return [];
  const stamps = previous
    ? target.records.createEditStamps(record.id, previous)
    : { edits: {} };
  return [
    { kind, record: { ...record, ...stamps }, isDirty: true } as StoredRecord,
  ];
}

/**
 * Imports `items` of `source`, with their reminders, into another account's
 * archive. The upload queue creates their photo records from the shared files.
 */
export async function copyItems(
  device: Device,
  {
    source,
    target,
    items,
  }: { source: Archive; target: Archive; items: Item[] },
  reportProgress?: Progress,
) {
  const itemIds = new Set(items.map(({ id }) => id));
  const reminders = source
    .listReminders()
    .filter(({ itemId }) => itemId === null || itemIds.has(itemId));
  const versions = [
    ...items.map((record): Version => ({ kind: "item", record })),
    ...reminders.map((record): Version => ({ kind: "reminder", record })),
  ];
  await protectImported(device.services.storage, target, [...itemIds]);
  return target.records.putRecords(
    () => versions.flatMap((version) => createImportWrites(target, version)),
    reportProgress,
  );
}
