import type { Item } from "@rafta/core/records";
import { fingerprint } from "@rafta/core/sync";
import { v5 as createUuidV5 } from "uuid";
import type { Archive, Progress, StoredRecord } from "@/lib/archive";
import { flatMapInSlices } from "@/lib/archive/timeSlicing";
import { protectImported } from "@/lib/sync";
import { isLiveItem, type ImportContext } from "./planImport";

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

/** An unknown id keeps the file's `updatedAt`. A deleted id is restored as a new edit. */
function createItemRecord({ records }: Archive, item: Item): StoredRecord {
  const previous = records.getRecord("item", item.id)?.record;
  if (!previous) return { kind: "item", record: item, isDirty: true };
  const { updatedAt, edits } = records.createEditStamps(item.id, previous);
  return { kind: "item", record: { ...item, updatedAt, edits }, isDirty: true };
}

/** Stores each of `items` whose id is not live. Returns the ids stored, and an undo for all of them. */
export async function storeItems(
  { archive, storage }: ImportContext,
  items: readonly Item[],
  onProgress?: Progress,
) {
  const ids = items.map(({ id }) => id);
  await protectImported(storage, archive, ids);

  // Written before the items, so that a crash between two writes loses nothing.
  const copies = await flatMapInSlices(items, (item) =>
    copyDeletedVersion(archive, item),
  );
  await archive.records.putRecords(() => copies);

  let storedIds = new Set<string>();
  const undo = await archive.records.putRecords(() => {
    const newItems = items.filter(({ id }) => !isLiveItem(archive, id));
    storedIds = new Set(newItems.map(({ id }) => id));
    return newItems.map((item) => createItemRecord(archive, item));
  }, onProgress);
  return { storedIds, undo };
}
