import type { Item } from "@rafta/core/records";
import { itemIn, type Version } from "@rafta/core/sync";
import type { Archive, Progress, StoredRecord } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { importRecords } from "./importRecords";

/** The live items of `source` that are not live in `target`. */
export function listCopyableItems(source: Archive, target: Archive): Item[] {
  return [...source.records.listRecords("item")]
    .flatMap((stored) => itemIn(stored) ?? [])
    .filter(({ deletedAt }) => deletedAt === null)
    .filter(({ id }) => target.getItem(id)?.deletedAt !== null);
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
  const { storage } = device.services;
  return (await importRecords(storage, target, versions, reportProgress)).undo;
}
