import type { Device } from "@/lib/device";
import { findArchiveOwner, openAllArchives } from "./archiveOwners";
import { importedInto } from "./imported";

/** Purges expired deletes in archives that no server purges, then removes unreferenced photo files. */
export async function cleanUpDevice(device: Device): Promise<void> {
  const archives = await openAllArchives(device);
  for (const archive of archives) {
    const owner = findArchiveOwner(device, archive);
    if (!owner || owner.isDeleted) await archive.purgeExpiredRecords();
  }
  // An unreadable entry may list any photo.
  if (archives.some(({ unreadableEntries }) => unreadableEntries > 0)) return;

  const getRevisions = () =>
    archives.map((archive) => archive.getRevision()).join();
  const scannedRevisions = getRevisions();
  const itemLists = await Promise.all(
    archives.map((archive) => archive.listItemsWithPhotos()),
  );
  const listedIds = new Set(
    itemLists.flat().flatMap(({ photoIds }) => photoIds),
  );
  await device.photos.sweep(
    (photoId) =>
      listedIds.has(photoId) ||
      // Form drafts and the scan tray are persisted values.
      device.kept.mentions(photoId) ||
      // A save during the sweep may have moved a photo from a draft to an item.
      getRevisions() !== scannedRevisions,
  );
}

/** Removes every archive, photo and persisted value, except the values of `retainedSlots`. */
export async function eraseDevice(
  device: Device,
  retainedSlots: readonly { key: string }[],
): Promise<void> {
  for (const archive of await openAllArchives(device)) {
    await archive.eraseAllRecords();
    const importedIds = await importedInto(device.services.storage, archive);
    const clearImportedIds = importedIds.checkpoint();
    await clearImportedIds();
  }
  await device.photos.erase();
  await device.kept.erase(retainedSlots);
  await device.services.documents.clearCache();
}
