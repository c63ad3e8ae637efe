import type { Item } from "@rafta/core/records";
import { fingerprint, type Version } from "@rafta/core/sync";
import { v5 as createUuidV5 } from "uuid";
import type { Archive, Progress, StoredRecord } from "@/lib/archive";
import { importRecords } from "@/lib/sync";
import { flatMapInSlices } from "@/lib/timeSlicing";
import type { ImportContext } from "./planImport";

function hasEqualFields(a: Item, b: Item): boolean {
  const { createdAt, updatedAt, deletedAt, edits } = b;
  return (
    fingerprint({ ...a, createdAt, updatedAt, deletedAt, edits }) ===
    fingerprint(b)
  );
}

/**
 * A deleted item may have been edited after the export. That version stays in
 * Recently deleted under a derived id, so that `item` does not overwrite it.
 */
function copyDeletedVersion(archive: Archive, item: Item): StoredRecord[] {
  const deletedItem = archive.getItem(item.id);
  if (!deletedItem?.deletedAt || hasEqualFields(item, deletedItem)) return [];
  const id = createUuidV5(String(deletedItem.updatedAt), deletedItem.id);
  return [{ kind: "item", record: { ...deletedItem, id }, isDirty: true }];
}

/** Stores each of `items` whose id is not live. Returns the other ids, and an undo. */
export async function storeItems(
  { archive, storage }: ImportContext,
  items: readonly Item[],
  onProgress?: Progress,
) {
  // Written before the items, so that a crash between the two writes loses nothing.
  const copies = await flatMapInSlices(items, (item) =>
    copyDeletedVersion(archive, item),
  );
  await archive.records.putRecords(() => copies);

  const versions = items.map((record): Version => ({ kind: "item", record }));
  return importRecords(storage, archive, versions, onProgress);
}
