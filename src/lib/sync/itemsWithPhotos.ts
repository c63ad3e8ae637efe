import type { Item } from "@rafta/core/records";
import { itemIn } from "@rafta/core/sync";
import type { Archive } from "@/lib/archive";

/** Includes recently deleted items. */
export async function listItemsWithPhotos(archive: Archive): Promise<Item[]> {
  const items: Item[] = [];
  for (const stored of archive.records.listRecords("item")) {
    const item = itemIn(stored);
    if (item && item.photoIds.length > 0) items.push(item);
  }
  return items;
}
