import type { Photo, Unstamped } from "@rafta/core/records";
import type { Archive } from "@/lib/archive/types";
import type { Kept } from "@/lib/kept";
import type { Review } from "./reviewRows";
import { changeRows, returnToTray, TRAY, type TrayRow } from "./tray";

/**
 * Takes out the rows that reached the archive. The tray and the archive cannot
 * be written as one, so this also runs at launch, in case the app died between.
 */
export async function settleTray(kept: Kept, archive: Archive) {
  if (!kept.get(TRAY).some((row) => row.arrival)) return;
  function hasArrived({ arrival }: TrayRow) {
    const item = arrival && archive.getItem(arrival.itemId);
    return item && item.deletedAt === null && item.quantity >= arrival.quantity;
  }
  await changeRows(kept, (rows) =>
    rows
      .filter((row) => !hasArrived(row))
      .map((row) => (row.arrival ? { ...row, arrival: null } : row)),
  );
}

/** Adds every row that is ready, and returns the way to take that back. */
export async function addTray(
  kept: Kept,
  archive: Archive,
  { rows, items }: Review,
  covers: readonly Unstamped<Photo>[],
): Promise<() => Promise<void>> {
  const before = kept.get(TRAY);
  const arrivals = new Map<string, TrayRow["arrival"]>();
  for (const { row, itemId } of rows) {
    const item = itemId && items.get(itemId);
    if (item) arrivals.set(row.id, { itemId, quantity: item.quantity });
  }
  const withCovers = [...items.values()].map((item) => {
    const cover = covers.find(({ itemId }) => itemId === item.id);
    return cover ? { ...item, photoIds: [cover.id] } : item;
  });

  try {
    await changeRows(kept, (held) =>
      held.map((row) => ({ ...row, arrival: arrivals.get(row.id) ?? null })),
    );
    const undo = await archive.saveRecords({
      items: withCovers,
      photos: covers,
    });
    return async () => {
      await undo();
      const added = before.filter((row) => arrivals.has(row.id));
      // Undo spares an item that was edited since, and its row must not come back.
      const undone = added.filter(
        ({ id }) => archive.getItem(id)?.deletedAt !== null,
      );
      await returnToTray(kept, undone, before);
    };
  } finally {
    await settleTray(kept, archive);
  }
}
