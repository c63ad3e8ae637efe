import { STATUSES } from "@rafta/core/item";
import type { Version } from "@rafta/core/sync";
import type { Archive, Progress } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { importRecords } from "./importRecords";

function listLiveIds(archive: Archive): string[] {
  return STATUSES.flatMap((status) => archive.findItems({ status }).getIds());
}

/** The ids of the items that are live in `source` and not in `target`. */
export function listCopyableIds(source: Archive, target: Archive): string[] {
  const targetIds = new Set(listLiveIds(target));
  return listLiveIds(source).filter((id) => !targetIds.has(id));
}

/**
 * Imports the items `itemIds` of `source`, with their reminders, into another account's
 * archive. The upload queue creates their photo records from the shared files.
 */
export async function copyItems(
  device: Device,
  {
    source,
    target,
    itemIds,
  }: { source: Archive; target: Archive; itemIds: string[] },
  reportProgress?: Progress,
) {
  const copiedIds = new Set(itemIds);
  const reminders = source
    .listReminders()
    .filter(({ itemId }) => itemId === null || copiedIds.has(itemId));
  const versions = [
    ...itemIds.flatMap((id) => source.records.getRecord("item", id) ?? []),
    ...reminders.map((record): Version => ({ kind: "reminder", record })),
  ];
  const { storage } = device.services;
  return (await importRecords(storage, target, versions, reportProgress)).undo;
}
